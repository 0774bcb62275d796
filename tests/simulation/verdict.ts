import assert from 'node:assert/strict';
import {isKind, ONE_UNIT, RECORD_KINDS, type Kind, type Records} from '@pos/core';
import type {DeviceStore} from '../../app/src/sync/deviceStore';
import {RUPIAH_PER_POINT} from './business';
import type {SimulatedDevice} from './device';
import type {World} from './world';

const withoutZeros = (sums: Iterable<readonly [string, number]>) =>
  Object.fromEntries([...sums].filter(([, sum]) => sum !== 0));

/** At every moment a till shows each of its own sales once, whatever became of the replies. */
export function checkOwnShift({tally}: World, store: DeviceStore, name: string): void {
  for (const shift of store.list('shift')) {
    if (shift.deviceId === store.options.deviceId)
      assert.equal(
        shift.saleCount,
        tally.salesIn(shift.id),
        `${name} shows the wrong number of sales`,
      );
  }
}

/** Compares the server with the tally, and every device with the server. */
export async function checkOutcome({server, business, tally}: World, devices: SimulatedDevice[]) {
  const rows = await server.services.db
    .selectFrom('records')
    .select(['kind', 'body', 'audience', 'day'])
    .where('business_id', '=', business.id)
    .where('body', 'is not', null)
    .execute();
  const stored = rows.map(row => ({record: JSON.parse(row.body ?? '') as {id: string}, ...row}));
  const all = <K extends Kind>(kind: K) =>
    stored.filter(row => row.kind === kind).map(row => row.record as Records[K]);

  assert.deepEqual(
    Object.fromEntries(all('sale').map(sale => [sale.id, [sale.total, sale.shiftId]])),
    Object.fromEntries([...tally.sales].map(([id, sale]) => [id, [sale.total, sale.shiftId]])),
  );
  const receipts = [...all('sale'), ...all('refund')].map(({receiptNo}) => receiptNo);
  assert.equal(new Set(receipts).size, receipts.length, 'A receipt number was used twice');
  assert.deepEqual(
    withoutZeros(
      all('shift').map(({id, openingCash, tenders, cashIn, cashOut}) => [
        id,
        openingCash + (tenders.cash ?? 0) + cashIn - cashOut,
      ]),
    ),
    withoutZeros(tally.cash),
  );
  assert.deepEqual(
    withoutZeros(all('stock').map(level => [level.id, level.qtyMilli / ONE_UNIT])),
    withoutZeros(tally.stock()),
  );
  assert.deepEqual(
    withoutZeros(all('member').map(member => [member.phone, member.points])),
    withoutZeros(tally.points(RUPIAH_PER_POINT)),
  );

  for (const {name, store, outletId} of devices) {
    assert.ok(store, `${name} never became usable`);
    const left = store.queue.filter(
      ({status, checked}) => status !== 'parked' || checked?.definition.class !== 'request',
    );
    assert.deepEqual(
      left.map(({envelope, reason}) => [name, envelope.kind, reason]),
      [],
    );

    const expected = new Map<string, unknown>();
    const shown = new Map<string, unknown>();
    const days = new Set<string>();
    for (const {kind, record, audience, day} of stored) {
      if (audience !== '*' && !audience?.startsWith(outletId)) continue;
      expected.set(`${kind}/${record.id}`, record);
      if (day) days.add(`${kind} ${day}`);
    }
    for (const kind of RECORD_KINDS)
      for (const record of store.list(kind)) shown.set(`${kind}/${record.id}`, record);
    for (const [kind = '', day = ''] of [...days].map(text => text.split(' '))) {
      for (const record of isKind(kind) ? await store.filed(kind, day) : [])
        shown.set(`${kind}/${record.id}`, record);
    }
    const differing = [...new Set([...expected.keys(), ...shown.keys()])].filter(
      key => JSON.stringify(shown.get(key)) !== JSON.stringify(expected.get(key)),
    );
    assert.deepEqual(differing, [], `${name} disagrees with the server on ${differing.join(', ')}`);
  }
}
