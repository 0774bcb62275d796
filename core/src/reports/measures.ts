/** What a rollup row holds. Each can be added up and taken away again; all else is derived. */
export const noMeasures = () => ({
  orders: 0,
  /** How many refunds were made. */
  returns: 0,
  qtyMilli: 0,
  gross: 0,
  discount: 0,
  refunds: 0,
  fees: 0,
  tax: 0,
  total: 0,
  commission: 0,
  cost: 0,
  /** How many lines have no known cost, and their net sales. */
  uncosted: 0,
  uncostedNet: 0,
});
export type Measures = ReturnType<typeof noMeasures>;
export type Measure = keyof Measures;
export const MEASURES = Object.keys(noMeasures()) as Measure[];

/**
 * Enough for a row of sales, once `withGross` has filled in the gross. Every measure that is summed
 * adds to a report's time, and SQLite sorts faster with nine or fewer.
 */
export const ROW_MEASURES: readonly Measure[] = [
  'total',
  'orders',
  'qtyMilli',
  'discount',
  'refunds',
  'fees',
  'tax',
  'cost',
  'uncosted',
];

export function withGross(measures: Measures): Measures {
  const {total, discount, refunds, fees, tax} = measures;
  return {...measures, gross: total - fees - tax + refunds + discount};
}

// Spelled out, because a loop over the names is several times slower and this runs in every push.
export function addMeasures(into: Measures, more: Measures, sign = 1): void {
  into.orders += sign * more.orders;
  into.returns += sign * more.returns;
  into.qtyMilli += sign * more.qtyMilli;
  into.gross += sign * more.gross;
  into.discount += sign * more.discount;
  into.refunds += sign * more.refunds;
  into.fees += sign * more.fees;
  into.tax += sign * more.tax;
  into.total += sign * more.total;
  into.commission += sign * more.commission;
  into.cost += sign * more.cost;
  into.uncosted += sign * more.uncosted;
  into.uncostedNet += sign * more.uncostedNet;
}

export function sumMeasures(all: Iterable<Measures>): Measures {
  const total = noMeasures();
  for (const measures of all) addMeasures(total, measures);
  return total;
}

export const isNothing = (measures: Measures) => MEASURES.every(name => measures[name] === 0);

export function figuresOf(measures: Measures) {
  const {orders, returns, qtyMilli, gross, discount, refunds, fees, tax, total} = measures;
  const {commission, cost, uncosted, uncostedNet} = measures;
  const net = gross - discount - refunds;
  return {
    orders,
    returns,
    qtyMilli,
    gross,
    discount,
    refunds,
    net,
    fees,
    tax,
    total,
    commission,
    average: orders > 0 ? Math.round(total / orders) : null,
    cost: uncosted > 0 ? null : cost,
    profit: uncosted > 0 ? null : net - cost,
    /** The net sales whose cost is known, and the profit on those alone. */
    costedNet: net - uncostedNet,
    costedProfit: net - uncostedNet - cost,
  };
}
export type Figures = ReturnType<typeof figuresOf>;

/** In basis points. There is no percentage change from zero or from an unknown figure. */
export const changeBetween = (before: number | null, now: number | null) =>
  before && now !== null ? Math.round(((now - before) / Math.abs(before)) * 10_000) : null;
