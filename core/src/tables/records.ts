import * as z from 'zod';
import {defineKind} from '../records/defineKind';
import * as field from '../records/fields';

export const tableFields = z.object({
  label: field.name,
  /** The secret in the table's QR code. A new one makes the printed code useless. */
  code: z
    .string()
    .regex(/^[\w-]{16,64}$/)
    .nullable(),
  hidden: z.boolean(),
});

export interface Table extends z.infer<typeof tableFields> {
  id: string;
  outletId: string;
  /** Null while it is free. A paid table stays taken until it is reset. */
  seatedAt: number | null;
  joinedInto: string | null;
}

export const tableKinds = {
  table: defineKind<Table>({reach: 'outlet', parent: table => table.joinedInto}),
};
