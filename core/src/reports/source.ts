import type {RecordSource} from '../operations/workspace';
import type {Kind, Records} from '../records';
import {FactSheet, factsOf, type Coordinates, type Cube, type Entry} from './facts';
import type {Measure, Measures} from './measures';
import type {DayRange} from './ranges';

export interface Scope extends DayRange {
  outletIds: string[];
}

export type Axis = keyof Coordinates;

export interface RollupQuery extends Scope {
  cube: Cube;
  by: readonly Axis[];
  /** The other measures may be left at 0. */
  measures: readonly Measure[];
  keys?: readonly string[];
  /** A hint: only this many groups with the largest `total` are needed, and those of `plusKeys`. */
  largest?: {count: number; plusKeys: readonly string[]};
}

/** Coordinates that were not asked for are empty. */
export interface Group extends Coordinates {
  measures: Measures;
  /** How many groups there are in all, where `largest` left some out. */
  among?: number;
}

export interface Scan<K extends Kind> {
  kind: K;
  /** Null reads the live records. */
  range: DayRange | null;
  outletIds: string[];
  /** A hint: records whose JSON lacks this text may be passed over. */
  mentioning?: string;
}

/** Where a report's data comes from: rollups and SQL on the server, the store on a device. */
export interface ReportSource extends Pick<RecordSource, 'load'> {
  /** Set when earlier days are missing, so that nothing is compared with them. */
  firstDay?: string;
  sum(query: RollupQuery): Promise<Group[]>;
  /** Hands the records over in batches, so that a long range is never in memory at once. */
  scan<K extends Kind>(scan: Scan<K>, visit: (records: Records[K][]) => unknown): Promise<void>;
  /** What `samePeople` makes of the members that `mayShareRow`. */
  aliases(): Promise<Map<string, string>>;
}

/** Answers a rollup query from the sales and refunds themselves. */
export async function sumFromRecords(
  {scan}: Pick<ReportSource, 'scan'>,
  {cube, by, keys, outletIds, from, to}: RollupQuery,
): Promise<Group[]> {
  const sheet = new FactSheet();
  const visit = (entries: Entry[]) => {
    for (const fact of entries.flatMap(factsOf)) {
      if (fact.cube !== cube || (keys && !keys.includes(fact.key))) continue;
      const group = {...fact, day: '', outletId: '', key: '', part: ''};
      for (const axis of by) group[axis] = fact[axis];
      sheet.add(group);
    }
  };
  await scan({kind: 'sale', range: {from, to}, outletIds}, visit);
  await scan({kind: 'refund', range: {from, to}, outletIds}, visit);
  return sheet.facts();
}
