import type {ChartPoint, Language} from '@pos/core';
import type {Palette} from '../../theme/palette';

export interface Shape {
  path: string;
  fill?: string;
  stroke?: string;
  strokeWidth?: number;
  dashes?: string;
  opacity?: number;
}

/** One line of text in a box whose top left is at `x`, `y`. */
export interface Caption {
  text: string;
  x: number;
  y: number;
  width: number;
  align: 'left' | 'center' | 'right';
  color: string;
  size: number;
  bold?: boolean;
}

/** A chart as plain data, so that the screen and an exported image show the same thing. */
export interface Drawing {
  width: number;
  height: number;
  shapes: Shape[];
  captions: Caption[];
}

export interface Canvas {
  points: ChartPoint[];
  width: number;
  colors: Palette;
  language: Language;
}

export const LINE_HEIGHT = 1.35;

export const coordinates = (x: number, y: number) => `${x.toFixed(1)} ${y.toFixed(1)}`;

export const rectangle = (x: number, y: number, width: number, height: number) =>
  `M${coordinates(x, y)}h${width}v${height}h${-width}z`;

export const circle = (x: number, y: number, radius: number) =>
  `M${coordinates(x - radius, y)}a${radius} ${radius} 0 1 0 ${2 * radius} 0a${radius} ${radius} 0 1 0 ${-2 * radius} 0z`;

const MAGNITUDES: Record<Language, string[]> = {
  en: ['', 'k', 'M', 'B', 'T'],
  id: ['', ' rb', ' jt', ' M', ' T'],
};

/** `1,5 jt` */
export function shortAmount(amount: number, language: Language): string {
  const digits = String(Math.round(Math.abs(amount))).length;
  const magnitude = Math.min(4, Math.floor((digits - 1) / 3));
  const short = Number((amount / 1000 ** magnitude).toPrecision(3));
  return `${String(short).replace('.', ',')}${MAGNITUDES[language][magnitude]}`;
}
