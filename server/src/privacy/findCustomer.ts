import {
  isBill,
  keyOf,
  Workspace,
  type Books,
  type Contact,
  type ErasureRequest,
  type Flag,
  type Kind,
  type Order,
  type RecordKey,
  type Records,
} from '@pos/core';
import type {Db} from '../db/tables';
import {listLiveRecords, recordFrom, recordSource, selectRecords} from '../records/read';

const existing = <K extends Kind>(books: Books, kind: K, ids: Iterable<string>): Records[K][] =>
  [...new Set(ids)].flatMap(id => books.get(kind, id) ?? []);

const idsOf = (records: {id: string}[]) => records.map(record => record.id);

/** Follows the orders' lines through merges and splits, to every order and sale that they reached. */
function followLines(books: Books, orders: Order[], doubleSales: Flag[]) {
  const reached = {order: new Set<string>(), sale: new Set<string>(), lines: new Set<string>()};
  const seen = new Set<string>();
  const follow = (order: Order | undefined, lineId: string) => {
    if (!order || seen.has(order.id + lineId)) return;
    seen.add(order.id + lineId);
    reached.order.add(order.id);
    reached.lines.add(lineId);
    const step = order.trail[lineId];
    if (step && 'orderId' in step) follow(books.get('order', step.orderId), lineId);
    else if (step) reached.sale.add(step.saleId);
    for (const offshootId of order.offshoots[lineId] ?? []) follow(order, offshootId);
  };
  for (const order of orders) {
    if (order.saleId) reached.sale.add(order.saleId);
    for (const lineId of [...idsOf(order.lines), ...Object.keys(order.trail)])
      follow(order, lineId);
  }
  for (const {values} of doubleSales) {
    if (reached.sale.has(String(values.otherSaleId))) reached.sale.add(String(values.saleId));
  }
  return reached;
}

/** What no index finds, and so is read beforehand. */
interface Leads {
  bills: Order[];
  doubleSales: Flag[];
  deliveries: Contact[];
}

function gather(books: Books, phone: string, {bills, doubleSales, deliveries}: Leads) {
  const enrolled = books.children('member', phone);
  const members = [...enrolled, ...enrolled.flatMap(({id}) => books.children('member', id))];
  const memberIds = idsOf(members);
  const ofMembers = <K extends Kind>(kind: K) => memberIds.flatMap(id => books.children(kind, id));
  const memberSales = ofMembers('sale');

  const orderIds = new Set([
    ...idsOf(books.children('contact', phone)),
    ...idsOf(deliveries),
    ...idsOf(ofMembers('order')),
    ...idsOf(bills.filter(({terms}) => memberIds.includes(terms.memberId ?? ''))),
    ...memberSales.map(sale => sale.orderId),
  ]);
  const orders = existing(books, 'order', orderIds);
  const reached = followLines(books, orders, doubleSales);
  const allSales = existing(books, 'sale', [...idsOf(memberSales), ...reached.sale]);
  const sales = allSales.filter(sale => orderIds.has(sale.orderId));
  const othersSales = allSales.filter(sale => !orderIds.has(sale.orderId));
  const refundsOf = (some: typeof sales) =>
    existing(
      books,
      'refund',
      some.flatMap(sale => sale.refundIds),
    );
  const othersOrders = existing(books, 'order', [
    ...reached.order,
    ...othersSales.map(sale => sale.orderId),
  ]).filter(order => !orderIds.has(order.id));

  const own = {
    member: members,
    contact: existing(books, 'contact', orderIds),
    order: orders,
    sale: sales,
    refund: refundsOf(sales),
    pointEntry: ofMembers('pointEntry'),
  };
  const shared = {order: othersOrders, sale: othersSales, refund: refundsOf(othersSales)};
  const movedLineIds = Object.values(shared)
    .flat()
    .flatMap(record => idsOf(record.lines))
    .filter(id => reached.lines.has(id));
  const keysOf = (records: Partial<Record<Kind, {id: string}[]>>): RecordKey[] =>
    Object.entries(records).flatMap(([kind, some]) => some.map(({id}) => keyOf(kind as Kind, id)));

  return {
    own,
    /** What an erasure buries: the person, their orders and sales, and their lines on others' bills. */
    ids: [...new Set([...memberIds, ...idsOf(orders), ...idsOf(sales), ...movedLineIds])],
    keys: [...keysOf(own), ...keysOf(shared)],
  };
}

export type Customer = ReturnType<typeof gather>;

const wordsOf = (address: string) =>
  address
    .toLowerCase()
    .match(/[\p{L}\p{N}]+/gu)
    ?.join(' ');

/** The whole address must match, and an order that has a number belongs to that number's owner. */
async function deliveriesTo(db: Db, businessId: string, address: string): Promise<Contact[]> {
  const wanted = wordsOf(address);
  if (!wanted) return [];
  const rows = await selectRecords(db, businessId)
    .where('kind', '=', 'contact')
    .where('parent', 'is', null)
    .execute();
  return rows.map(recordFrom<'contact'>).filter(contact => wordsOf(contact.address) === wanted);
}

/** Everything that a business holds about whoever made the request, member or not. */
export async function findCustomer(
  db: Db,
  businessId: string,
  {phone, address}: ErasureRequest,
): Promise<Customer> {
  // Only its flag leads to the second sale of a line that two tills sold.
  const flags = await selectRecords(db, businessId)
    .where('kind', '=', 'flag')
    .where('key', 'like', '%:line_sold_twice')
    .execute();
  const leads = {
    bills: (await listLiveRecords(db, businessId, 'order')).filter(isBill),
    doubleSales: flags.map(recordFrom<'flag'>),
    deliveries: await deliveriesTo(db, businessId, address),
  };
  return new Workspace(recordSource(db, businessId)).run(books => gather(books, phone, leads));
}
