import {expect, type Page} from '@playwright/test';
import {button, fill, sheet} from './controls';

export const pick = (guest: Page, name: string) => button(guest, `Add ${name}`).click();

export async function fillCheckout(guest: Page, details: Record<string, string>): Promise<void> {
  await button(guest, /^View cart/).click();
  await fill(sheet(guest), details);
}

export const placeOrder = (guest: Page) => button(guest, 'Place order').click();

export const expectStatus = (guest: Page, status: string | RegExp) =>
  expect(guest.getByRole('status')).toHaveText(status);

export const ticket = (seller: Page) => seller.getByTestId('ticket');
