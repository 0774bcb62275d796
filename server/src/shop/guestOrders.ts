import {randomUUID} from 'node:crypto';
import {
  businessDay,
  guestViewOf,
  placeGuestOrder,
  Refusal,
  Workspace,
  type Checkout,
  type GuestOrder,
  type Reader,
} from '@pos/core';
import {recordSource} from '../records/read';
import type {Services} from '../services';
import {businessOfOutlet} from './directory';
import {openShop} from './openShop';

/** Orders taken at a till are not a guest's to see. */
function guestOrderIn(books: Reader, outletId: string, orderId: string): GuestOrder | undefined {
  const order = books.get('order', orderId);
  return order?.outletId === outletId && order.fulfilment !== null
    ? guestViewOf(books, order)
    : undefined;
}

export async function findGuestOrder({db}: Services, outletId: string, orderId: string) {
  const businessId = await businessOfOutlet(db, outletId);
  return (
    businessId &&
    new Workspace(recordSource(db, businessId)).run(books => guestOrderIn(books, outletId, orderId))
  );
}

export async function checkOut(
  services: Services,
  outletId: string,
  checkout: Checkout,
): Promise<GuestOrder> {
  const type = checkout.tableCode ? 'dine_in' : checkout.type;
  const {business, outlet, closed, table, terms} = await openShop(
    services,
    outletId,
    checkout.tableCode,
    type,
  );
  const at = services.now();
  const placing = {
    outletId,
    tableId: table?.id ?? null,
    terms,
    at,
    day: businessDay(at, outlet),
    lineIds: checkout.items.map(() => randomUUID()),
  };
  return services.bookkeeper.change(business.id, ({workspace}) =>
    workspace.run(books => {
      // A repeat gets its order even if the shop has closed since.
      const placed = guestOrderIn(books, outletId, checkout.id);
      if (placed) return placed;
      if (books.get('order', checkout.id) || books.get('contact', checkout.id))
        throw new Refusal('id_taken');
      if (closed) throw new Refusal(`shop_${closed}`);
      if (checkout.tableCode && !table) throw new Refusal('table_code_stale');
      return guestViewOf(books, placeGuestOrder(books, checkout, placing));
    }),
  );
}
