import type {Texts} from '../startI18n';

export const catalogueFileTexts = {
  'export.own': ['Export products', 'Ekspor produk'],
  'export.own.file': ['products', 'produk'],
  'export.loyverse': ['Export in Loyverse’s format', 'Ekspor dalam format Loyverse'],
  'export.loyverse.file': ['items-loyverse', 'produk-loyverse'],
  'import.title': ['Import products', 'Impor produk'],
  'import.choose': ['Choose a CSV file', 'Pilih berkas CSV'],
  'import.about': [
    'Use Loyverse’s item export, or a sheet with columns such as Name, Category, Price, Barcode and Stock. Export products gives you a file with every column. You see a preview before anything changes.',
    'Pakai ekspor barang dari Loyverse, atau tabel berkolom Nama, Kategori, Harga, Barcode dan Stok. Ekspor produk memberi berkas dengan semua kolom. Pratinjau tampil sebelum ada yang berubah.',
  ],
  'import.start': ['Import', 'Impor'],
  'import.count.added': ['New products', 'Produk baru'],
  'import.count.changed': ['Changed products', 'Produk berubah'],
  'import.count.unchanged': ['Unchanged', 'Tidak berubah'],
  'import.count.skipped': ['Left out', 'Dilewati'],
  'import.count.newCategories': ['New categories', 'Kategori baru'],
  'import.count.stockSet': ['Stock figures and costs', 'Angka stok dan HPP'],
  'import.nothing': ['This file would change nothing.', 'Berkas ini tidak mengubah apa pun.'],
  'import.unpriced': [
    'New products with no price: {{count}}. They cannot be sold until they have one.',
    '{{count}} produk baru belum punya harga, jadi belum bisa dijual.',
  ],
  'import.renamed': [
    'Products that get a new name, because their SKU or ID is in the file under another: {{count}}.',
    '{{count}} produk akan berganti nama, karena SKU atau ID-nya ada di berkas dengan nama lain.',
  ],
  'import.newLevels': ['New price levels: {{names}}', 'Tingkat harga baru: {{names}}'],
  'import.store': ['Outlet for “{{name}}”', 'Outlet untuk “{{name}}”'],
  'import.leaveOut': ['Leave out', 'Lewati'],
  'import.storeLeftOut': [
    'A store in the file has no outlet. Choose one, or its prices and stock are left out.',
    'Ada toko di berkas yang belum punya outlet. Pilih outletnya, atau harga dan stoknya dilewati.',
  ],
  'import.replaceStock': ['Replace current stock and costs', 'Ganti stok dan HPP saat ini'],
  'import.keeping': [
    'Figures that differ from the ledger: {{count}}. The ledger’s are kept.',
    '{{count}} angka berbeda dari kartu stok. Angka kartu stok dipertahankan.',
  ],
  'import.replacing': [
    'The file’s stock is recorded as a stock take.',
    'Stok di berkas dicatat sebagai stok opname.',
  ],
  'import.sample': ['First products', 'Produk pertama'],
  'import.new': ['New', 'Baru'],
  'import.changed': ['Changed', 'Berubah'],
  'import.ignored': ['Columns that are not read: {{names}}', 'Kolom yang tidak dibaca: {{names}}'],
  'import.running': [
    'You can close this and keep selling. The import goes on.',
    'Jendela ini boleh ditutup dan penjualan tetap jalan. Impor terus berlangsung.',
  ],
  'import.lostSight': [
    'No connection. The import goes on at the server.',
    'Koneksi terputus. Impor tetap berjalan di server.',
  ],
  'import.done': ['The import is complete.', 'Impor selesai.'],
  'import.stopped': [
    'The import stopped part-way. Continuing adds only what is missing.',
    'Impor terhenti di tengah jalan. Jika dilanjutkan, hanya sisanya yang ditambahkan.',
  ],
  'import.row': ['Row', 'Baris'],
  'import.column': ['Column', 'Kolom'],
  'import.problem': ['Problem', 'Masalah'],
  'import.problems': ['Problems ({{count}})', 'Masalah ({{count}})'],
  'import.problemFile': ['import-problems', 'masalah-impor'],
  'import.saveProblems': ['Save a list of {{count}}', 'Simpan daftar {{count}} masalah'],
  'import.problem.not_utf8': [
    '“{{value}}” has a damaged letter. Save the file as CSV UTF-8.',
    '“{{value}}” berisi huruf rusak. Simpan berkas sebagai CSV UTF-8.',
  ],
  'import.problem.too_long': [
    '“{{value}}…” is too long. Shorten it.',
    '“{{value}}…” terlalu panjang. Persingkat.',
  ],
  'import.problem.too_large': ['{{value}} is too large.', '{{value}} terlalu besar.'],
  'import.problem.bad_id': [
    '“{{value}}” is not an ID from an export. Clear the cell.',
    '“{{value}}” bukan ID dari ekspor. Kosongkan selnya.',
  ],
  'import.problem.bad_money': [
    '“{{value}}” is not an amount. Write it like 25000.',
    '“{{value}}” bukan nominal. Tulis seperti 25000.',
  ],
  'import.problem.fraction_of_rupiah': [
    '{{value}} has a fraction of a rupiah. Write a whole amount, like 25000.',
    '{{value}} mengandung sen. Tulis rupiah bulat, seperti 25000.',
  ],
  'import.problem.bad_quantity': [
    '“{{value}}” is not a quantity. Write it like 36 or 1,5.',
    '“{{value}}” bukan jumlah. Tulis seperti 36 atau 1,5.',
  ],
  'import.problem.unclear_quantity': [
    '{{value}} could be thousands or a decimal. Write it like 1200 or 1,2.',
    '{{value}} bisa berarti ribuan atau desimal. Tulis seperti 1200 atau 1,2.',
  ],
  'import.problem.bad_flag': [
    'Write Y or N instead of “{{value}}”.',
    'Tulis Y atau T, bukan “{{value}}”.',
  ],
  'import.problem.bad_commission': [
    '“{{value}}” is not a commission. Write it like 5% or 2000.',
    '“{{value}}” bukan komisi. Tulis seperti 5% atau 2000.',
  ],
  'import.problem.rounded_code': [
    'The spreadsheet shortened this code to {{value}}. Format the column as text and enter the code again.',
    'Kode ini dipendekkan spreadsheet menjadi {{value}}. Ubah format kolom menjadi teks lalu isi ulang kodenya.',
  ],
  'import.problem.extra_cells': [
    '“{{value}}” is beyond the last column. Put quotation marks around a cell that holds a comma or semicolon.',
    '“{{value}}” berada di luar kolom terakhir. Apit sel yang berisi koma atau titik koma dengan tanda kutip.',
  ],
  'import.problem.not_a_product': [
    '“{{value}}” looks like a heading or a total. If it is a product, give it a category.',
    '“{{value}}” tampak seperti judul atau total. Jika ini produk, isi kategorinya.',
  ],
  'import.problem.no_name': ['The product needs a name.', 'Nama produk wajib diisi.'],
  'import.problem.no_variant_name': [
    '{{value}} has variants. Say which one this row is.',
    '{{value}} punya varian. Isi nama varian untuk baris ini.',
  ],
  'import.problem.repeated': [
    '{{value}} is already on an earlier row. Remove one, or give them different names.',
    '{{value}} sudah ada di baris sebelumnya. Hapus salah satu, atau bedakan namanya.',
  ],
  'import.problem.rows_disagree': [
    'The rows of {{value}} differ in this column. Make them the same.',
    'Baris-baris {{value}} berbeda di kolom ini. Samakan isinya.',
  ],
  'import.problem.uneven_prices': [
    '{{value}} does not fit: variants must differ by the same amount in every price column. Even them out, or list them as separate products.',
    '{{value}} tidak cocok: selisih antarvarian harus sama di semua kolom harga. Samakan selisihnya, atau jadikan produk terpisah.',
  ],
  'import.problem.too_many_variants': [
    '{{value}} has more than 200 variants. Split it up.',
    '{{value}} punya lebih dari 200 varian. Pecah menjadi beberapa produk.',
  ],
  'error.file_too_large': [
    'The file is over 30 MB. Split it up.',
    'Berkas lebih dari 30 MB. Pecah menjadi beberapa berkas.',
  ],
  'error.file_too_many_rows': [
    'The file has over 100,000 rows. Split it up.',
    'Berkas berisi lebih dari 100.000 baris. Pecah menjadi beberapa berkas.',
  ],
  'error.file_too_many_levels': [
    'The file names over {{limit}} new price levels. Check its header.',
    'Berkas menyebut lebih dari {{limit}} tingkat harga baru. Periksa judul kolomnya.',
  ],
  'error.file_not_text': [
    'This is not a CSV file. In Excel, choose Save As, then CSV UTF-8.',
    'Ini bukan berkas CSV. Di Excel, pilih Simpan Sebagai, lalu CSV UTF-8.',
  ],
  'error.file_no_header': [
    'No header was found. The file needs a row of column names with Name and at least one more, such as Price.',
    'Judul kolom tidak ditemukan. Berkas perlu baris judul berisi Nama dan minimal satu kolom lain, misalnya Harga.',
  ],
  'error.file_twin_columns': [
    'The columns “{{first}}” and “{{second}}” set the same thing. Remove one.',
    'Kolom “{{first}}” dan “{{second}}” mengatur hal yang sama. Hapus salah satu.',
  ],
  'error.file_bad_quote': [
    'Row {{row}} has a stray quotation mark. Remove it, or save the file again from a spreadsheet.',
    'Baris {{row}} berisi tanda kutip yang salah tempat. Hapus, atau simpan ulang berkas dari spreadsheet.',
  ],
  'error.import_running': [
    'Another import is still running. Try again when it ends.',
    'Impor lain masih berjalan. Coba lagi setelah selesai.',
  ],
} satisfies Texts;
