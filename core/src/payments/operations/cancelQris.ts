import * as z from 'zod';
import {getAtOutlet} from '../../operations/books';
import {defineOperation} from '../../operations/defineOperation';
import * as field from '../../records/fields';
import {endQris} from '../dynamicQris';

/** Gives up on a dynamic code. It works offline, so that a lost connection never holds up a bill. */
export const cancelQris = defineOperation({
  class: 'fact',
  version: 1,
  permissions: ['sell'],
  schema: z.object({orderId: field.id, codeId: field.id}),
  countsAs: data => data.orderId,
  effect(op, books) {
    const code = getAtOutlet(books, 'dynamicQris', op.data.codeId, op.outletId);
    if (code) endQris(books, op, code, 'cancelled');
  },
});
