import type {Texts} from '../startI18n';

export const qrisTexts = {
  'qris.staticCode': ['The outlet’s QRIS code', 'Kode QRIS outlet'],
  'qris.dynamicCode': ['QRIS code for this bill', 'Kode QRIS untuk tagihan ini'],
  'qris.noStatic': [
    'This outlet has no QRIS code yet. The owner can upload it in Settings.',
    'Outlet ini belum punya kode QRIS. Pemilik dapat mengunggahnya di Pengaturan.',
  ],
  'qris.confirmByHand': [
    'Confirm only once the money has reached {{name}}.',
    'Konfirmasi hanya setelah uang masuk ke {{name}}.',
  ],
  'qris.received': ['Payment received', 'Pembayaran diterima'],
  'qris.show': ['Show QRIS code', 'Tampilkan kode QRIS'],
  'qris.needsInternet': ['Dynamic QRIS needs internet', 'QRIS dinamis perlu internet'],
  'qris.waiting': ['Waiting for {{amount}}', 'Menunggu {{amount}}'],
  'qris.expiresIn': ['Expires in {{time}}', 'Kedaluwarsa dalam {{time}}'],
  'qris.timeUp': [
    'Time is up. Checking whether it was paid…',
    'Waktu habis. Memeriksa apakah sudah dibayar…',
  ],
  'qris.cancel': ['Cancel code, pay another way', 'Batalkan kode, bayar cara lain'],
  'qris.cannotHear': [
    'Offline: this till cannot hear whether the code was paid until it reconnects.',
    'Offline: kasir ini baru tahu apakah kode sudah dibayar setelah tersambung lagi.',
  ],
  'qris.expired': [
    'The code expired unpaid. Show a new one, or choose another payment type.',
    'Kode kedaluwarsa dan belum dibayar. Tampilkan kode baru, atau pilih jenis pembayaran lain.',
  ],
  'qris.failed': [
    'The QRIS payment failed. Show a new code, or choose another payment type.',
    'Pembayaran QRIS gagal. Tampilkan kode baru, atau pilih jenis pembayaran lain.',
  ],
  'qris.arrived': [
    'A QRIS payment has arrived for this bill. Take no other payment: complete the sale.',
    'Pembayaran QRIS untuk tagihan ini sudah masuk. Jangan terima pembayaran lain: selesaikan transaksi.',
  ],
  'qris.handBack': [
    'The till cannot return dynamic QRIS. The owner will be asked to refund it through the acquirer.',
    'Kasir tidak bisa mengembalikan QRIS dinamis. Pemilik akan diminta mengembalikannya lewat penyedia QRIS.',
  ],
  'qris.standIn': [
    'Demo: these codes take no money, and count as paid after a few seconds.',
    'Demo: kode ini tidak menarik uang, dan dianggap lunas setelah beberapa detik.',
  ],
  'qris.staticIntro': [
    'Upload the QRIS code from each outlet’s counter. Tills show it even when offline, and the cashier confirms each payment by hand.',
    'Unggah kode QRIS di meja kasir tiap outlet. Kasir dapat menampilkannya meski offline, lalu mengonfirmasi tiap pembayaran secara manual.',
  ],
  'qris.upload': ['Upload QRIS image', 'Unggah gambar QRIS'],
  'qris.uploadHint': [
    'A PNG, JPEG or WebP photo or screenshot, up to 10 MB',
    'Foto atau tangkapan layar PNG, JPEG, atau WebP, maksimal 10 MB',
  ],
  'qris.replace': ['Replace', 'Ganti'],
  'qris.checkName': [
    'Check that this is your business: guests pay whoever is named here.',
    'Pastikan ini usaha Anda: tamu membayar kepada nama yang tertera.',
  ],
  'qris.removeBody': [
    'Tills at {{name}} will no longer offer static QRIS.',
    'Kasir di {{name}} tidak akan lagi menawarkan QRIS statis.',
  ],
  'qris.dynamicIntro': [
    'Each bill gets its own code, and the till hears when it is paid. You need a merchant account with one of the acquirers below.',
    'Tiap tagihan mendapat kode sendiri, dan kasir langsung tahu saat dibayar. Anda perlu akun merchant di salah satu penyedia berikut.',
  ],
  'qris.noAcquirers': [
    'This server lists no QRIS acquirer yet. Ask whoever runs it to add your bank or payment provider.',
    'Server ini belum punya penyedia QRIS. Minta pengelola server menambahkan bank atau penyedia pembayaran Anda.',
  ],
  'qris.acquirers': ['Acquirers', 'Penyedia QRIS'],
  'qris.inUse': ['Connected', 'Terhubung'],
  'qris.enterKeys': ['Enter credentials', 'Masukkan kredensial'],
  'qris.replaceKeys': ['Replace credentials', 'Ganti kredensial'],
  'qris.notifyHint': [
    'Give the acquirer this address for payment notifications:',
    'Berikan alamat ini kepada penyedia untuk notifikasi pembayaran:',
  ],
  'qris.credentialsHint': [
    'Kept encrypted on the server, and never shown again.',
    'Disimpan terenkripsi di server, dan tidak ditampilkan lagi.',
  ],
  'qris.merchantId': ['Merchant ID', 'ID merchant'],
  'qris.partnerId': ['Partner ID', 'ID partner'],
  'qris.clientKey': ['Client key', 'Client key'],
  'qris.clientSecret': ['Client secret', 'Client secret'],
  'qris.privateKey': ['Private key', 'Kunci privat'],
  'qris.privateKeyHint': [
    'Paste the whole RSA key, with its BEGIN and END lines.',
    'Tempel seluruh kunci RSA, termasuk baris BEGIN dan END.',
  ],
  'qris.storeId': ['Store ID', 'ID toko'],
  'qris.terminalId': ['Terminal ID', 'ID terminal'],
  'qris.ifGiven': ['Only if the acquirer gave you one.', 'Hanya jika diberikan oleh penyedia.'],
  'qris.connect': ['Check and connect', 'Periksa dan hubungkan'],
  'qris.connected': ['Connected to {{name}}', 'Terhubung ke {{name}}'],
  'qris.disconnect': ['Disconnect', 'Putuskan'],
  'qris.disconnectBody': [
    'The credentials are deleted, and tills stop offering dynamic QRIS.',
    'Kredensial akan dihapus, dan kasir tidak lagi menawarkan QRIS dinamis.',
  ],
  'error.qris_unconfirmed': [
    'Only the acquirer can confirm dynamic QRIS. Show a code, or choose another payment type.',
    'Hanya penyedia yang dapat mengonfirmasi QRIS dinamis. Tampilkan kode, atau pilih jenis pembayaran lain.',
  ],
  'error.qris_not_set_up': [
    'Dynamic QRIS is not set up. The owner can connect an acquirer in Settings.',
    'QRIS dinamis belum diatur. Pemilik dapat menghubungkan penyedia di Pengaturan.',
  ],
  'error.qris_over_cap': [
    'That is more than one QRIS payment may be. Type a smaller amount, and take the rest separately.',
    'Jumlah itu melebihi batas satu pembayaran QRIS. Ketik jumlah lebih kecil, lalu tagih sisanya terpisah.',
  ],
  'error.qris_code_live': [
    'A QRIS code is still waiting for payment. Cancel it, or wait until it ends.',
    'Masih ada kode QRIS yang menunggu pembayaran. Batalkan, atau tunggu sampai berakhir.',
  ],
  'error.qris_provider_unavailable': [
    'The QRIS acquirer did not answer, and nothing was charged. Try again, or take another payment type.',
    'Penyedia QRIS tidak menjawab, dan tidak ada yang ditagih. Coba lagi, atau pakai jenis pembayaran lain.',
  ],
  'error.qris_provider_refused': [
    'The QRIS acquirer refused this amount. Take another payment type.',
    'Penyedia QRIS menolak jumlah ini. Pakai jenis pembayaran lain.',
  ],
  'error.qris_credentials_refused': [
    'The acquirer refused the credentials. The owner should check each one and enter them again.',
    'Penyedia menolak kredensial. Pemilik perlu memeriksa lalu memasukkannya lagi.',
  ],
  'error.qris_bad_private_key': [
    'That is not an RSA private key. Paste the whole key, without a passphrase.',
    'Itu bukan kunci privat RSA. Tempel seluruh kunci, tanpa frasa sandi.',
  ],
  'error.qris_not_image': [
    'That file cannot be read as an image. Choose a PNG, JPEG or WebP; for a PDF, take a screenshot.',
    'Berkas itu tidak terbaca sebagai gambar. Pilih PNG, JPEG, atau WebP; untuk PDF, ambil tangkapan layar.',
  ],
  'error.qris_image_too_large': [
    'That image is over 10 MB or 40 megapixels. Crop it to the code and try again.',
    'Gambar itu melebihi 10 MB atau 40 megapiksel. Potong ke bagian kode lalu coba lagi.',
  ],
  'error.qris_no_code': [
    'No QR code could be read in that image. Use a sharp, straight photo of the whole code.',
    'Tidak ada kode QR yang terbaca di gambar itu. Pakai foto yang tajam dan lurus, dengan kode utuh.',
  ],
  'error.qris_not_qris': [
    'That QR code is not a QRIS code. Use the one from your bank or payment provider.',
    'Kode QR itu bukan QRIS. Pakai kode dari bank atau penyedia pembayaran Anda.',
  ],
  'error.qris_damaged': [
    'That QRIS code is damaged. Download it again from your bank or payment provider.',
    'Kode QRIS itu rusak. Unduh lagi dari bank atau penyedia pembayaran Anda.',
  ],
  'error.qris_not_static': [
    'That code is for one amount. Upload the counter’s code, where the guest types the amount.',
    'Kode itu untuk satu nominal. Unggah kode di meja kasir, yang nominalnya diketik tamu.',
  ],
  'error.qris_several_codes': [
    'That image has several QRIS codes. Crop it to this outlet’s.',
    'Gambar itu berisi beberapa kode QRIS. Potong ke kode milik outlet ini.',
  ],
} satisfies Texts;
