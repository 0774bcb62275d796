import type {StockItem} from '@pos/core';
import {createSlice, type PayloadAction} from '@reduxjs/toolkit';

/** A line as it is typed. A purchase's costs are not here, because drafts are stored. */
export interface DraftLine extends StockItem {
  quantity: string;
  /** When the quantity was last changed. */
  at: number;
  /** For an adjustment. */
  adds: boolean;
  reason: string;
}

export interface StockDraft {
  /** The id that its operation will have. */
  id: string;
  note: string;
  toOutletId: string | null;
  lines: DraftLine[];
}

const initialState: {drafts: Partial<Record<string, StockDraft>>} = {drafts: {}};

/** Unsaved stock forms, by outlet and kind, so that an hour's counting survives a restart. */
export const stockDraftsSlice = createSlice({
  name: 'stockDrafts',
  initialState,
  reducers: {
    stockDraftChanged({drafts}, {payload}: PayloadAction<{key: string; draft: StockDraft}>) {
      drafts[payload.key] = payload.draft;
    },
    stockDraftEnded({drafts}, {payload: key}: PayloadAction<string>) {
      delete drafts[key];
    },
  },
});

export const {stockDraftChanged, stockDraftEnded} = stockDraftsSlice.actions;
