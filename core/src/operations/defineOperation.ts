import * as z from 'zod';
import type {Permission} from '../business/permissions';
import type {RecordKey} from '../records';
import * as field from '../records/fields';
import type {Books} from './books';

export const envelopeSchema = z.object({
  id: field.id,
  kind: field.code,
  version: z.int().min(1),
  authorId: field.id,
  outletId: field.id,
  at: field.instant,
  /** The business day as the device knew it. Left out, it follows from `at`. */
  day: field.day.optional(),
  data: z.unknown(),
});

/** An operation as it is queued and pushed. */
export type Envelope = z.infer<typeof envelopeSchema>;

/** An operation as its effect sees it: checked, dated, and with the device that sent it. */
export interface Operation<Data = unknown> extends Envelope {
  day: string;
  deviceId: string;
  data: Data;
}

export interface OperationDefinition<Schema extends z.ZodType = z.ZodType> {
  /** A fact already happened and is stored even when odd. A request may be refused. */
  class: 'fact' | 'request';
  /** The newest format of `data`. The schema must keep reading the older ones. */
  version: number;
  /** Any one of these lets a person make it. */
  permissions: readonly Permission[];
  schema: Schema;
  /** What a person would count it under, such as its order. The default is its own id. */
  countsAs?(data: z.output<Schema>): string;
  /** Loaded for a whole batch at once. Any other read works too, at the cost of a round trip. */
  reads?(op: Omit<Operation<z.output<Schema>>, 'day' | 'deviceId'>): RecordKey[];
  /** Runs only where the operation is first made, while there is still time to say no. */
  guard?(op: Operation<z.output<Schema>>, books: Books): void;
  effect(op: Operation<z.output<Schema>>, books: Books): void;
}

export const defineOperation = <Schema extends z.ZodType>(
  definition: OperationDefinition<Schema>,
) => definition;
