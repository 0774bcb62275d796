import {randomUUID} from 'node:crypto';
import {DAY_MS, expectedCash, mustGet, type SaleEntry} from '@pos/core';
import {expect, test} from 'vitest';
import {loadSaleFile, loadShiftFile} from '../../app/src/services/saleFiles';
import {call, createOwner, hire, signIn} from '../support/accounts';
import {cafeWithShift, refundData, units} from './afterSale';

test('a sale older than a till keeps is listed, shown and refunded online, without its costs', async () => {
  const {till, coffee, shiftId, server, owner, secondTill} = await cafeWithShift();
  const line = till.line(coffee, 2);
  const saleId = await till.sell([line]);
  await till.do('shift.moveCash', {shiftId, direction: 'out', amount: 5000, reason: 'Parkir'});
  await till.do('shift.close', {shiftId, countedCash: 135_000});
  await till.sync();
  const query = {outletId: owner.outletId, day: till.store.today()};

  server.clock.offsetMs = 40 * DAY_MS;
  const later = await secondTill();
  expect(await loadSaleFile(later, saleId)).toMatchObject({held: false});
  const data = {...(await refundData(later, saleId, [units(line, 1)])), id: randomUUID()};
  const send = (body: object) =>
    later.client.request({method: 'POST', path: `/sales/${saleId}/refunds`, body});
  await send(data);
  await send(data);
  await expect(send({...data, id: randomUUID(), lines: [units(line, 2)]})).rejects.toMatchObject({
    status: 409,
    code: 'more_than_sold',
  });
  await later.sync();

  const file = await later.client.request({path: `/sales/${saleId}`});
  expect(file).toMatchObject({sale: {total: 40_000}, refunds: [{total: 20_000}]});
  expect(JSON.stringify(file)).not.toContain('backOffice');
  expect(expectedCash(mustGet(later.store, 'shift', later.shiftId))).toBe(80_000);
  expect(await later.client.request<{entries: SaleEntry[]}>({path: '/sales', query})).toMatchObject(
    {
      entries: [{id: saleId, state: 'refunded', items: ['Kopi Susu']}],
    },
  );
  expect(await loadShiftFile(later, shiftId)).toMatchObject({movements: [{reason: 'Parkir'}]});
});

test('sales and shifts are only for the staff of their outlet who may see them', async () => {
  const {till, coffee, shiftId, server, owner} = await cafeWithShift();
  const saleId = await till.sell([till.line(coffee)]);
  await till.sync();
  const routes = [
    `GET /sales?outletId=${owner.outletId}&day=${till.store.today()}`,
    `GET /sales/${saleId}`,
    `GET /shifts/${shiftId}`,
  ];
  async function statusesFor({email}: {email: string}) {
    const token = (await signIn(server.url, email)).accessToken;
    return Promise.all(routes.map(async route => (await call(server.url, route, {token})).status));
  }

  const outsider = {outletIds: [randomUUID()], extraPermissions: ['reports' as const]};
  expect(await statusesFor(await hire(server, owner))).toEqual([200, 200, 403]);
  expect(await statusesFor(await hire(server, owner, {role: 'stock'}))).toEqual([403, 403, 403]);
  expect(await statusesFor(await hire(server, owner, outsider))).toEqual([403, 403, 403]);
  expect(await statusesFor(await createOwner(server.url))).toEqual([404, 404, 404]);
});
