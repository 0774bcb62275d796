import {randomUUID} from 'node:crypto';
import {
  cashPayments,
  everyLineOf,
  historyOf,
  MINUTE_MS,
  planRefund,
  priceOf,
  TIME_ZONES,
  Workspace,
  mustGet,
  type Payment,
  type Terms,
} from '@pos/core';
import fc from 'fast-check';
import {recordSource} from '../../server/src/records/read';
import {nth} from '../../server/src/reports/demo/chance';
import {Courier} from '../../server/src/reports/demo/courier';
import {hire} from '../support/accounts';
import type {Cafe} from '../support/cafe';

export const HISTORY_DAYS = 100;
const upTo = (max: number) => fc.noBias(fc.nat(max));
const sometimes = <T>(value: fc.Arbitrary<T>) => fc.option(value, {freq: 2});

const aSale = fc.record({
  minutesAgo: upTo(HISTORY_DAYS * 24 * 60),
  outlet: upTo(3),
  terminal: upTo(1),
  cashier: upTo(1),
  member: sometimes(upTo(2)),
  type: fc.constantFrom('dine_in', 'takeaway', 'delivery'),
  lines: fc.array(
    fc.record({item: upTo(5), category: upTo(2), qtyMilli: upTo(4000), unitPrice: upTo(90_000)}),
    {minLength: 1, maxLength: 4},
  ),
  promotionBps: sometimes(upTo(10_000)),
  voucher: sometimes(upTo(20_000)),
  feeBps: sometimes(upTo(900)),
  points: upTo(30),
  byCardPercent: sometimes(upTo(100)),
  fate: fc.constantFrom('kept', 'kept', 'voided', 'refunded', 'refunded twice', 'corrected'),
  undoneAfterMinutes: upTo(5 * 24 * 60),
  restock: fc.boolean(),
});
export const aHistory = fc.array(aSale, {minLength: 40, maxLength: 70});
type History = typeof aHistory extends fc.Arbitrary<infer T> ? T : never;

/** Plays sales in no order of time, as late tills deliver them, at four outlets in three zones. */
export async function play({server, owner, till}: Cafe, history: History) {
  const now = Date.now();
  const ids = (count: number) => Array.from({length: count}, () => randomUUID() as string);
  const outletIds = [owner.outletId, ...ids(3)];
  const staffIds = [owner.id, (await hire(server, owner, {outletIds})).id];
  const courier = new Courier(server.services, owner.businessId, staffIds, owner.id);
  const start = {authorId: owner.id, outletId: owner.outletId, at: 1_600_000_000_000};

  const [productIds, variantIds, categoryIds, memberIds] = [ids(4), ids(6), ids(2), ids(3)];
  const item = (index: number) => ({
    productId: nth(productIds, index),
    variantId: nth(variantIds, index),
  });
  variantIds.forEach((id, index) => {
    const product = {id: item(index).productId, changes: {name: `Product ${index % 4}`}};
    courier.add(start, 'product.save', {...product, variants: [{id, name: `Size ${index}`}]});
  });
  for (const id of categoryIds) courier.add(start, 'category.save', {id, changes: {name: id}});
  // The last member has the first one's number, and so becomes an alias.
  memberIds.forEach((id, index) =>
    courier.add(start, 'member.enrol', {id, name: `M${index}`, phone: `08120000000${index % 2}`}),
  );
  const tills = outletIds.map((outletId, index) => {
    const changes = {name: `O${index}`, timeZone: nth(TIME_ZONES, index)};
    courier.add(start, 'outlet.save', {
      id: outletId,
      changes: {...changes, dayCutoffMinutes: index === 3 ? 240 : 0},
    });
    const here = {...start, outletId};
    // The last item's cost stays unknown.
    const lines = [0, 1, 2, 3, 4].map(n => ({...item(n), qtyMilli: 1000, unitCost: 777 * n}));
    courier.add(here, 'stock.purchase', {lines});
    return ids(2).map(terminalId => {
      courier.add(here, 'terminal.save', {id: terminalId, changes: {outletId, name: 'Till'}});
      return {terminalId, shiftId: courier.add(here, 'shift.open', {terminalId, openingCash: 0})};
    });
  });

  const [offerId = '', feeId = ''] = ids(2);
  const sold = [];
  for (const [index, plan] of history.entries()) {
    const lines = plan.lines.map(({qtyMilli, unitPrice, ...choice}) => ({
      ...item(choice.item),
      id: randomUUID(),
      name: 'As it was sold',
      variantName: '',
      categoryId: categoryIds[choice.category] ?? null,
      categoryName: '',
      qtyMilli: qtyMilli + 1,
      unitPrice,
      note: '',
      tracked: true,
      commissionRule: {kind: 'pct', value: 250} as const,
    }));
    const offer = {id: offerId, name: 'Offer', minSpend: 0};
    const fee = {id: feeId, name: 'Fee', orderTypes: [plan.type]};
    const terms: Terms = till.terms({
      type: plan.type,
      memberId: plan.member === null ? null : nth(memberIds, plan.member),
      promotion: plan.promotionBps ? {...offer, kind: 'pct', value: plan.promotionBps} : null,
      voucher: plan.voucher ? {...offer, kind: 'fixed', value: plan.voucher, code: 'V'} : null,
      fees: plan.feeBps ? [{...fee, kind: 'pct', value: plan.feeBps}] : [],
      taxBps: 1100,
    });
    const {total} = priceOf({terms, lines});
    const points = terms.memberId ? Math.min(plan.points, Math.floor(total / 100)) : 0;
    const byCard = Math.floor(((total - points * 100) * (plan.byCardPercent ?? 0)) / 100);
    const inCash = total - points * 100 - byCard;
    const place = nth(nth(tills, plan.outlet), plan.terminal);
    const tenders: Omit<Payment, 'id' | 'shiftId'>[] = [
      {tender: 'points', amount: points * 100, points},
      {tender: 'card', amount: byCard},
      ...cashPayments(inCash, inCash, 500),
    ];
    const payments = tenders
      .filter(({amount}) => amount > 0)
      .map(tender => ({...tender, id: randomUUID(), shiftId: place.shiftId}));
    const stamp = {
      authorId: nth(staffIds, plan.cashier),
      outletId: nth(outletIds, plan.outlet),
      at: now - plan.minutesAgo * MINUTE_MS,
    };
    const sale = {...place, orderId: randomUUID(), receiptNo: `R${index}`, total, earnPer: 1000};
    const saleId = courier.add(stamp, 'sale.complete', {...sale, terms, lines, payments});
    sold.push({plan, stamp, place, saleId, payments});
    if (index % 7 === 0) await courier.deliver();
  }
  await courier.deliver();

  for (const {plan, stamp, place, saleId, payments} of sold) {
    const at = Math.min(now, stamp.at + plan.undoneAfterMinutes * MINUTE_MS);
    const later = {...stamp, authorId: owner.id, at: plan.fate === 'voided' ? stamp.at : at};
    const undoing = {...place, saleId, reason: 'Wrong order'};
    const card = payments.find(payment => payment.tender === 'card');
    if (plan.fate === 'corrected' && card)
      courier.add(later, 'sale.correctTender', {saleId, paymentId: card.id, tender: 'transfer'});

    const rounds = {kept: 0, corrected: 0, voided: 1, refunded: 1, 'refunded twice': 2}[plan.fate];
    for (let round = 0; round < rounds; round++) {
      const workspace = new Workspace(recordSource(server.services.db, owner.businessId));
      const past = await workspace.run(books => historyOf(books, mustGet(books, 'sale', saleId)));
      const whole = everyLineOf(past.sale);
      if (plan.fate === 'voided') {
        courier.add(later, 'sale.void', {...undoing, paidOut: planRefund(past, whole).tenders});
      } else {
        const lines = whole.map(line => ({...line, qtyMilli: Math.ceil(line.qtyMilli / 3)}));
        const refund = {lines, restock: plan.restock, receiptNo: 'Refund'};
        const paidOut = planRefund(past, lines).tenders;
        courier.add(later, 'sale.refund', {...undoing, ...refund, paidOut});
      }
      await courier.deliver();
    }
  }
  await courier.deliver();
  return {outletIds, memberIds};
}
