import { createSlice } from '@reduxjs/toolkit';

const slice = createSlice({ name: 'draft', initialState: {}, reducers: {} });

export default { slice };

export const openDraft = () => () => {};
