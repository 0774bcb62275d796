import {mentionsErased, withoutPersonalText, type Erasure} from '@pos/core';
import {createAction, createSlice, type PayloadAction, type UnknownAction} from '@reduxjs/toolkit';
import {cartSlice, type Cart} from './cart';
import type {Printing} from './printing';
import type {stockDraftsSlice} from './stockDrafts';

/** A business whose data is on this device. It is remembered after everyone has signed out. */
export interface Holding {
  businessId: string;
  /** The only server whose word can wipe it. */
  serverUrl: string;
  deviceId: string;
  outletIds: string[];
  personIds: string[];
}

/** Slices are changed, never purged: redux-persist would write a purged one back at the next change. */
export const businessWiped = createAction<Holding>('businessWiped');
export const customersErased = createAction<Erasure[]>('customersErased');

const union = (some: string[] = [], more: string[]) => [...new Set([...some, ...more])];

export const holdingsSlice = createSlice({
  name: 'holdings',
  initialState: {byBusiness: {} as Record<string, Holding>},
  reducers: {
    businessHeld({byBusiness}, {payload}: PayloadAction<Holding>) {
      const known = byBusiness[payload.businessId];
      byBusiness[payload.businessId] = {
        ...payload,
        outletIds: union(known?.outletIds, payload.outletIds),
        personIds: union(known?.personIds, payload.personIds),
      };
    },
    businessReleased({byBusiness}, {payload: businessId}: PayloadAction<string>) {
      delete byBusiness[businessId];
    },
  },
});

export const {businessHeld, businessReleased} = holdingsSlice.actions;

/** Takes out of a slice what an action says must go. */
export type Forget<State> = (state: State, action: UnknownAction) => State;

export const forgetInCart: Forget<Cart> = (cart, action) => {
  if (businessWiped.match(action) && action.payload.outletIds.includes(cart.outletId ?? '')) {
    return cartSlice.getInitialState();
  }
  const isTheirs = customersErased.match(action) && mentionsErased(action.payload)(cart);
  return isTheirs ? withoutPersonalText(cart) : cart;
};

export const forgetPrintJobs: Forget<Printing> = (printing, action) => {
  if (!businessWiped.match(action)) return printing;
  const jobs = printing.jobs.filter(job => job.businessId !== action.payload.businessId);
  return {...printing, jobs};
};

export const forgetStockDrafts: Forget<ReturnType<typeof stockDraftsSlice.getInitialState>> = (
  state,
  action,
) => {
  if (!businessWiped.match(action)) return state;
  const isTheirs = (key: string) => action.payload.outletIds.some(id => key.includes(id));
  const drafts = Object.entries(state.drafts).filter(([key]) => !isTheirs(key));
  return {...state, drafts: Object.fromEntries(drafts)};
};
