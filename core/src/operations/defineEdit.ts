import * as z from 'zod';
import type {Permission} from '../business/permissions';
import {keyOf, type Kind, type Records} from '../records';
import * as field from '../records/fields';
import type {Books} from './books';
import {defineOperation, type Operation} from './defineOperation';
import {Refusal} from './refusal';

// Listing every problem in a push of empty lines would hold the server up for many seconds.
const FIRST_PROBLEM_ONLY: z.core.ParseContextInternal<z.core.$ZodIssue> = {abortEarly: true};

export function parseOrRefuse<Schema extends z.ZodType>(schema: Schema, value: unknown) {
  const parsed = schema.safeParse(value, FIRST_PROBLEM_ONLY);
  if (parsed.success) return parsed.data;
  const [issue] = parsed.error.issues;
  throw new Refusal('malformed', {
    field: issue?.path.join('.') ?? '',
    problem: issue?.message ?? '',
  });
}

/** What to send for an edit: only the fields that differ, so that two people's edits merge. */
export function changedFields<T extends object>(
  before: Partial<T> | undefined,
  after: T,
): Partial<T> {
  const changed = Object.entries(after).filter(
    ([name, value]) => JSON.stringify(before?.[name as keyof T]) !== JSON.stringify(value),
  );
  return Object.fromEntries(changed) as Partial<T>;
}

interface Edit<K extends Kind, Shape extends z.ZodRawShape> {
  kind: K;
  permissions: readonly Permission[];
  /** The editable fields, without defaults: a default would overwrite a field left out. */
  fields: z.ZodObject<Shape>;
  /** What a new record holds before the changes are laid over it. */
  initial?(op: Operation): Partial<Records[K]>;
  check?(next: Records[K], previous: Records[K] | undefined, op: Operation, books: Books): void;
}

/** An operation `{id, changes}` that creates a record or changes some of its fields. */
export function defineEdit<K extends Kind, Shape extends z.ZodRawShape>(edit: Edit<K, Shape>) {
  return defineOperation({
    class: 'request',
    version: 1,
    permissions: edit.permissions,
    schema: z.object({id: field.id, changes: edit.fields.partial()}),
    reads: ({data}) => [keyOf(edit.kind, data.id)],
    effect(op, books) {
      const previous = books.get(edit.kind, op.data.id);
      const merged = {...(previous ?? edit.initial?.(op)), ...op.data.changes, id: op.data.id};
      const next = {...merged, ...parseOrRefuse(edit.fields, merged)} as unknown as Records[K];
      edit.check?.(next, previous, op, books);
      books.put(edit.kind, next);
    },
  });
}
