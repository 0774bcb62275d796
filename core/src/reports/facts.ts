import type {Refund, Sale, SaleLine} from '../sales/records';
import {HOUR_MS} from '../time';
import {addMeasures, isNothing, noMeasures, sumMeasures, type Measures} from './measures';

/** The ways in which a sale is filed. `facts` says what the key and the part of each are. */
export type Cube =
  'type' | 'till' | 'hour' | 'customer' | 'category' | 'item' | 'tender' | 'offer' | 'fee';

export interface Coordinates {
  day: string;
  outletId: string;
  key: string;
  part: string;
}

export interface Fact extends Coordinates {
  cube: Cube;
  measures: Measures;
}

export const WALK_IN = 'walk-in';
export const UNCATEGORISED = 'uncategorised';
/** A refund knows how much it returns in fees, but not of which fee. */
export const REFUNDED_FEES = 'refunded';

export type Entry = Sale | Refund;
export const isRefund = (entry: Entry): entry is Refund => 'tenders' in entry;
export const memberOf = (entry: Entry) => (isRefund(entry) ? entry.memberId : entry.terms.memberId);
export const orderTypeOf = (entry: Entry) => (isRefund(entry) ? entry.orderType : entry.terms.type);

function measureLine(entry: Entry, line: SaleLine, index: number): Measures {
  const refund = isRefund(entry);
  const net = line.amount - line.discount;
  const cost = entry.backOffice?.costs[index] ?? null;
  const signed = (value: number) => (refund ? 0 - value : value);
  return {
    orders: 0,
    returns: 0,
    qtyMilli: signed(line.qtyMilli),
    gross: refund ? 0 : line.amount,
    discount: refund ? 0 : line.discount,
    refunds: refund ? net : 0,
    fees: signed(line.fees),
    tax: signed(line.tax),
    total: signed(line.total),
    commission: signed(line.commission),
    // Goods that did not come back were still paid for.
    cost: refund && !entry.restocked ? 0 : signed(cost ?? 0),
    uncosted: cost === null ? 1 : 0,
    uncostedNet: cost === null ? signed(net) : 0,
  };
}

function amountsByTender(entry: Entry): Map<string, number> {
  const amounts = new Map<string, number>();
  const sign = isRefund(entry) ? -1 : 1;
  for (const {tender, amount} of isRefund(entry) ? entry.tenders : entry.payments) {
    amounts.set(tender, (amounts.get(tender) ?? 0) + sign * amount);
  }
  return amounts;
}

/** What a sale or a refund adds to the reports. It is counted once under each key of a cube. */
export function factsOf(entry: Entry): Fact[] {
  if (!isRefund(entry) && entry.voided) return [];
  const {day, outletId} = entry;
  const count = isRefund(entry) ? 'returns' : 'orders';
  const facts: Fact[] = [];
  const counted = new Set<string>();
  const file = (cube: Cube, key: string, part: string, amounts: Measures) => {
    const measures = {...amounts};
    if (!counted.has(cube + key)) measures[count] = 1;
    counted.add(cube + key);
    facts.push({cube, day, outletId, key, part, measures});
  };
  const only = (measure: keyof Measures, amount: number) => {
    const measures = noMeasures();
    measures[measure] = amount;
    return measures;
  };

  const whole = sumMeasures(
    entry.lines.map((line, index) => {
      const measures = measureLine(entry, line, index);
      file('item', line.productId, line.variantId, measures);
      file('category', line.categoryId ?? UNCATEGORISED, '', measures);
      return measures;
    }),
  );
  file('type', orderTypeOf(entry), '', whole);
  file('till', entry.cashierId, entry.terminalId, whole);
  file('customer', memberOf(entry) ?? WALK_IN, '', whole);
  // The hour in UTC, so that no fact depends on anything but its own record.
  file('hour', String(Math.floor(entry.at / HOUR_MS) % 24), '', whole);
  for (const [tender, amount] of amountsByTender(entry)) {
    if (amount !== 0) file('tender', tender, '', only('total', amount));
  }

  if (isRefund(entry)) {
    if (whole.fees !== 0) file('fee', REFUNDED_FEES, '', only('fees', whole.fees));
    return facts;
  }
  const {promotion, voucher, fees} = entry.terms;
  if (promotion && entry.promotionDiscount > 0)
    file('offer', `promotion:${promotion.id}`, '', only('discount', entry.promotionDiscount));
  if (voucher && entry.voucherDiscount > 0)
    file('offer', `voucher:${voucher.id}`, '', only('discount', entry.voucherDiscount));
  fees.forEach((fee, index) => {
    const amount = entry.feeAmounts[index];
    if (amount) file('fee', fee.id, '', only('fees', amount));
  });
  return facts;
}

/** Adds up the facts that share a place. */
export class FactSheet {
  private readonly byPlace = new Map<string, Fact>();

  /** Another `day` or `outletId` files the fact under a wider place, such as its month. */
  add(fact: Fact, sign = 1, day = fact.day, outletId = fact.outletId): void {
    const {cube, key, part} = fact;
    const place = `${cube} ${day} ${outletId} ${key} ${part}`;
    let sum = this.byPlace.get(place);
    if (!sum)
      this.byPlace.set(place, (sum = {cube, day, outletId, key, part, measures: noMeasures()}));
    addMeasures(sum.measures, fact.measures, sign);
  }

  addEntry(entry: Entry, sign = 1): void {
    for (const fact of factsOf(entry)) this.add(fact, sign);
  }

  facts(): Fact[] {
    return [...this.byPlace.values()].filter(fact => !isNothing(fact.measures));
  }
}
