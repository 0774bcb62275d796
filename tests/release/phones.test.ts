import {execFile} from 'node:child_process';
import {existsSync, mkdtempSync, readdirSync, readFileSync, rmSync} from 'node:fs';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import {promisify} from 'node:util';
import {expect, onTestFinished, test} from 'vitest';
import {fromRoot} from '../../scripts/shell.mjs';
import {startTestServer} from '../support/testServer';

const inApp = (script: string, args: string[], env: NodeJS.ProcessEnv = {}) =>
  promisify(execFile)(process.execPath, [fromRoot('node_modules', script), ...args], {
    cwd: fromRoot('app'),
    env: {...process.env, ...env},
    maxBuffer: 100_000_000,
  });

test('autolinking finds the native libraries, and leaves Firebase out without its files', async () => {
  const {stdout} = await inApp('react-native/cli.js', ['config']);
  const {project, dependencies} = JSON.parse(stdout) as {
    project: {android: {packageName: string}};
    dependencies: Record<string, {platforms: Record<string, object | null>}>;
  };
  const linkedOn = (name: string) =>
    ['android', 'ios'].filter(platform => dependencies[name]?.platforms[platform]);

  expect(project.android.packageName).toBe('id.multioutletpos');
  for (const name of [
    '@react-native-async-storage/async-storage',
    'react-native-camera-kit',
    'react-native-keychain',
    'react-native-screens',
    'react-native-svg',
  ]) {
    expect(linkedOn(name), name).toEqual(['android', 'ios']);
  }
  expect(linkedOn('react-native-bluetooth-classic')).toEqual(['android']);
  expect(linkedOn('@react-native-firebase/crashlytics').includes('android')).toBe(
    existsSync(fromRoot('app/android/app/google-services.json')),
  );
});

test('the paths in the Gradle files exist', () => {
  const inSettings = [
    ...readFileSync(fromRoot('app/android/settings.gradle'), 'utf8').matchAll(
      /includeBuild\(["'](.+?)["']/g,
    ),
  ];
  const inBuild = [
    ...readFileSync(fromRoot('app/android/app/build.gradle'), 'utf8').matchAll(
      /file\("\$packages\/(.+?)"/g,
    ),
  ];
  const paths = [
    ...inSettings.map(([, path]) => fromRoot('app/android', path)),
    ...inBuild.map(([, path]) => fromRoot('node_modules', path)),
  ];
  expect(paths.filter(path => existsSync(path))).toHaveLength(5);
});

test.each(['android', 'ios'])('codegen reads every linked library for %s', async platform => {
  const output = mkdtempSync(join(tmpdir(), 'pos-codegen-'));
  onTestFinished(() => rmSync(output, {recursive: true}));
  await inApp('react-native/cli.js', ['codegen', '--platform', platform, '--outputPath', output]);
  expect(readdirSync(output, {recursive: true}).join('\n')).toMatch(/rnscreens|RNSScreen/i);
});

test('a cash sale is rung up under the Android and iOS presets, and reaches the server', async () => {
  const {url, services} = await startTestServer();
  await inApp('jest/bin/jest.js', ['--runInBand', '--silent', '--forceExit'], {
    POS_TEST_SERVER: url,
    NODE_ENV: 'test',
  });
  const sales = await services.db
    .selectFrom('records')
    .select('body')
    .where('kind', '=', 'sale')
    .execute();
  expect(sales.map(({body}) => JSON.parse(body ?? '') as object)).toMatchObject([
    {total: 22_000},
    {total: 22_000},
  ]);
});
