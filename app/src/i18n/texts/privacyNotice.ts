import type {Texts} from '../startI18n';

export const privacyNoticeTexts = {
  'notice.stored': ['What is stored, and why', 'Apa yang disimpan, dan untuk apa'],
  'notice.members.title': ['Members', 'Member'],
  'notice.members.body': [
    'Your name, phone number, purchases and points, so that you can earn and spend points.',
    'Nama, nomor HP, pembelian, dan poin Anda, agar Anda bisa mengumpulkan dan menukar poin.',
  ],
  'notice.guests.title': ['Guests and deliveries', 'Tamu dan pesan antar'],
  'notice.guests.body': [
    'The name, phone number, address and notes given with an order, so that it can be made and delivered. No card numbers.',
    'Nama, nomor HP, alamat, dan catatan pada pesanan, agar pesanan bisa dibuat dan diantar. Nomor kartu tidak disimpan.',
  ],
  'notice.staff.title': ['Staff', 'Karyawan'],
  'notice.staff.body': [
    'Your name, e-mail address, a hash of your password, your sign-ins, and what you did at the till, so that you can sign in and the books show who did what.',
    'Nama, e-mail, hash kata sandi, riwayat masuk, dan aktivitas Anda di kasir, agar Anda bisa masuk dan pembukuan mencatat siapa melakukan apa.',
  ],
  'notice.business.title': ['The business', 'Usaha'],
  'notice.business.body': [
    'Its products, prices, stock, sales, shifts and QRIS settings, to run the tills and make the reports.',
    'Produk, harga, stok, penjualan, shift, dan pengaturan QRIS, untuk menjalankan kasir dan membuat laporan.',
  ],
  'notice.kept': ['Where, and for how long', 'Di mana, dan berapa lama'],
  'notice.where.title': ['On this server and the tills', 'Di server ini dan perangkat kasir'],
  'notice.where.body': [
    'It travels between them encrypted. A till keeps the member list and its outlet’s last 35 days of orders, so that it works offline.',
    'Data dikirim dalam keadaan terenkripsi. Perangkat kasir menyimpan daftar member dan pesanan outletnya selama 35 hari terakhir, agar bisa bekerja offline.',
  ],
  'notice.time.title': ['Until it is deleted', 'Sampai dihapus'],
  'notice.time.body': [
    'The server keeps it until you ask, or the business is deleted. Its automatic backups last 14 days more.',
    'Server menyimpannya sampai Anda meminta penghapusan atau usaha dihapus. Cadangan otomatis bertahan 14 hari setelahnya.',
  ],
  'notice.others.title': ['Who else gets any', 'Siapa lagi yang menerima'],
  'notice.others.body': [
    'A QRIS provider gets the amount and a reference. Where crash reports are on, the staff’s phone app sends them to Firebase Crashlytics. There are no advertisements or trackers.',
    'Penyedia QRIS menerima nominal dan nomor referensi. Jika laporan crash diaktifkan, aplikasi HP karyawan mengirimnya ke Firebase Crashlytics. Tidak ada iklan atau pelacak.',
  ],
  'notice.deleting': ['How to have it deleted', 'Cara menghapusnya'],
  'notice.customer.title': ['If you are a customer', 'Jika Anda pelanggan'],
  'notice.customer.body': [
    'Ask at the till, or through the privacy link in the online shop. Staff check that it is you, and can give you a copy first. Your name, number, address, notes and points are then erased. The sales stay, without your name.',
    'Minta di kasir, atau lewat tautan privasi di toko online. Karyawan memastikan itu Anda, dan bisa memberi salinan data lebih dulu. Nama, nomor, alamat, catatan, dan poin Anda lalu dihapus. Penjualan tetap tercatat, tanpa nama Anda.',
  ],
  'notice.account.title': ['If you are an employee', 'Jika Anda karyawan'],
  'notice.account.body': [
    'In the app, open Settings, then Delete my account. Or open /privacy at this server’s address, which also works after you have left.',
    'Di aplikasi, buka Pengaturan, lalu Hapus akun saya. Atau buka /privacy di alamat server ini, yang tetap bisa dipakai setelah Anda berhenti bekerja.',
  ],
  'notice.owner.title': ['If you are the owner', 'Jika Anda pemilik'],
  'notice.owner.body': [
    'Open Settings, then Export or delete the business. Everything goes 30 days later, your account too, unless you cancel.',
    'Buka Pengaturan, lalu Ekspor atau hapus usaha. Semuanya dihapus 30 hari kemudian, termasuk akun Anda, kecuali Anda membatalkannya.',
  ],
  'notice.remains.title': ['What remains', 'Yang tersisa'],
  'notice.remains.body': [
    'A list of erased record numbers and dates. For a customer it also holds a short code made from the phone number, until the business is deleted. The number cannot be read from it, but it can be matched to a known number. This stops an old backup or an offline till from bringing anyone back.',
    'Daftar nomor data yang dihapus dan tanggalnya. Untuk pelanggan, ada juga kode pendek dari nomor HP, sampai usaha dihapus. Nomor HP tidak bisa dibaca dari kode itu, tetapi bisa dicocokkan dengan nomor yang sudah diketahui. Ini mencegah cadangan lama atau kasir offline mengembalikan data siapa pun.',
  ],
} satisfies Texts;
