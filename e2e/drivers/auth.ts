import {expect, type Page} from '@playwright/test';
import {PASSWORD} from '../../tests/support/accounts';
import {button, fill, sheet, textbox} from './controls';
import {badge, useLightTheme} from './shell';

export async function enterCredentials(page: Page, email: string): Promise<void> {
  await page.goto('/');
  await fill(page, {'E-mail': email, Password: PASSWORD});
  await button(page, 'Sign in').click();
}

/** Signs in someone who has one till to choose from. THEME=light is for screenshots. */
export async function signIn(page: Page, email: string): Promise<void> {
  await enterCredentials(page, email);
  await expect(badge(page)).toHaveText('Online');
  if (process.env.THEME === 'light') await useLightTheme(page);
}

export async function createAccount(page: Page, name: string, email: string): Promise<void> {
  await button(page, 'New here? Create an account').click();
  await fill(page, {'Your name': name, 'E-mail': email, Password: PASSWORD});
  await button(page, 'Create account').click();
}

export async function createBusiness(page: Page, name: string, outletName: string): Promise<void> {
  await fill(page, {'Business name': name, 'Outlet name': outletName});
  await button(page, 'Create business').click();
}

/** Presses one of the buttons at the foot of the drawer. */
async function accountAction(page: Page, name: string): Promise<void> {
  await expect(badge(page)).toBeVisible();
  if (await button(page, 'Menu').isVisible()) await button(page, 'Menu').click();
  await button(page, name).click();
}

export async function signOut(page: Page): Promise<void> {
  await accountAction(page, 'Sign out');
  await button(sheet(page), 'Sign out').click();
}

export const typePin = (page: Page, pin: string) => textbox(page, 'PIN').pressSequentially(pin);

/** `newPin` is for someone who has none on this device yet. */
export async function lockTill(page: Page, newPin?: string): Promise<void> {
  await accountAction(page, 'Switch user');
  for (const step of newPin ? ['Choose a PIN', 'Type it again'] : []) {
    await expect(page.getByRole('heading', {name: step})).toBeVisible();
    await typePin(page, newPin ?? '');
  }
  await expect(page.getByRole('heading', {name: 'Who is at the till?'})).toBeVisible();
}

export async function unlockAs(page: Page, name: string, pin: string): Promise<void> {
  await page.getByRole('button', {name}).click();
  await typePin(page, pin);
  await expect(badge(page)).toBeVisible();
}

/** Signs in from a locked till. */
export async function addPerson(page: Page, email: string): Promise<void> {
  await button(page, 'Someone else').click();
  await fill(page, {'E-mail': email, Password: PASSWORD});
  await button(page, 'Sign in').click();
}
