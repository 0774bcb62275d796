import {
  addsUp,
  changeBetween,
  COLUMNS,
  formatCell,
  formatRupiah,
  type Column,
  type Language,
  type ReportLayout,
  type Totals,
} from '@pos/core';
import type {Stat} from '../../components/charts/StatCards';
import type {IconName} from '../../components/Icon';
import {translate} from '../../i18n/useText';
import {columnTitle} from './columns';

export const HEADLINES: Column[] = ['total', 'orders', 'average', 'profit'];

const ICONS: Partial<Record<Column, IconName>> = {
  total: 'cash-multiple',
  orders: 'receipt-text-outline',
  receipts: 'receipt-text-outline',
  average: 'basket-outline',
  profit: 'trending-up',
  difference: 'scale-unbalanced',
};

export const headlinesOf = ({columns, main, chart}: ReportLayout): Column[] =>
  chart && main === 'total' && columns.includes('orders')
    ? HEADLINES
    : columns.filter(addsUp).slice(0, 4);

/** Where some costs are missing, says what is known rather than guess a margin. */
function unknownProfit(
  {net, costedNet, costedProfit}: Totals,
  offline: boolean,
): Pick<Stat, 'value' | 'note'> {
  const note =
    costedNet && net
      ? translate('reports.partlyCosted', {
          profit: formatRupiah(costedProfit ?? 0),
          net: formatRupiah(costedNet),
        })
      : translate(offline ? 'reports.costsOffline' : 'reports.notCosted');
  return {value: translate('reports.unknown'), note};
}

export function statsOf(
  columns: Column[],
  totals: Totals,
  before: {label: string; totals: Totals} | null,
  language: Language,
  offline: boolean,
): Stat[] {
  return columns.map(column => {
    const now = totals[column] ?? null;
    const then = before?.totals[column] ?? null;
    const isQuantity = COLUMNS[column] === 'quantity';
    const stat = {
      title: columnTitle(column),
      icon: ICONS[column] ?? (isQuantity ? 'package-variant-closed' : 'cash'),
    };
    if (column === 'profit' && now === null) return {...stat, ...unknownProfit(totals, offline)};
    return {
      ...stat,
      value: formatCell(column, now, language),
      note: before ? `${before.label} ${formatCell(column, then, language)}` : undefined,
      change: changeBetween(then, now),
    };
  });
}
