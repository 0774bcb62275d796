import {formatCell, type Language, type ReportLayout, type ReportReply} from '@pos/core';
import {drawChart} from '../../components/charts/drawChart';
import {rectangle, type Caption, type Drawing} from '../../components/charts/drawing';
import {stack, type Picture} from '../../components/charts/picture';
import type {Stat} from '../../components/charts/StatCards';
import {translate} from '../../i18n/useText';
import {paletteFor} from '../../theme/palette';
import {isFigure, type TitledColumn} from './columns';

export interface PictureContent {
  title: string;
  /** The business, the range and the outlets, a line each. */
  subtitles: string[];
  stats: Stat[];
  layout: ReportLayout;
  columns: TitledColumn[];
  reply: ReportReply;
  language: Language;
  brandColor: string | null;
}

const WIDTH = 960;
const [MOST_ROWS, MOST_COLUMNS, ROW_HEIGHT, LABEL_WIDTH] = [20, 6, 30, 230];
const LINE = /\S.{0,110}(?=\s|$)|\S+/g;

/** A report on one light page, to be sent in a chat or printed. */
export function reportPicture(content: PictureContent): Picture {
  const {title, stats, layout, reply, language} = content;
  const colors = paletteFor(false, content.brandColor);
  const caption = (
    text: string,
    x: number,
    y: number,
    width: number,
    more: Partial<Caption> = {},
  ) => ({text, x, y, width, align: 'left', color: colors.ink, size: 14, ...more}) satisfies Caption;
  const muted = {color: colors.muted};

  const lines = content.subtitles.flatMap(subtitle => subtitle.match(LINE) ?? []);
  const heading: Drawing = {
    width: WIDTH,
    height: 40 + lines.length * 22,
    shapes: [{path: rectangle(0, 4, 5, 28), fill: colors.brand}],
    captions: [
      caption(title, 16, 0, WIDTH - 16, {size: 28, bold: true}),
      ...lines.map((line, index) => caption(line, 0, 46 + index * 22, WIDTH, muted)),
    ],
  };

  const statWidth = WIDTH / 4;
  const figures: Drawing = {
    width: WIDTH,
    height: 44,
    shapes: [],
    captions: stats.flatMap((stat, index) => [
      caption(stat.title, index * statWidth, 0, statWidth, muted),
      caption(stat.value, index * statWidth, 20, statWidth, {size: 22, bold: true}),
    ]),
  };

  const columns = content.columns.slice(0, MOST_COLUMNS);
  const cellWidth = (WIDTH - LABEL_WIDTH) / (columns.length - 1);
  const rows = reply.rows.slice(0, MOST_ROWS);
  const cells = [
    columns.map(column => column.title),
    ...rows.map(row =>
      columns.map(({column}) => formatCell(column, row[column], language, row.timeZone)),
    ),
  ];
  const shown = translate('reports.rowsPictured', {rows: rows.length, count: reply.count});
  const table: Drawing = {
    width: WIDTH,
    height: (cells.length + 1) * ROW_HEIGHT - 10,
    shapes: cells.map((_, line) => ({
      path: rectangle(0, (line + 1) * ROW_HEIGHT - 6, WIDTH, 1),
      fill: line === 0 ? colors.brand : colors.line,
    })),
    captions: [
      ...cells.flatMap((texts, line) =>
        columns.map(({column}, index) =>
          caption(
            texts[index] ?? '',
            index === 0 ? 0 : LABEL_WIDTH + (index - 1) * cellWidth + 12,
            line * ROW_HEIGHT,
            index === 0 ? LABEL_WIDTH : cellWidth - 12,
            {size: 12, bold: line === 0, align: isFigure(column) ? 'right' : 'left'},
          ),
        ),
      ),
      caption(shown, 0, cells.length * ROW_HEIGHT + 4, WIDTH, {...muted, size: 12}),
    ],
  };

  const canvas = {points: reply.chart, width: WIDTH, colors, language};
  const chart = layout.chart ? [drawChart(layout.chart, canvas)] : [];
  return stack([heading, figures, ...chart, table], WIDTH, colors.card);
}
