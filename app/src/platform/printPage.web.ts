import {htmlPage} from '@pos/core';
import type {PrintedPage} from './printPage';

/** Opens the browser's print dialog on a hidden frame. */
export async function printPage({name, html}: PrintedPage): Promise<void> {
  const frame = Object.assign(document.createElement('iframe'), {srcdoc: htmlPage(name, html)});
  frame.style.cssText = 'position:fixed;width:0;height:0;border:0;visibility:hidden';
  await new Promise(loaded => {
    frame.onload = loaded;
    document.body.append(frame);
  });
  // Phones return from print() before they have read the page.
  setTimeout(() => frame.remove(), 60_000);
  frame.contentWindow?.print();
}
