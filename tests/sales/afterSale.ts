import {randomUUID} from 'node:crypto';
import {
  everyLineOf,
  LOYALTY_ID,
  planRefund,
  type LineChoice,
  type Product,
  type SaleLine,
} from '@pos/core';
import {loadSaleFile} from '../../app/src/services/saleFiles';
import {openCafe} from '../support/cafe';
import type {TestTill} from '../support/testTill';

/** A café with 10 Kopi Susu in stock at a cost of 8,000, and a shift with a float of 100,000. */
export async function cafeWithShift(price = 20_000, ...options: Parameters<typeof openCafe>) {
  const cafe = await openCafe(...options);
  const {till, owner} = cafe;
  const coffee: Product = await till.addProduct('Kopi Susu', price);
  await cafe.stockUp(coffee, 10, 8000);
  const shiftId = await till.openShift(100_000);
  await till.sync();

  /** Another installation, with its own terminal and shift. */
  async function secondTill() {
    const other = await cafe.anotherTill();
    other.terminalId = randomUUID();
    const changes = {outletId: owner.outletId, name: 'Teras', active: true};
    await other.do('terminal.save', {id: other.terminalId, changes});
    await other.openShift(100_000);
    await other.sync();
    return other;
  }

  async function enrol(points: number, loyalty = {earnPer: 10_000, redeemValue: 1000}) {
    const memberId = randomUUID();
    await till.do('loyalty.save', {id: LOYALTY_ID, changes: loyalty});
    await till.do('member.enrol', {id: memberId, name: 'Dewi', phone: '6281234567890'});
    await till.do('points.adjust', {memberId, delta: points, reason: 'Saldo awal'});
    return memberId;
  }

  const flags = async () =>
    (await cafe.allStored('flag')).map(({code, values}) => ({code, values}));
  return {...cafe, coffee, shiftId, secondTill, enrol, flags};
}

export const units = (line: Pick<SaleLine, 'id'>, count: number): LineChoice => ({
  lineId: line.id,
  qtyMilli: count * 1000,
});

/** What the refund and void forms send, from the sale as this till knows it. */
async function reversalOn(till: TestTill, saleId: string, chosen?: LineChoice[], inCash = false) {
  const file = await loadSaleFile(till, saleId);
  const lines = chosen ?? everyLineOf(file.sale);
  const paidOut = planRefund(file, lines, inCash).tenders;
  const {terminalId, shiftId} = till;
  return {saleId, terminalId, shiftId, reason: 'Salah pesan', inCash, paidOut, lines};
}

export async function refundData(
  till: TestTill,
  saleId: string,
  lines: LineChoice[],
  {inCash = false, restock = true} = {},
) {
  return {...(await reversalOn(till, saleId, lines, inCash)), restock};
}

export async function refund(...args: Parameters<typeof refundData>): Promise<string> {
  const [till] = args;
  const id = randomUUID();
  const data = await refundData(...args);
  await till.store.submit(till.person.sub, nextReceiptNo => [
    {id, kind: 'sale.refund', data: {...data, receiptNo: nextReceiptNo()}},
  ]);
  return id;
}

export const voidSale = async (till: TestTill, saleId: string) =>
  till.do('sale.void', await reversalOn(till, saleId));

/** The terms of acceptance check 3: 10% off, a fixed fee of 2,000 and 10% tax. */
export const CHECK_3_TERMS = {
  promotion: {id: randomUUID(), name: 'Promo Senja', kind: 'pct', value: 1000, minSpend: 0},
  fees: [{id: randomUUID(), name: 'Kemasan', kind: 'fixed', value: 2000, orderTypes: ['takeaway']}],
  taxBps: 1000,
} satisfies Parameters<TestTill['terms']>[0];
