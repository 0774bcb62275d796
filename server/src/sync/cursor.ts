import {field} from '@pos/core';
import * as z from 'zod';
import type {Tables} from '../db/tables';
import {ApiError} from '../http/errors';

const position = z.int().min(0);

const cursorSchema = z.object({
  businessId: field.id,
  history: field.id,
  outletId: field.id,
  /** Every change up to here has been sent. */
  seq: position,
  /** The counter when the device started over. Records filed by then come later, as backlog. */
  base: position,
  /** Filed records from here down are still to be sent; 0 when none are. */
  backlog: position,
});
export type Cursor = z.infer<typeof cursorSchema>;

export const encodeCursor = (cursor: Cursor) =>
  Buffer.from(JSON.stringify(cursor)).toString('base64url');

export function decodeCursor(text: string): Cursor {
  try {
    return cursorSchema.parse(JSON.parse(Buffer.from(text, 'base64url').toString()));
  } catch {
    throw new ApiError(
      400,
      'bad_cursor',
      'The cursor is not one that this server issued. Leave it out to start over.',
    );
  }
}

export const predatesRestore = (cursor: Cursor, business: Tables['businesses']) =>
  cursor.businessId === business.id &&
  (cursor.history !== business.history || cursor.seq > business.counter);
