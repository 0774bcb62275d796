import type {Texts} from '../startI18n';

export const privacyRequestTexts = {
  'view.DataRequests': ['Customer data requests', 'Permintaan data pelanggan'],
  'privacy.askErasure': ['Ask to erase their data', 'Ajukan penghapusan data'],
  'privacy.newRequest': ['New request', 'Permintaan baru'],
  'privacy.newRequestHint': [
    'A customer wants their data erased',
    'Pelanggan ingin datanya dihapus',
  ],
  'privacy.phone': ['Phone number', 'Nomor HP'],
  'privacy.phoneHint': [
    'The one used as a member or on orders.',
    'Nomor yang dipakai sebagai member atau pada pesanan.',
  ],
  'privacy.phoneInvalid': [
    'Type a number such as 0812 3456 7890.',
    'Ketik nomor seperti 0812 3456 7890.',
  ],
  'privacy.name': ['Name (optional)', 'Nama (opsional)'],
  'privacy.address': ['Delivery address (optional)', 'Alamat antar (opsional)'],
  'privacy.addressHint': [
    'For orders that were taken without a number. Type it as it is on those orders.',
    'Untuk pesanan yang dicatat tanpa nomor HP. Ketik persis seperti pada pesanan itu.',
  ],
  'privacy.reference': ['Reference', 'Nomor referensi'],
  'privacy.receivedTitle': ['Request taken', 'Permintaan dicatat'],
  'privacy.receivedBody': [
    'Give the customer this reference. The owner or CRM staff confirm the erasure in Settings, under Customer data requests.',
    'Berikan nomor ini kepada pelanggan. Pemilik atau karyawan CRM mengonfirmasi penghapusan di Pengaturan, bagian Permintaan data pelanggan.',
  ],
  'privacy.receivedMessage': [
    '{{business}} has your request to erase your data. Reference: {{reference}}',
    '{{business}} telah menerima permintaan penghapusan data Anda. Nomor referensi: {{reference}}',
  ],
  'privacy.erasedTitle': ['Data erased', 'Data telah dihapus'],
  'privacy.erasedBody': [
    'Give the customer this reference. A till that is offline forgets them when it next connects.',
    'Berikan nomor ini kepada pelanggan. Kasir yang offline menghapus datanya saat terhubung lagi.',
  ],
  'privacy.erasedMessage': [
    '{{business}} has erased your personal data. Reference: {{reference}}',
    '{{business}} telah menghapus data pribadi Anda. Nomor referensi: {{reference}}',
  ],
  'privacy.takeOnly': [
    'When a customer wants their data erased, take the request here. The owner or CRM staff then confirm it.',
    'Jika pelanggan ingin datanya dihapus, catat permintaannya di sini. Pemilik atau karyawan CRM lalu mengonfirmasinya.',
  ],
  'privacy.waiting': ['Waiting', 'Menunggu'],
  'privacy.erased': ['Erased', 'Sudah dihapus'],
  'privacy.noneWaiting': [
    'Nobody is waiting. Requests from the tills and the shop’s privacy page appear here.',
    'Tidak ada yang menunggu. Permintaan dari kasir dan halaman privasi toko muncul di sini.',
  ],
  'privacy.noneErased': [
    'Each erasure is listed here by its reference and date.',
    'Setiap penghapusan tercatat di sini dengan nomor referensi dan tanggalnya.',
  ],
  'privacy.from.till': ['At the till', 'Di kasir'],
  'privacy.from.web': ['Online', 'Online'],
  'privacy.overdue': ['Overdue', 'Terlambat'],
  'privacy.member': ['Member', 'Member'],
  'privacy.points': ['Points', 'Poin'],
  'privacy.names': ['Ordered as', 'Memesan sebagai'],
  'privacy.purchases': ['Purchases', 'Pembelian'],
  'privacy.lastPurchase': ['Last purchase', 'Pembelian terakhir'],
  'privacy.nothingHeld': [
    'No member or order has this number. Erasing also covers any that an offline till has yet to send.',
    'Tidak ada member atau pesanan dengan nomor ini. Penghapusan juga mencakup data yang belum dikirim kasir offline.',
  ],
  'privacy.openOrders': [
    'They have an order that is not finished. It will lose its address and notes, so finish it first.',
    'Masih ada pesanan yang belum selesai. Alamat dan catatannya akan hilang, jadi selesaikan dulu.',
  ],
  'privacy.verified': ['I checked who is asking', 'Saya sudah memastikan pemohonnya'],
  'privacy.verifiedHint': [
    'Anyone can type a number. Call or message it, or see the phone at the till.',
    'Siapa pun bisa mengetik nomor. Telepon atau kirim pesan ke nomor itu, atau lihat HP-nya di kasir.',
  ],
  'privacy.copy': ['Save a copy of their data', 'Simpan salinan datanya'],
  'privacy.erase': ['Erase for good', 'Hapus permanen'],
  'privacy.eraseBody': [
    'Their name, number, address, notes and points go from every outlet and device. Sales totals stay. This cannot be undone.',
    'Nama, nomor, alamat, catatan, dan poinnya dihapus dari semua outlet dan perangkat. Total penjualan tetap. Tidak bisa dibatalkan.',
  ],
  'privacy.dismiss': ['Dismiss', 'Tolak'],
  'privacy.dismissTitle': ['Dismiss this request?', 'Tolak permintaan ini?'],
  'privacy.dismissBody': [
    'The request is removed and nobody is erased. Do this when the number’s owner did not ask.',
    'Permintaan dibuang dan tidak ada data yang dihapus. Lakukan ini jika pemilik nomor tidak memintanya.',
  ],
  'privacy.publicRequest': ['Ask us to erase your data', 'Minta data Anda dihapus'],
  'privacy.publicRequestBody': [
    'Staff will contact this number to check that it is you. You can ask them for a copy of your data first.',
    'Karyawan akan menghubungi nomor ini untuk memastikan itu Anda. Anda bisa meminta salinan data lebih dulu.',
  ],
  'privacy.send': ['Send request', 'Kirim permintaan'],
  'privacy.publicReceived': [
    'Keep this reference. If we hold anything under that number, staff will check that it is you and then erase it.',
    'Simpan nomor ini. Jika ada data dengan nomor HP tersebut, karyawan akan memastikan itu Anda lalu menghapusnya.',
  ],
  'privacy.noSuchShop': [
    'This link leads to no shop. Open the privacy link in the shop again, or ask at the till.',
    'Tautan ini tidak mengarah ke toko mana pun. Buka lagi tautan privasi di toko, atau minta di kasir.',
  ],
  'error.too_many_requests': [
    'Too many requests are waiting. Please ask at the till.',
    'Terlalu banyak permintaan yang menunggu. Silakan minta di kasir.',
  ],
} satisfies Texts;
