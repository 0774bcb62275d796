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
