import type {Books} from '../operations/books';
import type {Operation} from '../operations/defineOperation';
import type {Values} from '../operations/refusal';

export type Occasion = Pick<Operation, 'id' | 'outletId' | 'authorId' | 'at' | 'day'>;

/** `values` refer to people by id only, so that erasing a person leaves nothing here. */
export function raiseFlag(books: Books, op: Occasion, code: string, values: Values = {}): void {
  books.put('flag', {
    id: `${op.id}:${code}`,
    code,
    values,
    outletId: op.outletId,
    operationId: op.id,
    authorId: op.authorId,
    at: op.at,
    day: op.day,
    resolvedAt: null,
  });
}

/** Takes a flag out of the owner's inbox. Only the server holds flags, so a device finds none. */
export function resolveFlag(books: Books, id: string, at: number): void {
  const flag = books.get('flag', id);
  if (flag?.resolvedAt === null) books.put('flag', {...flag, resolvedAt: at});
}
