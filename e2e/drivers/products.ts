import {expect, type Page} from '@playwright/test';
import {button, fill, sheet} from './controls';
import {openView} from './shell';

export async function addProduct(page: Page, name: string, retailPrice: string): Promise<void> {
  await openView(page, 'Products');
  await button(page, 'Add product').click();
  await fill(sheet(page), {Name: name, 'Retail price': retailPrice});
  await button(sheet(page), 'Save').click();
  await expect(page.getByRole('dialog')).toHaveCount(0);
}
