import {readdirSync, readFileSync} from 'node:fs';
import {join} from 'node:path';
import {expect, test} from 'vitest';
import {ALL_TEXTS} from '../src/i18n/allTexts';

/** The first group of every match in the source files under a folder. */
function findAll(folder: string, pattern: RegExp): string[] {
  const root = join(import.meta.dirname, folder);
  return readdirSync(root, {recursive: true, encoding: 'utf8'})
    .filter(path => path.endsWith('.ts'))
    .flatMap(path => [...readFileSync(join(root, path), 'utf8').matchAll(pattern)])
    .map(([, found = '']) => found);
}

test('both languages of a text have the same placeholders', () => {
  const placeholders = (text: string) => [...new Set(text.match(/{{.*?}}/g))].sort().join();
  const unequal = Object.entries(ALL_TEXTS).filter(
    ([, [english, indonesian]]) => placeholders(english) !== placeholders(indonesian),
  );
  expect(unequal).toEqual([]);
});

test('each text is defined once, so that no file overrides another', () => {
  const defined = findAll('../src/i18n/texts', /^ {2}'([^']+)':/gm);
  expect(defined.sort()).toEqual(Object.keys(ALL_TEXTS).sort());
});

test('every refusal that core names has a text', () => {
  const codes = findAll('../../core/src', /new (?:Refusal|NotYet)\(\s*'(\w+)'/g);
  expect(codes).toContain('sale_voided');
  expect(codes.filter(code => !(`error.${code}` in ALL_TEXTS))).toEqual([]);
});
