import type {OrderLine, Terms} from '@pos/core';
import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import {newId} from '../utils/newId';

/** The order being typed. Its ids exist from the start, so a double tap repeats one operation. */
export interface Cart {
  orderId: string;
  saleId: string;
  outletId: string | null;
  terms: Partial<Terms>;
  lines: OrderLine[];
}

const emptyCart = (outletId: string | null): Cart => ({
  orderId: newId(),
  saleId: newId(),
  outletId,
  terms: {},
  lines: [],
});

export const cartSlice = createSlice({
  name: 'cart',
  initialState: () => emptyCart(null),
  reducers: create => ({
    cartStarted: create.preparedReducer(
      (outletId: string) => ({payload: emptyCart(outletId)}),
      (_state, {payload}) => payload,
    ),
    lineAdded: create.reducer((state, {payload: line}: PayloadAction<OrderLine>) => {
      const same = state.lines.find(
        ({variantId, unitPrice}) => variantId === line.variantId && unitPrice === line.unitPrice,
      );
      if (same) same.qtyMilli += line.qtyMilli;
      else state.lines.push(line);
    }),
    lineChanged: create.reducer(
      (state, {payload}: PayloadAction<Partial<OrderLine> & {id: string}>) => {
        state.lines = state.lines
          .map(line => (line.id === payload.id ? {...line, ...payload} : line))
          .filter(line => line.qtyMilli > 0);
      },
    ),
    termsChosen: create.reducer((state, {payload}: PayloadAction<Partial<Terms>>) => {
      Object.assign(state.terms, payload);
    }),
  }),
});

export const {cartStarted, lineAdded, lineChanged, termsChosen} = cartSlice.actions;
