import {randomUUID} from 'node:crypto';
import {
  levelsInOrder,
  MINUTE_MS,
  ONE_UNIT,
  sortedByName,
  stockId,
  unitPrice,
  visibleVariants,
} from '@pos/core';
import {describe, expect, test} from 'vitest';
import {loadCatalogue} from '../../server/src/catalogue/loadCatalogue';
import {call} from '../support/accounts';
import {openCafe} from '../support/cafe';
import {startTestServer, type TestServer} from '../support/testServer';
import {catalogueRoutes, miniMarket, sample} from './importing';

/** A business with the outlets Braga and Dago. */
async function openShop(server?: TestServer) {
  const cafe = await openCafe(server);
  const {owner, till} = cafe;
  const dagoId = randomUUID();
  await till.do('outlet.save', {id: dagoId, changes: {name: 'Dago'}});
  await till.sync();
  const held = () => loadCatalogue(cafe.server.services.db, owner.businessId);

  /** What a person would see of each variant: prices by level, stock and cost, at Braga then Dago. */
  async function shelf() {
    const {products, categories, levels, stock} = await held();
    const ordered = levelsInOrder(levels);
    const rows = sortedByName([...products.values()]).flatMap(product =>
      visibleVariants(product).map(variant => {
        const at = (outletId: string) => {
          const level = stock.get(stockId(outletId, variant.id));
          const prices = ordered.map(({id: levelId}) =>
            unitPrice(product, variant, {outletId, levelId, firstLevelId: till.firstLevelId}),
          );
          const count = product.tracked ? (level?.qtyMilli ?? 0) / ONE_UNIT : '-';
          const mark = product.unavailableAt.includes(outletId) ? 'off ' : '';
          return `${mark}${prices.map(String).join('/')} x${count} @${level?.backOffice?.unitCost ?? '?'}`;
        };
        const category = categories.find(({id}) => id === product.categoryId)?.name;
        const codes = [variant.sku ?? product.sku, variant.barcode ?? product.barcode];
        return [product.name, variant.name, category, ...codes, at(owner.outletId), at(dagoId)]
          .filter(Boolean)
          .join(' | ');
      }),
    );
    return rows.sort();
  }
  async function named(name: string) {
    const product = [...(await held()).products.values()].find(one => one.name === name);
    if (!product) throw new Error(`No ${name}`);
    return product;
  }
  return {...cafe, dagoId, held, shelf, named, file: catalogueRoutes(cafe.server.url, owner)};
}

const LOYVERSE_SHELF = [
  'Air Mineral 600 ml | Minuman | 10003 | 0089686010947 | 4000 x36 @2500 | 4000 x-2 @2500',
  'Air Mineral 600 ml | Minuman | 10004 | 0089686010947 | 3500 x1200 @? | off 3500 x0 @?',
  'Biji Kopi "Gayo", Café | Oleh-oleh | 007 | GAYO-1 | 150000 x2.285 @90000 | 150000 x0.5 @90000',
  'Kopi Susu | Large / Es | Minuman | 10002 | 25000 x- @9501 | 27000 x- @9501',
  'Kopi Susu | Regular / Es | Minuman | 10001 | 20000 x- @8000 | 22000 x- @8000',
  'Paket Pagi | 10006 | null x- @? | null x- @?',
];

const OWN_SHELF = [
  'Crème Brûlée | Kue | CB-1 | 32000/32000 x-3 @14500 | 32000/32000 x0 @?',
  'Gula Aren, Cair | Sembako | GA-1 | 8991002101630 | 1250000/1250000 x2.5 @900000 | 1250000/1250000 x0 @?',
  'Mi Goreng Instan | Sembako | 007 | 0089686010947 | 3500/3100 x1200 @2800 | 3500/3100 x0 @?',
  'Teh Tarik | Large | Minuman | TT-L | 18000/15000 x- @? | 18000/15000 x- @?',
  'Teh Tarik | Regular | Minuman | TT-R | 15000/12000 x- @? | 15000/12000 x- @?',
];

describe.each([
  ['loyverse', LOYVERSE_SHELF],
  ['own', OWN_SHELF],
])('a file in the %s format', (name, expected) => {
  test('is imported, and importing it again changes nothing', async () => {
    const {file, shelf, held, allStored} = await openShop();
    const empty = await held();
    expect(await file.preview(sample(name))).toMatchObject({format: name, problems: []});
    expect(await held()).toEqual(empty);

    await file.import(sample(name));
    expect(await shelf()).toEqual(expected);
    const once = [await held(), await allStored('movement')];
    await file.import(sample(name), {replaceStock: true});
    expect([await held(), await allStored('movement')]).toEqual(once);
  });

  test('gives the same as Indonesian Excel saves it', async () => {
    const {file, shelf} = await openShop();
    await file.import(sample(`${name}-excel`));
    expect(await shelf()).toEqual(expected);
  });
});

test('export then import changes nothing, in either language', async () => {
  const {file, till, held, dagoId} = await openShop();
  await file.import(sample('loyverse'));
  await file.import(sample('own'));
  await till.sync();
  const levelId = randomUUID();
  await till.do('priceLevel.save', {id: levelId, changes: {name: 'Ojol [promo]'}});
  await till.do('outlet.save', {id: randomUUID(), changes: {name: 'dago'}});
  const categoryId = randomUUID();
  await till.do('category.save', {id: categoryId, changes: {name: 'MINUMAN'}});
  for (const name of ['=1+1', '=1+1', "'=x", "'123", '="a"', 'Dua;\nbaris']) {
    await till.do('product.save', {
      id: randomUUID(),
      changes: {
        name,
        categoryId,
        sku: '-1',
        barcode: '00012',
        commission: {kind: 'pct', value: 1250},
      },
      variants: [
        {id: randomUUID(), name: 'Kecil', priceDelta: -2000, sku: '1E+5'},
        {id: randomUUID(), name: 'Lama', hidden: true},
        {id: randomUUID(), name: 'Besar', priceDelta: 3000},
      ],
      prices: [
        {levelId: till.firstLevelId, price: 10_000},
        {levelId, outletId: dagoId, price: 12_000},
      ],
    });
  }
  const halves = await till.addProduct('Pizza', 80_000);
  await till.openShift();
  await till.sell([till.line(halves, 1.125)]);
  await till.sync();

  const before = await held();
  for (const language of ['en', 'id'] as const) {
    const csv = await file.export(language);
    expect(await file.preview(csv, {replaceStock: true})).toMatchObject({
      added: 0,
      changed: 0,
      unchanged: before.products.size,
      problems: [],
      newLevels: [],
      ignoredColumns: [],
    });
    await file.import(csv, {replaceStock: true});
    expect(await held()).toEqual(before);
  }
});

test.each(['own', 'loyverse'] as const)(
  'an export in the %s format sets up another business',
  async format => {
    const first = await openShop();
    const second = await openShop(first.server);
    await first.file.import(sample('loyverse'));
    await second.file.import(await first.file.export('id', format));
    expect(await second.shelf()).toEqual(LOYVERSE_SHELF);
    expect(await first.shelf()).toEqual(LOYVERSE_SHELF);
  },
);

test('an old file changes prices but not the ledger, unless told to', async () => {
  const {file, till, named} = await openShop();
  await file.import('Name,Price,Stock,Cost\nRoti,9000,10,5000');
  await till.sync();
  const roti = await named('Roti');
  await till.openShift();
  await till.sell([till.line(roti, 3)]);
  await till.sync();

  const repriced = 'Name,Price,Stock,Cost\nroti ,9500,10,6000';
  expect(await file.preview(repriced)).toMatchObject({added: 0, changed: 1, stockKept: 2});
  await file.import(repriced);
  await till.sync();
  expect([till.stockOf(roti), till.line(await named('roti')).unitPrice]).toEqual([7, 9500]);
  await file.import(repriced, {replaceStock: true});
  await till.sync();
  expect(till.stockOf(roti)).toBe(10);
});

test('a known SKU under another name renames its product, and the preview warns', async () => {
  const {file} = await openShop();
  await file.import('Name,SKU,Price\nRoti,R1,9000\nTeh,-,3000\nKopi,-,5000');
  expect(await file.preview('Name,SKU\nRoti Tawar,R1\nSusu,-')).toMatchObject({
    added: 1,
    changed: 1,
    renamed: 1,
  });
});

test('a file that lists one variant, or blanks a cell, leaves the rest alone', async () => {
  const {file, shelf} = await openShop();
  await file.import(sample('own'));
  await file.import(
    'Name,Variant,Price,SKU,Barcode\nTeh Tarik,Large,19000,,\nMi Goreng Instan,,,7,89686010947',
  );
  expect(await shelf()).toEqual(OWN_SHELF.map(row => row.replaceAll('18000/15000', '19000/16000')));
});

test('stores go to the outlets chosen for them, and one store does not reprice the others', async () => {
  const {file, shelf, dagoId} = await openShop();
  const csv = (store: string, price: number) =>
    `Handle,SKU,Name,Track stock,Price [${store}],In stock [${store}]\nroti,1,Roti,Y,${price}.00,4.000`;
  await file.import(csv('Toko Pusat', 9000));
  await file.import(csv('Cabang', 9500), {stores: [{name: 'Cabang', outletId: dagoId}]});
  expect(await shelf()).toEqual(['Roti | 1 | 9000 x4 @? | 9500 x4 @?']);
});

test('column order, extra columns and the spelling of accents and spaces make no difference', async () => {
  const {file, shelf} = await openShop();
  await file.import(
    [
      'No,Option 2 value,Option 1 value,Price,Category,Name,Handle',
      '1,Es,Kecil,9000.00,Café,Teh\u00A0Manis,teh',
      '2,,,,,,',
      '3,Es,Besar,9500.00,Cafe\u0301,Teh Manis,teh',
    ].join('\r'),
  );
  expect(await shelf()).toEqual([
    'Teh Manis | Besar / Es | Café | 9500 x- @? | 9500 x- @?',
    'Teh Manis | Kecil / Es | Café | 9000 x- @? | 9000 x- @?',
  ]);
});

test('a faulty row leaves its product out and says why, and the rest go in', async () => {
  const {file, shelf} = await openShop();
  const csv = [
    'Daftar barang',
    'Name,Variant,Category,Price,Price: Grosir,Barcode,Track stock,Stock',
    'Baik,,,1000,,,,',
    '',
    'Sen,,Rusak,"50,5",,,,',
    'Ribuan,,,1000,,,Y,1.200',
    'Excel,,,1000,,8.99277E+12,,',
    ',,,1000,,,,',
    'Teh,Kecil,,1000,900,,,',
    'Teh,Besar,,2000,1500,,,',
    'Dobel,,,1000,,,,',
    'Dobel,,,2000,,,,',
    'Koma,,,1000,,,Y,1,5',
    'Caf\uFFFD,,,-5,,,mungkin,',
    'MINUMAN,,,,,,,',
    'Total,,,9000,,,,',
  ].join('\n');
  const preview = await file.preview(csv);
  expect(preview).toMatchObject({added: 1, skipped: 10, newCategories: 0});
  expect(preview.problems.map(({row, code, column}) => `${row} ${code} ${column}`.trim())).toEqual([
    '5 fraction_of_rupiah Price',
    '6 unclear_quantity Stock',
    '7 rounded_code Barcode',
    '8 no_name',
    '10 uneven_prices Price: Grosir',
    '12 repeated',
    '13 extra_cells',
    '14 not_utf8 Name',
    '14 bad_money Price',
    '14 bad_flag Track stock',
    '15 not_a_product',
    '16 not_a_product',
  ]);
  await file.import(csv);
  expect(await shelf()).toEqual(['Baik | 1000/1000 x- @? | 1000/1000 x- @?']);
});

test('a file that cannot be read is refused whole, and the next import can start', async () => {
  const {server, owner, file, held} = await openShop();
  const refusals = {
    file_no_header: 'Kopi,20000',
    file_not_text: 'PK\u0003\u0004\0\0',
    file_twin_columns: 'Name,Price,Price: Retail\nKopi,1,2',
    file_bad_quote: `${miniMarket(2500)}\n"Kopi,1`,
    file_too_many_rows: `Name,Price\n${'a,1\n'.repeat(100_001)}`,
    file_too_large: 'x'.repeat(30_000_001),
  };
  const errors = [];
  for (const csv of Object.values(refusals)) {
    const body = {id: randomUUID(), outletId: owner.outletId, csv};
    const reply = await call<{error: {code: string; values?: object}}>(
      server.url,
      'POST /catalogue/import',
      {token: owner.token, body},
    );
    expect(Math.floor(reply.status / 100)).toBe(4);
    errors.push(reply.body.error);
  }
  expect(errors.map(({code}) => code)).toEqual(Object.keys(refusals));
  expect(errors[3]?.values).toEqual({row: 2502});
  expect((await held()).products.size).toBe(0);
  await file.import(sample('own'));
});

test('two imports at once add each product once, and a sale gets in between the batches', async () => {
  const {file, till, held, server, owner} = await openShop();
  const kopi = await till.addProduct('Kopi', 20_000);
  await till.openShift();
  await till.sync();
  await till.sell([till.line(kopi)]);
  const csv = miniMarket(4100);

  const starts = await Promise.allSettled([file.start(csv), file.start(csv)]);
  expect(starts.filter(({status}) => status === 'fulfilled')).toHaveLength(1);
  const operations = till.store.queue.map(({envelope}) => envelope);
  await till.client.request({method: 'POST', path: '/sync/push', body: {operations}});
  expect(await file.ended()).toMatchObject({state: 'done', done: 4161, total: 4161});
  expect((await held()).products.size).toBe(4101);

  const last = await server.services.db
    .selectFrom('records')
    .select('kind')
    .where('business_id', '=', owner.businessId)
    .where('kind', 'in', ['sale', 'product'])
    .orderBy('seq', 'desc')
    .executeTakeFirst();
  expect(last?.kind).toBe('product');
});

test('an import cut off by a shutdown is finished by importing again', async () => {
  const first = await startTestServer({embedded: 'exclusive'});
  const {owner, file} = await openShop(first);
  const csv = miniMarket(2500);
  await file.start(csv);
  await first.stop();

  const second = await startTestServer({embedded: 'exclusive', env: first.env});
  const again = catalogueRoutes(second.url, owner);
  expect(await again.progress()).toMatchObject({state: 'stopped'});
  await again.import(csv);
  const {products, stock, categories} = await loadCatalogue(second.services.db, owner.businessId);
  expect([products.size, stock.size, categories.length]).toEqual([2500, 2500, 60]);
});

test('an import whose server was killed stops keeping others out', async () => {
  const {file, write, server} = await openShop();
  const killed = {id: 'latest', importId: randomUUID(), done: 1, total: 9, at: Date.now()};
  await write(books => books.put('catalogueImport', {...killed, state: 'running'}));
  await expect(file.start(sample('own'))).rejects.toThrow('import_running');
  server.clock.offsetMs = 3 * MINUTE_MS;
  await file.import(sample('own'));
});
