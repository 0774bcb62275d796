import type {Texts} from '../startI18n';

export const paymentTexts = {
  'payment.title': ['Payment', 'Pembayaran'],
  'payment.due': ['Amount due', 'Total tagihan'],
  'payment.tendered': ['Tendered', 'Uang diterima'],
  'payment.exact': ['Exact cash', 'Uang pas'],
  'payment.confirm': ['Confirm payment', 'Konfirmasi pembayaran'],
  'error.figures_do_not_add_up': [
    'The payments do not add up to the total.',
    'Jumlah pembayaran tidak sama dengan total.',
  ],
  'error.more_than_due': ['That is more than is left to pay.', 'Jumlah itu melebihi sisa tagihan.'],
  'error.order_on_other_device': [
    'Another till is taking payment for this order.',
    'Kasir lain sedang menerima pembayaran pesanan ini.',
  ],
  'error.points_need_member': [
    'Choose a member to pay with points.',
    'Pilih member untuk membayar dengan poin.',
  ],
} satisfies Texts;
