import type {ChartKind} from '@pos/core';
import type {Canvas, Drawing} from './drawing';
import {drawDonut, drawRanking} from './shares';
import {drawTimeline} from './timeline';

export function drawChart(kind: ChartKind, canvas: Canvas, chosenKey?: string): Drawing {
  if (kind === 'ranking') return drawRanking(canvas);
  return kind === 'donut' ? drawDonut(canvas) : drawTimeline(kind, canvas, chosenKey);
}
