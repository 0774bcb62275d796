import type {Texts} from '../startI18n';

export const orderTexts = {
  'view.Sell': ['Order', 'Pesanan'],
  'order.cart': ['Cart', 'Keranjang'],
  'order.empty': ['Tap a product to add it.', 'Ketuk produk untuk menambahkannya.'],
  'order.pay': ['Pay', 'Bayar'],
  'order.priceLevel': ['Price level', 'Tingkat harga'],
  'order.more': ['One more {{name}}', 'Tambah satu {{name}}'],
  'order.fewer': ['One fewer {{name}}', 'Kurangi satu {{name}}'],
  'error.no_price': [
    '{{name}} has no price yet. Ask the owner to set one.',
    '{{name}} belum punya harga. Minta pemilik mengisinya.',
  ],
} satisfies Texts;
