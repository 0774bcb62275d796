import type {DeviceStatus} from '../business/devices';
import type {Outlet} from '../business/records';
import {stockState} from '../stock/state';
import type {StockLevel} from '../stock/records';
import {addDays, businessDay, calendarDay, MINUTE_MS, wallClock, type Language} from '../time';
import {startRun, type Run} from './context';
import {figuresOf, noMeasures, type Figures} from './measures';
import {sorted} from './paging';
import {ROLLUP_REPORTS} from './rollupReports';
import {bucketsOf, chartOf, salesIn} from './runRollup';
import type {ReportSource, Scope} from './source';
import {reportQuerySchema, type ChartPoint} from './wire';

export interface LowStock {
  key: string;
  label: string;
  outlet: string;
  qtyMilli: number;
}

/** Today, which is each outlet's own business day. */
export interface Today {
  totals: Figures;
  yesterday: Figures;
  outlets: {key: string; label: string; day: string; total: number; orders: number}[];
  tenders: ChartPoint[];
  /** With yesterday as `previous`. */
  hours: ChartPoint[];
  products: ChartPoint[];
  lowStock: {count: number; lowest: LowStock[]};
}

export type SilentTill = Pick<
  DeviceStatus,
  'id' | 'outletId' | 'terminalId' | 'lastContactAt' | 'pending'
>;

export interface Overview extends Today {
  everSold: boolean;
  silentTills: SilentTill[];
}

const LOWEST_SHOWN = 12;
const SILENT_AFTER_MS = 5 * MINUTE_MS;

/**
 * The tills whose sales may be missing: for each terminal its latest device, and any earlier one
 * that had something left to send.
 */
export function silentTills(devices: DeviceStatus[], now: number): SilentTill[] {
  const seen = new Set<string>();
  return [...devices]
    .sort((a, b) => b.lastContactAt - a.lastContactAt)
    .flatMap(({id, outletId, terminalId, lastContactAt, pending, revokedAt, staffIds}) => {
      if (revokedAt !== null || terminalId === null) return [];
      const isLatest = !seen.has(terminalId) && staffIds.length > 0;
      if (isLatest) seen.add(terminalId);
      const matters = isLatest || pending > 0;
      return matters && now - lastContactAt > SILENT_AFTER_MS
        ? [{id, outletId, terminalId, lastContactAt, pending}]
        : [];
    });
}

async function lowStockOf({source, scope, withNames}: Run): Promise<Today['lowStock']> {
  const levels: StockLevel[] = [];
  await source.scan({kind: 'stock', range: null, outletIds: scope.outletIds}, some => {
    for (const level of some) if (stockState(level.qtyMilli) !== 'ok') levels.push(level);
  });
  const low = await withNames(names =>
    levels.flatMap(({id, outletId, productId, variantId, qtyMilli}): LowStock[] => {
      const product = names.books.get('product', productId);
      const variant = product?.variants.find(one => one.id === variantId);
      const onSale = product?.tracked && !product.hidden && variant && !variant.hidden;
      if (!onSale || product.unavailableAt.includes(outletId)) return [];
      const label = names.item(productId, variantId);
      return [{key: id, label, outlet: names.of('outlet', outletId), qtyMilli}];
    }),
  );
  const lowest = sorted(low, item => item.qtyMilli, 'asc').slice(0, LOWEST_SHOWN);
  return {count: low.length, lowest};
}

export async function todayAt(
  outlets: Outlet[],
  {now, language}: {now: number; language: Language},
  source: ReportSource,
): Promise<Today> {
  const dayOf = (outlet: Outlet) => businessDay(now, outlet);
  const scopesOn = (offset: number) =>
    [...new Set(outlets.map(dayOf))].map((today): Scope => ({
      from: addDays(today, offset),
      to: addDays(today, offset),
      outletIds: outlets.filter(outlet => dayOf(outlet) === today).map(outlet => outlet.id),
    }));
  const [today, yesterday] = [scopesOn(0), scopesOn(-1)];
  const day = businessDay(now, {timeZone: 'WIB', dayCutoffMinutes: 0});
  const run = startRun(reportQuerySchema.parse({from: day, to: day, language}), outlets, source);

  const chart = async (type: 'payment-type' | 'hour' | 'product', compared: Scope[] = []) => {
    const report = ROLLUP_REPORTS[type];
    const before = await bucketsOf(report, run, compared, ['total']);
    return chartOf(report, run, await bucketsOf(report, run, today, ['total']), key =>
      before.size > 0 ? (before.get(key)?.measures.total ?? 0) : undefined,
    );
  };
  // Past midnight and before a cut-off, the hours count on beyond 23.
  const latestHour = Math.max(
    ...outlets.map(outlet =>
      wallClock(now, outlet.timeZone).diff(calendarDay(dayOf(outlet)), 'hour'),
    ),
  );
  const byOutlet = await bucketsOf(ROLLUP_REPORTS.outlet, run, today);
  const trading = outlets.filter(outlet => outlet.active || byOutlet.has(outlet.id));
  const rows = trading.map(outlet => {
    const {total, orders} = byOutlet.get(outlet.id)?.measures ?? noMeasures();
    return {key: outlet.id, label: outlet.name, day: dayOf(outlet), total, orders};
  });
  return {
    totals: figuresOf(await salesIn(run, today)),
    yesterday: figuresOf(await salesIn(run, yesterday)),
    outlets: sorted(rows, row => row.total, 'desc'),
    tenders: await chart('payment-type'),
    hours: (await chart('hour', yesterday)).map(hour =>
      hour.value === 0 && Number(hour.key) > latestHour ? {...hour, toCome: true} : hour,
    ),
    products: await chart('product'),
    lowStock: await lowStockOf({
      ...run,
      scope: {...run.scope, outletIds: trading.map(outlet => outlet.id)},
    }),
  };
}
