import * as z from 'zod';
import {getAtOutlet, mustGet, type Books} from '../../operations/books';
import {defineOperation, type Operation} from '../../operations/defineOperation';
import {Refusal} from '../../operations/refusal';
import {keyOf, LIMITS} from '../../records';
import * as field from '../../records/fields';
import {billsAt, partyAt, seat} from '../../tables/seating';
import {blankOrder, saveOrder} from '../lifecycle';
import {afterMerges, handOver, holderOf, isEditable, mergeInto, nextOrderFor} from '../movingLines';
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

type Edit = Operation<z.output<typeof schema>>;

/** When another till has already started an order at the table, this one becomes part of it. */
function open(books: Books, op: Edit): void {
  const {orderId, terms, tableId} = op.data;
  const party = tableId ? partyAt(books, op.outletId, tableId) : undefined;
  const order = {...blankOrder(op, orderId, terms), tableIds: party ? seat(books, op, party) : []};
  const earlier = party && billsAt(books, party).find(isEditable);
  if (earlier) mergeInto(books, op, order, earlier);
  else saveOrder(books, op, order);
}

function addLines(books: Books, op: Edit): void {
  const order = mustGet(books, 'order', op.data.orderId);
  const known = new Set([...order.lines.map(line => line.id), ...Object.keys(order.trail)]);
  const lines = op.data.add.filter(line => !known.has(line.id) && known.add(line.id));
  if (lines.length === 0) return;
  if (isEditable(order) && order.lines.length + lines.length <= LIMITS.orderLines) {
    return saveOrder(books, op, {...order, lines: [...order.lines, ...lines], split: null});
  }
  const next = nextOrderFor(books, op, order, lines.length);
  const continuedIn = order.outcome === null ? null : (order.continuedIn ?? next.id);
  saveOrder(books, op, {...handOver(books, op, lines, order, next), continuedIn});
}

/** A line that has been sold, or is being paid for, stays as it is. */
function changeLines(books: Books, op: Edit): void {
  const {orderId, change, remove} = op.data;
  const changes = new Map(change.map(line => [line.id, line]));
  const removed = new Set(remove);
  for (const order of new Set(
    [...changes.keys(), ...removed].map(lineId => holderOf(books, orderId, lineId)),
  )) {
    if (!isEditable(order)) continue;
    const lines = order.lines
      .filter(line => !removed.has(line.id))
      .map(line => ({...line, ...changes.get(line.id)}));
    saveOrder(books, op, {...order, lines, split: null});
  }
}

function changeTerms(books: Books, op: Edit): void {
  const {orderId, terms, changedTerms} = op.data;
  const order = afterMerges(books, mustGet(books, 'order', orderId));
  if (changedTerms.length === 0 || !isEditable(order)) return;
  const changed = Object.fromEntries(changedTerms.map(name => [name, terms[name]]));
  saveOrder(books, op, {...order, terms: {...order.terms, ...changed}});
}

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
    if (order?.outcome === null && order.lockedBy) throw new Refusal('order_locked');
    if ((order?.lines.length ?? 0) + data.add.length - data.remove.length > LIMITS.orderLines) {
      throw new Refusal('too_many_lines', {limit: LIMITS.orderLines});
    }
  },
  effect(op, books) {
    const {orderId, contact} = op.data;
    if (!getAtOutlet(books, 'order', orderId, op.outletId)) open(books, op);
    changeLines(books, op);
    addLines(books, op);
    changeTerms(books, op);
    if (contact)
      books.put('contact', {...contact, id: orderId, outletId: op.outletId, day: op.day});
  },
});
