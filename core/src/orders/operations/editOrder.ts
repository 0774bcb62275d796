import * as z from 'zod';
import {getAtOutlet} from '../../operations/books';
import {defineOperation} from '../../operations/defineOperation';
import {Refusal} from '../../operations/refusal';
import {keyOf, LIMITS} from '../../records';
import * as field from '../../records/fields';
import {blankOrder, saveOrder} from '../lifecycle';
import {contactFields, lineSchema, termsSchema} from '../terms';

const schema = z.object({
  orderId: field.id,
  /** The terms as the till has them, used if the order has to be opened. */
  terms: termsSchema,
  /** Which of `terms` the cashier changed on an order that was already saved. */
  changedTerms: z.array(termsSchema.keyof()).max(20).default([]),
  tableId: field.id.nullable().default(null),
  contact: contactFields.optional(),
  add: z.array(lineSchema).max(LIMITS.orderLines).default([]),
  change: z
    .array(
      lineSchema
        .pick({qtyMilli: true, unitPrice: true, note: true})
        .partial()
        .extend({id: field.id}),
    )
    .max(LIMITS.orderLines)
    .default([]),
  remove: z.array(field.id).max(LIMITS.orderLines).default([]),
});

/** Opens an order or says what was done to it, so that two tills' work on one order merges. */
export const editOrder = defineOperation({
  class: 'fact',
  version: 1,
  permissions: ['sell'],
  schema,
  countsAs: data => data.orderId,
  reads: ({data}) => [keyOf('order', data.orderId)],
  guard({data}, books) {
    const order = books.get('order', data.orderId);
    if (order?.lockedBy) throw new Refusal('order_locked');
  },
  effect(op, books) {
    const {orderId, terms, changedTerms, tableId, contact, add, change, remove} = op.data;
    const order = getAtOutlet(books, 'order', orderId, op.outletId) ?? {
      ...blankOrder(op, orderId, terms),
      tableIds: tableId ? [tableId] : [],
    };
    const lines = [...order.lines, ...add]
      .filter(line => !remove.includes(line.id))
      .map(line => ({...line, ...change.find(({id}) => id === line.id)}));
    const changed = Object.fromEntries(changedTerms.map(name => [name, terms[name]]));
    saveOrder(books, op, {...order, lines, terms: {...order.terms, ...changed}});
    if (contact)
      books.put('contact', {...contact, id: orderId, outletId: op.outletId, day: op.day});
  },
});
