import {execFile} from 'node:child_process';
import {promisify} from 'node:util';
import {DIMENSIONS, type Overview, type Tokens} from '@pos/core';
import {expect, test} from 'vitest';
import {replayInvoices} from '../../bench/replayInvoices';
import {selectRecords} from '../../server/src/records/read';
import {seedDemo, type Demo} from '../../server/src/reports/demo/seedDemo';
import {expectOk} from '../support/accounts';
import {CLI} from '../support/spawnServer';
import {freshEnvironment, startTestServer, type TestServer} from '../support/testServer';
import {report} from './support';

async function signInTo(server: TestServer, {email, password}: Demo) {
  const body = {email, password};
  const {accessToken} = await expectOk<Tokens>(server.url, 'POST /auth/login', {body});
  return {server, owner: {token: accessToken}};
}

test.each(['00:00', '14:30'])('the demo at %s is a business without oddities', async time => {
  const server = await startTestServer({now: () => Date.parse(`2025-03-03T${time}+07:00`)});
  const size = {sales: 500, outlets: 4, days: 5, products: 40};
  const demo = await seedDemo(server.services, size);
  const owner = await signInTo(server, demo);
  const range = {from: '2025-02-27', to: '2025-03-03'};

  const totals = [];
  for (const type of DIMENSIONS) totals.push((await report(owner, type, range)).totals);
  expect(totals).toEqual(DIMENSIONS.map(() => totals[0]));
  expect(totals[0]).toMatchObject({orders: 500, profit: expect.any(Number)});
  expect((await report(owner, 'day', range)).count).toBe(5);
  expect((await report(owner, 'shift', range)).totals.total).toBe(totals[0]?.total);
  const today = await expectOk<Overview>(server.url, 'GET /overview', owner.owner);
  expect(
    await selectRecords(server.services.db, demo.businessId).where('kind', '=', 'flag').execute(),
  ).toEqual([]);
  expect(today.totals.orders).toBeGreaterThan(0);
});

test('the demo and rebuild-reports commands work beside a running server', async () => {
  const env = await freshEnvironment();
  const server = await startTestServer({env, embedded: 'exclusive'});
  const run = (...args: string[]) => promisify(execFile)(process.execPath, [CLI, ...args], {env});
  const {stdout} = await run('demo', '--sales', '40', '--outlets', '1', '--days', '2', '--json');
  const demo = JSON.parse(stdout) as Demo;
  const owner = await signInTo(server, demo);

  await server.services.db.deleteFrom('rollups').execute();
  await run('rebuild-reports');
  expect((await report(owner, 'day', {from: demo.from, to: demo.to})).totals.orders).toBe(40);
  await expect(run('demo', '--days', '0')).rejects.toMatchObject({
    stderr: '--days must be a whole number from 1 to 3660\n',
  });
});

test('the replay leaves out returns and write-offs', async () => {
  const csv = [
    'InvoiceNo,StockCode,Description,Quantity,InvoiceDate,UnitPrice',
    '1,A,Lantern,6,2010-12-01 08:26:00,3.39',
    '1,B,,2,2010-12-01 08:26:00,0.42',
    'C2,A,Lantern,1,2010-12-01 09:00:00,3.39',
    '3,A,Lantern,-10,2010-12-02 09:00:00,0.0',
    '4,A,Lantern,1,2010-12-02 23:59:00,2.95',
  ].join('\n');
  expect(await replayInvoices((await startTestServer()).url, csv)).toMatchObject([
    {key: '2010-12-01', orders: 1, gross: 211_800},
    {key: '2010-12-02', orders: 1, gross: 29_500},
  ]);
});
