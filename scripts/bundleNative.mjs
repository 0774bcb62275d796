// Makes the release bundles in build/native, and compiles each as Hermes would on the device.
import {mkdirSync} from 'node:fs';
import {fromRoot, step} from './shell.mjs';

const HERMESC = {
  linux: 'linux64-bin/hermesc',
  darwin: 'osx-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};
const hermesc = fromRoot('node_modules/hermes-compiler/hermesc', HERMESC[process.platform]);
const named = process.argv.slice(2);

// One at a time, because NativeWind clears its cache at each start.
for (const platform of named.length > 0 ? named : ['android', 'ios', 'windows']) {
  const folder = fromRoot('build/native', platform);
  const bundle = `${folder}/index.bundle`;
  mkdirSync(folder, {recursive: true});
  const options = [
    '--platform',
    platform,
    '--dev',
    'false',
    '--entry-file',
    'index.js',
    '--bundle-output',
    bundle,
    '--assets-dest',
    folder,
  ];
  step(
    `Bundling for ${platform}`,
    process.execPath,
    [fromRoot('node_modules/react-native/cli.js'), 'bundle', ...options],
    {cwd: fromRoot('app')},
  );
  step(`Compiling the ${platform} bundle`, hermesc, [
    '-emit-binary',
    '-w',
    '-out',
    `${folder}/index.hbc`,
    bundle,
  ]);
}
