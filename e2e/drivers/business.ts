import {expect, type Page} from '@playwright/test';
import {button, fill, sheet} from './controls';
import {openSetting} from './shell';

export const card = (page: Page, name: string) => page.getByRole('group', {name, exact: true});

export async function saveSheet(page: Page): Promise<void> {
  await button(sheet(page), 'Save').click();
  await expect(page.getByRole('dialog')).toHaveCount(0);
}

export async function startOutlet(page: Page, name: string, model: string): Promise<void> {
  await openSetting(page, 'Outlets');
  await button(page, 'Add outlet').click();
  await fill(sheet(page), {'Outlet name': name});
  await sheet(page).getByRole('combobox', {name: 'Start from'}).selectOption({label: model});
}

export async function startInvite(page: Page, email: string, outlet: string): Promise<void> {
  await openSetting(page, 'Staff');
  await button(page, 'Invite staff').click();
  await fill(sheet(page), {'E-mail': email});
  await sheet(page).getByRole('checkbox', {name: outlet}).click();
}

export const issuedLink = (page: Page) => page.getByTestId('access-link').innerText();
export const issuedCode = (page: Page) => page.getByTestId('access-code').innerText();

export async function editStaff(page: Page, name: string): Promise<void> {
  await openSetting(page, 'Staff');
  await button(page, new RegExp(`^${name}`)).click();
}

export const chooseTill = (page: Page, outlet: string) =>
  button(page, new RegExp(`^${outlet}`)).click();

export const expectAtTill = (page: Page, outlet: string, person: string) =>
  expect(page.getByRole('navigation').getByText(`${outlet} · ${person}`)).toBeAttached();
