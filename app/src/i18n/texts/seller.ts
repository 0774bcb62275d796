import type {Texts} from '../startI18n';

export const sellerTexts = {
  'view.Seller': ['Online orders', 'Pesanan online'],
  'view.ShopSetup': ['Online shop', 'Toko online'],
  'seller.empty': [
    'No online orders are waiting. New ones appear here by themselves.',
    'Tidak ada pesanan online yang menunggu. Pesanan baru akan muncul sendiri.',
  ],
  'seller.off': [
    'This outlet’s online shop is off. The owner switches it on in Settings.',
    'Toko online outlet ini nonaktif. Pemilik bisa mengaktifkannya di Pengaturan.',
  ],
  'seller.waiting': ['Online orders waiting: {{orders}}', 'Pesanan online menunggu: {{orders}}'],
  'seller.overdue': [
    'Waiting over 10 minutes: {{orders}} online',
    'Menunggu lebih dari 10 menit: {{orders}} pesanan online',
  ],
  'seller.late': ['Not accepted for over 10 minutes.', 'Belum diterima lebih dari 10 menit.'],
  'seller.open': ['Open', 'Buka'],
  'seller.state.pending_accept': ['Pending', 'Menunggu'],
  'seller.state.accepted': ['Accepted', 'Diterima'],
  'seller.state.ready': ['Ready', 'Siap'],
  'seller.step.accepted': ['Accept', 'Terima'],
  'seller.step.rejected': ['Reject', 'Tolak'],
  'seller.step.ready': ['Mark ready', 'Tandai siap'],
  'seller.step.completed': ['Mark completed', 'Tandai selesai'],
  'seller.paid': ['Paid', 'Lunas'],
  'seller.unpaid': ['Unpaid', 'Belum lunas'],
  'seller.rejectTitle': ['Reject order {{number}}?', 'Tolak pesanan {{number}}?'],
  'seller.rejectBody': [
    'The guest sees that it was declined.',
    'Tamu akan melihat bahwa pesanannya ditolak.',
  ],
  'shopSetup.enabled': ['Take online orders', 'Terima pesanan online'],
  'shopSetup.enabledHint': [
    'Guests can order from {{outlet}} while one of its devices is connected.',
    'Tamu bisa memesan dari {{outlet}} selama salah satu perangkatnya terhubung.',
  ],
  'shopSetup.noPublicUrl': [
    'Guests’ phones cannot reach this server yet. Whoever runs it must give it a public https address with a trusted certificate, and set PUBLIC_URL to that address. The link and table codes then appear here.',
    'HP tamu belum bisa menjangkau server ini. Pengelola server perlu memberinya alamat https publik dengan sertifikat tepercaya, lalu mengisi PUBLIC_URL dengan alamat itu. Setelah itu tautan dan kode meja muncul di sini.',
  ],
  'shopSetup.preview': ['Try the shop on this device', 'Coba toko di perangkat ini'],
  'shopSetup.codes': ['Table codes', 'Kode meja'],
  'shopSetup.noTables': [
    'Set up tables to get a code for each.',
    'Atur meja untuk mendapatkan kodenya.',
  ],
  'shopSetup.print': ['Print all codes', 'Cetak semua kode'],
  'shopSetup.scanToOrder': ['Scan to order', 'Pindai untuk memesan'],
  'shopSetup.renew': ['Make a new code', 'Buat kode baru'],
  'shopSetup.renewBody': [
    'The code that is on the table now stops working.',
    'Kode yang sekarang ada di meja tidak berlaku lagi.',
  ],
} satisfies Texts;
