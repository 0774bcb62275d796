import {expect, type Page} from '@playwright/test';
import {button, fill, sheet, textbox} from './controls';
import {openView} from './shell';

export async function openShift(page: Page, float: string): Promise<void> {
  await openView(page, 'Shift');
  await textbox(page, 'Opening float').fill(float);
  await button(page, 'Open shift').click();
  await expect(button(page, 'Close shift')).toBeVisible();
}

export async function moveCash(
  page: Page,
  direction: 'Cash in' | 'Cash out',
  amount: string,
  reason: string,
): Promise<void> {
  await openView(page, 'Shift');
  await button(page, direction).click();
  await fill(sheet(page), {Amount: amount, Reason: reason});
  await button(sheet(page), 'Save').click();
  await expect(page.getByRole('dialog')).toHaveCount(0);
}

/** Leaves the closing report open. */
export async function closeShift(page: Page, counted: string): Promise<void> {
  await openView(page, 'Shift');
  await button(page, 'Close shift').click();
  await textbox(page, 'Counted cash').fill(counted);
  await button(sheet(page), 'Close shift').click();
  await expect(page.getByRole('dialog', {name: 'Shift report'})).toBeVisible();
}
