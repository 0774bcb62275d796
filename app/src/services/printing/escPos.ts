import ReceiptPrinterEncoder from '@point-of-sale/receipt-printer-encoder';
import {printerLines} from '@pos/core';
import type {Printout} from '../../platform/bluetooth';

const TEAR_OFF_LINES = 4;

export function encodeEscPos({slip, columns, openDrawer}: Printout): Uint8Array {
  const encoder = new ReceiptPrinterEncoder({columns, newline: '\n'});
  encoder.initialize().codepage('cp437');
  if (openDrawer) encoder.pulse();
  for (const {text, weight} of printerLines(slip, columns)) {
    encoder
      .bold(weight !== undefined)
      .height(weight === 'large' ? 2 : 1)
      .line(text);
  }
  encoder.bold(false).height(1).newline(TEAR_OFF_LINES);
  // 58 mm printers have no cutter.
  if (columns > 32) encoder.cut('partial');
  return encoder.encode();
}
