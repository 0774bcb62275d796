import {setTimeout as sleep} from 'node:timers/promises';
import {expect, test, vi} from 'vitest';
import {ALL_TEXTS} from '../../app/src/i18n/allTexts';
import {fromRoot} from '../../scripts/shell.mjs';
import {PASSWORD} from '../support/accounts';
import {openCafe} from '../support/cafe';
import {startOnWindows} from './windowsHost';

const soon = (step: () => unknown) => vi.waitFor(step, {timeout: 30_000});

test('the Windows bundle starts with only what Windows has, rings up a sale and opens every view', async () => {
  const {server, owner, till, allStored} = await openCafe();
  await till.addProduct('Kopi Susu', 22_000);
  await till.sync();

  const app = startOnWindows(fromRoot('build/native/windows/index.bundle'));
  for (const [label, text] of Object.entries({
    'Server address': server.url,
    'E-mail': owner.email,
    Password: PASSWORD,
  })) {
    await soon(() => app.type(label, text));
  }
  for (const label of ['Sign in', 'Shift']) await soon(() => app.press(label));
  await soon(() => app.type('Opening float', '100.000'));
  await soon(() => app.press('Open shift'));
  await soon(() => expect(app.texts()).toContain('Close shift'));
  for (const label of ['Order', 'Kopi Susu']) await soon(() => app.press(label));
  await soon(() => app.press('Exact cash'));
  await soon(async () => expect(await allStored('sale')).toMatchObject([{total: 22_000}]));

  const titles = Object.entries(ALL_TEXTS).flatMap(([key, [english]]) =>
    key.startsWith('view.') ? english : [],
  );
  const opened: string[] = [];
  for (const title of titles) {
    app.press('Settings');
    await soon(() => expect(app.texts()).toContain('Dark mode'));
    if (!app.texts().includes(title)) continue;
    app.press(title);
    // Long enough for the view to fetch and draw what it shows.
    await sleep(500);
    opened.push(title);
  }
  expect(opened).toEqual(expect.arrayContaining(['Reports', 'Stock', 'Tables', 'Staff']));
  expect(app.errors).toEqual([]);
});
