import {expect, type Page} from '@playwright/test';
import {PASSWORD} from '../../tests/support/accounts';
import {button, fill} from './controls';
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
