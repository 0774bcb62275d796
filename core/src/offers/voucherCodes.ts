// Without 0, 1, I and O, which are misread. 32 letters divide a byte evenly.
const LETTERS = '23456789ABCDEFGHJKLMNPQRSTUVWXYZ';

export const VOUCHER_CODE_LENGTH = 10;

/** One letter for each random byte. */
export const voucherCodeFrom = (randomBytes: Uint8Array) =>
  Array.from(randomBytes, byte => LETTERS[byte % LETTERS.length]).join('');
