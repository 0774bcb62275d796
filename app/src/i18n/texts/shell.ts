import type {Texts} from '../startI18n';

export const shellTexts = {
  'view.Home': ['Home', 'Beranda'],
  'view.Settings': ['Settings', 'Pengaturan'],
  'badge.connecting': ['Connecting…', 'Menghubungkan…'],
  'badge.online': ['Online', 'Online'],
  'badge.offline': ['Offline ({{pending}} pending)', 'Offline ({{pending}} belum terkirim)'],
  'badge.error': ['Sync error', 'Gagal sinkron'],
  'shell.cashOnHand': ['Cash on hand', 'Kas di laci'],
  'shell.signOut': ['Sign out', 'Keluar'],
  'shell.signOutTitle': ['Sign out?', 'Keluar dari akun?'],
  'shell.otherTabTitle': ['Open in another tab', 'Terbuka di tab lain'],
  'shell.otherTabBody': [
    'The till runs in one tab at a time. Close the other one to continue here.',
    'Kasir hanya berjalan di satu tab. Tutup tab lainnya untuk melanjutkan di sini.',
  ],
  'shell.storageTitle': ['Cannot read this device’s data', 'Data perangkat tidak terbaca'],
  'shell.storageBody': [
    'Nothing has been lost. Trying again…',
    'Tidak ada yang hilang. Mencoba lagi…',
  ],
  'shell.crashed': [
    'Something went wrong on this screen. Your cart and unsent sales are safe.',
    'Terjadi kesalahan di layar ini. Keranjang dan penjualan yang belum terkirim tetap aman.',
  ],
  'settings.appearance': ['Appearance', 'Tampilan'],
  'settings.darkMode': ['Dark mode', 'Mode gelap'],
  'settings.language': ['Language', 'Bahasa'],
  'settings.business': ['Business', 'Usaha'],
  'settings.device': ['This device', 'Perangkat ini'],
  'settings.account': ['Account and data', 'Akun dan data'],
} satisfies Texts;
