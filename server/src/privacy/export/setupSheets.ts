import {formatPhone, type StockItem, type Product, type Member} from '@pos/core';
import {
  ACTIVE,
  BY,
  detailSheet,
  fixedIn,
  HIDDEN,
  ID,
  NAME,
  OUTLET,
  percent,
  percentIn,
  RATE,
  REASON,
  sheet,
  units,
  WHEN_AND_WHERE,
  type Column,
} from './sheet';

const STOCK: Column<StockItem & {qtyMilli: number}>[] = [
  ['Product', 'Produk', (item, names) => names.of(item.productId)],
  ['Variant', 'Varian', (item, names) => names.of(item.variantId)],
  ['Quantity', 'Jumlah', item => units(item.qtyMilli)],
];

const OUTLETS: Column<{outletIds: string[]}> = [
  'Outlets',
  'Outlet',
  (row, names) => row.outletIds.map(names.of).join(', '),
];

export const SETUP_SHEETS = [
  sheet(['stock', 'stok'], 'stock', [
    OUTLET,
    ...STOCK,
    ['Average cost', 'HPP rata-rata', level => level.backOffice?.unitCost],
  ]),
  sheet(['stock-movements', 'kartu-stok'], 'movement', [
    ...WHEN_AND_WHERE,
    ['Type', 'Jenis', movement => movement.type],
    ...STOCK,
    ['Unit cost', 'HPP satuan', movement => movement.unitCost],
    ['Other outlet', 'Outlet lain', (movement, names) => names.of(movement.otherOutletId)],
    REASON,
    BY,
    ['Source ID', 'ID sumber', movement => movement.refId],
  ]),
  detailSheet(
    ['products', 'produk'],
    'product',
    (product: Product) => product.variants.map(variant => ({...product, variant})),
    [
      NAME,
      ['Variant', 'Varian', row => row.variant.name],
      ['Category', 'Kategori', (row, names) => names.of(row.categoryId)],
      ['SKU', 'SKU', row => row.variant.sku ?? row.sku],
      ['Barcode', 'Barcode', row => row.variant.barcode ?? row.barcode],
      ['Price adjustment', 'Selisih harga', row => row.variant.priceDelta],
      ['Stock tracked', 'Stok dilacak', row => row.tracked],
      ['Commission percent', 'Persen komisi', row => percentIn(row.commission)],
      ['Fixed commission', 'Komisi tetap', row => fixedIn(row.commission)],
      ['Deleted', 'Dihapus', row => row.hidden || row.variant.hidden],
      ID,
    ],
  ),
  detailSheet(
    ['prices', 'harga'],
    'product',
    (product: Product) =>
      Object.entries(product.prices).map(([key, price]) => {
        const [levelId, outletId] = key.split('@');
        return {product, levelId, outletId, price};
      }),
    [
      ['Product', 'Produk', row => row.product.name],
      ['Price level', 'Tingkat harga', (row, names) => names.of(row.levelId)],
      ['Only at outlet', 'Khusus outlet', (row, names) => names.of(row.outletId)],
      ['Price', 'Harga', row => row.price],
      ['Product ID', 'ID produk', row => row.product.id],
    ],
  ),
  sheet(['categories', 'kategori'], 'category', [NAME, HIDDEN]),
  sheet(['price-levels', 'tingkat-harga'], 'priceLevel', [NAME, HIDDEN]),
  detailSheet(
    ['members', 'member'],
    'member',
    (member: Member) => (member.aliasOf || member.erased ? [] : [member]),
    [
      NAME,
      ['Phone', 'Telepon', member => formatPhone(member.phone)],
      ['Points', 'Poin', member => member.points],
      ['Joined', 'Bergabung', (member, names) => names.moment(member.joinedAt)],
      ID,
    ],
  ),
  sheet(['points', 'poin'], 'pointEntry', [
    ...WHEN_AND_WHERE,
    ['Member', 'Member', (entry, names) => names.of(entry.memberId)],
    ['Points', 'Poin', entry => entry.delta],
    ['Type', 'Jenis', entry => entry.cause],
    REASON,
    BY,
    ['Member ID', 'ID member', entry => entry.memberId],
    ['Sale ID', 'ID penjualan', entry => entry.saleId],
  ]),
  sheet(['loyalty-rates', 'aturan-poin'], 'loyalty', [
    ['Rupiah per point earned', 'Rupiah per poin didapat', rates => rates.earnPer],
    ['Rupiah per point redeemed', 'Rupiah per poin ditukar', rates => rates.redeemValue],
  ]),
  sheet(['promotions', 'promo'], 'promotion', [
    NAME,
    ...RATE,
    ['Minimum spend', 'Minimal belanja', promotion => promotion.minSpend],
    ['From', 'Mulai', promotion => promotion.startsOn],
    ['To', 'Sampai', promotion => promotion.endsOn],
    OUTLETS,
    HIDDEN,
  ]),
  sheet(['vouchers', 'voucher'], 'voucher', [
    ['Code', 'Kode', voucher => voucher.id],
    ['Promotion', 'Promo', (voucher, names) => names.of(voucher.promotionId)],
    ['Expires', 'Berlaku sampai', voucher => voucher.expiresOn],
    ['Used in sale', 'Dipakai di penjualan', voucher => voucher.usedSaleId],
  ]),
  sheet(['fees', 'biaya'], 'fee', [
    NAME,
    ...RATE,
    ['Order types', 'Jenis pesanan', fee => fee.orderTypes.join(' ')],
    HIDDEN,
  ]),
  sheet(['business', 'usaha'], 'business', [
    NAME,
    ['Owner', 'Pemilik', (business, names) => names.of(business.ownerId)],
    ['Created', 'Dibuat', (business, names) => names.moment(business.createdAt)],
  ]),
  sheet(['outlets', 'outlet'], 'outlet', [
    NAME,
    ['Address', 'Alamat', outlet => outlet.address],
    ['Time zone', 'Zona waktu', outlet => outlet.timeZone],
    ['Tax', 'Pajak', outlet => outlet.taxLabel],
    ['Tax percent', 'Persen pajak', outlet => percent(outlet.taxBps)],
    ACTIVE,
  ]),
  sheet(['terminals', 'terminal'], 'terminal', [OUTLET, NAME, ACTIVE]),
  sheet(['tables', 'meja'], 'table', [OUTLET, ['Table', 'Meja', table => table.label], HIDDEN]),
  sheet(['staff', 'karyawan'], 'staff', [
    NAME,
    ['Role', 'Peran', staff => staff.role],
    ['Added permissions', 'Izin tambahan', staff => staff.extraPermissions.join(' ')],
    OUTLETS,
    ACTIVE,
  ]),
  sheet(['flags', 'peringatan'], 'flag', [
    ...WHEN_AND_WHERE,
    ['Type', 'Jenis', flag => flag.code],
    ['Details', 'Rincian', flag => JSON.stringify(flag.values)],
    ['Resolved', 'Selesai', flag => flag.resolvedAt !== null],
  ]),
];
