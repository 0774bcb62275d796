import {createSlice} from '@reduxjs/toolkit';

export const printingSlice = createSlice({name: 'printing', initialState: {}, reducers: {}});
