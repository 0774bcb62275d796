import {resolveMember, type Kind, type SaleFile, type ShiftFile} from '@pos/core';
import type {DeviceStore} from '../sync/deviceStore';
import type {ServerClient} from '../sync/serverClient';

/** Where a record is looked for: on the device, and failing that online. */
export interface Archive {
  store: DeviceStore;
  client: Pick<ServerClient, 'request'>;
}

async function fetchAll<K extends Kind>(store: DeviceStore, kind: K, ids: string[]) {
  const records = await Promise.all(ids.map(id => store.fetch(kind, id)));
  return records.flatMap(record => record ?? []);
}

/** `held` is false for a sale that came from the server, and that only the server can refund. */
export async function loadSaleFile(
  {store, client}: Archive,
  saleId: string,
): Promise<SaleFile & {held: boolean}> {
  const sale = await store.fetch('sale', saleId);
  const refunds = await fetchAll(store, 'refund', sale?.refundIds ?? []);
  if (!sale || refunds.length < sale.refundIds.length) {
    return {...(await client.request<SaleFile>({path: `/sales/${saleId}`})), held: false};
  }
  const contact = (await store.fetch('contact', sale.orderId)) ?? null;
  const memberName = resolveMember(store, sale.terms.memberId ?? '')?.name ?? '';
  return {sale, refunds, contact, memberName, held: true};
}

export async function loadShiftFile({store, client}: Archive, shiftId: string): Promise<ShiftFile> {
  const shift = await store.fetch('shift', shiftId);
  if (!shift) return client.request<ShiftFile>({path: `/shifts/${shiftId}`});
  const movements = await fetchAll(store, 'cashMovement', shift.cashMovementIds);
  return {shift, movements, terminalName: store.get('terminal', shift.terminalId)?.name ?? ''};
}
