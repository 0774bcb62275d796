import {expect, type Page} from '@playwright/test';
import {button, fill, radio, textbox} from './controls';
import {openView} from './shell';

const SAVE_LABELS = {
  Purchase: 'Save purchase',
  'Stock take': 'Save stock take',
  Transfer: 'Save transfer',
  Adjustment: 'Save adjustment',
};
type Form = keyof typeof SAVE_LABELS;

export const stockRow = (page: Page, item: string) =>
  page.getByRole('button').filter({has: page.getByText(item, {exact: true})});

export const formLine = (page: Page, item: string) =>
  page.getByRole('group', {name: item, exact: true});

export async function openStockForm(page: Page, form: Form): Promise<void> {
  await openView(page, 'Stock');
  await radio(page, form).click();
}

export async function addLine(page: Page, item: string, fields: Record<string, string>) {
  await textbox(page, 'Scan or search to add').fill(item);
  await stockRow(page, item).click();
  await fill(formLine(page, item), fields);
}

export async function saveStockForm(page: Page, form: Form): Promise<void> {
  await button(page, SAVE_LABELS[form]).click();
  await expect(radio(page, 'Levels')).toBeChecked();
}
