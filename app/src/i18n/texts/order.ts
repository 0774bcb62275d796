import type {Texts} from '../startI18n';

export const orderTexts = {
  'view.Sell': ['Order', 'Pesanan'],
  'order.cart': ['Cart', 'Keranjang'],
  'order.empty': ['Tap a product to add it.', 'Ketuk produk untuk menambahkannya.'],
  'order.pay': ['Pay', 'Bayar'],
  'order.priceLevel': ['Price level', 'Tingkat harga'],
  'order.more': ['One more {{name}}', 'Tambah satu {{name}}'],
  'order.fewer': ['One fewer {{name}}', 'Kurangi satu {{name}}'],
  'scan.open': ['Scan with the camera', 'Pindai dengan kamera'],
  'scan.title': ['Scan a code', 'Pindai kode'],
  'scan.hint': ['Hold the code inside the picture.', 'Arahkan kamera ke kode.'],
  'scan.unavailable': [
    'The camera cannot be used. Type the code instead.',
    'Kamera tidak dapat dipakai. Ketik kodenya saja.',
  ],
  'error.no_price': [
    '{{name}} has no price yet. Ask the owner to set one.',
    '{{name}} belum punya harga. Minta pemilik mengisinya.',
  ],
} satisfies Texts;
