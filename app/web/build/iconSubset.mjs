import {mkdir, readdir, readFile, writeFile} from 'node:fs/promises';
import {createRequire} from 'node:module';
import {join} from 'node:path';
import subsetFont from 'subset-font';

const require = createRequire(import.meta.url);
const PACKAGE = '@react-native-vector-icons/material-design-icons';
const GLYPH_MAP = require.resolve(`${PACKAGE}/glyphmaps/MaterialDesignIcons.json`);

/** Cuts the icon font and its name table down to the names that appear in the source. */
export function iconSubset({source, output}) {
  let used = {};
  return {
    name: 'icon-subset',
    enforce: 'pre',
    async buildStart() {
      const glyphs = require(GLYPH_MAP);
      const files = (await readdir(source, {recursive: true})).filter(file => /\.tsx?$/.test(file));
      const texts = await Promise.all(files.map(file => readFile(join(source, file), 'utf8')));
      const words = texts.join('\n').match(/(?<=['"])[a-z0-9-]+(?=['"])/g);
      used = Object.fromEntries(
        words.filter(word => Object.hasOwn(glyphs, word)).map(word => [word, glyphs[word]]),
      );
      const font = await readFile(require.resolve(`${PACKAGE}/fonts/MaterialDesignIcons.ttf`));
      await mkdir(output, {recursive: true});
      const subset = await subsetFont(font, String.fromCodePoint(...Object.values(used)), {
        targetFormat: 'woff2',
      });
      await writeFile(join(output, 'icons.woff2'), subset);
    },
    load: id => (id.endsWith('glyphmaps/MaterialDesignIcons.json') ? JSON.stringify(used) : null),
  };
}
