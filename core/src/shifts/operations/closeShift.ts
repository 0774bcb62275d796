import * as z from 'zod';
import {raiseFlag} from '../../flags/raiseFlag';
import {defineOperation} from '../../operations/defineOperation';
import * as field from '../../records/fields';
import {changeShift, requireOpenShift} from '../drawer';

export const closeShift = defineOperation({
  class: 'fact',
  version: 1,
  permissions: ['sell'],
  schema: z.object({shiftId: field.id, countedCash: field.rupiah}),
  guard: ({data}, books) => void requireOpenShift(books, data.shiftId),
  effect(op, books) {
    const {shiftId, countedCash} = op.data;
    changeShift(books, op, shiftId, () => ({
      closing: {at: op.at, day: op.day, by: op.authorId, countedCash},
    }));
    const count = books.get('shift', shiftId)?.loosePaymentIds.length;
    if (count) raiseFlag(books, op, 'payment_without_sale', {shiftId, count});
  },
});
