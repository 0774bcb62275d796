import fc from 'fast-check';
import {describe, expect, test} from 'vitest';
import {
  findByCode,
  formatPhone,
  normalizePhone,
  priceKey,
  searchMembers,
  unitPrice,
  type Product,
  type Variant,
} from '../src';

const variant = (id: string, changes: Partial<Variant> = {}): Variant => ({
  id,
  name: id,
  priceDelta: 0,
  sku: null,
  barcode: null,
  hidden: false,
  ...changes,
});

const product = (id: string, changes: Partial<Product> = {}): Product => ({
  id,
  name: id,
  categoryId: null,
  sku: null,
  barcode: null,
  tracked: false,
  soldByWeight: false,
  commission: null,
  hidden: false,
  variants: [variant(id)],
  prices: {},
  unavailableAt: [],
  ...changes,
});

describe('price look-up', () => {
  const context = {outletId: 'braga', levelId: 'wholesale', firstLevelId: 'retail'};
  const ladder = [
    [priceKey('wholesale', 'braga'), 16_000],
    [priceKey('wholesale'), 17_000],
    [priceKey('retail', 'braga'), 21_000],
    [priceKey('retail'), 20_000],
  ] as const;
  const large = variant('large', {priceDelta: 5000});
  const priced = (prices: Product['prices']) =>
    unitPrice(
      product('kopi', {prices: {...prices, [priceKey('wholesale', 'dago')]: 1}}),
      large,
      context,
    );

  test('goes from this outlet and level to the business at the first level, then adds the variant', () => {
    const prices = [0, 1, 2, 3].map(missing => priced(Object.fromEntries(ladder.slice(missing))));
    expect(prices).toEqual([21_000, 22_000, 26_000, 25_000]);
  });

  test('a blank price is not 0, and 0 is not blank', () => {
    expect(priced({})).toBeNull();
    expect(priced({wholesale: 0, retail: 20_000})).toBe(5000);
  });
});

describe('codes', () => {
  const catalogue = [
    product('bond', {sku: '007'}),
    product('seven', {sku: '7'}),
    product('upc', {barcode: '036000291452'}),
    product('ean', {barcode: '0012345678905'}),
    product('misprint', {barcode: '036000291453'}),
    product('tea', {
      sku: 'TEH',
      barcode: '899',
      variants: [
        variant('small'),
        variant('large', {barcode: '899'}),
        variant('old', {sku: 'OLD', hidden: true}),
      ],
    }),
    product('twin-a', {sku: 'TWIN', barcode: 'TWIN'}),
    product('twin-b', {barcode: 'TWIN'}),
    product('deleted', {sku: 'GONE', hidden: true}),
  ];

  test.each([
    ['007', ['bond']],
    ['7', ['seven']],
    ['07', []],
    ['0036000291452', ['upc']],
    ['012345678905', ['ean']],
    ['0036000291453', []],
    [' teh ', ['small', 'large']],
    ['899', ['large']],
    ['TWIN', ['twin-a', 'twin-b']],
    ['OLD', []],
    ['GONE', []],
    ['', []],
  ])('%j finds %j', (code, ids) => {
    expect(findByCode(catalogue, code).map(item => item.variant.id)).toEqual(ids);
  });
});

describe('phone numbers', () => {
  test.each([
    '081234567890',
    '6281234567890',
    '+62 812-3456-7890',
    '(0812) 3456.7890',
    '81234567890',
    '+62 0812 3456 7890',
  ])('%s is 6281234567890', typed => expect(normalizePhone(typed)).toBe('6281234567890'));

  test.each(['', '0812', 'Sari', '0812 3456 789x', '12345678901', '08123456789012345'])(
    '%j is not a number',
    typed => expect(normalizePhone(typed)).toBeNull(),
  );

  test('a stored number reads back as itself, also as it is shown', () => {
    const typed = fc.stringMatching(/^(\+|0|62|\+62|8)[0-9]{7,13}$/);
    fc.assert(
      fc.property(typed, text => {
        const phone = normalizePhone(text);
        fc.pre(phone !== null);
        expect([normalizePhone(phone), normalizePhone(formatPhone(phone))]).toEqual([phone, phone]);
      }),
      {seed: 7, numRuns: 500},
    );
  });

  test('a member is found by any part of the number, however it is written', () => {
    const sari = {
      id: 'a',
      name: 'Sari Dewi',
      phone: '6281234567890',
      points: 0,
      joinedAt: 0,
      aliasOf: null,
      erased: false,
    };
    const finds = (typed: string) => searchMembers([sari], typed).length === 1;
    expect(
      ['0812', '+62 812-34', '7890', '812345', 'dewi sa', '0813', 'budi'].filter(finds),
    ).toEqual(['0812', '+62 812-34', '7890', '812345', 'dewi sa']);
  });
});
