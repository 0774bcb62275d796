import * as z from 'zod';
import {everCould} from '../../business/permissions';
import {raiseFlag, resolveFlag} from '../../flags/raiseFlag';
import {getAtOutlet} from '../../operations/books';
import {defineOperation} from '../../operations/defineOperation';
import {Refusal} from '../../operations/refusal';
import {keyOf} from '../../records';
import * as field from '../../records/fields';
import {requireOpenShift} from '../drawer';

/** The owner can close another installation's shift. That till's own count replaces such a close. */
export const closeShift = defineOperation({
  class: 'fact',
  version: 1,
  permissions: ['sell'],
  schema: z.object({shiftId: field.id, countedCash: field.rupiah}),
  reads: ({data}) => [keyOf('shift', data.shiftId)],
  guard: ({data}, books) => void requireOpenShift(books, data.shiftId),
  effect(op, books) {
    const {shiftId, countedCash} = op.data;
    const shift = getAtOutlet(books, 'shift', shiftId, op.outletId);
    if (!shift) return raiseFlag(books, op, 'shift_unknown', {shiftId});
    const abandoned = shift.deviceId !== op.deviceId;
    if (abandoned && !everCould(books.get('staff', op.authorId), ['manage'], op.outletId)) {
      throw new Refusal('not_allowed');
    }
    if (shift.closing && (abandoned || !shift.closing.abandoned)) return;
    const closing = {at: op.at, day: op.day, by: op.authorId, countedCash, abandoned};
    // The flag is on whichever of the two shifts came second, and the owner has now dealt with it.
    for (const {id} of abandoned ? books.children('shift', shift.terminalId) : [])
      resolveFlag(books, `${id}:shift_opened_twice`, op.at);
    books.put('shift', {...shift, closing});
    const count = shift.loosePaymentIds.length;
    if (count > 0) raiseFlag(books, op, 'payment_without_sale', {shiftId, count});
  },
});
