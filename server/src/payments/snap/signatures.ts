import {createHash, createHmac, sign, timingSafeEqual, verify, type KeyObject} from 'node:crypto';
import {wallClock} from '@pos/core';

export interface SignedCall {
  /** With any prefix, and without the host. */
  path: string;
  body: string;
  timestamp: string;
  /** Given in symmetric mode only. */
  token?: string;
}

/** Some acquirers accept no offset but Jakarta's. */
export const snapTimestamp = (at: number) =>
  `${wallClock(at, 'WIB').format('YYYY-MM-DDTHH:mm:ss')}+07:00`;

export function stringToSign({path, token, body, timestamp}: SignedCall): string {
  const bodyHash = createHash('sha256').update(body).digest('hex');
  return ['POST', path, ...(token === undefined ? [] : [token]), bodyHash, timestamp].join(':');
}

/** Drops whitespace outside strings. Parsing and writing JSON again would also alter escapes. */
export const minify = (json: string) => json.replace(/("(?:[^"\\]|\\.)*"?)|\s+/g, '$1');

export const signHmac = (text: string, secret: string) =>
  createHmac('sha512', secret).update(text).digest('base64');

export const signRsa = (text: string, key: KeyObject) =>
  sign('sha256', Buffer.from(text), key).toString('base64');

export function isHmacOf(text: string, secret: string, signature: string): boolean {
  const expected = Buffer.from(signHmac(text, secret));
  const given = Buffer.from(signature);
  return given.length === expected.length && timingSafeEqual(given, expected);
}

export const isRsaOf = (text: string, key: KeyObject, signature: string) =>
  verify('sha256', Buffer.from(text), key, Buffer.from(signature, 'base64'));
