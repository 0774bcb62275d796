import type {Reader} from '../operations/books';
import {lineTitle} from '../orders/newLine';
import type {Language} from '../time';
import {WALK_IN} from './facts';

// Rows are searched and sorted by their labels before they are paged, so the server needs these.
const WORDS = {
  'walk-in': ['Walk-in customers', 'Pelanggan umum'],
  erased: ['Erased customer', 'Pelanggan dihapus'],
  uncategorised: ['Uncategorised', 'Tanpa kategori'],
  unknown: ['Unknown', 'Tidak dikenal'],
  others: ['Others', 'Lainnya'],
  total: ['Total', 'Total'],
  dine_in: ['Dine-in', 'Makan di tempat'],
  takeaway: ['Takeaway', 'Bawa pulang'],
  delivery: ['Delivery', 'Pesan antar'],
  cash: ['Cash', 'Tunai'],
  card: ['Card', 'Kartu'],
  transfer: ['Transfer', 'Transfer'],
  qris_static: ['Static QRIS', 'QRIS statis'],
  qris_dynamic: ['Dynamic QRIS', 'QRIS dinamis'],
  points: ['Points (not money)', 'Poin (bukan uang)'],
  rounding: ['Rounding (not money)', 'Pembulatan (bukan uang)'],
  promotion: ['Promotion', 'Promo'],
  voucher: ['Voucher', 'Voucher'],
  refunded: ['Returned with refunds', 'Ikut dikembalikan'],
  refund: ['Refund', 'Pengembalian dana'],
  void: ['Void', 'Dibatalkan'],
  earned: ['Earned', 'Diperoleh'],
  redeemed: ['Redeemed', 'Ditukar'],
  reversed: ['Reversed', 'Dibatalkan'],
  adjusted: ['Adjusted', 'Disesuaikan'],
} as const;
export type Word = keyof typeof WORDS;

export const reportWord = (word: Word, language: Language) =>
  WORDS[word][language === 'id' ? 1 : 0];

type NamedKind = 'outlet' | 'terminal' | 'staff' | 'category' | 'product' | 'promotion' | 'fee';

/** Current names for the ids that rollups and records hold. */
export function namesFrom(books: Reader, language: Language) {
  const word = (key: Word) => reportWord(key, language);
  const of = (kind: NamedKind, id: string) => books.get(kind, id)?.name ?? word('unknown');
  return {
    books,
    word,
    of,
    zone: (outletId: string) => books.get('outlet', outletId)?.timeZone ?? 'WIB',
    member(id: string | null) {
      if (id === null || id === WALK_IN) return word('walk-in');
      const enrolled = books.get('member', id);
      const member = enrolled?.aliasOf ? books.get('member', enrolled.aliasOf) : enrolled;
      if (!member) return word('unknown');
      return member.erased ? word('erased') : member.name;
    },
    item(productId: string, variantId: string) {
      const variant = books.get('product', productId)?.variants.find(({id}) => id === variantId);
      return lineTitle({name: of('product', productId), variantName: variant?.name ?? ''});
    },
  };
}
export type Names = ReturnType<typeof namesFrom>;
