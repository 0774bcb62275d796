import type {Outlet} from '../business/records';
import {Workspace} from '../operations/workspace';
import {namesFrom, type Names} from './names';
import type {ReportSource, Scope} from './source';
import type {ReportQuery} from './wire';

/** One report being worked out. */
export interface Run {
  query: ReportQuery;
  outlets: Map<string, Outlet>;
  scope: Scope;
  source: ReportSource;
  /** Runs `read`, having loaded in bulk whichever records it names. */
  withNames<T>(read: (names: Names) => T): Promise<T>;
}

export function startRun(query: ReportQuery, outlets: Outlet[], source: ReportSource): Run {
  const workspace = new Workspace({load: source.load, loadChildren: () => Promise.resolve([])});
  return {
    query,
    source,
    outlets: new Map(outlets.map(outlet => [outlet.id, outlet])),
    scope: {from: query.from, to: query.to, outletIds: outlets.map(outlet => outlet.id)},
    withNames: read => workspace.run(books => read(namesFrom(books, query.language))),
  };
}
