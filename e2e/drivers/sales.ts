import {expect, type Page} from '@playwright/test';
import {button, fill, sheet, textbox} from './controls';
import {openView} from './shell';

export const receiptOf = (page: Page) => page.getByRole('dialog', {name: 'Receipt'});

/** Opens the newest sale of today with this total, or with this in its number. */
export async function findSale(page: Page, search: string): Promise<void> {
  await openView(page, 'Sales');
  await textbox(page, 'Receipt number or amount').fill(search);
  await button(page, /\d\d\.\d\d WIB/)
    .first()
    .click();
  await expect(receiptOf(page).getByTestId('paper')).toBeVisible();
}

export async function closeSheet(page: Page): Promise<void> {
  await button(sheet(page), 'Close').click();
  await expect(page.getByRole('dialog')).toHaveCount(0);
}

/** Fills in the refund form of the open receipt. */
export async function startRefund(page: Page, quantities: Record<string, string>, reason: string) {
  await button(receiptOf(page), 'Refund').click();
  const form = page.getByRole('dialog', {name: 'Refund'});
  for (const [name, Qty] of Object.entries(quantities))
    await fill(form.getByRole('group', {name, exact: true}), {Qty});
  await fill(form, {Reason: reason});
  return form;
}

/** Stands in for the browser's print dialog. Call it before the page prints. */
export async function attachPrinter(page: Page) {
  const pages: string[] = [];
  await page.exposeFunction('pagePrinted', (text: string) => pages.push(text));
  await page.evaluate(() =>
    document.addEventListener(
      'load',
      ({target}) => {
        const frame = target instanceof HTMLIFrameElement ? target.contentWindow : null;
        if (!frame) return;
        frame.print = () => {
          if (document.body.dataset.printer === 'jammed') throw new Error('Paper jam');
          Reflect.get(window, 'pagePrinted')(frame.document.body.innerText);
        };
      },
      true,
    ),
  );
  return {
    pages,
    set: (state: 'jammed' | 'ready') =>
      page.evaluate(state => void (document.body.dataset.printer = state), state),
  };
}
