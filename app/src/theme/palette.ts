/** Fills carry white text. Each `…Ink` shade reaches a contrast of 4.5 on cards, pages and tints. */
const LIGHT = {
  page: '#F8FAFC',
  card: '#FFFFFF',
  raised: '#F1F5F9',
  ink: '#0F172A',
  muted: '#5B6B82',
  hint: '#637896',
  line: '#DBEAFE',
  field: '#4A95FA',
  chip: '#E2E8F0',
  chipInk: '#475569',
  brand: '#5558F0',
  brandInk: '#4B4EE8',
  success: '#0B7E58',
  successInk: '#0A7451',
  danger: '#D80C2F',
  dangerInk: '#C80B2B',
  warning: '#A16707',
  warningInk: '#8F5B06',
};

export type Palette = typeof LIGHT;
export type ColorName = keyof Palette;

const DARK: Palette = {
  ...LIGHT,
  page: '#0F172A',
  card: '#1E293B',
  raised: '#334155',
  ink: '#F1F5F9',
  muted: '#A3B0C2',
  hint: '#8496AE',
  line: '#1E3A8A',
  field: '#456BD7',
  chip: '#334155',
  chipInk: '#CBD5E1',
  brandInk: '#A5A7F7',
  successInk: '#34D399',
  dangerInk: '#FB8A9C',
  warningInk: '#FBBF24',
};

export const paletteFor = (dark: boolean, _brandColor: string | null): Palette =>
  dark ? DARK : LIGHT;
