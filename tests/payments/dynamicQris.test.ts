import {randomUUID} from 'node:crypto';
import {writeFileSync} from 'node:fs';
import {MINUTE_MS, mustGet, parseQris, type Announcement, type DynamicQris} from '@pos/core';
import {describe, expect, onTestFinished, test} from 'vitest';
import {readAcquirers} from '../../server/src/payments/acquirers';
import {signHmac, snapTimestamp, stringToSign} from '../../server/src/payments/snap/signatures';
import {watchCodes} from '../../server/src/payments/watchCodes';
import {call, hire} from '../support/accounts';
import {startTestServer, type TestServer} from '../support/testServer';
import {CREDENTIALS, startAcquirer, STRANGERS_KEY, type AcquirerOptions} from './localAcquirer';
import {openBill, type OpenBill} from './openBill';

const TOTAL = 101_200;
const PATIENT = {timeout: 30_000};

const askForCode = (bill: OpenBill, changes = {}) =>
  bill.ask<DynamicQris & {error: {code: string}}>('POST /payments/qris', {
    id: randomUUID(),
    orderId: bill.orderId,
    shiftId: bill.shiftId,
    amount: TOTAL,
    ...changes,
  });

/** Moves the server's clock on, and waits until every code that fell due has been checked. */
async function later({clock, services}: TestServer, ms: number) {
  clock.offsetMs += ms;
  await watchCodes(services);
  // The server's own timer may have claimed a code first, which shows as a check 30 s ahead.
  const due = services.now();
  const claimed = () =>
    services.db
      .selectFrom('qris_watches')
      .select('code_id')
      .where('next_check_at', '>', due + 20_000)
      .where('next_check_at', '<=', due + 30_000)
      .execute();
  await expect.poll(claimed, PATIENT).toEqual([]);
}

async function connected(options?: AcquirerOptions, embedded: 'memory' | 'exclusive' = 'memory') {
  const acquirer = await startAcquirer(options);
  onTestFinished(acquirer.stop);
  const bill = await openBill(await startTestServer({env: acquirer.env, embedded}));
  expect((await bill.ask('PUT /payments/account', CREDENTIALS)).status).toBe(200);
  return {...bill, acquirer};
}

const statusOf = async (bill: OpenBill, {id}: DynamicQris) =>
  (await bill.stored('dynamicQris', id))?.status;

test('the published signature vector', () => {
  const body = JSON.stringify({
    partnerReferenceNo: 'INV0001',
    amount: {value: '101200.00', currency: 'IDR'},
    merchantId: 'TESTMID00001',
    validityPeriod: snapTimestamp(Date.parse('2027-01-06T06:45:00Z')),
  });
  const timestamp = snapTimestamp(Date.parse('2027-01-06T06:30:00Z'));
  const text = stringToSign({
    path: '/v1.0/qr/qr-mpm-generate',
    token: 'test-token',
    body,
    timestamp,
  });
  expect(signHmac(text, 'test-secret')).toBe(
    'bSDWXbISWvA+zBGTixsVBbrLrntrW6RN8xG5rvYvcHWYL5jWCKO+rtobWPIG7lMNaA6L/MiGTX8BAsNwrywcDQ==',
  );
});

describe.each([
  {signing: 'symmetric', notify: 'rsa'},
  {signing: 'asymmetric', notify: 'hmac'},
] as const)('$signing requests and $notify notifications', options => {
  test('a paid code is recorded once, however often it is notified, and the till completes the sale', async () => {
    const bill = await connected(options);
    const {acquirer, server, till} = bill;
    const {body: code} = await askForCode(bill);
    expect(parseQris(code.payload).amount).toBe(TOTAL);
    expect(Date.parse(acquirer.codes.get(code.reference)?.validUntil ?? '')).toBe(
      code.expiresAt - (code.expiresAt % 1000),
    );

    acquirer.pay(code.reference);
    const notify = () => acquirer.notify(server.url, code.reference, TOTAL);
    expect(await Promise.all([notify(), notify()])).toEqual(['2005200', '2005200']);
    await later(server, 0);
    expect(await statusOf(bill, code)).toBe('paid');
    expect(await notify()).toBe('2005200');
    await later(server, 0);
    expect(await bill.allStored('sale')).toEqual([]);

    await till.sync();
    const saleId = await bill.complete();
    await till.sync();
    expect((await bill.stored('sale', saleId))?.payments).toMatchObject([
      {tender: 'qris_dynamic', amount: TOTAL, providerRef: `A${code.reference}`},
    ]);
    expect(await bill.stored('shift', bill.shiftId)).toMatchObject({
      tenders: {qris_dynamic: TOTAL},
      loosePaymentIds: [],
    });
    expect(await bill.flagCodes()).toEqual([]);
  });

  test('an unsigned, wrong-amount or untrue notification pays nothing', async () => {
    const bill = await connected(options);
    const {acquirer, server} = bill;
    const {body: code} = await askForCode(bill);
    const notify = acquirer.notify.bind(null, server.url, code.reference);
    expect(await notify(TOTAL, {signed: false})).toBe('4015200');
    expect(await notify(1000)).toBe('4045213');
    expect(await notify(TOTAL)).toBe('2005200');
    await later(server, 0);
    expect(await statusOf(bill, code)).toBe('pending');

    acquirer.pay(code.reference, 1000);
    await notify(TOTAL);
    await later(server, 0);
    expect(await statusOf(bill, code)).toBe('failed');
    expect(await bill.allStored('payment')).toEqual([]);
    expect(await bill.allStored('flag')).toMatchObject([
      {code: 'qris_wrong_amount', values: {amount: TOTAL, received: 1000}},
    ]);
  });
});

test('polling finds a payment that was never notified, also after the token was revoked', async () => {
  const bill = await connected();
  const {body: code} = await askForCode(bill);
  const heard: Announcement[] = [];
  bill.server.services.bus.listen(announcement => heard.push(announcement));
  bill.acquirer.tokens.clear();
  bill.acquirer.pay(code.reference);
  await later(bill.server, 5000);
  expect(await statusOf(bill, code)).toBe('paid');
  await expect
    .poll(() => heard, PATIENT)
    .toContainEqual({
      topic: `outlet:${code.outletId}`,
      event: 'payment:status',
      payload: {id: code.id, orderId: bill.orderId, status: 'paid'},
    });
});

test('a bill has one live code, for no more than is due, and it locks the order', async () => {
  const bill = await connected();
  const {till, orderId, terms} = bill;
  expect((await askForCode(bill, {amount: TOTAL + 1})).body.error.code).toBe('more_than_due');
  const [first, second] = await Promise.all([askForCode(bill), askForCode(bill)]);
  expect(second.body).toEqual(first.body);
  expect((await askForCode(bill, {amount: 1000})).body.error.code).toBe('qris_code_live');

  await till.sync();
  const edit = () => till.do('order.edit', {orderId, terms, remove: [bill.lines[0]?.id ?? '']});
  await expect(edit()).rejects.toMatchObject({code: 'order_locked'});
  await till.do('qris.cancel', {orderId, codeId: first.body.id});
  await edit();
  await till.sync();
  await later(bill.server, 5000);
  expect(bill.acquirer.codes.get(first.body.reference)?.status).toBe('05');
});

test('a code expires after 15 minutes across a restart, even if the acquirer is silent', async () => {
  const bill = await connected({timeoutMs: 1500}, 'exclusive');
  const {body: code} = await askForCode(bill);
  await later(bill.server, 14 * MINUTE_MS);
  expect(await statusOf(bill, code)).toBe('pending');
  await bill.server.stop();

  bill.acquirer.faults.hang = true;
  const now = () => Date.now() + 15 * MINUTE_MS;
  const {url} = await startTestServer({env: bill.server.env, embedded: 'exclusive', now});
  bill.till.url = url;
  const status = async () =>
    (await bill.ask<DynamicQris>(`GET /payments/qris/${code.id}`)).body.status;
  await expect.poll(status, PATIENT).toBe('expired');
  await bill.till.sync();
  expect(bill.till.store.get('order', bill.orderId)).toMatchObject({
    outcome: null,
    payments: [],
    lockedBy: null,
  });
});

test('a timeout or a code for another amount leaves the cashier free to take cash', async () => {
  const bill = await connected({timeoutMs: 1500});
  const failure = {status: 502, body: {error: {code: 'qris_provider_unavailable'}}};
  bill.acquirer.faults.codeAmount = '1000';
  expect(await askForCode(bill)).toMatchObject(failure);
  bill.acquirer.faults.hang = true;
  expect(await askForCode(bill)).toMatchObject(failure);
  expect(await bill.stored('order', bill.orderId)).toMatchObject({payments: [], lockedBy: null});

  const saleId = await bill.complete([{tender: 'cash', amount: TOTAL}]);
  await bill.till.sync();
  expect((await bill.stored('sale', saleId))?.total).toBe(TOTAL);
});

test("a silent acquirer does not delay another acquirer's payment", async () => {
  const silent = await startAcquirer({timeoutMs: 12_000});
  const prompt = await startAcquirer({listed: {id: 'bank-cepat'}});
  writeFileSync(silent.env.QRIS_ACQUIRERS, JSON.stringify([silent.listing, prompt.listing]));
  const server = await startTestServer({env: silent.env});
  for (const {stop} of [silent, prompt]) onTestFinished(stop);
  const codeAt = async (acquirerId: string) => {
    const bill = await openBill(server);
    await bill.ask('PUT /payments/account', {...CREDENTIALS, acquirerId});
    return {bill, code: (await askForCode(bill)).body};
  };
  const stuck = await codeAt(silent.listing.id);
  const {bill, code} = await codeAt(prompt.listing.id);

  silent.faults.hang = true;
  const askedBefore = silent.requests.length;
  server.clock.offsetMs += 5000;
  await expect.poll(() => silent.requests.length, PATIENT).toBeGreaterThan(askedBefore);
  const schedule = () =>
    server.services.db
      .selectFrom('qris_watches')
      .select('next_check_at')
      .where('code_id', '=', stuck.code.id)
      .execute();
  const claimed = await schedule();
  prompt.pay(code.reference);
  server.clock.offsetMs += 5000;
  await expect.poll(() => statusOf(bill, code), PATIENT).toBe('paid');
  expect(await schedule()).toEqual(claimed);
});

test("an acquirer's own paths, headers, fields and limits are followed", async () => {
  const bill = await connected({
    listed: {
      paths: {
        token: '/v2/access-token/b2b',
        generate: '/v2/qr-mpm-generate',
        query: '/v2/qr-mpm-query',
        cancel: null,
      },
      externalId: 'reference',
      headers: {'X-Device-Id': 'pos'},
      extraFields: {generate: {additionalInfo: {type: 'dynamic'}}, query: {serviceCode: '17'}},
      validityMarginSeconds: 60,
      maxAmount: 100_000,
    },
  });
  expect((await askForCode(bill)).body.error.code).toBe('qris_over_cap');
  const {body: code} = await askForCode(bill, {amount: 100_000});
  await bill.till.sync();
  await bill.till.do('qris.cancel', {orderId: bill.orderId, codeId: code.id});
  await bill.till.sync();
  await later(bill.server, 5000);

  const {requests} = bill.acquirer;
  expect(new Set(requests.map(({path}) => path))).toEqual(
    new Set(['/snap/v2/access-token/b2b', '/snap/v2/qr-mpm-query', '/snap/v2/qr-mpm-generate']),
  );
  for (const {headers} of requests) expect(headers['x-device-id']).toBe('pos');
  expect(requests.find(({path}) => path.endsWith('generate'))).toMatchObject({
    headers: {'x-external-id': code.reference},
    sent: {
      additionalInfo: {type: 'dynamic'},
      validityPeriod: snapTimestamp(code.expiresAt + MINUTE_MS),
    },
  });
  expect(requests.at(-1)?.sent).toMatchObject({
    serviceCode: '17',
    originalPartnerReferenceNo: code.reference,
  });
});

test('a sale on a till that had not heard of a live code withdraws the code', async () => {
  const bill = await connected();
  const {body: code} = await askForCode(bill);
  await bill.complete([{tender: 'cash', amount: TOTAL}]);
  await bill.till.sync();
  expect(await statusOf(bill, code)).toBe('cancelled');
  await later(bill.server, 5000);
  expect(bill.acquirer.codes.get(code.reference)?.status).toBe('05');
});

describe('late money', () => {
  async function expiredCode() {
    const bill = await connected();
    const {body: code} = await askForCode(bill);
    await later(bill.server, 15 * MINUTE_MS);
    expect(await statusOf(bill, code)).toBe('expired');
    await bill.till.sync();
    const payLate = async () => {
      await later(bill.server, MINUTE_MS);
      bill.acquirer.pay(code.reference);
      await bill.acquirer.notify(bill.server.url, code.reference, TOTAL);
      await later(bill.server, 0);
    };
    return {bill, payLate};
  }

  test.each(['online', 'offline'])(
    'scenario 11: is due back when the guest paid cash at an %s till',
    async connection => {
      const {bill, payLate} = await expiredCode();
      await bill.complete([{tender: 'cash', amount: TOTAL}]);
      if (connection === 'online') await bill.till.sync();
      await payLate();
      await bill.till.sync();

      expect(await bill.allStored('sale')).toMatchObject([
        {total: TOTAL, payments: [{tender: 'cash'}]},
      ]);
      expect(await bill.allStored('flag')).toMatchObject([
        {code: 'qris_due_back', values: {amount: TOTAL}},
      ]);
      const shift = await bill.stored('shift', bill.shiftId);
      expect(shift?.tenders).toEqual({cash: TOTAL, qris_dynamic: TOTAL});
    },
  );

  test('goes to a bill that is still unpaid, withdraws its newer code, and is due back if declined', async () => {
    const {bill, payLate} = await expiredCode();
    const {till, orderId, shiftId} = bill;
    const {body: retry} = await askForCode(bill);
    await payLate();
    await till.sync();
    const {payments} = mustGet(till.store, 'order', orderId);
    expect(payments).toMatchObject([{tender: 'qris_dynamic', amount: TOTAL}]);
    expect(await statusOf(bill, retry)).toBe('cancelled');
    expect(await bill.flagCodes()).toEqual([]);

    await till.do('payment.handBack', {orderId, shiftId, paymentIds: payments.map(({id}) => id)});
    await till.sync();
    expect(await bill.flagCodes()).toEqual(['qris_due_back']);
  });
});

test('the stand-in serves a demo business, and never a real one', async () => {
  const bill = await openBill();
  expect((await askForCode(bill)).body.error.code).toBe('qris_not_set_up');
  const standIn = {...CREDENTIALS, acquirerId: 'stand-in'};
  expect((await bill.ask('PUT /payments/account', standIn)).status).toBe(404);

  await bill.write(books =>
    books.put('business', {...mustGet(books, 'business', bill.owner.businessId), demo: true}),
  );
  const {body: code} = await askForCode(bill);
  expect(code).toMatchObject({standIn: true, status: 'pending'});
  await later(bill.server, 10_000);
  expect(await statusOf(bill, code)).toBe('paid');
});

test('credentials are checked, encrypted, kept from devices and changed by the owner only', async () => {
  const bill = await connected();
  const {server, till} = bill;
  const refusedFor = async (changes: object) =>
    (await bill.ask('PUT /payments/account', {...CREDENTIALS, ...changes})).body.error.code;
  expect(await refusedFor({privateKey: 'not a key'})).toBe('qris_bad_private_key');
  for (const wrong of [{privateKey: STRANGERS_KEY}, {clientSecret: 'x'}, {merchantId: 'x'}])
    expect(await refusedFor(wrong)).toBe('qris_credentials_refused');
  const {token} = await hire(server, bill.owner);
  expect((await call(server.url, 'DELETE /payments/account', {token})).status).toBe(403);

  await till.sync();
  expect(till.store.list('qrisAccount')).toMatchObject([{acquirerName: 'Bank Uji'}]);
  const {db} = server.services;
  const accounts = await db.selectFrom('qris_accounts').selectAll().execute();
  const everything = JSON.stringify([
    accounts.map(({sealed}) => sealed + Buffer.from(sealed, 'base64').toString()),
    await db.selectFrom('records').selectAll().execute(),
  ]);
  expect(accounts).toHaveLength(1);
  expect(everything).not.toMatch(/the-client-secret|PRIVATE KEY/);

  const {body: code} = await askForCode(bill);
  expect((await bill.ask('DELETE /payments/account')).body.error.code).toBe('qris_code_live');
  await till.do('qris.cancel', {orderId: bill.orderId, codeId: code.id});
  await till.sync();
  expect((await bill.ask('DELETE /payments/account')).status).toBe(200);
  expect((await askForCode(bill)).body.error.code).toBe('qris_not_set_up');
});

test("a mistake in the operator's list is named", async () => {
  const {env, listing, stop} = await startAcquirer();
  onTestFinished(stop);
  const read = (changes: object) => () => {
    writeFileSync(env.QRIS_ACQUIRERS, JSON.stringify([{...listing, ...changes}]));
    readAcquirers(env.QRIS_ACQUIRERS);
  };
  expect(read({baseUrl: 'http://bank.example'})).toThrow(/must use https[^]*baseUrl/);
  expect(read({notify: {mode: 'rsa', publicKey: 'x'}})).toThrow(/PEM[^]*publicKey/);
  expect(read({signin: 'symmetric'})).toThrow(/signin/);
});
