import {allocate, percentOf, sum, timesQuantity} from './arithmetic';

/** `value` is basis points for `pct` and rupiah for `fixed`. */
export interface Rate {
  kind: 'pct' | 'fixed';
  value: number;
}

export interface PriceableOrder {
  type: string;
  lines: readonly {qtyMilli: number; unitPrice: number}[];
  promotion: (Rate & {minSpend: number}) | null;
  voucher: (Rate & {minSpend: number}) | null;
  fees: readonly (Rate & {orderTypes: readonly string[]})[];
  taxBps: number;
}

export interface LineShares {
  amount: number;
  discount: number;
  fees: number;
  tax: number;
  total: number;
}

export interface PricedOrder {
  subtotal: number;
  promotionDiscount: number;
  voucherDiscount: number;
  discount: number;
  /** One amount for each of the order's fees; 0 where the fee does not apply. */
  feeAmounts: number[];
  fees: number;
  tax: number;
  total: number;
  lines: LineShares[];
}

const charge = (rate: Rate, base: number) =>
  rate.kind === 'pct' ? percentOf(base, rate.value) : rate.value;

function discountFrom(offer: PriceableOrder['promotion'], subtotal: number, left: number): number {
  return offer && subtotal >= offer.minSpend ? Math.min(left, charge(offer, left)) : 0;
}

export function priceOrder(order: PriceableOrder): PricedOrder {
  const lines = order.lines.map((line): LineShares => {
    const amount = timesQuantity(line.unitPrice, line.qtyMilli);
    return {amount, discount: 0, fees: 0, tax: 0, total: amount};
  });
  const subtotal = sum(lines, line => line.amount);

  const promotionDiscount = discountFrom(order.promotion, subtotal, subtotal);
  const voucherDiscount = discountFrom(order.voucher, subtotal, subtotal - promotionDiscount);
  const discount = promotionDiscount + voucherDiscount;

  const feeAmounts = order.fees.map(fee =>
    lines.length > 0 && fee.orderTypes.includes(order.type) ? charge(fee, subtotal - discount) : 0,
  );
  const fees = sum(feeAmounts, amount => amount);
  const tax = percentOf(subtotal - discount + fees, order.taxBps);

  shareOut(lines, 'discount', discount);
  shareOut(lines, 'fees', fees);
  shareOut(lines, 'tax', tax);

  const total = subtotal - discount + fees + tax;
  return {
    subtotal,
    promotionDiscount,
    voucherDiscount,
    discount,
    feeAmounts,
    fees,
    tax,
    total,
    lines,
  };
}

/** Each stage is weighted by the lines' running totals after the stage before it. */
function shareOut(lines: LineShares[], figure: 'discount' | 'fees' | 'tax', amount: number) {
  if (amount === 0) return;
  const shares = allocate(
    amount,
    lines.map(line => line.total),
  );
  lines.forEach((line, index) => {
    line[figure] = shares[index] ?? 0;
    line.total += figure === 'discount' ? -line[figure] : line[figure];
  });
}

export function commissionOn(rule: Rate | null, amount: number, qtyMilli: number): number {
  if (!rule) return 0;
  return rule.kind === 'pct' ? percentOf(amount, rule.value) : timesQuantity(rule.value, qtyMilli);
}
