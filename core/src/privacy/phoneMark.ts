const SIGNIFICANT_DIGITS = 9;

/**
 * A 24-bit checksum, which recognises an erased number in work that was made offline before the
 * erasure. Many numbers share each value, so the number cannot be read back, but whoever knows a
 * number can test it. Null for text with no digits.
 */
export function phoneMark(phone: string): string | null {
  const digits = phone.replace(/\D/g, '').slice(-SIGNIFICANT_DIGITS);
  if (digits === '') return null;
  let hash = 0x811c9dc5;
  for (const digit of digits) hash = Math.imul(hash ^ digit.charCodeAt(0), 0x01000193);
  return `mark-${(((hash >>> 24) ^ hash) & 0xffffff).toString(36)}`;
}
