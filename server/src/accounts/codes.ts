import {randomInt} from 'node:crypto';
import {
  ACCESS_CODE_ALPHABET,
  ACCESS_CODE_LENGTH,
  ACCESS_CODE_LIFETIME_MS,
  formatAccessCode,
  type IssuedCode,
} from '@pos/core';
import {ApiError} from '../http/errors';
import type {Services} from '../services';
import {digest} from './sessions';

/** `issued` is shown once. Only `stored` is kept, and the code cannot be read back from it. */
export function newAccessCode({now, settings}: Services) {
  const code = Array.from({length: ACCESS_CODE_LENGTH}, () =>
    ACCESS_CODE_ALPHABET.charAt(randomInt(ACCESS_CODE_ALPHABET.length)),
  ).join('');
  const expiresAt = now() + ACCESS_CODE_LIFETIME_MS;
  const issued: IssuedCode = {
    code: formatAccessCode(code),
    expiresAt,
    publicUrl: settings.PUBLIC_URL ?? null,
  };
  return {issued, stored: {code_hash: digest(code), expires_at: expiresAt}};
}

export const invalidCode = () =>
  new ApiError(404, 'invalid_code', 'This code is wrong, already used or over seven days old.');

/** An invite names an e-mail address, which is not kept once it can lead nowhere. */
export async function dropExpiredCodes({db, now}: Services): Promise<void> {
  await db.deleteFrom('invites').where('expires_at', '<=', now()).execute();
  await db.deleteFrom('password_resets').where('expires_at', '<=', now()).execute();
}
