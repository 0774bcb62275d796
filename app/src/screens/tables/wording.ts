import {droppedByMerge, formatQuantity, lineTitle, MINUTE_MS, type Order} from '@pos/core';
import {translate} from '../../i18n/useText';

export function elapsed(since: number, now: number): string {
  const minutes = Math.max(0, Math.floor((now - since) / MINUTE_MS));
  if (minutes < 60) return translate('tables.minutes', {minutes});
  return translate('tables.hours', {hours: Math.floor(minutes / 60), minutes: minutes % 60});
}

const MOST_LISTED = 4;

export function contentsOf({lines}: Order): string {
  const listed = lines
    .slice(0, MOST_LISTED)
    .map(line => `${formatQuantity(line.qtyMilli)} × ${lineTitle(line)}`);
  return listed.join(', ') + (lines.length > MOST_LISTED ? ', …' : '');
}

/** What merging these orders into the first would drop, or null if nothing. */
export function droppedMessage([target, ...others]: Order[]): string | null {
  const dropped = target ? droppedByMerge(target, others) : [];
  const terms = dropped.map(term => translate(`tables.term.${term}`)).join(', ');
  return terms ? translate('tables.dropped', {terms}) : null;
}
