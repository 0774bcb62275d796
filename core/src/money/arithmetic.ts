/** Quantities are thousandths of a unit. */
export const ONE_UNIT = 1000;
/** Percentages are basis points. */
export const HUNDRED_PERCENT = 10_000;

export function sum<T>(items: readonly T[], valueOf: (item: T) => number): number {
  let total = 0;
  for (const item of items) total += valueOf(item);
  return total;
}

function divide(value: number, times: number, over: number): [quotient: number, remainder: number] {
  const product = value * times;
  if (Number.isSafeInteger(product)) {
    const remainder = product % over;
    return [(product - remainder) / over, remainder];
  }
  const exact = BigInt(value) * BigInt(times);
  return [Number(exact / BigInt(over)), Number(exact % BigInt(over))];
}

/** `value × times ÷ over`, rounded half up, for integers that are not negative. */
export function scale(value: number, times: number, over: number): number {
  const [quotient, remainder] = divide(value, times, over);
  return remainder * 2 >= over ? quotient + 1 : quotient;
}

export const percentOf = (amount: number, bps: number) => scale(amount, bps, HUNDRED_PERCENT);

export const timesQuantity = (price: number, qtyMilli: number) => scale(price, qtyMilli, ONE_UNIT);

/**
 * Splits `amount` by weight so that the shares add up exactly: largest remainder first, ties to
 * the earlier share, and equally when every weight is zero.
 */
export function allocate(amount: number, weights: readonly number[]): number[] {
  if (amount === 0) return weights.map(() => 0);
  const totalWeight = sum(weights, weight => weight);
  const parts = weights.map(weight => {
    const [share, remainder] =
      totalWeight === 0 ? divide(amount, 1, weights.length) : divide(amount, weight, totalWeight);
    return {share, remainder};
  });
  const leftOver = amount - sum(parts, part => part.share);
  // Hermes' sort is not promised to be stable, so ties are broken by position.
  const ranked = parts
    .map((part, position) => ({part, position}))
    .sort((a, b) => b.part.remainder - a.part.remainder || a.position - b.position);
  for (const {part} of ranked.slice(0, leftOver)) part.share += 1;
  return parts.map(part => part.share);
}
