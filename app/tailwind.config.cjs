// The values are in src/theme/palette.ts, and reach these names as variables.
const COLORS =
  'page card raised ink muted hint line field chip chipInk brand brandInk success successInk danger dangerInk warning warningInk';

module.exports = {
  content: {relative: true, files: ['./src/**/*.{ts,tsx}']},
  presets: [require('nativewind/preset')],
  darkMode: 'class',
  theme: {
    extend: {
      colors: Object.fromEntries(
        COLORS.split(' ').map(name => [name, `rgb(var(--${name}) / <alpha-value>)`]),
      ),
    },
  },
};
