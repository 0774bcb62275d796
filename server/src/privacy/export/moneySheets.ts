import {
  cashDifference,
  expectedCash,
  orderStatus,
  sum,
  type LineShares,
  type OrderLine,
  type Refund,
  type Sale,
  type Order,
  type Contact,
} from '@pos/core';
import {
  BY,
  detailSheet,
  ID,
  NAME,
  OUTLET,
  REASON,
  sheet,
  units,
  WHEN_AND_WHERE,
  type Column,
} from './sheet';

const RECEIPT: Column<Sale | Refund>[] = [
  ...WHEN_AND_WHERE,
  ['Receipt', 'No. struk', row => row.receiptNo],
];

const TILL: Column<Sale | Refund>[] = [
  ['Terminal', 'Terminal', (row, names) => names.of(row.terminalId)],
  ['Cashier', 'Kasir', (row, names) => names.of(row.cashierId)],
];

const figures = <Row>(linesOf: (row: Row) => LineShares[]): Column<Row>[] => [
  ['Gross', 'Kotor', row => sum(linesOf(row), line => line.amount)],
  ['Discount', 'Diskon', row => sum(linesOf(row), line => line.discount)],
  ['Fees', 'Biaya', row => sum(linesOf(row), line => line.fees)],
  ['Tax', 'Pajak', row => sum(linesOf(row), line => line.tax)],
  ['Total', 'Total', row => sum(linesOf(row), line => line.total)],
];

const ITEM: Column<{line: OrderLine}>[] = [
  ['Product', 'Produk', ({line}) => line.name],
  ['Variant', 'Varian', ({line}) => line.variantName],
  ['Category', 'Kategori', ({line}) => line.categoryName],
  ['Note', 'Catatan', ({line}) => line.note],
  ['Quantity', 'Jumlah', ({line}) => units(line.qtyMilli)],
  ['Unit price', 'Harga satuan', ({line}) => line.unitPrice],
];

const eachLine = <Receipt extends Sale | Refund>(receipt: Receipt) =>
  receipt.lines.map((line, index) => ({...receipt, line, cost: receipt.backOffice?.costs[index]}));
type SoldLine = ReturnType<typeof eachLine<Sale | Refund>>[number];

const SOLD_LINE: Column<SoldLine>[] = [
  ...RECEIPT,
  ...ITEM,
  ...figures<SoldLine>(row => [row.line]),
  ['Cost', 'HPP', row => row.cost],
  ['Commission', 'Komisi', row => row.line.commission],
];

const VOIDED: Column<Sale> = ['Voided', 'Dibatalkan', sale => sale.voided !== null];
const SHIFT_ID: Column<{shiftId: string}> = ['Shift ID', 'ID shift', row => row.shiftId];
const ORDER_ID: Column<{orderId: string}> = ['Order ID', 'ID pesanan', row => row.orderId];
const AMOUNT: Column<{amount: number}> = ['Amount', 'Nominal', row => row.amount];

export const MONEY_SHEETS = [
  sheet(['sales', 'penjualan'], 'sale', [
    ...RECEIPT,
    ...TILL,
    ['Order type', 'Jenis pesanan', sale => sale.terms.type],
    ['Source', 'Sumber', sale => sale.source],
    ['Member', 'Member', (sale, names) => names.of(sale.terms.memberId)],
    ['Promotion', 'Promo', sale => sale.terms.promotion?.name],
    ['Voucher', 'Voucher', sale => sale.terms.voucher?.code],
    ...figures<Sale>(sale => sale.lines),
    ['Paid by', 'Dibayar dengan', sale => [...new Set(sale.payments.map(p => p.tender))].join(' ')],
    VOIDED,
    ['Void reason', 'Alasan pembatalan', sale => sale.voided?.reason],
    ID,
    ORDER_ID,
    SHIFT_ID,
  ]),
  detailSheet(['sale-lines', 'rincian-penjualan'], 'sale', eachLine<Sale>, [
    ...SOLD_LINE,
    VOIDED,
    ['Sale ID', 'ID penjualan', row => row.id],
  ]),
  sheet(['refunds', 'pengembalian-dana'], 'refund', [
    ...RECEIPT,
    ...TILL,
    ...figures<Refund>(refund => refund.lines),
    REASON,
    ['Restocked', 'Kembali ke stok', refund => refund.restocked],
    ID,
    ['Sale ID', 'ID penjualan', refund => refund.saleId],
  ]),
  detailSheet(['refund-lines', 'rincian-pengembalian-dana'], 'refund', eachLine<Refund>, [
    ...SOLD_LINE,
    ['Refund ID', 'ID pengembalian', row => row.id],
  ]),
  sheet(['payments', 'pembayaran'], 'payment', [
    ...WHEN_AND_WHERE,
    ['Tender', 'Metode', payment => payment.tender],
    AMOUNT,
    ['Provider reference', 'Referensi penyedia', payment => payment.providerRef],
    BY,
    ORDER_ID,
    SHIFT_ID,
  ]),
  sheet(['qris-codes', 'kode-qris'], 'dynamicQris', [
    ...WHEN_AND_WHERE,
    ['Reference', 'Referensi', code => code.reference],
    AMOUNT,
    ['Status', 'Status', code => code.status],
    ORDER_ID,
  ]),
  sheet(['shifts', 'shift'], 'shift', [
    OUTLET,
    ['Terminal', 'Terminal', (shift, names) => names.of(shift.terminalId)],
    ['Cashier', 'Kasir', (shift, names) => names.of(shift.cashierId)],
    ['Opened', 'Mulai', (shift, names) => names.moment(shift.openedAt, shift.outletId)],
    [
      'Closed',
      'Berakhir',
      ({closing, outletId}, names) => closing && names.moment(closing.at, outletId),
    ],
    ['Opening float', 'Kas awal', shift => shift.openingCash],
    ['Cash in', 'Kas masuk', shift => shift.cashIn],
    ['Cash out', 'Kas keluar', shift => shift.cashOut],
    ['Expected cash', 'Kas seharusnya', expectedCash],
    ['Counted cash', 'Kas aktual', shift => shift.closing?.countedCash],
    ['Difference', 'Selisih', cashDifference],
    ID,
  ]),
  sheet(['cash-movements', 'kas-masuk-keluar'], 'cashMovement', [
    ...WHEN_AND_WHERE,
    ['Amount', 'Nominal', ({direction, amount}) => (direction === 'in' ? amount : -amount)],
    REASON,
    BY,
    SHIFT_ID,
  ]),
  detailSheet(
    ['unpaid-orders', 'pesanan-belum-lunas'],
    'order',
    (order: Order) =>
      order.outcome === null || order.outcome === 'void'
        ? order.lines.map(line => ({...order, line}))
        : [],
    [
      ['Opened', 'Dibuat', (order, names) => names.moment(order.createdAt, order.outletId)],
      OUTLET,
      ['Status', 'Status', orderStatus],
      ...ITEM,
      ['Order ID', 'ID pesanan', order => order.id],
    ],
  ),
  detailSheet(
    ['order-contacts', 'kontak-pesanan'],
    'contact',
    (contact: Contact) => (contact.name || contact.phone || contact.address ? [contact] : []),
    [
      ['Business day', 'Hari usaha', contact => contact.day],
      OUTLET,
      NAME,
      ['Phone', 'Telepon', contact => contact.phone],
      ['Address', 'Alamat', contact => contact.address],
      ['Order ID', 'ID pesanan', contact => contact.id],
    ],
  ),
];
