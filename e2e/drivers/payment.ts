import type {Page} from '@playwright/test';
import {button, textbox} from './controls';

export async function payCash(page: Page, tendered: string): Promise<void> {
  await textbox(page, 'Tendered').fill(tendered);
  await button(page, 'Confirm payment').click();
}
