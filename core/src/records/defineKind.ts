/** Where a record lives. Only `reach` is required. */
export interface Placement<R> {
  /** Which devices hold it: all of the business's, those of its `outletId`, or none. */
  reach: 'business' | 'outlet' | 'server';
  /**
   * The business day under which a finished record is filed, or null while it is live. Devices
   * keep live records in memory, and filed ones on disk for 35 days.
   */
  filedOn?(record: R): string | null;
  /** What `Books.children` finds this record under, in order of its `at`. */
  parent?(record: R): string | null;
}

/**
 * Whatever a record keeps under `backOffice` is stored apart from the rest and is never pulled.
 * That is where costs go.
 */
export interface AnyRecord {
  id: string;
  outletId?: string;
  at?: number;
  backOffice?: object;
}

export const defineKind = <R extends AnyRecord>(placement: Placement<R>) => placement;
