import {expect, test} from 'vitest';
import {watchShowings} from '../src/components/scan/showings';
import {KeyBurst} from '../src/utils/keyBurst';

function typeThenEnter(text: string, gapMs: number, inField: boolean) {
  const burst = new KeyBurst();
  burst.add('x', 0);
  [...text].forEach((character, index) => burst.add(character, 1000 + index * gapMs));
  return burst.end(1000 + text.length * gapMs, inField);
}

test('scenario 22: ten camera callbacks from one showing count once, and a second showing counts', () => {
  const startsShowing = watchShowings();
  const frames = Array.from({length: 10}, (_, frame) => startsShowing('899', frame * 400));
  expect(frames.filter(Boolean)).toHaveLength(1);
  expect(startsShowing('other', 3700)).toBe(true);
  expect(startsShowing('899', 3800)).toBe(false);
  expect(startsShowing('899', 6000)).toBe(true);
});

test('fast and slow scanners are heard, without what was typed before', () => {
  expect(typeThenEnter('8991234567891', 10, true)).toBe('8991234567891');
  expect(typeThenEnter('8991234567891', 100, true)).toBe('8991234567891');
  expect(typeThenEnter('007', 10, false)).toBe('007');
});

test('a person typing in a field is not taken for a scanner', () => {
  expect(typeThenEnter('8991234567891', 180, true)).toBeNull();
  expect(typeThenEnter('50000', 60, true)).toBeNull();
  expect(typeThenEnter('1.500.000', 60, true)).toBeNull();
  expect(typeThenEnter('americano', 60, true)).toBeNull();
});
