// Formatted by hand, because Intl's output differs between Android, iOS and Windows.

export function groupThousands(value: number): string {
  const digits = String(Math.abs(value)).replace(/\B(?=(\d{3})+$)/g, '.');
  return value < 0 ? `-${digits}` : digits;
}

export const formatRupiah = (amount: number) =>
  `${amount < 0 ? '-' : ''}Rp${groupThousands(Math.abs(amount))}`;

/** Never grouped, so that the text can be typed back in. */
function formatFixed(value: number, places: number): string {
  const digits = String(Math.abs(value)).padStart(places + 1, '0');
  const fraction = digits.slice(-places).replace(/0+$/, '');
  return `${value < 0 ? '-' : ''}${digits.slice(0, -places)}${fraction && `,${fraction}`}`;
}

export const formatQuantity = (qtyMilli: number) => formatFixed(qtyMilli, 3);
export const formatPercent = (bps: number) => `${formatFixed(bps, 2)}%`;

/** Reads `50.000`, `50,000`, `50000` or `Rp 50.000`. A fraction of a rupiah gives null. */
export function parseRupiah(typed: string): number | null {
  const match = /^(-?)(?:rp\.?)?(\d+|[1-9]\d{0,2}([.,])\d{3}(?:\3\d{3})*)$/i.exec(
    typed.replace(/\s/g, ''),
  );
  return match ? signedInteger(match[1], match[2]?.replace(/\D/g, '')) : null;
}

function parseFixed(typed: string, places: number): number | null {
  const match = /^(-?)(?=[.,]?\d)(\d*)(?:[.,](\d*))?$/.exec(typed.trim());
  const fraction = match?.[3] ?? '';
  if (!match || fraction.length > places) return null;
  return signedInteger(match[1], `${match[2]}${fraction.padEnd(places, '0')}`);
}

function signedInteger(sign: string | undefined, digits: string | undefined): number | null {
  const value = Number(digits);
  if (!Number.isSafeInteger(value)) return null;
  return sign ? 0 - value : value;
}

/** Reads `1,5` or `1.5` as 1500 thousandths. */
export const parseQuantity = (typed: string) => parseFixed(typed, 3);

/** Reads `12,5` or `12.5%` as 1250 basis points. */
export const parsePercent = (typed: string) => parseFixed(typed.replace(/%\s*$/, ''), 2);
