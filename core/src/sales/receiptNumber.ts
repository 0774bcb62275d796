import * as field from '../records/fields';

const shortCode = (id: string, hexDigits: number) =>
  parseInt(id.replaceAll('-', '').slice(-hexDigits), 16).toString(36).toUpperCase();

/** A label, never a key: outlet, installation, date and that installation's count for the day. */
export function receiptNumber(
  outletId: string,
  deviceId: string,
  day: string,
  count: number,
): string {
  const date = day.slice(2).replaceAll('-', '');
  const outlet = shortCode(outletId, 3).padStart(3, '0');
  const installation = shortCode(deviceId, 9).padStart(7, '0');
  return `${outlet}-${installation}-${date}-${String(count).padStart(3, '0')}`;
}

/** The business day in a typed receipt number, which says where to look for it. */
export function dayInReceiptNumber(typed: string): string | null {
  const match = /(?:^|-)(\d\d)(\d\d)(\d\d)-\d/.exec(typed.trim());
  return field.day.safeParse(match && `20${match[1]}-${match[2]}-${match[3]}`).data ?? null;
}
