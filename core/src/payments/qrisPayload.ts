import crc16ccitt from 'crc/calculators/crc16ccitt';
import {Refusal} from '../operations/refusal';

const LONGEST_PAYLOAD = 512;
const RUPIAH = '360';

export interface Qris {
  /** Made for one payment, so of no use on a counter. */
  singleUse: boolean;
  /** Null when the payer types it. */
  amount: number | null;
  merchantName: string;
  city: string;
  /** The merchant's number in the national registry. */
  nmid: string | null;
}

/** CRC-16/CCITT-FALSE of the text's UTF-8 bytes. */
export const emvChecksum = (text: string) =>
  crc16ccitt(new TextEncoder().encode(text)).toString(16).toUpperCase().padStart(4, '0');

/** Reads a run of tag, length and value, where lengths count characters. Null if it is not one. */
export function readEmvTags(text: string): Map<string, string> | null {
  const characters = [...text];
  const tags = new Map<string, string>();
  while (characters.length > 0) {
    const [, tag, length] = /^(\d\d)(\d\d)$/.exec(characters.splice(0, 4).join('')) ?? [];
    if (!tag || tags.has(tag) || Number(length) > characters.length) return null;
    tags.set(tag, characters.splice(0, Number(length)).join(''));
  }
  return tags;
}

/** Reads `55000` or `55000.00`. A fraction of a rupiah gives null. */
export function parseDecimalRupiah(text: string): number | null {
  const whole = /^(\d{1,13})(\.0*)?$/.exec(text)?.[1];
  return whole === undefined ? null : Number(whole);
}

export const looksLikeQris = (text: string) =>
  text.startsWith('000201') && text.length <= LONGEST_PAYLOAD;

/** Checks a merchant-presented code. The checksum shows damage, not who made the code. */
export function parseQris(payload: string): Qris {
  if (!looksLikeQris(payload)) throw new Refusal('qris_not_qris');
  const tags = readEmvTags(payload);
  const checksum = emvChecksum(payload.slice(0, -4));
  if (!tags || [...tags.keys()].pop() !== '63' || tags.get('63')?.toUpperCase() !== checksum)
    throw new Refusal('qris_damaged');

  const merchantName = tags.get('59');
  const city = tags.get('60');
  const hasAccount = [...tags.keys()].some(tag => tag >= '26' && tag <= '51');
  if (tags.get('53') !== RUPIAH || tags.get('58') !== 'ID' || !hasAccount || !merchantName || !city)
    throw new Refusal('qris_not_qris');

  const written = tags.get('54');
  const amount = written === undefined ? null : parseDecimalRupiah(written);
  if ((written !== undefined && !amount) || payload.includes('\0'))
    throw new Refusal('qris_damaged');
  const nmid = readEmvTags(tags.get('51') ?? '')?.get('02') ?? null;
  return {singleUse: tags.get('01') === '12', amount, merchantName, city, nmid};
}
