import {expect, type Page} from '@playwright/test';
import {button, fill, sheet, textbox} from './controls';

export const cartOf = (page: Page) => page.getByRole('region', {name: 'Cart'});
export const cartLine = (page: Page, name: string) =>
  cartOf(page).getByRole('group', {name, exact: true});
export const searchBox = (page: Page) => textbox(page, 'Search or scan');
export const productTile = (page: Page, name: string) =>
  page.getByTestId('product-grid').getByRole('button', {name});

export const addItem = (page: Page, name: string) => productTile(page, name).first().click();

/** Picks a variant, a level or an item from the sheet that is open. */
export const choose = (page: Page, name: string) =>
  sheet(page).getByRole('button', {name}).first().click();

/** Opens the cart on a phone. */
export const reviewCart = (page: Page) => button(page, /^Cart \(/).click();

export const goToPayment = (page: Page) => button(page, 'Pay').click();

export async function payExactCash(page: Page): Promise<void> {
  await button(page, 'Exact cash').click();
  await expect(page.getByRole('group', {name: 'Change', exact: true})).toBeVisible();
}

/** Dismisses the sale that was just completed. */
export const startNextSale = (page: Page) => button(page, 'Close').click();

export const saveOrder = (page: Page) => button(page, 'Save').click();

export async function reopenOrder(page: Page, shown: string): Promise<void> {
  await button(page, /^Open orders/).click();
  await choose(page, shown);
}

export async function chooseLevel(page: Page, name: string): Promise<void> {
  await button(page, /^Price level/).click();
  await choose(page, name);
}

export async function choosePromotion(page: Page, name: string): Promise<void> {
  await button(page, /^Discount/).click();
  await choose(page, name);
}

export async function enterVoucher(page: Page, code: string): Promise<void> {
  await button(page, /^Discount/).click();
  await fill(sheet(page), {'Voucher code': code});
  await button(sheet(page), 'Apply voucher').click();
}

async function searchMember(page: Page, typed: string): Promise<void> {
  await button(cartOf(page), /^Member/).click();
  await fill(sheet(page), {'Phone number or name': typed});
}

export async function chooseMember(page: Page, phone: string, name: string): Promise<void> {
  await searchMember(page, phone);
  await choose(page, name);
}

export async function enrolMember(page: Page, name: string, phone: string): Promise<void> {
  await searchMember(page, phone);
  await button(sheet(page), 'Enrol member').click();
  await fill(sheet(page), {Name: name});
  await button(sheet(page), 'Save').click();
  await expect(button(page, `Member: ${name}`)).toBeVisible();
}

/** Types as a keyboard scanner does. Each key carries its time, so a slow machine changes nothing. */
export async function scan(page: Page, code: string, gapMs = 10): Promise<void> {
  const session = await page.context().newCDPSession(page);
  const keys = [...code, 'Enter'];
  const start = Date.now();
  for (const [index, key] of keys.entries()) {
    const event = {key, timestamp: (start + index * gapMs) / 1000};
    const typed = key === 'Enter' ? {text: '\r', windowsVirtualKeyCode: 13} : {text: key};
    await session.send('Input.dispatchKeyEvent', {type: 'keyDown', ...event, ...typed});
    await session.send('Input.dispatchKeyEvent', {type: 'keyUp', ...event});
  }
  await session.detach();
}
