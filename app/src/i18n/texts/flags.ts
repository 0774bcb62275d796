import type {Texts} from '../startI18n';

/** A flag's title, its story, and the label of the button that lets it stand. */
export const flagTexts = {
  'flag.other.title': ['Something to check', 'Perlu diperiksa'],
  'flag.other.story': [
    'A till reported something that this version cannot describe ({{code}}). Update the app.',
    'Kasir melaporkan hal yang belum dikenal versi ini ({{code}}). Perbarui aplikasi.',
  ],
  'flag.other.settle': ['Mark as checked', 'Tandai sudah diperiksa'],
  'flag.voucher_reused.title': ['Voucher used twice', 'Voucher dipakai dua kali'],
  'flag.voucher_reused.story': [
    'Voucher {{code}} was taken on two tills that could not see each other. Both sales stand as printed, so its discount was given twice.',
    'Voucher {{code}} diterima di dua kasir yang sedang tidak terhubung. Kedua penjualan tetap sesuai struk, jadi diskonnya diberikan dua kali.',
  ],
  'flag.voucher_reused.settle': ['Accept the discount', 'Terima diskonnya'],
  'flag.voucher_unknown.title': ['Unknown voucher', 'Voucher tidak dikenal'],
  'flag.voucher_unknown.story': [
    '{{author}} gave a discount for voucher {{code}}, which the server does not know. The sale stands as printed.',
    '{{author}} memberi diskon untuk voucher {{code}} yang tidak dikenal server. Penjualan tetap sesuai struk.',
  ],
  'flag.voucher_unknown.settle': ['Accept the discount', 'Terima diskonnya'],
  'flag.line_sold_twice.title': ['Items paid for twice', 'Item dibayar dua kali'],
  'flag.line_sold_twice.story': [
    'Two tills took payment for the same items of one order. Both sales stand until the doubled items are refunded.',
    'Dua kasir menerima pembayaran untuk item yang sama dalam satu pesanan. Kedua penjualan tetap tercatat sampai item gandanya dikembalikan.',
  ],
  'flag.line_sold_twice.settle': ['Keep both sales', 'Biarkan keduanya'],
  'flag.refund_overpaid.title': ['Paid back twice', 'Dana dikembalikan dua kali'],
  'flag.refund_overpaid.story': [
    '{{author}} paid back a sale that another till had already voided or refunded. {{amount}} too much left the drawer, and counts in that shift only.',
    '{{author}} mengembalikan dana transaksi yang sudah dibatalkan atau dikembalikan di kasir lain. Kelebihan {{amount}} keluar dari laci dan hanya dihitung di shift itu.',
  ],
  'flag.refund_overpaid.settle': ['Mark as settled', 'Tandai selesai'],
  'flag.refund_underpaid.title': ['Customer is still owed', 'Pelanggan masih berhak atas dana'],
  'flag.refund_underpaid.story': [
    'Two tills refunded parts of one sale at the same time. The customer is still owed {{amount}}.',
    'Dua kasir mengembalikan sebagian transaksi yang sama bersamaan. Pelanggan masih berhak atas {{amount}}.',
  ],
  'flag.refund_underpaid.settle': ['Mark as paid back', 'Tandai sudah dibayar'],
  'flag.tender_corrected_twice.title': ['Payment corrected twice', 'Pembayaran dikoreksi dua kali'],
  'flag.tender_corrected_twice.story': [
    'Two tills corrected one payment differently. The first correction stands; {{author}} chose {{tender}}. Open the sale to correct it again.',
    'Dua kasir mengoreksi satu pembayaran secara berbeda. Koreksi pertama berlaku; {{author}} memilih {{tender}}. Buka penjualan untuk mengoreksi lagi.',
  ],
  'flag.tender_corrected_twice.settle': ['Keep the first', 'Pakai yang pertama'],
  'flag.points_overspent.title': ['Points spent twice', 'Poin terpakai dua kali'],
  'flag.points_overspent.story': [
    '{{member}} used more points than they had, leaving {{points}}. They cannot redeem until the balance is above zero.',
    '{{member}} memakai poin melebihi saldonya, sehingga tersisa {{points}}. Poin tidak bisa ditukar sampai saldo di atas nol.',
  ],
  'flag.points_overspent.settle': ['Let them earn it back', 'Biarkan terbayar sendiri'],
  'flag.points_overvalued.title': ['Points worth too much', 'Nilai poin terlalu tinggi'],
  'flag.points_overvalued.story': [
    'Points paid {{amount}}, more than they are worth at today’s rate. The till may not have had the new rate.',
    'Poin membayar {{amount}}, melebihi nilainya menurut tarif saat ini. Kasir mungkin belum menerima tarif baru.',
  ],
  'flag.member_unknown.title': ['Unknown member', 'Member tidak dikenal'],
  'flag.member_unknown.story': [
    'A sale names a member whom the server does not know, so no points were posted. Add them by hand in Members.',
    'Penjualan menyebut member yang tidak dikenal server, jadi poin tidak dicatat. Tambahkan secara manual di Member.',
  ],
  'flag.shift_opened_twice.title': ['Two shifts on one terminal', 'Dua shift di satu terminal'],
  'flag.shift_opened_twice.story': [
    'Two devices each opened a shift on the same terminal while they could not see each other. Each shift keeps its own sales and cash.',
    'Dua perangkat memulai shift di terminal yang sama saat tidak terhubung. Tiap shift menyimpan penjualan dan kasnya sendiri.',
  ],
  'flag.shift_opened_twice.settle': ['Keep both shifts', 'Biarkan kedua shift'],
  'flag.shift_unknown.title': ['Unknown shift', 'Shift tidak dikenal'],
  'flag.shift_unknown.story': [
    '{{author}} worked in a shift whose opening never reached the server. Sales count, but the money is in no shift report. Look at Sync on that till.',
    '{{author}} bekerja di shift yang pembukaannya tidak sampai ke server. Penjualan tetap dihitung, tetapi uangnya tidak masuk laporan shift. Periksa Sinkronisasi di kasir itu.',
  ],
  'flag.payment_without_sale.title': ['Payment without a sale', 'Pembayaran tanpa penjualan'],
  'flag.payment_without_sale.story': [
    'A shift closed with payments ({{count}}) for orders that were never finished. The money counts in the shift, not in sales. Finish those orders or hand the money back.',
    'Shift diakhiri dengan {{count}} pembayaran untuk pesanan yang belum selesai. Uangnya dihitung di shift, bukan di penjualan. Selesaikan pesanannya atau kembalikan uangnya.',
  ],
  'flag.payment_over_total.title': ['Order overpaid', 'Pesanan kelebihan bayar'],
  'flag.payment_over_total.story': [
    'Two tills took payment for one order, and {{amount}} by {{tender}} was more than was left to pay. It counts in its shift.',
    'Dua kasir menerima pembayaran untuk satu pesanan, dan {{amount}} lewat {{tender}} melebihi sisa tagihan. Uangnya dihitung di shift-nya.',
  ],
  'flag.payment_over_total.settle': ['Mark as paid back', 'Tandai sudah dikembalikan'],
  'flag.payment_reused.title': ['Payment used twice', 'Pembayaran dipakai dua kali'],
  'flag.payment_reused.story': [
    'A payment of {{amount}} by {{tender}} was used or handed back on two tills. The money came in only once.',
    'Pembayaran {{amount}} lewat {{tender}} dipakai atau dikembalikan di dua kasir. Uangnya hanya masuk sekali.',
  ],
  'flag.payment_differs.title': ['Payment does not match', 'Pembayaran tidak cocok'],
  'flag.payment_differs.story': [
    'A sale names a payment as {{amount}} by {{tender}}, which differs from what was first recorded. The shift keeps the first.',
    'Penjualan mencatat pembayaran {{amount}} lewat {{tender}}, berbeda dari catatan awal. Shift memakai catatan awal.',
  ],
  'flag.payment_unknown.title': [
    'Unknown payment handed back',
    'Pengembalian pembayaran tak dikenal',
  ],
  'flag.payment_unknown.story': [
    '{{author}} handed back a payment that the server never received. Check that till’s drawer.',
    '{{author}} mengembalikan pembayaran yang tidak pernah diterima server. Periksa laci kasir itu.',
  ],
  'flag.rounding_too_large.title': ['Too much rounded off', 'Pembulatan terlalu besar'],
  'flag.rounding_too_large.story': [
    '{{author}} rounded off {{amount}}, more than any rounding setting allows.',
    '{{author}} membulatkan {{amount}}, melebihi batas pengaturan pembulatan.',
  ],
  'flag.qris_due_back.title': ['QRIS payment due back', 'Pembayaran QRIS harus dikembalikan'],
  'flag.qris_due_back.story': [
    'A QRIS payment of {{amount}} pays for nothing: the bill was settled another way or abandoned. Refund it through your acquirer (reference {{reference}}).',
    'Pembayaran QRIS {{amount}} tidak terpakai: tagihan sudah dibayar dengan cara lain atau dibatalkan. Kembalikan lewat penyedia QRIS Anda (referensi {{reference}}).',
  ],
  'flag.qris_due_back.settle': ['Mark as refunded', 'Tandai sudah dikembalikan'],
  'flag.qris_unconfirmed.title': [
    'QRIS payment not confirmed',
    'Pembayaran QRIS belum terkonfirmasi',
  ],
  'flag.qris_unconfirmed.story': [
    'A till recorded {{amount}} as dynamic QRIS, but the server has no confirmation of it. Check your statement.',
    'Kasir mencatat {{amount}} sebagai QRIS dinamis, tetapi server tidak punya konfirmasinya. Periksa mutasi Anda.',
  ],
  'flag.qris_wrong_amount.title': ['QRIS paid a different amount', 'Nominal QRIS berbeda'],
  'flag.qris_wrong_amount.story': [
    'The acquirer reported {{received}} for a QRIS code of {{amount}} (reference {{reference}}). It was not counted. Check your statement.',
    'Penyedia melaporkan {{received}} untuk kode QRIS senilai {{amount}} (referensi {{reference}}). Pembayaran tidak dihitung. Periksa mutasi Anda.',
  ],
  'flag.future_date.title': ['Dated in the future', 'Bertanggal di masa depan'],
  'flag.future_date.story': [
    '{{work}} by {{author}} was dated {{claimedAt}}, so it took the time at which it arrived. Check that device’s clock.',
    '{{work}} oleh {{author}} bertanggal {{claimedAt}}, jadi dicatat pada waktu tibanya. Periksa jam perangkat itu.',
  ],
  'flag.future_date.settle': ['Accept the time', 'Terima waktunya'],
  'flag.author_lost_access.title': ['Sent after access ended', 'Terkirim setelah akses berakhir'],
  'flag.author_lost_access.story': [
    '{{work}} by {{author}} arrived after they had signed out or lost the right to make it. {{deliverer}} delivered it, and it was recorded.',
    '{{work}} oleh {{author}} tiba setelah ia keluar atau kehilangan haknya. Data dikirim oleh {{deliverer}} dan tetap dicatat.',
  ],
  'flag.author_lost_access.settle': ['Accept it', 'Terima'],
  'flag.sign_in_lost.title': ['Sign-in lost in the restore', 'Data masuk hilang saat pemulihan'],
  'flag.sign_in_lost.story': [
    '{{author}} worked on a till under a sign-in that the backup does not have. {{deliverer}} delivered the work, and it was recorded. Anyone hired since the backup needs a new invite.',
    '{{author}} bekerja di kasir dengan data masuk yang tidak ada di cadangan. Pekerjaannya dikirim oleh {{deliverer}} dan tetap dicatat. Karyawan yang bergabung setelah pencadangan perlu diundang lagi.',
  ],
  'flag.sign_in_lost.settle': ['Accept their work', 'Terima pekerjaannya'],
  'flag.erasure_overdue.title': [
    'A customer is waiting for erasure',
    'Pelanggan menunggu penghapusan data',
  ],
  'flag.erasure_overdue.story': [
    'A customer has waited over 48 hours for their data to be erased ({{reference}}).',
    'Pelanggan sudah menunggu lebih dari 48 jam agar datanya dihapus ({{reference}}).',
  ],
  'flag.erasure_overdue.settle': ['Dismiss', 'Abaikan'],
} satisfies Texts;
