import {LOYALTY_ID, ONE_UNIT, type OperationKind} from '@pos/core';
import {plainTerms, RUPIAH_PER_POINT} from './business';
import {aMember, anOpenOrder, someLine, type MONEY_DEEDS} from './moneyDeeds';
import type {Deeds, Scene} from './scene';

const aName = ({random}: Scene) => `Nama ${random.int(1, 999)}`;
const aTable = ({random, outlet}: Scene) => random.pick(outlet.tableIds) ?? '';
const rename = (scene: Scene, id: string) => ({data: {id, changes: {name: aName(scene)}}});

function onAnOrder<Data>(scene: Scene, data: Data) {
  const order = anOpenOrder(scene);
  return order && {data: {orderId: order.id, ...data}};
}

/** Every other operation. They leave the tally alone, but devices must agree on their outcome. */
export const OTHER_DEEDS: Deeds<Exclude<OperationKind, keyof typeof MONEY_DEEDS>> = {
  'order.edit': scene => ({
    data: {
      orderId: (scene.random.chance(0.5) && anOpenOrder(scene)?.id) || scene.random.id(),
      terms: plainTerms(scene.business.levelId),
      tableId: scene.random.chance(0.7) ? aTable(scene) : null,
      add: scene.business.items.map(item => someLine(scene, item)),
    },
  }),
  'order.cancel': scene => onAnOrder(scene, {}),
  'order.merge'(scene) {
    const [target, source] = [anOpenOrder(scene), anOpenOrder(scene)];
    return target && source && {data: {targetId: target.id, sourceIds: [source.id]}};
  },
  'order.split'(scene) {
    const order = anOpenOrder(scene);
    const lines = order?.lines.slice(0, 1).map(({id}) => ({id, qtyMilli: ONE_UNIT})) ?? [];
    return order && {data: {orderId: order.id, lines}};
  },
  'order.advance': scene =>
    onAnOrder(scene, {to: scene.random.pick(['accepted', 'rejected'] as const)}),
  'bill.split': scene => onAnOrder(scene, {split: {by: 'parts', parts: 2} as const}),
  'payment.takeOver': scene => onAnOrder(scene, {}),
  'qris.cancel': scene => onAnOrder(scene, {codeId: scene.random.id()}),
  'table.save': scene => ({data: {id: aTable(scene), changes: {label: aName(scene)}}}),
  'table.move': scene => ({data: {tableId: aTable(scene), toTableId: aTable(scene)}}),
  'table.join': scene => ({data: {tableId: aTable(scene), intoTableId: aTable(scene)}}),
  'table.reset': scene => ({data: {tableId: aTable(scene)}}),
  'business.save': scene => rename(scene, scene.business.id),
  'outlet.save': scene => rename(scene, scene.outlet.id),
  'terminal.save': scene => rename(scene, scene.outlet.terminalIds[0]),
  'outlet.copyPrices': ({business: {main, branch, counted}}) => ({
    data: {fromId: main.id, toId: branch.id, productIds: [counted.productId]},
  }),
  'staff.save': ({business, random}) => ({
    data: {
      id: business.people.cashier,
      changes: {extraPermissions: random.chance(0.5) ? ['refund', 'stock'] : []},
    },
  }),
  'category.save': scene => rename(scene, scene.id),
  'priceLevel.save': scene => rename(scene, scene.business.levelId),
  'product.save': scene => rename(scene, scene.random.pick(scene.business.items).productId),
  'promotion.save': scene => rename(scene, scene.business.promotionId),
  'fee.save': ({id}) => ({data: {id, changes: {name: 'Layanan', kind: 'pct', value: 500}}}),
  'vouchers.issue': ({business: {promotionId}, random}) => ({
    data: {promotionId, expiresOn: '2099-01-01', codes: [`BARU-${random.int(1, 3)}`]},
  }),
  'loyalty.save': () => ({data: {id: LOYALTY_ID, changes: {earnPer: RUPIAH_PER_POINT}}}),
  'member.save'(scene) {
    const member = aMember(scene);
    return member && rename(scene, member.id);
  },
  'shop.save': ({outlet, random}) => ({
    data: {id: outlet.id, changes: {enabled: random.chance(0.5)}},
  }),
  'erasure.request': () => ({data: {name: 'Tamu', phone: '628129999999'}}),
  'flag.resolve': ({recentSales}) => ({
    data: {flagIds: [`${recentSales[0]?.id}:voucher_reused`]},
  }),
};
