import {defineOperation} from '../../operations/defineOperation';
import {keyOf} from '../../records';
import * as field from '../../records/fields';
import {changeShift, requireOpenShift} from '../drawer';
import {cashMovementFields} from '../records';

/** Taking out more than the drawer should hold is allowed: a refusal would give the count away. */
export const moveCash = defineOperation({
  class: 'fact',
  version: 1,
  permissions: ['sell'],
  schema: cashMovementFields.extend({shiftId: field.id}),
  reads: ({data}) => [keyOf('shift', data.shiftId)],
  guard: ({data}, books) => void requireOpenShift(books, data.shiftId),
  effect(op, books) {
    const {id, outletId, at, day, authorId: by, data} = op;
    const side = data.direction === 'in' ? 'cashIn' : 'cashOut';
    changeShift(books, op, data.shiftId, shift => ({
      [side]: shift[side] + data.amount,
      cashMovementIds: [...shift.cashMovementIds, id],
    }));
    books.put('cashMovement', {...data, id, outletId, at, day, by});
  },
});
