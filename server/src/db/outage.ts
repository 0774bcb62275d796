const SQLITE_OUTAGE = /^SQLITE_(FULL|IOERR|BUSY|LOCKED|NOMEM|READONLY|CANTOPEN|CORRUPT|PROTOCOL)/;
// Connection, rollback, resources, operator, system, and a standby that refuses writes.
const POSTGRES_OUTAGE = /^((08|40|53|57|58|XX)...|25006)$/;

/** Whether the database failed as a whole, so that the same statement may well work later. */
export function isOutage(error: unknown): boolean {
  const {code = '', message = '', syscall} = error as NodeJS.ErrnoException;
  if (syscall !== undefined || error instanceof AggregateError) return true;
  // pg reports a lost connection by its message alone.
  if (code === '') return /connect/i.test(message);
  return SQLITE_OUTAGE.test(code) || POSTGRES_OUTAGE.test(code);
}
