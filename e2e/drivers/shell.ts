import {expect, type Page} from '@playwright/test';
import {button} from './controls';

export const badge = (page: Page) => page.getByRole('button').and(page.getByTestId('sync-badge'));

export async function openView(page: Page, name: string): Promise<void> {
  await expect(badge(page)).toBeVisible();
  const link = page.getByRole('navigation').getByRole('link', {name, exact: true});
  if (!(await link.isVisible())) await button(page, 'Menu').click();
  await link.click();
}

/** Opens one of the views that are listed in Settings. */
export async function openSetting(page: Page, name: string): Promise<void> {
  await openView(page, 'Settings');
  await button(page, name).click();
}

export async function useLightTheme(page: Page): Promise<void> {
  await openView(page, 'Settings');
  await page.getByRole('switch', {name: 'Dark mode'}).click();
  await openView(page, 'Home');
}

/** Waits until the app is stored for use with no network, then cuts the network. */
export async function goOffline(page: Page): Promise<void> {
  await expect(badge(page)).toHaveText('Online');
  await page.waitForFunction(() => navigator.serviceWorker.controller !== null);
  await page.context().setOffline(true);
}

export async function goOnline(page: Page): Promise<void> {
  await page.context().setOffline(false);
  await expect(badge(page)).toHaveText('Online');
}
