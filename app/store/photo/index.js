import { createSlice } from '@reduxjs/toolkit';

const slice = createSlice({ name: 'photo', initialState: {}, reducers: {} });

export default { slice };
