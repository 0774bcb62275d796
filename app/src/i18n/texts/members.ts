import type {Texts} from '../startI18n';

export const memberTexts = {
  'view.Members': ['Members', 'Member'],
  'members.search': ['Phone number or name', 'Nomor HP atau nama'],
  'members.empty': [
    'No members yet. Enrol the first one here or at the till.',
    'Belum ada member. Daftarkan yang pertama di sini atau di kasir.',
  ],
  'members.noMatch': [
    'No member matches. You can enrol them now.',
    'Tidak ada member yang cocok. Anda bisa mendaftarkannya sekarang.',
  ],
  'members.enrol': ['Enrol member', 'Daftarkan member'],
  'members.edit': ['Edit member', 'Ubah member'],
  'members.phone': ['Phone number', 'Nomor HP'],
  'members.invalidPhone': [
    'Type a number such as 0812-3456-7890. Start a foreign one with +.',
    'Ketik nomor seperti 0812-3456-7890. Awali nomor luar negeri dengan +.',
  ],
  'members.phoneOf': [
    '{{name}} is already a member with this number.',
    '{{name}} sudah menjadi member dengan nomor ini.',
  ],
  'members.since': ['Member since {{day}}', 'Member sejak {{day}}'],
  'members.points': ['{{points}} pts', '{{points}} poin'],
  'members.balance': ['Points balance', 'Saldo poin'],
  'members.worth': ['Worth', 'Senilai'],
  'members.overspent': [
    'More points were spent or taken back than there were. None can be redeemed until the balance is above zero.',
    'Poin yang terpakai atau ditarik melebihi saldo. Poin tidak dapat ditukar sampai saldo di atas nol.',
  ],
  'members.adjust': ['Adjust points', 'Sesuaikan poin'],
  'members.direction': ['Adjustment', 'Penyesuaian'],
  'members.give': ['Give points', 'Beri poin'],
  'members.take': ['Take points', 'Kurangi poin'],
  'members.reason': ['Reason', 'Alasan'],
  'members.giveVoucher': ['Give a voucher', 'Beri voucher'],
  'members.history': ['History', 'Riwayat'],
  'members.historyWaits': [
    'The history appears once this device’s changes are sent.',
    'Riwayat muncul setelah perubahan di perangkat ini terkirim.',
  ],
  'members.noHistory': [
    'No points yet. Choose this member on an order to earn some.',
    'Belum ada poin. Pilih member ini pada pesanan untuk mendapat poin.',
  ],
  'members.older': ['Show older entries', 'Tampilkan yang lebih lama'],
  'members.cause.earned': ['Earned on a sale', 'Didapat dari transaksi'],
  'members.cause.redeemed': ['Redeemed', 'Ditukar'],
  'members.cause.reversed': [
    'Reversed by a void or refund',
    'Dikoreksi karena pembatalan atau pengembalian dana',
  ],
  'members.cause.adjusted': ['Adjusted', 'Disesuaikan'],
  'error.phone_taken': [
    'Another member has this number. Search for it instead.',
    'Nomor ini dipakai member lain. Cari nomor tersebut.',
  ],
  'error.member_erased': [
    'This member’s data has been erased. They can enrol again.',
    'Data member ini sudah dihapus. Ia dapat mendaftar lagi.',
  ],
  'error.adjustment_below_zero': [
    'The balance is {{points}}. Take no more than that.',
    'Saldonya {{points}}. Jangan kurangi lebih dari itu.',
  ],
} satisfies Texts;
