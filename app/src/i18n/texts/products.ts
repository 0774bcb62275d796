import type {Texts} from '../startI18n';

export const productTexts = {
  'view.Products': ['Products', 'Produk'],
  'products.empty': ['No products yet', 'Belum ada produk'],
  'products.noMatch': ['No product matches.', 'Tidak ada produk yang cocok.'],
  'products.search': ['Search by name or code', 'Cari nama atau kode'],
  'products.add': ['Add product', 'Tambah produk'],
  'products.edit': ['Edit product', 'Ubah produk'],
  'products.noPrice': ['No price', 'Belum ada harga'],
  'products.price': ['{{level}} price', 'Harga {{level}}'],
  'products.variants': ['Variants', 'Varian'],
  'products.addVariant': ['Add variant', 'Tambah varian'],
  'products.variantName': ['Variant {{number}} name', 'Nama varian {{number}}'],
  'products.variantDelta': ['Variant {{number}} extra price', 'Tambahan harga varian {{number}}'],
  'products.tracked': ['Track stock', 'Lacak stok'],
  'error.product_needs_variant': ['Keep at least one variant.', 'Sisakan minimal satu varian.'],
  'error.first_level_stays': [
    'The first price level cannot be deleted.',
    'Tingkat harga pertama tidak bisa dihapus.',
  ],
} satisfies Texts;
