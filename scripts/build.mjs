// Builds the server and the web app into dist/.
import {readdir, readFile, rm, writeFile} from 'node:fs/promises';
import {join} from 'node:path';
import {promisify} from 'node:util';
import {brotliCompress, constants, gzip} from 'node:zlib';
import {build as buildServer} from 'esbuild';
import {build as buildWeb} from 'vite';
import {fromRoot} from './shell.mjs';

const {dependencies} = JSON.parse(await readFile(fromRoot('package.json'), 'utf8'));
const sources = await readdir(fromRoot('server/src'), {recursive: true});

await rm(fromRoot('dist'), {recursive: true, force: true});
await buildServer({
  // A worker thread needs a file of its own, which lands beside cli.js.
  entryPoints: ['cli.ts', ...sources.filter(file => file.endsWith('.worker.ts'))].map(file =>
    fromRoot('server/src', file),
  ),
  entryNames: '[name]',
  outdir: fromRoot('dist/server'),
  bundle: true,
  platform: 'node',
  format: 'esm',
  target: 'node20',
  external: Object.keys(dependencies),
  banner: {
    js: "import {createRequire as requireFrom} from 'node:module'; const require = requireFrom(import.meta.url);",
  },
});

await buildWeb({configFile: fromRoot('app/vite.config.mjs'), logLevel: 'warn'});

const web = fromRoot('dist/web');
const compressible = (await readdir(web, {recursive: true})).filter(file =>
  /\.(js|css|wasm)$/.test(file),
);
await Promise.all(
  compressible.map(async file => {
    const bytes = await readFile(join(web, file));
    await writeFile(join(web, `${file}.gz`), await promisify(gzip)(bytes, {level: 9}));
    await writeFile(
      join(web, `${file}.br`),
      await promisify(brotliCompress)(bytes, {params: {[constants.BROTLI_PARAM_QUALITY]: 10}}),
    );
  }),
);
