import {circle, coordinates, shortAmount} from './drawing';
import type {Canvas, Caption, Drawing, Shape} from './drawing';

const HEIGHT = 220;
const [LEFT, TOP, BOTTOM] = [52, 20, HEIGHT - 26];
const MOST_DOTS = 31;
const CHARACTER_WIDTH = 7;

type Spot = [x: number, y: number];

const slotWidth = ({points, width}: Pick<Canvas, 'points' | 'width'>) =>
  (width - LEFT) / points.length;

/** Which point is drawn at `x`. */
export const pointAt = (canvas: Pick<Canvas, 'points' | 'width'>, x: number) =>
  canvas.points[
    Math.max(0, Math.min(canvas.points.length - 1, Math.floor((x - LEFT) / slotWidth(canvas))))
  ];

/** Round amounts that span the values and include 0. */
function gridFor(values: number[]): number[] {
  const least = values.reduce((a, b) => Math.min(a, b), 0);
  const most = values.reduce((a, b) => Math.max(a, b), 0);
  const rough = Math.max(1, (most - least) / 4);
  const power = 10 ** Math.floor(Math.log10(rough));
  const step = power * ([1, 2, 5].find(times => times * power >= rough) ?? 10);
  const first = Math.floor(least / step);
  const count = Math.max(1, Math.ceil(most / step) - first);
  return Array.from({length: count + 1}, (_, index) => (first + index) * step);
}

/** A curve that never swings past its points, so it shows no dip or peak that did not happen. */
function curveThrough(spots: Spot[]): string {
  const rise = (index: number) => (spots[index + 1]?.[1] ?? NaN) - (spots[index]?.[1] ?? NaN);
  const slope = (index: number) => {
    const [before, after] = [rise(index - 1), rise(index)];
    return before * after > 0 ? (2 * before * after) / (before + after) : 0;
  };
  return spots
    .map(([x, y], index) => {
      const [fromX, fromY] = spots[index - 1] ?? [];
      if (fromX === undefined || fromY === undefined) return `M${coordinates(x, y)}`;
      const third = (x - fromX) / 3;
      const leaving = coordinates(fromX + third, fromY + slope(index - 1) / 3);
      return `C${leaving} ${coordinates(x - third, y - slope(index) / 3)} ${coordinates(x, y)}`;
    })
    .join('');
}

function bar(x: number, base: number, end: number, width: number): string {
  const radius = Math.min(width / 2, 8, Math.abs(base - end));
  const inward = end < base ? radius : -radius;
  const [left, right] = [x - width / 2, x + width / 2];
  return (
    `M${coordinates(left, base)}V${end + inward}Q${coordinates(left, end)} ${coordinates(left + radius, end)}` +
    `H${right - radius}Q${coordinates(right, end)} ${coordinates(right, end + inward)}V${base}z`
  );
}

/** Values in order of time, over a dashed line for the range before. */
export function drawTimeline(kind: 'line' | 'bars', canvas: Canvas, chosenKey?: string): Drawing {
  const {points, width, colors, language} = canvas;
  const slot = slotWidth(canvas);
  const grid = gridFor(points.flatMap(({value, previous = 0}) => [value, previous]));
  const [least = 0, most = 1] = [grid[0], grid.at(-1)];
  const xOf = (index: number) => LEFT + (index + 0.5) * slot;
  const yOf = (value: number) => BOTTOM - ((value - least) / (most - least)) * (BOTTOM - TOP);
  const note = (text: string, x: number, y: number, room: number): Caption => ({
    text,
    x: Math.max(0, Math.min(width - room, x - room / 2)),
    y,
    width: room,
    align: 'center',
    color: colors.muted,
    size: 12,
  });

  const shapes = grid.map((value): Shape => ({
    path: `M${coordinates(LEFT, yOf(value))}H${width}`,
    stroke: colors.hint,
    strokeWidth: 1,
    dashes: value === 0 ? undefined : '2 5',
    opacity: 0.5,
  }));
  const captions = grid.map((value): Caption => ({
    ...note(shortAmount(value, language), 0, yOf(value) - 8, LEFT - 6),
    align: 'right',
  }));
  // A year is left off, since the range above the chart gives it.
  const ticks = points.map(({label}) => label.replace(/^(\d+ \S+) .*/, '$1'));
  const room = CHARACTER_WIDTH * ticks.reduce((most, tick) => Math.max(most, tick.length), 0) + 10;
  const every = Math.ceil((room * 1.2) / slot);
  ticks.forEach((tick, index) => {
    const fits = index === 0 || xOf(index) + room / 2 <= width + 8;
    if (index % every === 0 && fits) captions.push(note(tick, xOf(index), BOTTOM + 8, room));
  });

  const spots = points.flatMap(({value, toCome}, index): Spot[] =>
    toCome ? [] : [[xOf(index), yOf(value)]],
  );
  const chosenX = xOf(points.findIndex(point => point.key === chosenKey));
  const chosen = spots.find(([x]) => x === chosenX);
  if (chosen && points.length > 1)
    shapes.push({path: `M${chosen[0]} ${TOP}V${BOTTOM}`, stroke: colors.hint, strokeWidth: 1});

  const earlier = points.flatMap(({previous}, index): Spot[] =>
    previous === undefined ? [] : [[xOf(index), yOf(previous)]],
  );
  if (points.some(point => point.previous)) {
    const path = points.length > 1 ? curveThrough(earlier) : `M${LEFT} ${earlier[0]?.[1]}H${width}`;
    shapes.push({path, stroke: colors.muted, strokeWidth: 1.25, dashes: '4 4', opacity: 0.8});
  }

  if (kind === 'bars' || points.length === 1) {
    points.forEach(({value}, index) => {
      if (value === 0) return;
      const path = bar(xOf(index), yOf(0), yOf(value), Math.min(36, slot * 0.7));
      shapes.push({path, fill: value < 0 ? colors.danger : colors.brand});
      if (slot < 46) return;
      const amount = note(
        shortAmount(value, language),
        xOf(index),
        yOf(Math.max(0, value)) - 18,
        56,
      );
      captions.push({...amount, color: colors.ink, bold: true});
    });
  } else {
    const curve = curveThrough(spots);
    const dotted = points.length <= MOST_DOTS;
    shapes.push(
      {path: `${curve}V${yOf(0)}H${xOf(0)}z`, fill: colors.brand, opacity: 0.18},
      {path: curve, stroke: colors.brandInk, strokeWidth: dotted ? 2.5 : 1.25},
    );
    if (dotted)
      shapes.push({path: spots.map(spot => circle(...spot, 3)).join(''), fill: colors.brandInk});
    if (chosen)
      shapes.push({
        path: circle(...chosen, 5),
        fill: colors.card,
        stroke: colors.brandInk,
        strokeWidth: 2.5,
      });
  }
  return {width, height: HEIGHT, shapes, captions};
}
