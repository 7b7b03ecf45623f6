import { createAction, createSlice } from '@reduxjs/toolkit';
import * as z from 'zod';

const person = z.object({ uid: z.string(), username: z.string() });

const schema = z.object({
  user: person.nullable().default(null),
  /** The account's family group, as last fetched. */
  group: z
    .looseObject({ id: z.string(), name: z.string(), members: z.array(person) })
    .nullable()
    .default(null),
  /** An opened invite. It is stored, so that a restart during sign-in does not lose it. */
  invite: z.object({ inviteCode: z.string(), name: z.string() }).nullable().default(null),
});

/** The reply of `GET /auth/account`. Other slices take their part of it. */
export const accountLoaded = createAction('account/loaded');

const slice = createSlice({
  name: 'account',
  initialState: { ...schema.parse({}), hasExpired: false, isLive: false },
  reducers: {
    signedIn: (account, { payload: user }) => ({
      ...account,
      user,
      group: null,
      hasExpired: false,
    }),
    signedOut: (account, { payload }) => ({ ...account, user: null, group: null, ...payload }),
    groupLoaded: (account, { payload }) => void (account.group = payload),
    inviteHeld: (account, { payload }) => void (account.invite = payload),
    connectionChanged: (account, { payload }) => void (account.isLive = payload),
  },
  extraReducers: (builder) =>
    builder.addCase(accountLoaded, (account, { payload: { uid, username } }) => {
      account.user = { uid, username };
    }),
});

export const { signedIn, signedOut, groupLoaded, inviteHeld, connectionChanged } = slice.actions;
export const selectAccount = slice.selectSlice;
export const selectUid = (state) => state.account.user?.uid;

export default { slice, stored: { schema } };
