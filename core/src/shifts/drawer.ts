import {raiseFlag, type Occasion} from '../flags/raiseFlag';
import {getAtOutlet, type Books, type Reader} from '../operations/books';
import {Refusal} from '../operations/refusal';
import type {Shift} from './records';

export const expectedCash = (shift: Shift) =>
  shift.openingCash + (shift.tenders.cash ?? 0) + shift.cashIn - shift.cashOut;

/** Counted less expected; null while the shift is open. */
export const cashDifference = (shift: Shift) =>
  shift.closing && shift.closing.countedCash - expectedCash(shift);

export function requireOpenShift(books: Reader, shiftId: string): Shift {
  const shift = books.get('shift', shiftId);
  if (!shift || shift.closing) throw new Refusal('no_open_shift');
  return shift;
}

/** Also changes a closed shift, whose expected cash follows late arrivals. */
export function changeShift(
  books: Books,
  op: Occasion,
  shiftId: string,
  change: (shift: Shift) => Partial<Shift>,
) {
  const shift = getAtOutlet(books, 'shift', shiftId, op.outletId);
  if (shift) books.put('shift', {...shift, ...change(shift)});
  else raiseFlag(books, op, 'shift_unknown', {shiftId});
}
