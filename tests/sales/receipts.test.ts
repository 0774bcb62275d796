import {randomUUID} from 'node:crypto';
import {
  mustGet,
  PAPER_COLUMNS,
  slipHtml,
  slipText,
  type Language,
  type PaperColumns,
  type Slip,
} from '@pos/core';
import fc from 'fast-check';
import {expect, test} from 'vitest';
import type {Printable} from '../../app/src/features/printing';
import {ALL_TEXTS} from '../../app/src/i18n/allTexts';
import {encodeEscPos} from '../../app/src/services/printing/escPos';
import {layOut} from '../../app/src/services/printing/layOut';
import type {TestTill} from '../support/testTill';
import {cafeWithShift, CHECK_3_TERMS, refund, units, voidSale} from './afterSale';
import {decodeEscPos} from './escPosDecoder';

const slipOf = ({store, client}: TestTill, what: Printable, language: Language = 'en') =>
  layOut(
    {
      store,
      client,
      contextFor: outletId => ({
        language,
        businessName: 'Kopi Senja',
        outlet: mustGet(store, 'outlet', outletId),
        staffName: id => mustGet(store, 'staff', id).name,
        t: (word, values = {}) =>
          ALL_TEXTS[word][language === 'en' ? 0 : 1].replace(/{{(\w+)}}/g, (_, name: string) =>
            String(values[name]),
          ),
      }),
    },
    {what, at: store.now()},
  );

const onPaper = (slip: Slip, columns: PaperColumns = 32, openDrawer = false) =>
  decodeEscPos(encodeEscPos({slip, columns, openDrawer}));

/** The text of a 58 mm printout, with the parts that differ from run to run replaced. */
const printedText = async (...args: Parameters<typeof slipOf>) =>
  onPaper(await slipOf(...args))
    .lines.map(({text}) => text)
    .join('\n')
    .replace(/\w{3}-\w{7}-\d{6}-/g, 'OUT-DEVICE1-YYMMDD-')
    .replace(/ *\d+ \w{3} \d{4} \d\d\.\d\d WIB/g, ' (time)')
    .trimEnd()
    .concat('\n')
    .replace(/^\n*/, '\n');

async function check3Sale() {
  const cafe = await cafeWithShift();
  const {till, coffee} = cafe;
  const coffees = {...till.line(coffee, 2), note: 'Tanpa gula'};
  const lines = [till.line(await till.addProduct('Bolu', 60_000)), coffees];
  return {...cafe, coffees, lines};
}

test('a receipt, its refund and the closing report print from one layout', async () => {
  const {till, shiftId, lines, coffees} = await check3Sale();
  const payments = [
    {tender: 'card' as const, amount: 60_000},
    {tender: 'cash' as const, amount: 41_200, tendered: 50_000},
  ];
  const saleId = await till.sell(lines, {terms: CHECK_3_TERMS, payments});
  const receipt = {kind: 'sale', saleId, copy: false} as const;
  expect(await printedText(till, receipt)).toMatchInlineSnapshot(`
    "
               KOPI SENJA
                 Braga
    --------------------------------
    OUT-DEVICE1-YYMMDD-001
     (time)
    Cashier                     Sari
    Takeaway
    --------------------------------
    Bolu
      1 x 60.000              60.000
    Kopi Susu
      2 x 20.000              40.000
      * Tanpa gula
    --------------------------------
    Subtotal                 100.000
    Promo Senja              -10.000
    Kemasan                    2.000
    Tax 10%                    9.200
    Total                  Rp101.200
    Card                      60.000
    Cash                      50.000
    Change                     8.800
    --------------------------------
               Thank you
    "
  `);
  const slip = await slipOf(till, receipt);
  expect(
    onPaper(slip)
      .lines.map(({text}) => text)
      .join('\n')
      .trimEnd(),
  ).toBe(slipText(slip));

  const refundId = await refund(till, saleId, [units(coffees, 2)]);
  expect(await printedText(till, {kind: 'refund', saleId, refundId, copy: true}, 'id'))
    .toMatchInlineSnapshot(`
    "
               KOPI SENJA
                 Braga
    --------------------------------
            *** SALINAN ***
       *** PENGEMBALIAN DANA ***
    OUT-DEVICE1-YYMMDD-002
     (time)
    Kasir                       Sari
    Untuk struk
              OUT-DEVICE1-YYMMDD-001
    --------------------------------
    Kopi Susu
      2 x 20.000              40.000
      * Tanpa gula
    --------------------------------
    Subtotal                  40.000
    Diskon                    -4.000
    Biaya                        800
    Pajak                      3.680
    Dikembalikan            Rp40.480
    Tunai                     40.480
    --------------------------------
    Alasan: Salah pesan
    "
  `);

  await till.do('shift.moveCash', {shiftId, direction: 'out', amount: 20_000, reason: 'Es batu'});
  await till.do('shift.close', {shiftId, countedCash: 80_000});
  expect(await printedText(till, {kind: 'shift', shiftId})).toMatchInlineSnapshot(`
    "
               KOPI SENJA
                 Braga
    --------------------------------
          *** SHIFT REPORT ***
    Terminal                  Till 1
    Cashier                     Sari
    Opened (time)
    Closed (time)
    Sales made                     1
    --------------------------------
    Totals by tender
    Cash                         720
    Card                      60.000
    Total                     60.720
    After 40.480 in voids and
    refunds
    --------------------------------
    Opening float            100.000
    Cash payments             41.200
    Cash handed back         -40.480
    Cash out                 -20.000
      Es batu (20.000)
    --------------------------------
    Expected cash           Rp80.720
    Counted cash            Rp80.000
    Difference                -Rp720
    "
  `);
});

test('bills say that they are unpaid, and each part of a split prints its own share', async () => {
  const {till, shiftId, lines, coffees} = await check3Sale();
  const orderId = randomUUID();
  const bill = (bill?: number) => printedText(till, {kind: 'bill', orderId, bill});
  await till.do('order.edit', {orderId, terms: till.terms(CHECK_3_TERMS), add: lines});
  expect(await bill()).toMatch(/BILL: UNPAID[^]*Total +Rp101\.200\n$/);

  await till.do('bill.split', {orderId, split: {by: 'line', bills: [[], [units(coffees, 1)]]}});
  expect(await bill(1)).toMatch(/Bill 2 of 2\nKopi Susu\n {2}1 x 20\.000[^]*Total +Rp20\.240\n$/);

  await till.do('bill.split', {orderId, split: {by: 'parts', parts: 3}});
  const cash = {shiftId, tender: 'cash' as const, amount: 33_734, tendered: 50_000, bill: 0};
  await till.do('payment.take', {orderId, payment: {...cash, id: randomUUID()}});
  expect(await bill(0)).toMatch(
    /\* PAID \*[^]*Total +Rp33\.734\nCash +50\.000\nChange +16\.266\n$/,
  );
  expect(await bill(2)).toMatch(/UNPAID[^]*Whole order +101\.200\nTotal +Rp33\.733\n$/);
  expect(await bill()).toMatch(/Left to pay +Rp67\.466\n$/);

  const kitchen = await printedText(till, {
    kind: 'kitchen',
    orderId,
    lines: [{...coffees, qtyMilli: 1000}],
  });
  expect(kitchen).toMatch(/-\n1 x Kopi Susu\n {2}\* Tanpa gula\n-+\n$/);
});

test("a split sale prints each guest's own receipt, with their own change", async () => {
  const {till, lines} = await check3Sale();
  const payments = [
    {tender: 'cash' as const, amount: 50_600, tendered: 100_000, bill: 0},
    {tender: 'card' as const, amount: 50_600, bill: 1},
  ];
  const split = {by: 'parts' as const, parts: 2};
  const saleId = await till.sell(lines, {terms: CHECK_3_TERMS, payments, split});
  const receipt = (bill?: number) => printedText(till, {kind: 'sale', saleId, copy: false, bill});

  expect(await receipt(0)).toMatch(/Total +Rp50\.600\nCash +100\.000\nChange +49\.400\n-/);
  expect(await receipt(1)).toMatch(/Bill 2 of 2[^]*Total +Rp50\.600\nCard +50\.600\n-/);
  expect(await receipt()).toMatch(/Total +Rp101\.200\nCash +100\.000\nCard +50\.600\n/);
});

test('scenario 14: a reprint is unchanged after the product is renamed, repriced and deleted', async () => {
  const {till, coffee, anotherTill, allStored} = await cafeWithShift();
  const saleId = await till.sell([till.line(coffee, 2)]);
  const original = await printedText(till, {kind: 'sale', saleId, copy: false});
  await till.do('product.save', {
    id: coffee.id,
    changes: {name: 'Es Kopi', hidden: true},
    prices: [{levelId: till.firstLevelId, price: 25_000}],
  });
  await till.sync();
  const other = await anotherTill();

  const copy = await printedText(other, {kind: 'sale', saleId, copy: true});
  expect(original).toMatch(/Kopi Susu\n {2}2 x 20\.000 +40\.000/);
  expect(copy.replace(/ +\*\*\* COPY \*\*\*\n/, '')).toBe(original);
  expect(copy).not.toBe(original);
  expect(await allStored('sale')).toMatchObject([{day: till.store.today(), total: 40_000}]);

  await voidSale(till, saleId);
  expect(await printedText(till, {kind: 'sale', saleId, copy: true})).toContain('*** VOID ***');
});

test("scenario 24: a long name wraps, 1.500.000 is whole, and a guest's note opens no drawer", async () => {
  const {till} = await cafeWithShift();
  const name = 'Paket Ulang Tahun Spesial Keluarga Besar 20 Orang';
  const note = 'Café ←p ↔V \u001bp\u0001 <b>“pedas”</b>';
  const saleId = await till.sell([{...till.line(await till.addProduct(name, 1_500_000)), note}]);
  const slip = await slipOf(till, {kind: 'sale', saleId, copy: false});

  const {lines, drawerKicks, cuts} = onPaper(slip);
  expect(name).toHaveLength(49);
  expect(lines.map(({text}) => text).join('\n')).toContain(
    [
      'Paket Ulang Tahun Spesial',
      'Keluarga Besar 20 Orang',
      '  1 x 1.500.000        1.500.000',
      '  * Cafe ?p ?V ?p?',
      '  <b>"pedas"</b>',
    ].join('\n'),
  );
  expect(lines).toContainEqual({text: 'Total'.padEnd(21) + 'Rp1.500.000', bold: true, tall: true});
  expect({drawerKicks, cuts}).toEqual({drawerKicks: 0, cuts: 0});
  expect(onPaper(slip, 48, true)).toMatchObject({drawerKicks: 1, cuts: 1});
  expect(slipHtml(slip, 32)).toContain('&#60;b&#62;“pedas”');
});

test('no text can send the printer a command, overflow a line or cut an amount', () => {
  const text = fc.oneof(fc.string({unit: 'binary', maxLength: 90}), fc.string({maxLength: 90}));
  const style = fc.constantFrom(undefined, 'indented' as const);
  const columns = fc.constantFrom(...PAPER_COLUMNS);
  fc.assert(
    fc.property(text, text, style, columns, (label, other, style, columns) => {
      const value = '-Rp1.000.000.000.000';
      const slip: Slip = [
        {text: label, value, style},
        {text: other, style: 'centred'},
        {text: label, value: other},
      ];
      const {lines, drawerKicks} = onPaper(slip, columns);
      expect(drawerKicks).toBe(0);
      expect(lines.filter(line => line.text.length > columns)).toEqual([]);
      expect(lines.find(line => line.text.endsWith(value))?.text).toHaveLength(columns);
    }),
    {seed: 24, numRuns: 200},
  );
  expect(() => decodeEscPos(Uint8Array.of(0x41, 0x07, 0x0a))).toThrow('Unknown byte 0x7');
});
