import {randomUUID} from 'node:crypto';
import QRCode from 'qrcode';
import {expect} from 'vitest';
import vectors from '../../core/test/fixtures/qris.json';
import {CREDENTIALS} from '../payments/localAcquirer';
import {expectOk, PASSWORD} from '../support/accounts';
import {OPERATION_ROWS} from './operationRows';
import {newPhone, PRICE, type Scene} from './scene';
import type {Holder, Request, World} from './world';

export interface RouteRow {
  who: 'anyone' | Holder[];
  /**
   * What the request names: one outlet's records, the whole business's, or nothing but the caller.
   * `list` answers about the ids that the caller may see, and passes over the rest.
   */
  names: 'outlet' | 'business' | 'list' | 'nothing';
  /** A valid use of the scene's records. */
  request?(scene: Scene, world: World): Request | Promise<Request>;
  /** The answer to someone who is let in, when the scene does not allow a success. */
  status?: number;
  /** Waits for work that the route leaves running. */
  settle?(world: World): Promise<unknown>;
}

const OWNER: Holder[] = ['owner'];
const STAFF: Holder[] = ['owner', 'cashier', 'stock', 'seller', 'crm'];
const ownerAnd = (...holders: Holder[]): Holder[] => ['owner', ...holders];

type Build = RouteRow['request'];
const open = (request?: Build, status?: number): RouteRow => ({
  who: 'anyone',
  names: 'nothing',
  request,
  status,
});
const naming =
  (names: RouteRow['names']) =>
  (who: Holder[], request?: Build): RouteRow => ({who, names, request});
const [atOutlet, inBusiness, listing, ofCaller] = [
  naming('outlet'),
  naming('business'),
  naming('list'),
  naming('nothing'),
];

const byId = (id: string, body?: unknown): Request => ({params: {id}, body});
const newEmail = () => `${randomUUID()}@example.com`;
const password = PASSWORD;
const csv = 'Name,Price,Stock,Cost\nRoti,9000,10,5000';
const qrisImage = (await QRCode.toBuffer(vectors.cafe.static)).toString('base64');

const askAsOwner = <Body>({url, owner}: World, route: string, body?: object) =>
  expectOk<Body>(url, route, {token: owner.token, body});

/** Who may call each route. A route without a row fails the test. */
export const ROUTE_ROWS: Record<string, RouteRow> = {
  'GET /health': open(),
  'GET /openapi.json': open(),
  // It serves only WebSocket upgrades. Its topics have rows of their own.
  'GET /socket/websocket': open(undefined, 404),

  'POST /auth/register': open(() => ({body: {email: newEmail(), password, name: 'Rina'}})),
  'POST /auth/login': open(s => ({body: {email: s.owner.email, password}})),
  'POST /auth/refresh': open(s => ({body: {refreshToken: s.spare.refreshToken}})),
  'POST /auth/logout': open(s => ({body: {refreshToken: s.spare.refreshToken}})),
  'POST /auth/code': open(s => ({body: {code: s.invited.code}})),
  'POST /auth/join': open(s => ({body: {code: s.invited.code, password, name: 'Rina'}})),
  'POST /auth/reset': open(s => ({body: {code: s.invited.code, password}}), 404),
  'POST /auth/password': ofCaller([...STAFF, 'newcomer'], () => ({
    body: {currentPassword: password, newPassword: password},
  })),
  'POST /business': ofCaller(['newcomer'], () => ({
    body: {name: 'Kopi Baru', outletName: 'Dago', timeZone: 'WIB'},
  })),

  'GET /outlets': ofCaller(STAFF),
  'GET /staff': ofCaller(OWNER),
  'POST /invites': inBusiness(OWNER, s => ({
    body: {
      email: newEmail(),
      role: 'cashier',
      extraPermissions: ['refund'],
      outletIds: [s.outletId],
    },
  })),
  'DELETE /invites/:id': inBusiness(OWNER, s => byId(s.invited.id)),
  'POST /staff/:id/password-reset': inBusiness(OWNER, s => byId(s.staffId)),
  'GET /devices': ofCaller(OWNER),
  'PUT /devices/current': atOutlet(STAFF, s => ({
    body: {terminalId: s.terminalId, platform: 'web'},
  })),
  'POST /devices/:id/revoke': inBusiness(OWNER, s => byId(s.spare.deviceId)),

  'POST /sync/push': ofCaller(STAFF, () => ({body: {operations: []}})),
  'GET /sync/pull': atOutlet(STAFF, s => ({query: {outletId: s.outletId}})),
  'GET /flags': ofCaller(OWNER),

  'POST /catalogue/preview': inBusiness(OWNER, s => ({body: {csv, outletId: s.outletId}})),
  'POST /catalogue/import': {
    ...inBusiness(OWNER, s => ({body: {id: randomUUID(), csv, outletId: s.outletId}})),
    settle: world =>
      expect
        .poll(() => askAsOwner(world, 'GET /catalogue/import'), {timeout: 30_000})
        .not.toMatchObject({latest: {state: 'running'}}),
  },
  'GET /catalogue/import': ofCaller(OWNER),
  'GET /catalogue/export': ofCaller(OWNER),
  'GET /stock/ledger': atOutlet(ownerAnd('stock'), s => ({
    query: {outletId: s.outletId, variantId: s.item.variantId},
  })),
  'GET /stock/levels': listing(ownerAnd('stock'), s => ({query: {variants: s.item.variantId}})),
  'GET /members/:id/points': inBusiness(ownerAnd('crm'), s => byId(s.memberId)),

  'POST /orders/:id/payments': atOutlet(ownerAnd('cashier'), s =>
    byId(s.open.id, OPERATION_ROWS['payment.take'].data(s).payment),
  ),
  'POST /orders/:id/takeover': atOutlet(ownerAnd('cashier'), s => byId(s.partPaid.id)),
  'POST /payments/qris': atOutlet(ownerAnd('cashier'), s => ({
    body: {id: randomUUID(), orderId: s.open.id, shiftId: s.shiftId, amount: 2 * PRICE},
  })),
  'GET /payments/qris/:id': atOutlet(ownerAnd('cashier'), s => byId(s.qrisId)),
  'PUT /outlets/:id/qris': atOutlet(OWNER, s => byId(s.outletId, {image: qrisImage})),
  'DELETE /outlets/:id/qris': atOutlet(OWNER, s => byId(s.outletId)),
  'GET /payments/acquirers': ofCaller(OWNER),
  'PUT /payments/account': ofCaller(OWNER, () => ({body: CREDENTIALS})),
  'DELETE /payments/account': {...ofCaller(OWNER), status: 409},
  // Unsigned, so it is turned away.
  'POST /acquirers/bank-uji/v1.0/qr/qr-mpm-notify': open(() => ({body: {}}), 401),

  'GET /sales': atOutlet(ownerAnd('cashier', 'refund', 'reports'), s => ({
    query: {outletId: s.outletId, day: s.day},
  })),
  'GET /sales/:id': atOutlet(ownerAnd('cashier', 'refund', 'reports'), s => byId(s.saleId)),
  'POST /sales/:id/refunds': atOutlet(ownerAnd('refund'), s => {
    const {saleId, receiptNo, ...refund} = OPERATION_ROWS['sale.refund'].data(s);
    return byId(saleId, {...refund, id: randomUUID()});
  }),
  'GET /shifts/:id': atOutlet(ownerAnd('reports'), s => byId(s.shiftId)),
  'GET /reports/:type': atOutlet(ownerAnd('reports'), s => ({
    params: {type: 'shift'},
    query: {from: s.day, to: s.day, outlets: s.outletId},
  })),
  'GET /overview': ofCaller(ownerAnd('reports')),

  'GET /shop-address': ofCaller(ownerAnd('seller')),
  'GET /shop/:outletId': open(({outletId}) => ({params: {outletId}})),
  'POST /shop/:outletId/orders': open(({outletId, item}) => ({
    params: {outletId},
    body: {
      id: randomUUID(),
      type: 'takeaway',
      name: 'Rina',
      items: [{...item, quantity: 1, note: 'Tanpa es'}],
    },
  })),
  'GET /shop/:outletId/orders/:orderId': open(({outletId, guestOrderId: orderId}) => ({
    params: {outletId, orderId},
  })),

  'POST /business/deletion': ofCaller(OWNER, () => ({body: {password}})),
  'DELETE /business/deletion': ofCaller(OWNER),
  'GET /business/export': ofCaller(OWNER),
  'POST /business/export-link': ofCaller(OWNER, () => ({body: {}})),
  'GET /business/export-link': open(async (_, world) => {
    const {path} = await askAsOwner<{path: string}>(world, 'POST /business/export-link', {});
    return {query: {ticket: path.split('=')[1]}};
  }),
  'POST /account/deletion': ofCaller(['cashier', 'stock', 'seller', 'crm', 'newcomer'], () => ({
    body: {password},
  })),
  // An owner is led to deleting the business.
  'POST /privacy/account-deletion': open(s => ({body: {email: s.owner.email, password}}), 409),
  'GET /privacy/requests': ofCaller(ownerAnd('crm')),
  'GET /privacy/requests/:id': atOutlet(ownerAnd('crm'), s => byId(s.erasureRequestId)),
  'GET /privacy/requests/:id/copy': atOutlet(ownerAnd('crm'), s => byId(s.erasureRequestId)),
  'POST /privacy/requests/:id/erasure': atOutlet(ownerAnd('crm'), s => byId(s.erasureRequestId)),
  'DELETE /privacy/requests/:id': atOutlet(ownerAnd('crm'), s => byId(s.erasureRequestId)),
  'GET /privacy/outlets/:outletId': open(({outletId}) => ({params: {outletId}})),
  'POST /privacy/outlets/:outletId/requests': open(({outletId}) => ({
    params: {outletId},
    body: {name: 'Rina', phone: newPhone()},
  })),
  'POST /privacy/erased': open(s => ({
    body: {businessIds: [s.businessId], personIds: [s.staffId]},
  })),
};
