import type {Texts} from '../startI18n';
import {privacyNoticeTexts} from './privacyNotice';
import {privacyRequestTexts} from './privacyRequests';

export const privacyTexts = {
  ...privacyNoticeTexts,
  ...privacyRequestTexts,
  'view.BusinessData': ['Export or delete the business', 'Ekspor atau hapus usaha'],
  'view.Privacy': ['Privacy', 'Privasi'],
  'view.DeleteAccount': ['Delete my account', 'Hapus akun saya'],
  'privacy.pageTitle': ['Privacy and your data', 'Privasi dan data Anda'],
  'privacy.email': ['E-mail', 'E-mail'],
  'privacy.password': ['Your password', 'Kata sandi Anda'],

  'privacy.exportTitle': ['Full export', 'Ekspor lengkap'],
  'privacy.exportBody': [
    'Every outlet’s sales, payments, shifts, stock, products, members and staff, as CSV files in one ZIP. Excel opens them.',
    'Penjualan, pembayaran, shift, stok, produk, member, dan karyawan dari semua outlet, sebagai file CSV dalam satu ZIP. Bisa dibuka di Excel.',
  ],
  'privacy.export': ['Download everything', 'Unduh semuanya'],
  'privacy.exportFirst': ['Download a full export first', 'Unduh ekspor lengkap dulu'],
  'privacy.deleteTitle': ['Deleting the business', 'Menghapus usaha'],
  'privacy.pendingTitle': ['Deletion is scheduled', 'Penghapusan dijadwalkan'],
  'privacy.graceTitle': ['For 30 days you can cancel', 'Selama 30 hari bisa dibatalkan'],
  'privacy.graceLeftTitle': ['Until then you can cancel', 'Sebelum itu masih bisa dibatalkan'],
  'privacy.graceBody': [
    'The tills keep working, and every screen shows the date. The online shop is closed.',
    'Kasir tetap berjalan, dan tanggalnya tampil di setiap layar. Toko online ditutup.',
  ],
  'privacy.purgeTitle': ['On {{when}} everything goes', 'Pada {{when}} semuanya dihapus'],
  'privacy.purgeBody': [
    'Every outlet, sale, product, stock record and member, the QRIS settings, and every account, yours too. Nobody can bring them back.',
    'Semua outlet, penjualan, produk, catatan stok, dan member, pengaturan QRIS, serta semua akun, termasuk akun Anda. Tidak ada yang bisa mengembalikannya.',
  ],
  'privacy.afterTitle': ['Then devices and backups', 'Lalu perangkat dan cadangan'],
  'privacy.afterBody': [
    'Each device wipes itself the next time it connects. Automatic backups are gone 14 days later.',
    'Setiap perangkat menghapus datanya saat terhubung lagi. Cadangan otomatis hilang 14 hari kemudian.',
  ],
  'privacy.delete': ['Delete this business', 'Hapus usaha ini'],
  'privacy.confirmTitle': ['Delete {{name}}?', 'Hapus {{name}}?'],
  'privacy.confirmBody': [
    'Everything is deleted on {{when}}, unless you cancel before then. You may need your sales records for tax.',
    'Semuanya dihapus pada {{when}}, kecuali Anda membatalkan sebelumnya. Catatan penjualan mungkin Anda perlukan untuk pajak.',
  ],
  'privacy.confirm': ['Delete in 30 days', 'Hapus dalam 30 hari'],
  'privacy.cancel': ['Cancel the deletion', 'Batalkan penghapusan'],
  'privacy.cancelled': ['The deletion is cancelled', 'Penghapusan dibatalkan'],
  'privacy.countdown': [
    'This business will be deleted in {{days}} days, on {{when}}',
    'Usaha ini akan dihapus {{days}} hari lagi, pada {{when}}',
  ],
  'privacy.countdownLastDay': [
    'This business will be deleted on {{when}}',
    'Usaha ini akan dihapus pada {{when}}',
  ],
  'privacy.wiped': [
    'The business was deleted. Its data has been removed from this device.',
    'Usaha telah dihapus. Datanya sudah dihapus dari perangkat ini.',
  ],

  'privacy.publicAccount': ['Delete your staff account', 'Hapus akun karyawan Anda'],
  'privacy.goesTitle': ['What goes', 'Yang dihapus'],
  'privacy.accountGoes': [
    'Your name, e-mail address and password go at once, and you are signed out everywhere.',
    'Nama, e-mail, dan kata sandi Anda langsung dihapus, dan Anda keluar dari semua perangkat.',
  ],
  'privacy.staysTitle': ['What stays', 'Yang tetap ada'],
  'privacy.accountStays': [
    'The business keeps your sales and shifts, under a name such as “Former employee 1”.',
    'Usaha tetap menyimpan penjualan dan shift Anda, dengan nama seperti “Mantan karyawan 1”.',
  ],
  'privacy.shiftOpen': [
    'Your shift is still open. Close it first, so that your cash is counted.',
    'Shift Anda masih berjalan. Akhiri dulu agar kas Anda dihitung.',
  ],
  'privacy.deleteAccount': ['Delete account', 'Hapus akun'],
  'privacy.accountConfirmTitle': ['Delete your account?', 'Hapus akun Anda?'],
  'privacy.accountConfirmBody': [
    'This happens at once and cannot be undone.',
    'Akun langsung dihapus dan tidak bisa dikembalikan.',
  ],
  'privacy.accountConfirm': ['Delete for good', 'Hapus permanen'],
  'privacy.accountDeleted': ['Your account has been deleted.', 'Akun Anda telah dihapus.'],
  'privacy.ownerTitle': ['Your account goes with the business', 'Akun Anda dihapus bersama usaha'],
  'privacy.ownerBody': [
    'A business cannot be without its owner. Delete the business, and your account is deleted with it 30 days later.',
    'Usaha tidak bisa tanpa pemilik. Hapus usaha, dan akun Anda ikut terhapus 30 hari kemudian.',
  ],
  'privacy.openApp': ['Open the app', 'Buka aplikasi'],

  'error.owner_account': [
    'An owner’s account is deleted with the business. Sign in, then open Settings and Export or delete the business.',
    'Akun pemilik dihapus bersama usahanya. Masuk, lalu buka Pengaturan dan Ekspor atau hapus usaha.',
  ],
  'error.business_deleted': ['This business has been deleted.', 'Usaha ini sudah dihapus.'],
  'error.link_expired': [
    'The download link has expired. Export again.',
    'Tautan unduhan kedaluwarsa. Ekspor lagi.',
  ],
  'error.https_required': [
    'Use the server’s https:// address.',
    'Gunakan alamat server yang diawali https://.',
  ],
} satisfies Texts;
