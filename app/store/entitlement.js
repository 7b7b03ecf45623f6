import { createSlice } from '@reduxjs/toolkit';
import * as z from 'zod';
import { billing } from '../util/billing';
import { accountLoaded, signedIn, signedOut } from './account/slice';

const schema = z.object({
  purchased: z.boolean().default(false),
  purchaseId: z.string().nullable().default(null),
  verifiedAt: z.string().nullable().default(null),
  /** The account that the purchase came from, and leaves with. Null if it was made on this device. */
  accountUid: z.string().nullable().default(null),
});

const NONE = schema.parse({});

const slice = createSlice({
  name: 'entitlement',
  initialState: NONE,
  reducers: {
    unlocked: (_, { payload }) => ({ ...NONE, ...payload, purchased: true }),
    purchaseVerified: {
      prepare: (purchaseId, uid) => ({
        payload: { purchaseId, uid, verifiedAt: new Date().toISOString() },
      }),
      reducer: (entitlement, { payload: { uid, ...verified } }) => ({
        ...verified,
        purchased: true,
        accountUid: isDevicePurchase(entitlement) ? null : uid,
      }),
    },
  },
  extraReducers(builder) {
    const dropIf =
      (isOver) =>
      (entitlement, { payload }) =>
        entitlement.accountUid && isOver(payload, entitlement) ? NONE : entitlement;
    builder
      .addCase(
        signedOut,
        dropIf((payload) => !payload?.hasExpired),
      )
      .addCase(
        signedIn,
        dropIf(({ uid }, { accountUid }) => uid !== accountUid),
      )
      .addCase(
        accountLoaded,
        dropIf(({ purchased }) => !purchased),
      );
  },
});

const isDevicePurchase = ({ purchased, purchaseId, accountUid }) =>
  purchased && !accountUid && billing.honours(purchaseId);

export const { purchaseVerified } = slice.actions;

/** Only such a purchase has a receipt here, and may be given to an account. */
export const selectPurchasedHere = (state) => isDevicePurchase(state.entitlement);
export const selectPurchased = (state) =>
  Boolean(state.entitlement.accountUid) || selectPurchasedHere(state);

/** `how` is 'purchase' or 'restore'. Resolves to whether it unlocked; a failure changes nothing. */
export const unlock = (how) => async (dispatch) => {
  const purchase = await billing[how]();
  if (purchase) dispatch(slice.actions.unlocked({ purchaseId: purchase.purchaseId }));
  return Boolean(purchase);
};

export default { slice, stored: { schema } };
