import {RECORD_KINDS, sum, type ExportLink, type ReportReply} from '@pos/core';
import {unzipSync} from 'fflate';
import Papa from 'papaparse';
import {expect, onTestFinished, test} from 'vitest';
import {SHEETS} from '../../server/src/privacy/export';
import {startAcquirer} from '../payments/localAcquirer';
import {call, expectOk, hire} from '../support/accounts';
import {openCafe} from '../support/cafe';
import {startTestServer} from '../support/testServer';
import {fillBusiness, openMarkedShop} from './markedBusiness';

/** Settings of the tills and the server's own bookkeeping, which an accountant has no use for. */
const NOT_EXPORTED = [
  'catalogueImport',
  'erasure',
  'erasureRequest',
  'qrisAccount',
  'shop',
  'staticQris',
  'tombstone',
];

async function download(url: string, token?: string): Promise<Record<string, string>> {
  const reply = await fetch(url, {headers: token ? {authorization: `Bearer ${token}`} : {}});
  expect(reply.headers.get('content-type')).toBe('application/zip');
  const files = Object.entries(unzipSync(new Uint8Array(await reply.arrayBuffer())));
  return Object.fromEntries(files.map(([name, bytes]) => [name, Buffer.from(bytes).toString()]));
}

const rowsOf = (csv = '') =>
  Papa.parse<Record<string, string>>(csv, {header: true, skipEmptyLines: true}).data;

test('every kind of record has its file', () => {
  const left = RECORD_KINDS.filter(kind => !SHEETS.some(sheet => sheet.kind === kind));
  expect(left.sort()).toEqual(NOT_EXPORTED);
});

test('the export adds up to the reports, and holds no secret and nothing of another business', async () => {
  const acquirer = await startAcquirer();
  onTestFinished(acquirer.stop);
  const {url} = await startTestServer({env: acquirer.env});
  const {owner, till, table} = await fillBusiness(url, 'zqmine', '81299887766');
  await openMarkedShop(url, 'zqtheirs');
  const names = ['=1+1', 'Kopi "Aren", Café'];
  for (const name of names) await till.addProduct(name, 1000);
  await till.sync();

  const files = await download(`${url}/business/export`, owner.token);
  const empty = Object.keys(files).filter(name => rowsOf(files[name]).length === 0);
  expect(empty).toEqual(['flags.csv']);
  for (const csv of Object.values(files)) {
    expect(csv.lastIndexOf('\uFEFF')).toBe(0);
    expect(csv).not.toMatch(new RegExp(`zqtheirs|argon2|client-secret|undefined|${table.code}`));
  }
  expect(rowsOf(files['products.csv']).map(row => row.Name)).toEqual([
    'Susu zqmine',
    "'=1+1",
    names[1],
  ]);

  const day = till.store.today();
  const {totals} = await expectOk<ReportReply>(
    url,
    `GET /reports/day?from=2020-01-01&to=${day}`,
    owner,
  );
  const added = (file: string, column = 'Total') =>
    sum(rowsOf(files[file]), row => (row.Voided === 'yes' ? 0 : Number(row[column])));
  expect(added('sales.csv') - added('refunds.csv')).toBe(totals.total);
  expect(added('sale-lines.csv') - added('refund-lines.csv')).toBe(totals.total);
  expect(added('payments.csv', 'Amount')).toBe(totals.total);
});

test('only the owner gets it, also through a link, which is no sign-in and ends with theirs', async () => {
  const {server, owner, till} = await openCafe();
  const {url} = server;
  const {token} = await hire(server, owner, {extraPermissions: ['reports']});
  expect((await call(url, 'GET /business/export', {token})).status).toBe(403);
  expect((await call(url, 'POST /business/export-link', {token, body: {}})).status).toBe(403);
  expect((await call(url, `GET /business/export-link?ticket=${owner.token}`)).status).toBe(403);

  const {path} = await expectOk<ExportLink>(url, 'POST /business/export-link', {
    token: till.person.accessToken,
    body: {language: 'id'},
  });
  expect((await download(url + path))['usaha.csv']).toMatch(
    /^\uFEFFNama;Pemilik;.*\r\nKopi Senja;Sari;/,
  );
  expect((await call(url, 'GET /outlets', {token: path.split('=')[1]})).status).toBe(401);
  await call(url, 'POST /auth/logout', {body: {refreshToken: till.person.refreshToken}});
  expect((await call(url, `GET ${path}`)).status).toBe(403);
});
