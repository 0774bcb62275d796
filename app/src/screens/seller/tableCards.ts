import {escapeHtml} from '@pos/core';
import {create} from 'qrcode';

const QUIET_ZONE = 4;

function qrSvg(text: string): string {
  const {size, data} = create(text).modules;
  const squares = [...data].map((dark, index) =>
    dark ? `M${index % size} ${Math.floor(index / size)}h1v1h-1z` : '',
  );
  const box = `${-QUIET_ZONE} ${-QUIET_ZONE} ${size + 2 * QUIET_ZONE} ${size + 2 * QUIET_ZONE}`;
  return `<svg viewBox="${box}" shape-rendering="crispEdges"><path d="${squares.join('')}"/></svg>`;
}

/** Cards to cut out and stand on the tables. */
export function tableCardsHtml(
  business: string,
  caption: string,
  cards: {title: string; url: string}[],
): string {
  const style =
    'display:inline-block;width:80mm;padding:5mm;border:1px dashed #888;text-align:center;font-family:sans-serif;break-inside:avoid';
  return cards
    .map(
      ({title, url}) =>
        `<div style="${style}"><h3>${escapeHtml(business)}</h3>${qrSvg(url)}<h1>${escapeHtml(title)}</h1><p>${escapeHtml(caption)}</p></div>`,
    )
    .join('');
}
