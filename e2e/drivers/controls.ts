import {expect, type Locator, type Page} from '@playwright/test';

type Scope = Page | Locator;

export const button = (scope: Scope, name: string | RegExp) =>
  scope.getByRole('button', {name, exact: true});
export const textbox = (scope: Scope, name: string) =>
  scope.getByRole('textbox', {name, exact: true});
export const radio = (scope: Scope, name: string) => scope.getByRole('radio', {name, exact: true});
export const sheet = (page: Page) => page.getByRole('dialog').last();
/** Screens that were visited stay in the page, hidden from this. */
export const text = (scope: Scope, shown: string | RegExp) =>
  scope.getByText(shown, {exact: true}).and(scope.locator(':visible:not([aria-hidden="true"] *)'));

export async function fill(scope: Scope, values: Record<string, string>): Promise<void> {
  for (const [name, value] of Object.entries(values)) await textbox(scope, name).fill(value);
}

export async function expectFigures(scope: Scope, figures: Record<string, string>): Promise<void> {
  for (const [name, value] of Object.entries(figures)) {
    await expect(scope.getByRole('group', {name, exact: true}).last()).toHaveText(name + value);
  }
}

export const expectNotice = (page: Page, message: string | RegExp) =>
  expect(page.getByRole('alert').filter({hasText: message}).first()).toBeVisible();
