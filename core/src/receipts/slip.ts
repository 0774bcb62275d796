import type {Outlet} from '../business/records';
import {formatRupiah, groupThousands} from '../money';
import type {Values} from '../operations/refusal';
import type {Contact} from '../orders/records';
import type {OrderType} from '../orders/terms';
import type {Tender} from '../payments/records';
import {formatDateTime, type Language} from '../time';

/** One row of anything printed. A row with a `value` has it flush right. */
export interface SlipRow {
  text: string;
  value?: string;
  style?: 'centred' | 'indented' | 'rule';
  weight?: 'bold' | 'large';
}

/** The one layout behind the screen, shared text, browser printing and ESC/POS. */
export type Slip = SlipRow[];

type SlipWord =
  | `orderType.${OrderType}`
  | `tender.${Tender}`
  | `money.${'subtotal' | 'discount' | 'fees' | 'tax' | 'total' | 'change'}`
  | `receipt.${'copy' | 'void' | 'refund' | 'bill' | 'billOf' | 'kitchen' | 'thanks'}`
  | `receipt.${'cashier' | 'table' | 'member' | 'pointsEarned' | 'reason' | 'forSale'}`
  | `receipt.${'refunded' | 'settled' | 'due' | 'orderTotal' | 'voucher' | 'test'}`
  | `shift.${'report' | 'opened' | 'closed' | 'closedByOwner' | 'terminal' | 'saleCount'}`
  | `shift.${'float' | 'cashTaken' | 'cashHandedBack' | 'in' | 'out' | 'paidBack'}`
  | `shift.${'expected' | 'counted' | 'difference' | 'byTender' | 'notMoney'}`;

export interface SlipContext {
  businessName: string;
  outlet: Outlet;
  language: Language;
  t(word: SlipWord, values?: Values): string;
  staffName(id: string): string;
}

export const RULE: SlipRow = {text: '', style: 'rule'};

export const centred = (text: string, weight?: SlipRow['weight']): SlipRow => ({
  text,
  style: 'centred',
  weight,
});

export const figure = (text: string, amount: number): SlipRow => ({
  text,
  value: groupThousands(amount),
});

export const figureIfAny = (text: string, amount: number) => amount !== 0 && figure(text, amount);

/** Leaves out the rows that do not apply. */
export const rowsOf = (...rows: (SlipRow | SlipRow[] | false | null | undefined | '')[]): Slip =>
  rows.flatMap(row => row || []);

export const stamp = (text: string) => centred(`*** ${text.toUpperCase()} ***`, 'bold');

export const timeOf = (at: number, {outlet, language}: SlipContext) =>
  formatDateTime(at, outlet.timeZone, language);

export const letterhead = ({businessName, outlet}: SlipContext) =>
  rowsOf(
    centred(businessName.toUpperCase(), 'large'),
    centred(outlet.name),
    outlet.address && centred(outlet.address),
    RULE,
  );

export const noteRow = (note: string) =>
  note !== '' && ({text: `* ${note}`, style: 'indented'} as const);

export const grandTotal = (text: string, amount: number): SlipRow => ({
  text,
  value: formatRupiah(amount),
  weight: 'large',
});

/** Where an order goes. */
export interface Destination {
  tableLabels: string[];
  contact: Contact | null;
}

export const destinationRows = (
  type: OrderType,
  {tableLabels, contact}: Destination,
  {t}: SlipContext,
) =>
  rowsOf(
    {text: t(`orderType.${type}`), weight: 'bold'},
    tableLabels.length > 0 && {text: t('receipt.table'), value: tableLabels.join(', ')},
    contact?.name && {text: contact.name},
    type === 'delivery' && contact?.phone && {text: contact.phone},
    type === 'delivery' && contact?.address && {text: contact.address},
  );

/** Its rules span one line exactly when the paper setting is right. */
export const testSlip = (context: SlipContext): Slip =>
  rowsOf(letterhead(context), centred(context.t('receipt.test')), RULE);
