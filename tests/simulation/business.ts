import {
  blankOrder,
  checkOperation,
  foundBusiness,
  LOYALTY_ID,
  makeOperation,
  mustGet,
  newLine,
  ONE_UNIT,
  seal,
  type Books,
  type Grant,
  type Intent,
  type Reader,
  type Terms,
} from '@pos/core';
import type {Random} from '../support/random';
import type {SimulatedServer} from './server';

/** Prices are whole multiples of this, so that the tally needs no rounding. */
export const RUPIAH_PER_POINT = 10_000;
export const POINT_VALUE = 1000;
export const VOUCHER_VALUE = 10_000;
export const VOUCHERS = ['HEMAT-1', 'HEMAT-2'] as const;
export const PHONES = ['628120000001', '628120000002', '628120000003'] as const;

export interface Item {
  productId: string;
  variantId: string;
}

export type Business = Awaited<ReturnType<typeof foundSimulatedBusiness>>;

export const plainTerms = (priceLevelId: string): Terms => ({
  type: 'takeaway',
  priceLevelId,
  memberId: null,
  promotion: null,
  voucher: null,
  fees: [],
  taxBps: 0,
  taxLabel: '',
});

export function lineOf(books: Reader, item: Item, id: string, units: number, unitPrice: number) {
  const product = mustGet(books, 'product', item.productId);
  const [variant] = product.variants;
  if (!variant) throw new Error('The product has no variant');
  return newLine(
    {product, variant, category: undefined},
    {id, qtyMilli: units * ONE_UNIT, unitPrice},
  );
}

/** Two outlets, four people, three products, two tables each, a member and a guest's order. */
export async function foundSimulatedBusiness({services, clock}: SimulatedServer, random: Random) {
  const id = () => random.id();
  const item = (): Item => ({productId: id(), variantId: id()});
  const outlet = () => ({id: id(), terminalIds: [id(), id()] as const, tableIds: [id(), id()]});
  const [main, branch] = [outlet(), outlet()];
  const business = {
    id: id(),
    main,
    branch,
    people: {owner: id(), cashier: id(), keeper: id(), branchCashier: id()},
    levelId: id(),
    promotionId: id(),
    items: [item(), item()] as const,
    /** Only this one is counted in stock takes. */
    counted: item(),
  };
  const {people, levelId, promotionId} = business;
  const staff: [string, Grant][] = [
    [people.cashier, {role: 'cashier', extraPermissions: ['refund'], outletIds: [main.id]}],
    [people.keeper, {role: 'stock', extraPermissions: ['seller'], outletIds: [main.id]}],
    [people.branchCashier, {role: 'cashier', extraPermissions: ['stock'], outletIds: [branch.id]}],
  ];

  const setUp: [outletId: string, Omit<Intent, 'id'>][] = [];
  const plan = (intent: Omit<Intent, 'id'>, outletId = main.id) => setUp.push([outletId, intent]);
  plan({kind: 'outlet.save', data: {id: branch.id, changes: {name: 'Losari', timeZone: 'WITA'}}});
  for (const {id: outletId, terminalIds, tableIds} of [main, branch]) {
    for (const id of terminalIds)
      plan({kind: 'terminal.save', data: {id, changes: {outletId, name: 'Kasir'}}});
    for (const id of tableIds)
      plan({kind: 'table.save', data: {id, changes: {label: id}}}, outletId);
  }
  for (const {productId, variantId} of [...business.items, business.counted]) {
    const changes = {name: 'Kopi', tracked: true};
    plan({kind: 'product.save', data: {id: productId, changes, variants: [{id: variantId}]}});
  }
  const loyalty = {earnPer: RUPIAH_PER_POINT, redeemValue: POINT_VALUE};
  plan({kind: 'loyalty.save', data: {id: LOYALTY_ID, changes: loyalty}});
  const offer = {name: 'Hemat', kind: 'fixed', value: VOUCHER_VALUE, needsVoucher: true} as const;
  const dates = {startsOn: '2020-01-01', endsOn: '2099-01-01'};
  plan({kind: 'promotion.save', data: {id: promotionId, changes: {...offer, ...dates}}});
  plan({
    kind: 'vouchers.issue',
    data: {promotionId, expiresOn: dates.endsOn, codes: [...VOUCHERS]},
  });
  plan({kind: 'member.enrol', data: {id: id(), name: 'Dewi', phone: PHONES[0]}});
  const operations = setUp.map(([outletId, intent]) =>
    checkOperation(
      seal({id: id(), ...intent} as Intent, {authorId: people.owner, outletId, at: clock.now}),
    ),
  );
  const [guestOrderId, guestLineId] = [id(), id()];

  function found(books: Books) {
    foundBusiness(books, {
      name: 'Kopi Senja',
      outletName: 'Braga',
      timeZone: 'WIB',
      language: 'en',
      ids: {
        business: business.id,
        outlet: main.id,
        terminal: main.terminalIds[0],
        priceLevel: levelId,
      },
      owner: {id: people.owner, name: 'Sari'},
      at: clock.now,
      demo: false,
    });
    for (const [id, grant] of staff)
      books.put('staff', {id, name: 'Budi', active: true, pastGrants: [], ...grant});
  }

  await services.bookkeeper.found(business.id, async ({db, workspace}) => {
    const accounts = Object.values(people).map(id => ({
      id,
      business_id: business.id,
      email: `${id}@example.com`,
      name: 'Budi',
      password_hash: '',
    }));
    await db.insertInto('accounts').values(accounts).execute();
    await workspace.run(found);
    for (const operation of operations)
      await workspace.run(books => makeOperation(operation, business.id, books));
    await workspace.run(books => {
      const placing = {outletId: main.id, at: clock.now, authorId: people.owner};
      books.put('order', {
        ...blankOrder(placing, guestOrderId, plainTerms(levelId)),
        source: 'web',
        fulfilment: 'pending_accept',
        lines: [lineOf(books, business.items[0], guestLineId, 1, RUPIAH_PER_POINT)],
      });
    });
  });
  return business;
}
