import {formatPercent, formatRupiah, sum} from '@pos/core';
import {circle, coordinates, shortAmount} from './drawing';
import type {Canvas, Caption, Drawing, Shape} from './drawing';

const RANK_HEIGHT = 40;
const [DONUT, RING, LEGEND_ROW] = [160, 24, 42];
// Each has a contrast of 3 on both themes' cards.
const SLICE_COLORS = [
  '#6D70F3',
  '#0E9F6E',
  '#C77700',
  '#E5486B',
  '#1597C4',
  '#A25BE8',
  '#76901A',
  '#7C8CA3',
];

/** Names, each over a bar as long as its amount. */
export function drawRanking({points, width, colors}: Canvas): Drawing {
  const longest = Math.max(1, ...points.map(point => Math.abs(point.value)));
  const shapes: Shape[] = [];
  const captions: Caption[] = [];
  points.forEach(({label, value}, index) => {
    const y = index * RANK_HEIGHT;
    const line = (share: number) => `M4 ${y + 26}h${(width - 8) * share}`;
    shapes.push(
      {path: line(1), stroke: colors.chip, strokeWidth: 8, opacity: 0.6},
      {
        path: line(Math.abs(value) / longest),
        stroke: value < 0 ? colors.danger : colors.brand,
        strokeWidth: 8,
      },
    );
    const amount = formatRupiah(value);
    const room = amount.length * 9 + 8;
    const text = {y, color: colors.ink, size: 14};
    captions.push(
      {...text, text: label, x: 0, width: width - room, align: 'left'},
      {...text, text: amount, x: width - room, width: room, align: 'right', bold: true},
    );
  });
  return {width, height: points.length * RANK_HEIGHT - 8, shapes, captions};
}

/** A part of the ring, from and to fractions of a turn. It is two arcs, so that it can be whole. */
function slice(x: number, y: number, from: number, to: number): string {
  const at = (turn: number, radius: number) =>
    coordinates(
      x + radius * Math.sin(turn * 2 * Math.PI),
      y - radius * Math.cos(turn * 2 * Math.PI),
    );
  const arc = (radius: number, clockwise: 0 | 1, end: number) =>
    [(from + to) / 2, end]
      .map(turn => `A${radius} ${radius} 0 0 ${clockwise} ${at(turn, radius)}`)
      .join('');
  const [outer, inner] = [DONUT / 2, DONUT / 2 - RING];
  return `M${at(from, outer)}${arc(outer, 1, to)}L${at(to, inner)}${arc(inner, 0, from)}z`;
}

/** The legend sits beside the ring where there is room, and otherwise under it in two columns. */
export function drawDonut({points, width, colors, language}: Canvas): Drawing {
  const beside = width >= 380;
  const columns = !beside || width >= 700 ? 2 : 1;
  const legendHeight = Math.ceil(points.length / columns) * LEGEND_ROW - 6;
  const height = beside ? Math.max(DONUT, legendHeight) : DONUT + 16 + legendHeight;
  const [x, y] = beside ? [DONUT / 2, height / 2] : [width / 2, DONUT / 2];
  const [left, top] = beside ? [DONUT + 28, (height - legendHeight) / 2] : [0, DONUT + 16];
  const columnWidth = Math.min(320, (width - left) / columns);

  const taken = sum(points, point => Math.max(0, point.value));
  const total = sum(points, point => point.value);
  const shapes: Shape[] = [{path: slice(x, y, 0, 1), fill: colors.chip}];
  const text = `${total < 0 ? '-' : ''}Rp${shortAmount(Math.abs(total), language)}`;
  const captions: Caption[] = [
    {
      text,
      x: x - 54,
      y: y - 12,
      width: 108,
      align: 'center',
      color: colors.ink,
      size: 18,
      bold: true,
    },
  ];
  let turned = 0;
  points.forEach(({label, value}, index) => {
    const fill = SLICE_COLORS[index];
    const share = value > 0 ? value / taken : 0;
    if (share > 0) shapes.push({path: slice(x, y, turned, turned + share), fill});
    turned += share;

    const entryX = left + (index % columns) * columnWidth;
    const entryY = top + Math.floor(index / columns) * LEGEND_ROW;
    const entry = {x: entryX + 16, width: columnWidth - 20, align: 'left'} as const;
    const percent = formatPercent(Math.round(share * 1000) * 10);
    shapes.push({path: circle(entryX + 5, entryY + 9, 5), fill});
    captions.push(
      {...entry, text: label, y: entryY, color: colors.ink, size: 13, bold: true},
      {
        ...entry,
        text: `${percent} · ${formatRupiah(value)}`,
        y: entryY + 18,
        color: colors.muted,
        size: 12,
      },
    );
  });
  return {width, height, shapes, captions};
}
