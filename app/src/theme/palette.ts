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

const WHITE = '#FFFFFF';
const BLACK = '#000000';
const READABLE = 4.5;
/** The strongest tint of the brand colour that carries text. */
const TINT = 0.15;

export const channelsOf = (hex: string) =>
  [1, 3, 5].map(start => parseInt(hex.slice(start, start + 2), 16));

export function mix(base: string, added: string, share: number): string {
  const addedChannels = channelsOf(added);
  const mixed = channelsOf(base).map((channel, index) =>
    Math.round(channel * (1 - share) + (addedChannels[index] ?? 0) * share),
  );
  return `#${mixed.map(channel => channel.toString(16).padStart(2, '0')).join('')}`;
}

function luminance(hex: string): number {
  const [red = 0, green = 0, blue = 0] = channelsOf(hex)
    .map(channel => channel / 255)
    .map(value => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

/** WCAG's contrast ratio. */
export function contrast(one: string, other: string): number {
  const ratio = (luminance(one) + 0.05) / (luminance(other) + 0.05);
  return Math.max(ratio, 1 / ratio);
}

/** The least shift of `color` toward black or white that stands out from every ground. */
function standingOut(color: string, toward: string, grounds: string[], ratio = READABLE): string {
  for (let percent = 0; percent < 100; percent += 2) {
    const shade = mix(color, toward, percent / 100);
    if (grounds.every(ground => contrast(shade, ground) >= ratio)) return shade;
  }
  return toward;
}

/** Any brand colour is taken, and moved to the nearest shades on which text stays readable. */
export function paletteFor(dark: boolean, brandColor: string | null): Palette {
  const base = dark ? DARK : LIGHT;
  if (!brandColor) return base;
  const visible = dark ? standingOut(brandColor, WHITE, [base.card], 2) : brandColor;
  const brand = standingOut(visible, BLACK, [WHITE]);
  const grounds = [base.page, base.card, base.raised].flatMap(ground => [
    ground,
    mix(ground, brand, TINT),
  ]);
  return {...base, brand, brandInk: standingOut(brandColor, dark ? WHITE : BLACK, grounds)};
}
