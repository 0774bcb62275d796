import {readFileSync} from 'node:fs';
import {expect, type Page} from '@playwright/test';
import {button, radio, sheet} from './controls';

export async function chooseReport(page: Page, name: string): Promise<void> {
  await button(page, /^Report: /).click();
  await radio(sheet(page), name).click();
}

export async function chooseDates(page: Page, from: string, to: string): Promise<void> {
  await button(page, 'Pick dates').click();
  await sheet(page).getByLabel('First day').fill(from);
  await sheet(page).getByLabel('Last day').fill(to);
  await button(sheet(page), 'Show report').click();
}

export const stat = (page: Page, name: string) => page.getByRole('group', {name, exact: true});
export const figuresOf = (page: Page, label: string) => stat(page, `Figures of ${label}`);

export async function expectRows(page: Page, labels: string[]): Promise<void> {
  const rows = page.getByRole('group', {name: /^Figures of /});
  await expect
    .poll(() => rows.evaluateAll(all => all.map(row => row.getAttribute('aria-label'))))
    .toEqual(['Total', ...labels].map(label => `Figures of ${label}`));
}

export async function download(page: Page, buttonName: string) {
  const [file] = await Promise.all([
    page.waitForEvent('download'),
    button(page, buttonName).click(),
  ]);
  return {name: file.suggestedFilename(), bytes: readFileSync(await file.path())};
}
