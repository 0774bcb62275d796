import type {Sale} from '../sales/records';
import type {Shift} from '../shifts/records';
import type {Flag} from './records';

export type SaleSide = Pick<Sale, 'id' | 'receiptNo' | 'total' | 'at' | 'cashierId' | 'terminalId'>;
export type ShiftSide = Pick<Shift, 'id' | 'cashierId' | 'terminalId' | 'openedAt' | 'closing'>;

/** A flag with what it is about. Where two things clash, the first to reach the server is first. */
export interface InboxItem extends Flag {
  sales: SaleSide[];
  shifts: ShiftSide[];
  /** The lines that both sales name. */
  doubledLineIds: string[];
}

export interface Inbox {
  /** The newest unresolved flags. */
  flags: InboxItem[];
  total: number;
}
