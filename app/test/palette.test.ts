import fc from 'fast-check';
import {expect, test} from 'vitest';
import {contrast, mix, paletteFor} from '../src/theme/palette';

const color = fc.nat(0xffffff).map(value => `#${value.toString(16).padStart(6, '0')}`);

test('contrast is the WCAG ratio', () => {
  expect(contrast('#000000', '#FFFFFF')).toBeCloseTo(21);
  expect(contrast('#6366F1', '#FFFFFF')).toBeCloseTo(4.47, 2);
});

test('text stays readable with any brand colour, in both themes', () => {
  const extremes = ['#FFFFFF', '#000000', '#FFFF00'];
  fc.assert(
    fc.property(fc.oneof(color, fc.constantFrom(...extremes)), fc.boolean(), (chosen, dark) => {
      const {brand, brandInk, page, card} = paletteFor(dark, chosen);
      expect(contrast(brand, '#FFFFFF')).toBeGreaterThanOrEqual(4.5);
      for (const ground of [page, card, mix(page, brand, 0.1), mix(card, brand, 0.15)])
        expect(contrast(brandInk, ground)).toBeGreaterThanOrEqual(4.5);
    }),
    {seed: 1, numRuns: 300},
  );
});

test('a colour that is already readable is used as it is', () => {
  expect(paletteFor(false, '#0f766e').brand).toBe('#0f766e');
});
