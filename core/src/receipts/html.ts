import type {Slip} from './slip';
import {slipLines, type PaperColumns} from './text';

export const escapeHtml = (text: string) =>
  text.replace(/[&<>"']/g, character => `&#${character.charCodeAt(0)};`);

export const htmlPage = (title: string, body: string) =>
  `<!doctype html><meta charset="utf-8"><meta name="viewport" content="width=device-width">` +
  `<title>${escapeHtml(title)}</title><body>${body}</body>`;

// A monospace character is 0.6 em wide.
const fontMillimetres = (columns: PaperColumns) => (columns === 32 ? 48 : 72) / columns / 0.602;

/** The slip as the body of a page, as wide as the printable part of its paper. */
export function slipHtml(slip: Slip, columns: PaperColumns): string {
  const lines = slipLines(slip, columns).map(({text, weight}) =>
    weight ? `<b>${escapeHtml(text)}</b>` : escapeHtml(text),
  );
  const font = `${fontMillimetres(columns).toFixed(2)}mm/1.35 monospace`;
  const style = `@page{margin:0}body{margin:0}pre{width:${columns}ch;margin:3mm auto;font:${font}}`;
  return `<style>${style}</style><pre>${lines.join('\n')}</pre>`;
}
