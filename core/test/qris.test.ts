import {parse} from 'promptparse';
import {expect, test} from 'vitest';
import {emvChecksum, parseQris, readEmvTags} from '../src';
import vectors from './fixtures/qris.json';

test('the checksum is CRC-16/CCITT-FALSE', () => {
  expect(emvChecksum('123456789')).toBe('29B1');
});

test.each([
  ['cafe', 'KOPI SENJA UJI', 'BANDUNG', 'ID0000000000001', 101_200],
  ['shop', 'TOKO CONTOH FIKTIF SEJATI', 'JAKARTA SELATAN', 'ID0000000000002', 10_000_000],
  ['warung', 'WARUNG 6304 UJI', 'DENPASAR', 'ID0000000000003', 55_000],
] as const)('reads the static and the dynamic code of the %s', (name, ...expected) => {
  const [merchantName, city, nmid, amount] = expected;
  const merchant = {merchantName, city, nmid};
  expect(parseQris(vectors[name].static)).toEqual({...merchant, singleUse: false, amount: null});
  expect(parseQris(vectors[name].dynamic)).toEqual({...merchant, singleUse: true, amount});
  for (const payload of Object.values(vectors[name])) {
    const oracle = parse(payload, true, false)?.getTags();
    expect([...(readEmvTags(payload) ?? [])]).toEqual(oracle?.map(({id, value}) => [id, value]));
  }
});

test("EMVCo's example counts characters and sums bytes, and is refused as foreign", () => {
  expect(readEmvTags(vectors.emvco)?.get('64')).toBe('0002ZH0104最佳运输0202北京');
  expect(emvChecksum(vectors.emvco.slice(0, -4))).toBe('A13A');
  expect(() => parseQris(vectors.emvco)).toThrow('qris not qris');
});

test('any one changed or missing character is noticed', () => {
  const payload = vectors.cafe.dynamic;
  for (const [at, character] of [...payload].entries()) {
    for (const instead of ['', character === '7' ? '8' : '7']) {
      const damaged = payload.slice(0, at) + instead + payload.slice(at + 1);
      expect(() => parseQris(damaged)).toThrow(/^qris (damaged|not qris)$/);
    }
  }
});
