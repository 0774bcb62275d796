import type {Texts} from '../startI18n';
import {qrisTexts} from './qris';

export const paymentTexts = {
  ...qrisTexts,
  'payment.title': ['Payment', 'Pembayaran'],
  'payment.due': ['Amount due', 'Total tagihan'],
  'payment.left': ['Amount left', 'Sisa tagihan'],
  'payment.leftAfter': ['Left after this', 'Sisa setelah ini'],
  'payment.paid': ['Paid', 'Lunas'],
  'payment.details': ['Bill details', 'Rincian tagihan'],
  'payment.taken': ['Payments taken', 'Pembayaran diterima'],
  'payment.tender': ['Payment type', 'Jenis pembayaran'],
  'payment.amount': ['Amount', 'Jumlah'],
  'payment.tendered': ['Tendered', 'Uang diterima'],
  'payment.exact': ['Exact cash', 'Uang pas'],
  'payment.roundedCash': ['In cash, rounded down', 'Tunai, setelah pembulatan'],
  'payment.confirm': ['Confirm payment', 'Konfirmasi pembayaran'],
  'payment.complete': ['Complete sale', 'Selesaikan transaksi'],
  'payment.keys': [
    '↑ ↓ payment type · F8 exact cash · Enter or F9 confirm · F4 split · Esc back',
    '↑ ↓ jenis pembayaran · F8 uang pas · Enter atau F9 konfirmasi · F4 pisah · Esc kembali',
  ],
  'payment.typeCash': [
    'Type the cash handed over, or choose Exact cash.',
    'Ketik uang yang diterima, atau pilih Uang pas.',
  ],
  'payment.aboveZero': ['Type an amount above 0.', 'Ketik jumlah di atas 0.'],
  'payment.tooMuchCash': [
    'That is far more than the bill. Check the amount.',
    'Jumlah itu jauh melebihi tagihan. Periksa lagi.',
  ],
  'payment.onlyCashOver': [
    'Only cash can be more than the bill. Type at most {{due}}.',
    'Hanya tunai yang boleh melebihi tagihan. Ketik paling banyak {{due}}.',
  ],
  'payment.unusual': [
    'This is an unusual amount. If it is right, confirm it with the button or F9.',
    'Jumlah ini tidak biasa. Jika benar, konfirmasi dengan tombol atau F9.',
  ],
  'payment.scanIgnored': [
    'Scan ignored. Go back to the order to add an item.',
    'Pindaian diabaikan. Kembali ke pesanan untuk menambah barang.',
  ],
  'payment.pointsRange': [
    'Type whole points, from 1 to {{points}}.',
    'Ketik poin bulat, dari 1 sampai {{points}}.',
  ],
  'payment.pointsWorth': ['Worth (balance {{balance}} points)', 'Senilai (saldo {{balance}} poin)'],
  'payment.pointsOff': [
    'Points have no value yet. The owner can set one under Promotions.',
    'Poin belum bernilai. Pemilik dapat mengaturnya di Promo.',
  ],
  'payment.noPoints': [
    'The member has no points that fit this bill.',
    'Member tidak punya poin yang bisa dipakai untuk tagihan ini.',
  ],
  'payment.openShiftFirst': [
    'No shift is open. Open one to take this payment; the order is kept.',
    'Belum ada shift. Mulai shift untuk menerima pembayaran ini; pesanan tetap ada.',
  ],
  'payment.billPaid': ['Bill {{number}} is paid.', 'Tagihan {{number}} lunas.'],
  'payment.nextBill': ['Next bill', 'Tagihan berikutnya'],
  'payment.printReceipt': ['Print receipt', 'Cetak struk'],
  'payment.allPaid': ['The order is paid in full.', 'Pesanan sudah lunas.'],
  'payment.free': ['There is nothing to pay.', 'Tidak ada yang perlu dibayar.'],
  'payment.nothingDue': [
    'There is no order to pay. It may have been paid on another till.',
    'Tidak ada pesanan untuk dibayar. Mungkin sudah dibayar di kasir lain.',
  ],
  'payment.toOrder': ['Back to the order', 'Kembali ke pesanan'],
  'payment.heldElsewhere': [
    'Another till has started taking payment for this order. Finish it there, or take it over, which needs a connection.',
    'Kasir lain sudah mulai menerima pembayaran pesanan ini. Selesaikan di sana, atau ambil alih (perlu koneksi).',
  ],
  'payment.takeOver': ['Take over', 'Ambil alih'],
  'payment.overpaid': [
    'The order changed on another till, and its payments are now {{excess}} too much. Hand them back, then take payment again.',
    'Pesanan diubah di kasir lain, sehingga pembayarannya lebih {{excess}}. Kembalikan pembayaran, lalu tagih ulang.',
  ],
  'payment.handBack': ['Hand back payments', 'Kembalikan pembayaran'],
  'payment.handBackNow': ['Hand back', 'Kembalikan'],
  'payment.handBackHow': [
    'Give these back to the guest the way they were paid. The bill is then unpaid again.',
    'Kembalikan kepada tamu dengan cara yang sama seperti saat dibayar. Tagihan akan kembali belum lunas.',
  ],
  'payment.handedBack': ['Payments handed back', 'Pembayaran dikembalikan'],
  'split.title': ['Split bill', 'Pisah tagihan'],
  'split.apply': ['Split', 'Pisahkan'],
  'split.byLine': ['By item', 'Per barang'],
  'split.equally': ['Split equally', 'Bagi rata'],
  'split.bills': ['Bills', 'Tagihan'],
  'split.bill': ['Bill {{number}}', 'Tagihan {{number}}'],
  'split.addBill': ['Add a bill', 'Tambah tagihan'],
  'split.choose': [
    'Choose what goes on bill {{number}}.',
    'Pilih barang untuk tagihan {{number}}.',
  ],
  'split.more': ['More: {{name}}', 'Tambah: {{name}}'],
  'split.less': ['Fewer: {{name}}', 'Kurangi: {{name}}'],
  'split.needsTwo': ['Put items on at least two bills.', 'Isi sedikitnya dua tagihan.'],
  'split.undo': ['Make it one bill again', 'Jadikan satu tagihan lagi'],
  'split.sharesIncluded': [
    'Each item includes its share of discounts, fees and tax.',
    'Tiap barang sudah termasuk bagian diskon, biaya, dan pajaknya.',
  ],
  'error.figures_do_not_add_up': [
    'The payments do not add up to the total.',
    'Jumlah pembayaran tidak sama dengan total.',
  ],
  'error.more_than_due': ['That is more than is left to pay.', 'Jumlah itu melebihi sisa tagihan.'],
  'error.overpaid': [
    'More was paid than the total. Open Pay and hand the payments back.',
    'Pembayaran melebihi total. Buka Bayar lalu kembalikan pembayarannya.',
  ],
  'error.too_many_payments': [
    'This order has too many payments. Pay the rest in one.',
    'Pesanan ini sudah terlalu banyak pembayaran. Bayar sisanya sekaligus.',
  ],
  'error.order_on_other_device': [
    'Another till is taking payment for this order. Open Pay to take it over.',
    'Kasir lain sedang menerima pembayaran pesanan ini. Buka Bayar untuk mengambil alih.',
  ],
  'error.points_need_member': [
    'Choose a member on the order to pay with points.',
    'Pilih member di pesanan untuk membayar dengan poin.',
  ],
  'error.points_over_balance': [
    'The member has only {{balance}} points. Use fewer, or hand back the points already taken.',
    'Member hanya punya {{balance}} poin. Pakai lebih sedikit, atau kembalikan poin yang sudah dipakai.',
  ],
} satisfies Texts;
