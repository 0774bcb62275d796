import type {Reader} from '../operations/books';
import type {Kind, Records} from '../records';

/** Where one kind of record keeps a customer's words. */
export interface PersonalText<R> {
  present(record: R): boolean;
  /** The record is cleared once any of these ids is erased. */
  owners(record: R, books: Reader): (string | null | undefined)[];
  /** Null removes the record. Figures never change. */
  cleared(record: R): R | null;
}

type Noted = {lines: {id: string; note: string}[]};

const hasNotes = ({lines}: Noted) => lines.some(line => line.note !== '');

export const withoutNotes = <R extends Noted>(
  record: R,
  chosen: (lineId: string) => boolean = () => true,
): R => ({
  ...record,
  lines: record.lines.map(line => (line.note && chosen(line.id) ? {...line, note: ''} : line)),
});

const placed = <Table extends {[K in Kind]?: PersonalText<Records[K]>}>(table: Table) => table;

/** People come before their orders, and orders before their sales. */
export const PERSONAL_TEXT = placed({
  member: {
    present: ({name, phone, points}) => name !== '' || phone !== '' || points !== 0,
    owners: member => [member.id, member.aliasOf],
    cleared: member => ({...member, name: '', phone: '', points: 0, erased: true}),
  },
  erasureRequest: {
    present: () => true,
    owners: request => [request.id],
    cleared: () => null,
  },
  contact: {
    present: ({name, phone, address}) => name !== '' || phone !== '' || address !== '',
    owners: ({id}, books) => [id, books.get('order', id)?.terms.memberId],
    cleared: contact => ({...contact, name: '', phone: '', address: ''}),
  },
  order: {
    present: hasNotes,
    owners: order => [order.id, order.terms.memberId],
    cleared: order => withoutNotes(order),
  },
  sale: {
    present: sale => hasNotes(sale) || Boolean(sale.voided?.reason),
    owners: sale => [sale.id, sale.orderId, sale.terms.memberId],
    cleared: sale => ({...withoutNotes(sale), voided: sale.voided && {...sale.voided, reason: ''}}),
  },
  refund: {
    present: refund => hasNotes(refund) || refund.reason !== '',
    owners: ({saleId, memberId}, books) => [saleId, memberId, books.get('sale', saleId)?.orderId],
    cleared: refund => ({...withoutNotes(refund), reason: ''}),
  },
  pointEntry: {
    present: entry => entry.reason !== '',
    owners: entry => [entry.memberId],
    cleared: entry => ({...entry, reason: ''}),
  },
});

export type PersonalKind = keyof typeof PERSONAL_TEXT;
export type PersonalRecord = Records[PersonalKind];

export const PERSONAL_KINDS = Object.keys(PERSONAL_TEXT) as PersonalKind[];

export const personalTextOf = (kind: PersonalKind) =>
  PERSONAL_TEXT[kind] as PersonalText<PersonalRecord>;
