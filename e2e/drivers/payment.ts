import {expect, type Page} from '@playwright/test';
import {look} from '../support/look';
import {button, fill, radio, sheet, textbox} from './controls';

export type TenderName = 'Cash' | 'Card' | 'Transfer' | 'Static QRIS' | 'Dynamic QRIS' | 'Points';

export const chooseTender = (page: Page, name: TenderName) => radio(page, name).click();

export async function payCash(page: Page, tendered: string): Promise<void> {
  await textbox(page, 'Tendered').fill(tendered);
  await button(page, 'Confirm payment').click();
}

/** Without `figure`, pays all that the tender can. For points the figure is a number of points. */
export async function payBy(
  page: Page,
  tender: Exclude<TenderName, 'Cash' | 'Dynamic QRIS'>,
  figure?: string,
): Promise<void> {
  await chooseTender(page, tender);
  if (figure) await textbox(page, tender === 'Points' ? 'Points' : 'Amount').fill(figure);
  await button(page, tender === 'Static QRIS' ? 'Payment received' : 'Confirm payment').click();
}

export const dynamicCode = (page: Page) => page.getByRole('img', {name: 'QRIS code for this bill'});

export async function showDynamicCode(page: Page): Promise<void> {
  await chooseTender(page, 'Dynamic QRIS');
  await button(page, 'Show QRIS code').click();
  await expect(dynamicCode(page)).toBeVisible();
}

async function applySplit(page: Page, by: string): Promise<void> {
  await look(page, `split-${by}`);
  await button(sheet(page), 'Split').click();
  await expect(page.getByRole('dialog')).toHaveCount(0);
}

/** Moves one unit of each named item to bill 2, and leaves bill 1 on show. */
export async function splitByLine(page: Page, secondBill: string[]): Promise<void> {
  await button(page, 'Split bill').click();
  await radio(sheet(page), 'By item').click();
  for (const name of secondBill) await button(sheet(page), `More: ${name}`).click();
  await applySplit(page, 'by-line');
}

export async function splitEqually(page: Page, parts: number): Promise<void> {
  await button(page, 'Split bill').click();
  await radio(sheet(page), 'Split equally').click();
  for (let count = 2; count < parts; count++) await button(sheet(page), 'More: Bills').click();
  await applySplit(page, 'equally');
}

/** Goes on from a bill that was just paid. */
export const nextBill = (page: Page) => button(page, 'Next bill').click();

/** On a wide screen, where the bill's details are in view. */
export async function handBackPayments(page: Page): Promise<void> {
  await button(page, 'Hand back payments').click();
  await button(sheet(page), 'Hand back').click();
}

/** On the Static QRIS settings screen of a business with one outlet. */
export async function uploadQris(page: Page, buffer: Buffer): Promise<void> {
  const choosing = page.waitForEvent('filechooser');
  await button(page, /^(Upload QRIS image|Replace)/).click();
  await (await choosing).setFiles({name: 'qris.png', mimeType: 'image/png', buffer});
}

/** On the Dynamic QRIS settings screen. */
export async function connectAcquirer(page: Page, values: Record<string, string>): Promise<void> {
  await fill(sheet(page), values);
  await button(sheet(page), 'Check and connect').click();
}
