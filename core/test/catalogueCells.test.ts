import {expect, test} from 'vitest';
import {readMoney, readQuantity, Unreadable} from '../src/catalogue/file/cells';

const shown = (read: number | Unreadable) => (read instanceof Unreadable ? read.code : read);

test.each([
  ['25000.00', 25_000],
  ['25.000', 25_000],
  ['Rp 25.000', 25_000],
  ['Rp25.000,00', 25_000],
  ['Rp. 1.250.000,-', 1_250_000],
  ['IDR 25,000.00', 25_000],
  ['25000.000', 25_000],
  ['25,5', 'fraction_of_rupiah'],
  ['0.500', 'fraction_of_rupiah'],
  ['25.000.00', 'bad_money'],
  ['-0.50', 'bad_money'],
  ['25rb', 'bad_money'],
  ['2000000000000', 'too_large'],
])('the price %s reads as %s', (text, expected) => {
  expect(shown(readMoney(text))).toBe(expected);
});

test('a cost is rounded half up', () => {
  expect(['8333.49', '8333.50', '8.333,5'].map(text => readMoney(text, 'round'))).toEqual([
    8333, 8334, 8334,
  ]);
});

test.each([
  ['36.000', '.', 36_000],
  ['36,000', ',', 36_000],
  ['36.000', ',', 'unclear_quantity'],
  ['1.200', null, 'unclear_quantity'],
  ['0,285', null, 285],
  ['1,5', '.', 1500],
  ['1200.000', null, 1_200_000],
  ['1.200,5', null, 1_200_500],
  ['1,200.000', '.', 1_200_000],
  ['(3)', null, -3000],
  ['2.50000', null, 2500],
  ['1.2345', null, 'bad_quantity'],
  ['2.000.000', null, 'too_large'],
])('the quantity %s with the decimal mark %s reads as %s', (text, mark, expected) => {
  expect(shown(readQuantity(text, mark))).toBe(expected);
});
