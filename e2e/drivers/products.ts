import {expect, type Page} from '@playwright/test';
import {button, fill, sheet} from './controls';
import {openView} from './shell';

interface ProductDetails {
  /** Other text fields of the form by label, such as `Wholesale price` or `Barcode`. */
  fields?: Record<string, string>;
  /** Extra price by name. They follow the form's own first variant, Regular. */
  variants?: Record<string, string>;
  /** A new category's name. */
  category?: string;
  tracked?: boolean;
}

export const productCard = (page: Page, name: string) =>
  page.getByRole('button').filter({has: page.getByText(name, {exact: true})});

export async function saveProduct(page: Page): Promise<void> {
  await button(sheet(page), 'Save').click();
  await expect(page.getByRole('dialog')).toHaveCount(0);
}

export async function addProduct(
  page: Page,
  name: string,
  retailPrice: string,
  {fields, variants = {}, category, tracked}: ProductDetails = {},
): Promise<void> {
  await openView(page, 'Products');
  await button(page, 'Add product').click();
  const form = sheet(page);
  await fill(form, {Name: name, 'Retail price': retailPrice});
  if (category) {
    await form.getByRole('combobox', {name: 'Category'}).selectOption({label: 'New category…'});
    await fill(form, {'Category name': category});
  }
  if (tracked) await form.getByRole('switch', {name: 'Track stock'}).click();
  for (const [index, [variant, extra]] of Object.entries(variants).entries()) {
    await button(form, 'Add variant').click();
    await fill(form, {
      [`Variant ${index + 2} name`]: variant,
      [`Variant ${index + 2} extra price`]: extra,
    });
  }
  await fill(form, fields ?? {});
  await saveProduct(page);
}

export async function chooseInCatalogueMenu(page: Page, entry: string): Promise<void> {
  await openView(page, 'Products');
  await button(page, 'More actions').click();
  await button(sheet(page), entry).click();
}

export async function addPriceLevel(page: Page, name: string): Promise<void> {
  await chooseInCatalogueMenu(page, 'Price levels');
  await button(sheet(page), 'Add price level').click();
  await fill(sheet(page), {Name: name});
  await button(sheet(page), 'Save').click();
  await expect(button(sheet(page), `Rename ${name}`)).toBeVisible();
  await button(sheet(page), 'Close').click();
}

/** Chooses a file in the open import sheet. */
export async function chooseCatalogueFile(page: Page, name: string, csv: string): Promise<void> {
  const chooser = page.waitForEvent('filechooser');
  await button(sheet(page), /^Choose a CSV file$|\.csv$/).click();
  await (await chooser).setFiles({name, mimeType: 'text/csv', buffer: Buffer.from(csv)});
}
