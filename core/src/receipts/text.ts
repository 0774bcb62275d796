import type {Slip, SlipRow} from './slip';

/** 58 mm paper has 32 columns. 80 mm has 48, or 42 on 180 dpi printers. */
export const PAPER_COLUMNS = [32, 48, 42] as const;
export type PaperColumns = (typeof PAPER_COLUMNS)[number];

export type SlipLine = Pick<SlipRow, 'text' | 'weight'>;

const INDENT = '  ';

/** Breaks at spaces, and inside a word only when it is longer than a line. */
function wrap(text: string, width: number): string[] {
  const pieces = new RegExp(`\\S{1,${width}}`, 'gu');
  return text.split('\n').flatMap(paragraph => {
    const lines: string[] = [];
    for (const word of paragraph.match(pieces) ?? []) {
      const last = lines.pop();
      if (last === undefined) lines.push(word);
      else if (last.length + word.length < width) lines.push(`${last} ${word}`);
      else lines.push(last, word);
    }
    return lines;
  });
}

function linesOf({text, value, style}: SlipRow, columns: number): string[] {
  if (style === 'rule') return ['-'.repeat(columns)];
  if (style === 'centred') {
    return wrap(text, columns).map(line => line.padStart((columns + line.length) >> 1));
  }
  const margin = style === 'indented' ? INDENT : '';
  const lines = wrap(text, columns - margin.length).map(line => margin + line);
  // A value that does not fit beside its label gets a line of its own, and is never cut.
  const [first, ...rest] = wrap(value ?? '', columns);
  if (first === undefined) return lines;
  const label = lines.at(-1) ?? '';
  const flushRight = (line: string) => line.padStart(columns);
  return label.length + first.length < columns
    ? [
        ...lines.slice(0, -1),
        label + first.padStart(columns - label.length),
        ...rest.map(flushRight),
      ]
    : [...lines, ...[first, ...rest].map(flushRight)];
}

/** The slip set in a fixed-width font. */
export const slipLines = (slip: Slip, columns: number): SlipLine[] =>
  slip.flatMap(row => linesOf(row, columns).map(text => ({text, weight: row.weight})));

export const slipText = (slip: Slip) =>
  slipLines(slip, PAPER_COLUMNS[0])
    .map(line => line.text)
    .join('\n');

const LOOKALIKES: [RegExp, string][] = [
  [/[\u0300-\u036f]|[\u200b-\u200d]|\ufe0f/g, ''],
  [/[\u2010-\u2015\u2212]/g, '-'],
  [/[\u2018\u2019]/g, "'"],
  [/[\u201c\u201d]/g, '"'],
  [/[\u00b7\u2022]/g, '*'],
  [/\u00d7/g, 'x'],
  [/\u2044/g, '/'],
  [/[^\S\n]/g, ' '],
  [/[^\n -~]/gu, '?'],
];

const toAscii = (text: string) =>
  LOOKALIKES.reduce((folded, [odd, plain]) => folded.replace(odd, plain), text.normalize('NFKD'));

/**
 * The lines for a receipt printer, in printable ASCII only. Its code pages put arrows and bullets
 * on control bytes, so a guest's note could otherwise open the drawer or cut the paper.
 */
export const printerLines = (slip: Slip, columns: PaperColumns): SlipLine[] =>
  slipLines(
    slip.map(row => ({...row, text: toAscii(row.text), value: toAscii(row.value ?? '')})),
    columns,
  );
