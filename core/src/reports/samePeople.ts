import type {Records} from '../records';

export const mayShareRow = (member: Records['member']) => member.aliasOf !== null || member.erased;

/**
 * For each member who was enrolled again, the member whose row they belong in. An enrolment that
 * arrives after an erasure finds no number to match, so only the erasure ties the two together.
 */
export function samePeople(members: Records['member'][], erasures: readonly Records['erasure'][]) {
  const standsFor = new Map<string, string>();
  const erased = new Set(members.filter(({aliasOf}) => aliasOf === null).map(({id}) => id));
  for (const erasure of erasures) {
    const [first = '', ...others] = erasure.ids.filter(id => erased.has(id));
    for (const id of others) if (id !== first) standsFor.set(id, first);
  }
  for (const {id, aliasOf} of members)
    if (aliasOf !== null) standsFor.set(id, standsFor.get(aliasOf) ?? aliasOf);
  return standsFor;
}
