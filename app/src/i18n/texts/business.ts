import type {Texts} from '../startI18n';

export const businessTexts = {
  'auth.tagline': [
    'The till that keeps selling when the network stops.',
    'Kasir yang tetap jalan saat internet mati.',
  ],
  'auth.signIn': ['Sign in', 'Masuk'],
  'auth.register': ['Create account', 'Buat akun'],
  'auth.toRegister': ['New here? Create an account', 'Baru di sini? Buat akun'],
  'auth.toSignIn': ['I already have an account', 'Saya sudah punya akun'],
  'auth.yourName': ['Your name', 'Nama Anda'],
  'auth.email': ['E-mail', 'E-mail'],
  'auth.password': ['Password', 'Kata sandi'],
  'auth.server': ['Server address', 'Alamat server'],
  'auth.serverInvalid': [
    'Type an address that starts with https://.',
    'Ketik alamat yang diawali https://.',
  ],
  'founding.title': ['Create business', 'Buat usaha'],
  'founding.subtitle': [
    'Name your business and its first outlet. You can add more outlets later.',
    'Beri nama usaha dan outlet pertama Anda. Outlet lain bisa ditambah nanti.',
  ],
  'founding.name': ['Business name', 'Nama usaha'],
  'founding.outletName': ['Outlet name', 'Nama outlet'],
  'outlet.timeZone': ['Time zone', 'Zona waktu'],
  'picker.title': ['Choose outlet', 'Pilih outlet'],
  'picker.subtitle': ['Which till is this device?', 'Perangkat ini dipakai di kasir mana?'],
  'picker.empty': [
    'You are not assigned to an outlet yet. Ask the owner.',
    'Anda belum ditugaskan di outlet mana pun. Hubungi pemilik.',
  ],
  'role.owner': ['Owner', 'Pemilik'],
  'role.cashier': ['Cashier', 'Kasir'],
  'role.stock': ['Stock keeper', 'Petugas stok'],
  'role.seller': ['Online seller', 'Penjual online'],
  'role.crm': ['CRM staff', 'Staf CRM'],
  'error.wrong_credentials': [
    'The e-mail address or password is wrong.',
    'E-mail atau kata sandi salah.',
  ],
  'error.wrong_password': ['The password is wrong.', 'Kata sandi salah.'],
  'error.email_taken': [
    'This e-mail address already has an account. Sign in instead.',
    'E-mail ini sudah punya akun. Silakan masuk.',
  ],
  'error.already_in_business': [
    'This account already belongs to a business. Sign in again.',
    'Akun ini sudah tergabung dalam usaha. Silakan masuk lagi.',
  ],
  'error.signup_closed': [
    'This server is closed to new businesses.',
    'Server ini tidak menerima usaha baru.',
  ],
} satisfies Texts;
