import * as z from 'zod';
import {defineOperation} from '../../operations/defineOperation';
import {Refusal} from '../../operations/refusal';
import {keyOf} from '../../records';
import * as field from '../../records/fields';
import {mustResolveMember, postPoints, requireActiveMember} from '../points';
import {adjustmentFields} from '../records';

export const adjustPoints = defineOperation({
  class: 'request',
  version: 1,
  permissions: ['crm'],
  schema: z.object({memberId: field.id, ...adjustmentFields.shape}),
  reads: ({data}) => [keyOf('member', data.memberId)],
  guard({data: {memberId, delta}}, books) {
    requireActiveMember(books, memberId);
    const {points} = mustResolveMember(books, memberId);
    if (delta < 0 && points + delta < 0) throw new Refusal('adjustment_below_zero', {points});
  },
  effect(op, books) {
    const {id: memberId} = mustResolveMember(books, op.data.memberId);
    postPoints(books, op, {...op.data, memberId, cause: 'adjusted', saleId: null});
  },
});
