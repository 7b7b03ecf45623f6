import { createSlice } from '@reduxjs/toolkit';
import * as z from 'zod';
import { billing } from '../util/billing';

const schema = z.object({
  purchased: z.boolean().default(false),
  purchaseId: z.string().nullable().default(null),
  verifiedAt: z.string().nullable().default(null),
});

const slice = createSlice({
  name: 'entitlement',
  initialState: schema.parse({}),
  reducers: {
    unlocked: (entitlement, { payload }) => ({ ...entitlement, ...payload, purchased: true }),
    purchaseVerified: {
      prepare: (purchaseId) => ({ payload: { purchaseId, verifiedAt: new Date().toISOString() } }),
      reducer: (_, { payload }) => ({ ...payload, purchased: true }),
    },
  },
});

export const { purchaseVerified } = slice.actions;
export const selectPurchased = (state) => state.entitlement.purchased;

/** `how` is 'purchase' or 'restore'. Resolves to whether it unlocked; a failure changes nothing. */
export const unlock = (how) => async (dispatch) => {
  const purchase = await billing[how]();
  if (purchase) dispatch(slice.actions.unlocked({ purchaseId: purchase.purchaseId }));
  return Boolean(purchase);
};

export default { slice, stored: { schema } };
