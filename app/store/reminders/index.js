import { createSlice } from '@reduxjs/toolkit';

const slice = createSlice({ name: 'reminders', initialState: {}, reducers: {} });

export default { slice };
