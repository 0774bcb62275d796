import {appendFileSync} from 'node:fs';
import {join} from 'node:path';
import AxeBuilder from '@axe-core/playwright';
import type {Page} from '@playwright/test';

const SIZES = {390: 844, 820: 1180, 1280: 800};

/**
 * With SCREENSHOTS set to a folder, saves the screen at each of WIDTHS (390 and 1280 by default),
 * and lists its serious accessibility findings in axe.txt there.
 */
export async function look(page: Page, name: string): Promise<void> {
  const {SCREENSHOTS: folder, WIDTHS = '390,1280'} = process.env;
  const original = page.viewportSize();
  if (!folder || !original) return;
  for (const width of WIDTHS.split(',').map(Number) as (keyof typeof SIZES)[]) {
    await page.setViewportSize({width, height: SIZES[width]});
    await page.waitForTimeout(400);
    await page.screenshot({path: join(folder, `${name}-${width}.png`)});
  }
  await page.setViewportSize(original);
  await page.waitForTimeout(400);
  const {violations} = await new AxeBuilder({page}).analyze();
  for (const {id, impact, nodes} of violations) {
    if (impact === 'serious' || impact === 'critical')
      appendFileSync(join(folder, 'axe.txt'), `${name}: ${id}: ${nodes[0]?.html.slice(0, 200)}\n`);
  }
}
