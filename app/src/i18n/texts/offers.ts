import type {Texts} from '../startI18n';

export const offerTexts = {
  'view.Promotions': ['Promotions', 'Promo'],
  'view.Fees': ['Fees', 'Biaya tambahan'],
  'offers.off': ['{{rate}} off', 'Diskon {{rate}}'],
  'offers.offFrom': ['{{rate}} off from {{minSpend}}', 'Diskon {{rate}} mulai {{minSpend}}'],
  'offers.noPromotions': [
    'No promotions yet. Add one, and cashiers can apply it to an order.',
    'Belum ada promo. Tambahkan agar kasir dapat memakainya pada pesanan.',
  ],
  'offers.addPromotion': ['Add promotion', 'Tambah promo'],
  'offers.editPromotion': ['Edit promotion', 'Ubah promo'],
  'offers.rateKind': ['Kind', 'Jenis'],
  'offers.amount': ['Amount', 'Nominal'],
  'offers.percent': ['Percent', 'Persen'],
  'offers.minSpend': ['Minimum spend', 'Minimal belanja'],
  'offers.firstDay': ['First day', 'Hari pertama'],
  'offers.lastDay': ['Last day', 'Hari terakhir'],
  'offers.outlets': ['Outlets', 'Outlet'],
  'offers.outletsHint': [
    'With none chosen, it runs at every outlet.',
    'Jika tidak ada yang dipilih, berlaku di semua outlet.',
  ],
  'offers.needsVoucher': ['Needs a voucher code', 'Perlu kode voucher'],
  'offers.needsVoucherHint': [
    'Cashiers cannot choose it without a code. This cannot be undone.',
    'Kasir tidak dapat memilihnya tanpa kode. Tidak dapat diubah kembali.',
  ],
  'offers.active': ['Active', 'Aktif'],
  'offers.activeHint': [
    'Switching it off also stops its vouchers.',
    'Jika dimatikan, vouchernya ikut berhenti.',
  ],
  'offers.status': ['Status', 'Status'],
  'offers.state.running': ['Active', 'Aktif'],
  'offers.state.not_started': ['Upcoming', 'Belum mulai'],
  'offers.state.expired': ['Expired', 'Berakhir'],
  'offers.state.withdrawn': ['Off', 'Nonaktif'],
  'offers.state.used': ['Used', 'Terpakai'],
  'offers.vouchers': ['Vouchers', 'Voucher'],
  'offers.noVouchers': [
    'No vouchers yet. Issue a batch of one-use codes, then export it to print or send.',
    'Belum ada voucher. Terbitkan kode sekali pakai, lalu ekspor untuk dicetak atau dikirim.',
  ],
  'offers.noVoucherPromotion': [
    'A voucher gives a promotion’s discount. The owner first adds a promotion with “Needs a voucher code” switched on.',
    'Voucher memberi diskon dari sebuah promo. Pemilik perlu menambahkan promo dengan “Perlu kode voucher” diaktifkan.',
  ],
  'offers.issue': ['Issue vouchers', 'Terbitkan voucher'],
  'offers.issueNow': ['Issue', 'Terbitkan'],
  'offers.howMany': ['Number of codes', 'Jumlah kode'],
  'offers.howManyHint': [
    'Up to {{limit}} at a time. Each works once.',
    'Maksimal {{limit}} sekali terbit. Setiap kode berlaku satu kali.',
  ],
  'offers.invalidCount': ['Type a whole number, such as 25.', 'Ketik bilangan bulat, misalnya 25.'],
  'offers.invalidExpiry': [
    'Choose a day from today to the promotion’s last day.',
    'Pilih tanggal dari hari ini sampai hari terakhir promo.',
  ],
  'offers.until': ['until {{day}}', 'sampai {{day}}'],
  'offers.usage': ['{{used}} of {{count}} used', '{{used}} dari {{count}} terpakai'],
  'offers.export': ['Export CSV', 'Ekspor CSV'],
  'offers.restInExport': [
    'The export has the rest of the codes.',
    'Kode selebihnya ada di berkas ekspor.',
  ],
  'offers.voucherMessage': [
    'Your voucher at {{business}}: {{code}}. {{offer}}, until {{day}}.',
    'Voucher Anda di {{business}}: {{code}}. {{offer}}, sampai {{day}}.',
  ],
  'offers.pointsIntro': [
    'Members earn points on every paid order, and can pay with them at any outlet.',
    'Member mendapat poin dari setiap pesanan yang lunas, dan dapat menukarnya di outlet mana pun.',
  ],
  'offers.editRates': ['Change rates', 'Ubah nilai poin'],
  'offers.earnPer': ['Spend for one point', 'Belanja untuk satu poin'],
  'offers.earnPerHint': [
    'At 10.000, a bill of Rp55.000 earns 5 points. 0 stops earning.',
    'Dengan 10.000, tagihan Rp55.000 mendapat 5 poin. 0 menghentikan perolehan poin.',
  ],
  'offers.redeemValue': ['Value of one point', 'Nilai satu poin'],
  'offers.redeemValueHint': [
    'What a point pays of a bill. 0 stops redeeming.',
    'Nilai satu poin saat ditukar. 0 menghentikan penukaran.',
  ],
  'offers.noFees': [
    'No fees yet. Add a service charge, a packaging fee or a delivery fee.',
    'Belum ada biaya tambahan. Tambahkan biaya layanan, kemasan atau ongkos kirim.',
  ],
  'offers.addFee': ['Add fee', 'Tambah biaya'],
  'offers.editFee': ['Edit fee', 'Ubah biaya'],
  'offers.feeExample': ['Service charge', 'Biaya layanan'],
  'offers.chargedOn': ['Charged on', 'Dikenakan pada'],
  'offers.feeActiveHint': [
    'Orders that are already saved keep their fees.',
    'Pesanan yang sudah disimpan tetap memakai biaya lamanya.',
  ],
  'error.voucher_unknown': [
    'There is no voucher {{code}}. Check the code; a new voucher works once this till has synced.',
    'Voucher {{code}} tidak ditemukan. Periksa kodenya; voucher baru berlaku setelah kasir ini sinkron.',
  ],
  'error.voucher_used': [
    'Voucher {{code}} has been used. Ask for another code.',
    'Voucher {{code}} sudah dipakai. Minta kode lain.',
  ],
  'error.voucher_expired': [
    'Voucher {{code}} has expired. Ask for another code.',
    'Voucher {{code}} sudah kedaluwarsa. Minta kode lain.',
  ],
  'error.voucher_not_started': [
    'The promotion of voucher {{code}} has not started. Keep it for later.',
    'Promo voucher {{code}} belum dimulai. Simpan untuk nanti.',
  ],
  'error.voucher_withdrawn': [
    'The promotion of voucher {{code}} was stopped. Ask for another code.',
    'Promo voucher {{code}} sudah dihentikan. Minta kode lain.',
  ],
  'error.voucher_other_outlet': [
    'Voucher {{code}} is for another outlet. It can still be used there.',
    'Voucher {{code}} untuk outlet lain dan masih dapat dipakai di sana.',
  ],
  'error.promotion_over': [
    '{{name}} no longer runs here.',
    '{{name}} sudah tidak berlaku di sini.',
  ],
  'error.ends_before_start': [
    'Choose a last day on or after the first day.',
    'Hari terakhir tidak boleh sebelum hari pertama.',
  ],
  'error.voucher_promotion_stays': [
    'A voucher promotion always needs a code. Add a new promotion instead.',
    'Promo voucher selalu perlu kode. Tambahkan promo baru.',
  ],
  'error.not_a_voucher_promotion': [
    'Choose a promotion that needs a voucher code.',
    'Pilih promo yang perlu kode voucher.',
  ],
  'error.voucher_code_taken': [
    'The code {{code}} exists already. Issue the batch again.',
    'Kode {{code}} sudah ada. Terbitkan ulang vouchernya.',
  ],
  'error.too_many_fees': [
    'At most {{limit}} fees can be active. Switch one off first.',
    'Maksimal {{limit}} biaya aktif. Matikan salah satu dulu.',
  ],
} satisfies Texts;
