import type {Texts} from '../startI18n';

export const tableTexts = {
  'error.order_closed': ['This order is already closed.', 'Pesanan ini sudah ditutup.'],
  'error.order_locked': [
    'Payment has begun. Hand its payments back to change this order.',
    'Pembayaran sudah dimulai. Kembalikan pembayarannya untuk mengubah pesanan ini.',
  ],
} satisfies Texts;
