import {
  everyLineOf,
  ONE_UNIT,
  planRefund,
  resolveMember,
  type LineChoice,
  type OperationKind,
  type Order,
  type Payment,
  type Sale,
} from '@pos/core';
import {
  lineOf,
  PHONES,
  plainTerms,
  POINT_VALUE,
  RUPIAH_PER_POINT,
  VOUCHER_VALUE,
  VOUCHERS,
} from './business';
import type {Item} from './business';
import type {Deed, Deeds, Scene} from './scene';
import {shelfOf, type TalliedSale} from './tally';

export const someLine = ({store, random}: Scene, item: Item) =>
  lineOf(store, item, random.id(), random.int(1, 3), random.int(2, 5) * RUPIAH_PER_POINT);

export const anOpenOrder = ({store, random}: Scene) =>
  random.pick(
    store
      .list('order')
      .filter(order => order.outcome === null && order.lines.length > 0)
      .sort((a, b) => a.id.localeCompare(b.id)),
  );

export const aMember = ({store, random}: Scene) =>
  random.pick(store.list('member').filter(member => member.phone));

const totalOf = (lines: Order['lines']) =>
  lines.reduce((sum, line) => sum + (line.qtyMilli / ONE_UNIT) * line.unitPrice, 0);
const paidOf = (payments: Payment[]) => payments.reduce((sum, {amount}) => sum + amount, 0);

function sell(scene: Scene): Deed<'sale.complete'> | undefined {
  const {store, business, outlet, random, tally, id, shift} = scene;
  if (!shift) return undefined;
  const order = random.chance(0.4) ? anOpenOrder(scene) : undefined;
  const reversal = order ? 'restock' : random.pick(['void', 'restock', 'waste'] as const);
  const items = [random.pick(business.items), ...(reversal === 'waste' ? [business.counted] : [])];
  const lines = order?.lines ?? items.map(item => someLine(scene, item));
  const member = random.chance(0.6) ? aMember(scene) : undefined;
  const withOffers = reversal === 'void';
  const code = withOffers && random.chance(0.5) && random.pick(VOUCHERS);
  const offer = {id: business.promotionId, name: 'Hemat', value: VOUCHER_VALUE, minSpend: 0};
  const total = totalOf(lines) - (code ? VOUCHER_VALUE : 0);

  const payments = [...(order?.payments ?? [])];
  const pay = (tender: Payment['tender'], amount: number, points?: number) =>
    amount > 0 && payments.push({id: random.id(), shiftId: shift.id, tender, amount, points});
  const redeemed = withOffers && member ? Math.max(0, Math.min(member.points, 5)) : 0;
  pay('points', redeemed * POINT_VALUE, redeemed);
  pay(random.pick(['cash', 'cash', 'card'] as const), total - paidOf(payments));

  const sale: TalliedSale = {
    id,
    outletId: outlet.id,
    shiftId: shift.id,
    total,
    lines: lines.map(line => ({...line, units: line.qtyMilli / ONE_UNIT})),
    phone: member?.phone ?? null,
    earned: total / RUPIAH_PER_POINT,
    redeemed,
    reversal,
  };
  return {
    data: {
      orderId: order?.id ?? random.id(),
      terminalId: shift.terminalId,
      shiftId: shift.id,
      receiptNo: '',
      terms: {
        ...plainTerms(business.levelId),
        memberId: resolveMember(store, member?.id ?? '')?.id ?? null,
        voucher: code ? {...offer, kind: 'fixed', code} : null,
      },
      lines,
      payments,
      total,
      earnPer: RUPIAH_PER_POINT,
    },
    record(at) {
      tally.sales.set(id, sale);
      for (const {id, shiftId, tender, amount} of payments)
        if (tender === 'cash') tally.moveCash(shiftId, amount, id);
      for (const {variantId, units} of sale.lines) {
        const shelf = shelfOf(outlet.id, variantId);
        tally.moveStock({operationId: id, at, shelf, units: -units, isCount: false});
      }
    },
  };
}

const aSale = ({random, recentSales, tally}: Scene, ...ways: TalliedSale['reversal'][]) =>
  random.pick(
    recentSales.filter(({id}) => ways.some(way => way === tally.sales.get(id)?.reversal)),
  );

/** The till hands over what its screen shows. */
function payBack({store, shift, tally}: Scene, sale: Sale, lines: LineChoice[]) {
  if (!shift) return undefined;
  const refunds = sale.refundIds.flatMap(id => store.get('refund', id) ?? []);
  const paidOut = planRefund({sale, refunds}, lines).tenders;
  return {
    data: {
      saleId: sale.id,
      terminalId: shift.terminalId,
      shiftId: shift.id,
      reason: 'Salah',
      paidOut,
    },
    record() {
      for (const {tender, amount} of paidOut)
        if (tender === 'cash') tally.moveCash(shift.id, -amount);
      for (const {lineId, qtyMilli} of lines)
        tally.takeBack(`${sale.id}/${lineId}`, qtyMilli / ONE_UNIT);
    },
  };
}

function stockEvent(scene: Scene, outletId: string, item: Item, units: number, isCount = false) {
  const shelf = shelfOf(outletId, item.variantId);
  return (at: number) => scene.tally.moveStock({operationId: scene.id, at, shelf, units, isCount});
}

const anItem = ({business, random}: Scene) => random.pick([...business.items, business.counted]);

/** The operations that move cash, stock or points. */
export const MONEY_DEEDS = {
  'shift.open': ({shift, outlet, random, tally, id}) =>
    !shift && {
      data: {terminalId: random.pick(outlet.terminalIds), openingCash: 100_000},
      record: () => tally.moveCash(id, 100_000),
    },
  'shift.close': ({shift}) => shift && {data: {shiftId: shift.id, countedCash: 100_000}},
  'shift.moveCash'({shift, random, tally}) {
    const amount = random.pick([-7000, 3000] as const);
    const direction = amount < 0 ? 'out' : 'in';
    return (
      shift && {
        data: {shiftId: shift.id, direction, amount: Math.abs(amount), reason: 'Es batu'},
        record: () => tally.moveCash(shift.id, amount),
      }
    );
  },
  'sale.complete': sell,
  'sale.void'(scene) {
    const sale = aSale(scene, 'void', 'restock');
    return sale && payBack(scene, sale, everyLineOf(sale));
  },
  'sale.refund'(scene) {
    const sale = aSale(scene, 'restock', 'waste');
    const lines = [{lineId: scene.random.pick(sale?.lines ?? [])?.id ?? '', qtyMilli: ONE_UNIT}];
    const deed = sale && payBack(scene, sale, lines);
    const restock = scene.tally.sales.get(sale?.id ?? '')?.reversal === 'restock';
    return deed && {...deed, data: {...deed.data, lines, restock, receiptNo: ''}};
  },
  'sale.correctTender'(scene) {
    const sale = aSale(scene, 'waste');
    const payment = sale?.payments[0];
    if (!sale || payment?.tender !== 'cash') return undefined;
    return {
      data: {saleId: sale.id, paymentId: payment.id, tender: 'card'},
      record: () => scene.tally.moveCash(payment.shiftId, -payment.amount, `${payment.id} undone`),
    };
  },
  'payment.take'(scene) {
    const {shift, id, tally} = scene;
    const order = anOpenOrder(scene);
    if (!shift || !order) return undefined;
    return {
      data: {orderId: order.id, payment: {id, shiftId: shift.id, tender: 'cash', amount: 4000}},
      record: () => tally.moveCash(shift.id, 4000, id),
    };
  },
  'payment.handBack'(scene) {
    const {shift, store, tally} = scene;
    const order = store.list('order').find(open => open.payments.length > 0);
    if (!shift || !order) return undefined;
    return {
      data: {orderId: order.id, shiftId: shift.id, paymentIds: order.payments.map(({id}) => id)},
      record: () => tally.moveCash(shift.id, -paidOf(order.payments)),
    };
  },
  'stock.purchase': scene => {
    const item = anItem(scene);
    return {
      data: {lines: [{...item, qtyMilli: 12 * ONE_UNIT, unitCost: 8000}]},
      record: stockEvent(scene, scene.outlet.id, item, 12),
    };
  },
  'stock.adjust': scene => {
    const item = anItem(scene);
    return {
      data: {lines: [{...item, qtyMilli: -ONE_UNIT, reason: 'Tumpah'}]},
      record: stockEvent(scene, scene.outlet.id, item, -1),
    };
  },
  'stock.take': scene => {
    const {counted} = scene.business;
    const units = scene.random.int(0, 50);
    return {
      data: {lines: [{...counted, countedMilli: units * ONE_UNIT}]},
      record: stockEvent(scene, scene.outlet.id, counted, units, true),
    };
  },
  'stock.transfer': scene => {
    const {main, branch} = scene.business;
    const toOutletId = scene.outlet === main ? branch.id : main.id;
    const item = anItem(scene);
    return {
      data: {toOutletId, lines: [{...item, qtyMilli: 4 * ONE_UNIT}]},
      record(at) {
        stockEvent(scene, scene.outlet.id, item, -4)(at);
        stockEvent(scene, toOutletId, item, 4)(at);
      },
    };
  },
  'member.enrol': ({random}) => ({
    data: {id: random.id(), name: 'Rina', phone: random.pick(PHONES)},
  }),
  'points.adjust'(scene) {
    const member = aMember(scene);
    return (
      member && {
        data: {memberId: member.id, delta: 7, reason: 'Ulang tahun'},
        record: () => scene.tally.adjustPoints(member.phone, 7),
      }
    );
  },
} satisfies Partial<Deeds<OperationKind>>;
