import type {Envelope} from '../operations/defineOperation';
import {phoneMark} from './phoneMark';
import type {Erasure} from './records';

/** What stands in for personal text. A reason is required, so it cannot be left empty. */
const BLANKS: Record<string, unknown> = {
  note: '',
  reason: '-',
  contact: {name: '', phone: '', address: ''},
};

/** These operations say nothing but who the customer is. */
const ABOUT_A_PERSON = /^(member|erasure)\./;

function some(value: unknown, test: (text: string, name: string) => boolean, name = ''): boolean {
  if (typeof value === 'string') return test(value, name);
  if (typeof value !== 'object' || value === null) return false;
  return Object.entries(value).some(([key, inner]) => some(inner, test, key));
}

/** A copy of plain data with its notes, reasons and contact blanked. */
export function withoutPersonalText<T>(value: T): T {
  return JSON.parse(JSON.stringify(value), (name, inner: unknown) =>
    inner && Object.hasOwn(BLANKS, name) ? BLANKS[name] : inner,
  ) as T;
}

/** Tells whether plain data, made at `madeAt`, names someone whom these erasures cover. */
export function mentionsErased(erasures: readonly Erasure[]) {
  const ids = new Set(erasures.flatMap(erasure => erasure.ids));
  const erasedAt = new Map<string | null, number>();
  for (const {phoneMarks, at} of erasures) {
    for (const mark of phoneMarks) erasedAt.set(mark, Math.max(at, erasedAt.get(mark) ?? 0));
  }
  return (value: unknown, madeAt = 0) =>
    some(
      value,
      (text, name) =>
        ids.has(text) || (name === 'phone' && madeAt <= (erasedAt.get(phoneMark(text)) ?? -1)),
    );
}

/** Rewrites an operation that a device keeps. Null drops it; the same object leaves it alone. */
export function operationScrubber(erasures: readonly Erasure[]) {
  const mentions = mentionsErased(erasures);
  return (envelope: Envelope): Envelope | null => {
    const {id, kind, at, data} = envelope;
    if (!mentions([id, data], at)) return envelope;
    if (ABOUT_A_PERSON.test(kind)) return null;
    const cleared = withoutPersonalText(data);
    return JSON.stringify(cleared) === JSON.stringify(data)
      ? envelope
      : {...envelope, data: cleared};
  };
}
