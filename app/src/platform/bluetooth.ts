import type {PaperColumns, Slip} from '@pos/core';

export interface Printer {
  name: string;
  address: string;
}

export interface Printout {
  slip: Slip;
  columns: PaperColumns;
  openDrawer: boolean;
}

/** Both reject with a `Refusal` that says what to do. */
export interface BluetoothPrinters {
  paired(): Promise<Printer[]>;
  print(address: string, printout: Printout): Promise<void>;
}

/** Only Android reaches ordinary receipt printers: iOS allows none without Apple's certification. */
export const bluetoothPrinters: BluetoothPrinters | null = null;
