import type {Contact, OrderLine, Terms} from '@pos/core';
import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import {newId} from '../utils/newId';

export type ContactDetails = Pick<Contact, 'name' | 'phone' | 'address'>;
export type LineChange = Partial<Pick<OrderLine, 'qtyMilli' | 'unitPrice' | 'note'>>;

/** What has been typed since the order was last saved. */
export interface Edits {
  terms: Partial<Terms>;
  contact: ContactDetails | null;
  add: OrderLine[];
  /** By the id of a saved line. */
  change: Record<string, LineChange>;
  remove: string[];
}

/** The order on the till. Its ids exist from the start, so a double tap repeats one operation. */
export interface Cart extends Edits {
  orderId: string;
  saleId: string;
  /** The id of the operation that saves these edits. Every further edit renews it. */
  editId: string;
  outletId: string | null;
  /** The table that the order takes when it is first saved. */
  tableId: string | null;
}

const NO_EDITS: Edits = {terms: {}, contact: null, add: [], change: {}, remove: []};

type Start = Pick<Cart, 'outletId'> & Partial<Cart>;

export const newCart = (start: Start): Cart => ({
  ...NO_EDITS,
  orderId: newId(),
  saleId: newId(),
  editId: newId(),
  tableId: null,
  ...start,
});

export const cartSlice = createSlice({
  name: 'cart',
  initialState: () => newCart({outletId: null}),
  reducers: create => ({
    cartStarted: create.preparedReducer(
      (start: Start) => ({payload: newCart(start)}),
      (_cart, {payload}) => payload,
    ),
    /** Replaces the cart of that sale, and never the one after it. */
    cartEnded: create.preparedReducer(
      (saleId: string, next: Start) => ({payload: {saleId, next: newCart(next)}}),
      (cart, {payload}) => (cart.saleId === payload.saleId ? payload.next : cart),
    ),
    cartEdited: create.preparedReducer(
      (edits: Partial<Edits>) => ({payload: {...edits, editId: newId()}}),
      (cart, {payload}) => void Object.assign(cart, payload),
    ),
    /** Edits typed during the save stay. Those that it stored are harmless to lay on again. */
    cartSaved: create.reducer((cart, {payload: editId}: PayloadAction<string>) => {
      if (cart.editId === editId) Object.assign(cart, NO_EDITS);
    }),
  }),
});

export const {cartEdited, cartEnded, cartSaved, cartStarted} = cartSlice.actions;
