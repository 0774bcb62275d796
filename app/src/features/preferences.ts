import type {Language} from '@pos/core';
import {createSlice, type PayloadAction} from '@reduxjs/toolkit';

interface Preferences {
  dark: boolean;
  /** Null follows the device. */
  language: Language | null;
}

const initialState: Preferences = {dark: true, language: null};

export const preferencesSlice = createSlice({
  name: 'preferences',
  initialState,
  reducers: {
    preferenceChanged: (state, {payload}: PayloadAction<Partial<Preferences>>) => ({
      ...state,
      ...payload,
    }),
  },
});

export const {preferenceChanged} = preferencesSlice.actions;
