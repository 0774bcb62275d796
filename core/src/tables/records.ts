import * as z from 'zod';
import {defineKind} from '../records/defineKind';
import * as field from '../records/fields';

export const tableFields = z.object({label: field.name, hidden: z.boolean()});

export interface Table extends z.infer<typeof tableFields> {
  id: string;
  outletId: string;
  /** The table's latest order. A paid table keeps it, and so stays taken, until it is reset. */
  orderId: string | null;
  seatedAt: number | null;
  joinedInto: string | null;
}

export const tableKinds = {table: defineKind<Table>({reach: 'outlet'})};
