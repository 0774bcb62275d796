import type {PaperColumns} from '@pos/core';
import {createSlice, type PayloadAction} from '@reduxjs/toolkit';

/** What to print, by id. It is laid out when it prints, so the queue holds no personal data. */
export type Printable =
  | {kind: 'sale'; saleId: string; copy: boolean; bill?: number}
  | {kind: 'refund'; saleId: string; refundId: string; copy: boolean}
  | {kind: 'shift'; shiftId: string}
  | {kind: 'bill'; orderId: string; bill?: number}
  | {kind: 'kitchen'; orderId: string; saleId?: string; lines: {id: string; qtyMilli: number}[]};

export interface PrintJob {
  id: string;
  businessId: string;
  at: number;
  what: Printable;
  /** The code of the error that stopped it last time. */
  fault: string | null;
}

export interface PrinterSettings {
  printer: {name: string; address: string} | null;
  columns: PaperColumns;
  autoPrint: boolean;
  kitchenSlips: boolean;
  opensDrawer: boolean;
}

export interface Printing extends PrinterSettings {
  jobs: PrintJob[];
  /** The latest sales and refunds whose original was sent to print. Any further one is a copy. */
  issuedIds: string[];
  /** The last sale that was handled on completion, so that nothing prints by itself twice. */
  lastSoldId: string | null;
}

const MOST_JOBS = 100;
const MOST_ISSUED = 20;

const initialState: Printing = {
  printer: null,
  columns: 32,
  autoPrint: false,
  kitchenSlips: false,
  opensDrawer: false,
  jobs: [],
  issuedIds: [],
  lastSoldId: null,
};

export const printingSlice = createSlice({
  name: 'printing',
  initialState,
  reducers: {
    printerSettingsChanged: (state, {payload}: PayloadAction<Partial<PrinterSettings>>) => ({
      ...state,
      ...payload,
    }),
    printQueued(state, {payload}: PayloadAction<PrintJob>) {
      state.jobs = [...state.jobs, payload].slice(-MOST_JOBS);
    },
    printFailed(state, {payload}: PayloadAction<Pick<PrintJob, 'id' | 'fault'>>) {
      const job = state.jobs.find(({id}) => id === payload.id);
      if (job) job.fault = payload.fault;
    },
    printEnded(state, {payload: jobId}: PayloadAction<string>) {
      state.jobs = state.jobs.filter(({id}) => id !== jobId);
    },
    originalIssued(state, {payload: id}: PayloadAction<string>) {
      state.issuedIds = [...state.issuedIds, id].slice(-MOST_ISSUED);
    },
    saleHandled(state, {payload: saleId}: PayloadAction<string>) {
      state.lastSoldId = saleId;
    },
  },
});

export const {
  printerSettingsChanged,
  printQueued,
  printFailed,
  printEnded,
  originalIssued,
  saleHandled,
} = printingSlice.actions;
