import {randomUUID} from 'node:crypto';
import {expect, type Page} from '@playwright/test';
import type {TestTill} from '../../tests/support/testTill';
import {button, fill, sheet} from './controls';
import {openView} from './shell';

export const table = (page: Page, label: string) => page.getByTestId(`table-${label}`);

/** Sets a table up without the screen, and returns its id and code. */
export async function seedTable(till: TestTill, label: string) {
  const [id, code] = [randomUUID(), randomUUID()];
  await till.do('table.save', {id, changes: {label, code}});
  return {id, code};
}

export async function addTables(page: Page, count: number): Promise<void> {
  await openView(page, 'Tables');
  await button(page, 'Set up tables').click();
  await button(page, 'Add tables').click();
  await fill(sheet(page), {'How many': String(count)});
  await button(sheet(page), 'Save').click();
  await expect(button(page, new RegExp(`Table ${count}`))).toBeVisible();
  await button(page, 'Back').click();
}

export async function openTable(page: Page, label: string): Promise<void> {
  await openView(page, 'Tables');
  await table(page, label).getByRole('button').first().click();
}

export async function chooseTableAction(
  page: Page,
  label: string,
  action: string,
  by: 'menu' | 'long press' = 'menu',
): Promise<void> {
  await openView(page, 'Tables');
  if (by === 'menu') await button(page, `Actions for table ${label}`).click();
  else await table(page, label).getByRole('button').first().click({delay: 1500});
  await button(page, action).click();
}

export const pickTable = (page: Page, label: string) =>
  button(sheet(page), new RegExp(`Table ${label}\\b`)).click();
