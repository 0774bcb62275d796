import {
  billSlip,
  kitchenSlip,
  refundSlip,
  Refusal,
  saleSlip,
  shiftSlip,
  type Slip,
  type SlipContext,
} from '@pos/core';
import type {Printable, PrintJob} from '../../features/printing';
import type {DeviceStore} from '../../sync/deviceStore';
import {loadSaleFile, loadShiftFile, type Archive} from '../saleFiles';

export interface Press extends Archive {
  contextFor(outletId: string): SlipContext;
}

function found<T>(record: T | undefined): T {
  if (record === undefined) throw new Refusal('not_found');
  return record;
}

async function loadOrder(store: DeviceStore, orderId: string) {
  const order = found(await store.fetch('order', orderId));
  const tableLabels = order.tableIds.flatMap(id => store.get('table', id)?.label ?? []);
  return {...order, tableLabels, contact: (await store.fetch('contact', orderId)) ?? null};
}

async function layOutKitchenSlip(press: Press, what: Printable & {kind: 'kitchen'}, at: number) {
  const file = what.saleId === undefined ? null : await loadSaleFile(press, what.saleId);
  const order = file
    ? {...file.sale, contact: file.contact}
    : await loadOrder(press.store, what.orderId);
  const wanted = new Map(what.lines.map(({id, qtyMilli}) => [id, qtyMilli]));
  const lines = order.lines.flatMap(line => {
    const qtyMilli = wanted.get(line.id);
    return qtyMilli ? [{...line, qtyMilli}] : [];
  });
  if (lines.length === 0) throw new Refusal('not_found');
  return kitchenSlip(
    {...order, type: order.terms.type, at, lines},
    press.contextFor(order.outletId),
  );
}

/** Looks up what a job names, as it stands now, and lays it out. */
export async function layOut(
  press: Press,
  {what, at}: Pick<PrintJob, 'what' | 'at'>,
): Promise<Slip> {
  switch (what.kind) {
    case 'sale': {
      const file = await loadSaleFile(press, what.saleId);
      return saleSlip(file, press.contextFor(file.sale.outletId), what);
    }
    case 'refund': {
      const file = await loadSaleFile(press, what.saleId);
      const refund = found(file.refunds.find(({id}) => id === what.refundId));
      return refundSlip(refund, file, press.contextFor(refund.outletId), what);
    }
    case 'shift': {
      const file = await loadShiftFile(press, what.shiftId);
      return shiftSlip(file, press.contextFor(file.shift.outletId));
    }
    case 'bill': {
      const order = await loadOrder(press.store, what.orderId);
      if (order.outcome !== null) throw new Refusal('order_closed');
      return billSlip({...order, at}, press.contextFor(order.outletId), what.bill);
    }
    case 'kitchen':
      return layOutKitchenSlip(press, what, at);
  }
}
