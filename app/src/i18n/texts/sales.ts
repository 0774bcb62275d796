import type {Texts} from '../startI18n';

export const saleTexts = {
  'view.Sales': ['Sales', 'Penjualan'],
  'sales.empty': ['No sales on this day.', 'Tidak ada penjualan pada hari ini.'],
  'receipt.title': ['Receipt', 'Struk'],
  'receipt.newSale': ['New sale', 'Pesanan baru'],
  'view.Shift': ['Shift', 'Shift'],
  'shift.open': ['Open shift', 'Mulai shift'],
  'shift.close': ['Close shift', 'Akhiri shift'],
  'shift.float': ['Opening float', 'Kas awal'],
  'shift.expected': ['Expected cash', 'Kas seharusnya'],
  'shift.counted': ['Counted cash', 'Kas aktual'],
  'shift.difference': ['Difference', 'Selisih'],
  'error.no_open_shift': [
    'Open a shift before taking payment.',
    'Mulai shift sebelum menerima pembayaran.',
  ],
  'error.shift_already_open': [
    'This terminal already has an open shift.',
    'Terminal ini masih punya shift yang berjalan.',
  ],
} satisfies Texts;
