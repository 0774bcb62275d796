import {randomUUID} from 'node:crypto';
import {LOYALTY_ID, type OperationData, type OperationKind} from '@pos/core';
import {newPhone, PRICE, type Scene} from './scene';
import type {Holder} from './world';

interface OperationRow<K extends OperationKind> {
  /** Besides the owner. */
  who: Holder[];
  /** A valid use of the scene's records. */
  data(scene: Scene): OperationData<K>;
}

const OWNER_ONLY: Holder[] = [];
const CASHIER: Holder[] = ['cashier'];

const named = () => ({id: randomUUID(), changes: {name: 'Baru'}});
const reversal = ({saleId, terminalId, shiftId}: Scene) => ({
  ...{saleId, terminalId, shiftId, reason: 'Salah'},
  paidOut: [{tender: 'cash' as const, amount: PRICE}],
});

/** Who may make each operation. A kind without a row fails both the type check and the test. */
export const OPERATION_ROWS: {[K in OperationKind]: OperationRow<K>} = {
  'business.save': {who: OWNER_ONLY, data: s => ({...named(), id: s.businessId})},
  'outlet.save': {who: OWNER_ONLY, data: s => ({...named(), id: s.outletId})},
  'outlet.copyPrices': {
    who: OWNER_ONLY,
    data: s => ({fromId: s.neighbourId, toId: s.outletId, productIds: [s.product.id]}),
  },
  'terminal.save': {who: OWNER_ONLY, data: s => ({...named(), id: s.terminalId})},
  'staff.save': {who: OWNER_ONLY, data: s => ({id: s.staffId, changes: {active: false}})},
  'category.save': {who: OWNER_ONLY, data: named},
  'priceLevel.save': {who: OWNER_ONLY, data: s => ({...named(), id: s.till.firstLevelId})},
  'product.save': {who: OWNER_ONLY, data: s => ({...named(), id: s.product.id})},
  'promotion.save': {who: OWNER_ONLY, data: s => ({...named(), id: s.promotionId})},
  'fee.save': {
    who: OWNER_ONLY,
    data: () => ({
      id: randomUUID(),
      changes: {name: 'Box', kind: 'fixed', value: 1000, orderTypes: ['takeaway']},
    }),
  },
  'loyalty.save': {
    who: OWNER_ONLY,
    data: () => ({id: LOYALTY_ID, changes: {earnPer: 10_000, redeemValue: 100}}),
  },
  'shop.save': {who: OWNER_ONLY, data: s => ({id: s.outletId, changes: {enabled: false}})},
  'table.save': {who: OWNER_ONLY, data: s => ({id: s.freeTableId, changes: {label: 'Teras'}})},
  'flag.resolve': {who: OWNER_ONLY, data: s => ({flagIds: [s.flagId]})},

  'shift.open': {who: CASHIER, data: s => ({terminalId: s.terminalId, openingCash: 0})},
  'shift.moveCash': {
    who: CASHIER,
    data: s => ({shiftId: s.shiftId, direction: 'out', amount: 1000, reason: 'Es'}),
  },
  'shift.close': {who: CASHIER, data: s => ({shiftId: s.shiftId, countedCash: 0})},
  'order.edit': {
    who: CASHIER,
    data: s => ({orderId: s.open.id, terms: s.till.terms(), add: [s.till.line(s.product)]}),
  },
  'order.cancel': {who: CASHIER, data: s => ({orderId: s.open.id})},
  'order.merge': {who: CASHIER, data: s => ({targetId: s.open.id, sourceIds: [s.other.id]})},
  'order.split': {
    who: CASHIER,
    data: s => ({orderId: s.open.id, lines: [{id: s.open.lineId, qtyMilli: 1000}]}),
  },
  'table.move': {who: CASHIER, data: s => ({tableId: s.tableId, toTableId: s.freeTableId})},
  'table.join': {who: CASHIER, data: s => ({tableId: s.tableId, intoTableId: s.otherTableId})},
  'table.reset': {who: CASHIER, data: s => ({tableId: s.freeTableId})},
  'bill.split': {who: CASHIER, data: s => ({orderId: s.open.id, split: {by: 'parts', parts: 2}})},
  'payment.take': {
    who: CASHIER,
    data: s => ({
      orderId: s.open.id,
      payment: {id: randomUUID(), shiftId: s.shiftId, tender: 'cash', amount: 1000},
    }),
  },
  'payment.handBack': {
    who: CASHIER,
    data: s => ({orderId: s.partPaid.id, shiftId: s.shiftId, paymentIds: [s.paymentId]}),
  },
  'payment.takeOver': {who: CASHIER, data: s => ({orderId: s.partPaid.id})},
  'qris.cancel': {who: CASHIER, data: s => ({orderId: s.open.id, codeId: s.qrisId})},
  'sale.complete': {who: CASHIER, data: s => s.till.saleData(s.open.lines, {orderId: s.open.id})},

  'sale.void': {who: ['refund'], data: reversal},
  'sale.refund': {
    who: ['refund'],
    data: s => ({
      ...reversal(s),
      receiptNo: 'R-1',
      restock: true,
      lines: s.sale.lines.map(({id, qtyMilli}) => ({lineId: id, qtyMilli})),
    }),
  },
  'sale.correctTender': {
    who: ['refund'],
    data: s => ({saleId: s.saleId, paymentId: s.sale.payments[0]?.id ?? '', tender: 'card'}),
  },

  'order.advance': {who: ['seller'], data: s => ({orderId: s.guestOrderId, to: 'accepted'})},

  'stock.purchase': {
    who: ['stock'],
    data: s => ({lines: [{...s.item, qtyMilli: 1000, unitCost: 8000}]}),
  },
  'stock.take': {who: ['stock'], data: s => ({lines: [{...s.item, countedMilli: 1000}]})},
  'stock.adjust': {
    who: ['stock'],
    data: s => ({lines: [{...s.item, qtyMilli: -1000, reason: 'Tumpah'}]}),
  },
  'stock.transfer': {
    who: ['stock'],
    data: s => ({toOutletId: s.neighbourId, lines: [{...s.item, qtyMilli: 1000}]}),
  },

  'member.enrol': {
    who: ['cashier', 'crm'],
    data: () => ({id: randomUUID(), name: 'Rina', phone: newPhone()}),
  },
  'member.save': {who: ['crm'], data: s => ({...named(), id: s.memberId})},
  'points.adjust': {who: ['crm'], data: s => ({memberId: s.memberId, delta: 5, reason: 'Bonus'})},
  'vouchers.issue': {
    who: ['crm'],
    data: s => ({promotionId: s.promotionId, expiresOn: s.day, codes: ['SENJA1']}),
  },
  'erasure.request': {
    who: ['cashier', 'seller', 'crm'],
    data: () => ({name: 'Rina', phone: newPhone()}),
  },
};
