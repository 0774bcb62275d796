import type {Page} from '@playwright/test';
import {button} from './controls';

export const addItem = (page: Page, name: string) =>
  page.getByRole('button', {name}).first().click();

export const goToPayment = (page: Page) => button(page, /^Pay\b/).click();

/** Dismisses the sale that was just completed. */
export const startNextSale = (page: Page) => button(page, 'Close').click();
