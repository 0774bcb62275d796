import * as z from 'zod';
import {raiseFlag} from '../../flags/raiseFlag';
import {getAtOutlet} from '../../operations/books';
import {defineOperation} from '../../operations/defineOperation';
import {Refusal} from '../../operations/refusal';
import * as field from '../../records/fields';

/** The shift takes the operation's id. */
export const openShift = defineOperation({
  class: 'fact',
  version: 1,
  permissions: ['sell'],
  schema: z.object({terminalId: field.id, openingCash: field.rupiah}),
  guard({data}, books) {
    if (books.children('shift', data.terminalId).length > 0)
      throw new Refusal('shift_already_open');
  },
  effect(op, books) {
    const {terminalId, openingCash} = op.data;
    if (!getAtOutlet(books, 'terminal', terminalId, op.outletId)) {
      throw new Refusal('not_found', {kind: 'terminal'});
    }
    const [other] = books.children('shift', terminalId);
    if (other) raiseFlag(books, op, 'shift_opened_twice', {shiftId: op.id, otherShiftId: other.id});
    books.put('shift', {
      id: op.id,
      outletId: op.outletId,
      terminalId,
      deviceId: op.deviceId,
      cashierId: op.authorId,
      openedAt: op.at,
      openedOn: op.day,
      openingCash,
      tenders: {},
      paidBack: {},
      cashIn: 0,
      cashOut: 0,
      cashMovementIds: [],
      saleCount: 0,
      loosePaymentIds: [],
      closing: null,
    });
  },
});
