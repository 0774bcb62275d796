import {expect, type Page} from '@playwright/test';
import {button, textbox} from './controls';
import {openView} from './shell';

export async function openShift(page: Page, float: string): Promise<void> {
  await openView(page, 'Shift');
  await textbox(page, 'Opening float').fill(float);
  await button(page, 'Open shift').click();
  await expect(button(page, 'Close shift')).toBeVisible();
}

export async function closeShift(page: Page, counted: string): Promise<void> {
  await openView(page, 'Shift');
  await textbox(page, 'Counted cash').fill(counted);
  await button(page, 'Close shift').click();
}
