import type {Books} from '../operations/books';
import type {Workspace} from '../operations/workspace';
import {keyOf, splitKey, type RecordKey} from '../records';
import {
  PERSONAL_KINDS,
  personalTextOf,
  withoutNotes,
  type PersonalKind,
  type PersonalRecord,
} from './personalText';
import {phoneMark} from './phoneMark';
import type {Erasure, Tombstone} from './records';

type Found = [kind: PersonalKind, id: string];

function personalAmong(keys: Iterable<RecordKey>): Found[] {
  const all = [...keys].map(splitKey);
  return PERSONAL_KINDS.flatMap(kind => all.filter(([its]) => its === kind) as Found[]);
}

/** Adds to an erasure, so that devices clear this id from the operations they keep. */
function bury(books: Books, id: string, {erasureId, at}: Tombstone): void {
  if (books.get('tombstone', id)) return;
  books.put('tombstone', {id, erasureId, at});
  const erasure = books.get('erasure', erasureId);
  if (erasure) books.put('erasure', {...erasure, ids: [...erasure.ids, id]});
}

function clearIfErased(books: Books, [kind, id]: Found): void {
  const record: PersonalRecord | undefined = books.get(kind, id);
  const text = personalTextOf(kind);
  if (!record || !text.present(record)) return;
  const tombstone = text
    .owners(record, books)
    .map(owner => (owner ? books.get('tombstone', owner) : undefined))
    .find(Boolean);
  if (tombstone) {
    const cleared = text.cleared(record);
    if (cleared) books.put(kind, cleared);
    else books.remove(kind, id);
    if (kind !== 'pointEntry') bury(books, id, tombstone);
  } else if ('lines' in record) {
    // A line that moved to someone else's bill took its note along.
    const erased = record.lines.filter(line => line.note && books.get('tombstone', line.id));
    const isErased = (lineId: string) => erased.some(line => line.id === lineId);
    if (erased.length > 0) books.put(kind, withoutNotes(record, isErased));
  }
}

/** Records the erasure and clears the records that `keys` name. Repeating it changes nothing. */
export function erase(books: Books, erasure: Erasure, keys: readonly RecordKey[]): void {
  const {id: erasureId, at} = erasure;
  if (!books.get('erasure', erasureId)) books.put('erasure', erasure);
  for (const id of [...erasure.ids, ...erasure.phoneMarks]) {
    books.put('tombstone', {id, erasureId, at});
  }
  for (const found of personalAmong(keys)) {
    const [kind, id] = found;
    // After a restore, tills resend the member's sales but no longer their enrolment.
    if (kind === 'member' && !books.get(kind, id))
      books.put(kind, {
        id,
        name: '',
        phone: '',
        points: 0,
        joinedAt: at,
        aliasOf: null,
        erased: true,
      });
    clearIfErased(books, found);
  }
}

/** When and under which number someone first appeared, for a record that introduces them. */
function introduction(books: Books, [kind, id]: Found, isNew: boolean) {
  if (kind === 'erasureRequest') return books.get(kind, id);
  if (kind === 'member') {
    const member = isNew ? books.get(kind, id) : undefined;
    return member && {phone: member.phone, at: member.joinedAt};
  }
  if (kind !== 'contact') return undefined;
  const [contact, order] = [books.get(kind, id), books.get('order', id)];
  return contact && order && {phone: contact.phone, at: order.createdAt};
}

/**
 * Clears whatever a commit would bring back of an erased person. It knows them by id, or by phone
 * mark in work from before the erasure. Someone who comes back afterwards starts afresh.
 */
export async function keepErased(workspace: Workspace): Promise<void> {
  const suspects = personalAmong(workspace.changes.keys()).filter(([kind, id]) => {
    const record = workspace.changes.get(keyOf(kind, id));
    return record && personalTextOf(kind).present(record as PersonalRecord);
  });
  if (suspects.length === 0) return;
  await workspace.run(books => {
    for (const found of suspects) {
      const [kind, id] = found;
      const first = introduction(books, found, !workspace.original(keyOf(kind, id)));
      const mark = first && phoneMark(first.phone);
      const tombstone = mark ? books.get('tombstone', mark) : undefined;
      if (first && tombstone && first.at <= tombstone.at) bury(books, id, tombstone);
      clearIfErased(books, found);
      if (kind === 'contact') clearIfErased(books, ['order', id]);
    }
  });
}
