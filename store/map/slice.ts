import { createSlice } from '@reduxjs/toolkit';

export const mapSlice = createSlice({ name: 'map', initialState: {}, reducers: {} });
