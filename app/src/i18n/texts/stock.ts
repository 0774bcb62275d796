import type {Texts} from '../startI18n';

export const stockTexts = {
  'view.Stock': ['Stock', 'Stok'],
  'stockState.ok': ['{{quantity}} in stock', 'Stok {{quantity}}'],
  'stockState.low': ['{{quantity}} left', 'Sisa {{quantity}}'],
  'stockState.out': ['Out of stock', 'Stok habis'],
  'stockState.negative': ['Stock {{quantity}}', 'Stok {{quantity}}'],
  'movement.purchase': ['Purchase', 'Pembelian'],
  'movement.sale': ['Sale', 'Penjualan'],
  'movement.take': ['Stock take', 'Stok opname'],
  'movement.transfer_out': ['Transfer out', 'Transfer keluar'],
  'movement.transfer_in': ['Transfer in', 'Transfer masuk'],
  'movement.adjust': ['Adjustment', 'Penyesuaian stok'],
  'movement.void': ['Void or refund', 'Pembatalan atau pengembalian'],
  'error.transfer_to_itself': ['Choose another outlet.', 'Pilih outlet lain.'],
  'error.transfer_to_closed': [
    'That outlet is closed. Choose another.',
    'Outlet itu sudah ditutup. Pilih yang lain.',
  ],
} satisfies Texts;
