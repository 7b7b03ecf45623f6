import { createAction, createSlice } from '@reduxjs/toolkit';
import { FORMATS } from '@weekly-timetable/core';
import * as z from 'zod';

const person = z.looseObject({ uid: z.string(), username: z.string() });

/** Release 0.1.1 and its server list no timetables, and have one. */
const withTimetables = (group) =>
  group && { timetables: [{ id: group.timetableId, format: FORMATS[0] }], ...group };

const schema = z.object({
  user: person.nullable().default(null),
  /** The account's family group, as last fetched. */
  group: z
    .looseObject({ id: z.string(), name: z.string(), members: z.array(person) })
    .nullable()
    .default(null)
    .transform(withTimetables),
  /** The newest format that the server can hold. */
  serverFormat: z.string().default(FORMATS[0]),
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
    groupLoaded: (account, { payload }) => void (account.group = withTimetables(payload)),
    inviteHeld: (account, { payload }) => void (account.invite = payload),
    connectionChanged: (account, { payload }) => void (account.isLive = payload),
  },
  extraReducers: (builder) =>
    builder.addCase(accountLoaded, (account, { payload: { uid, username, format } }) => {
      account.serverFormat = format ?? FORMATS[0];
      account.user = { uid, username };
    }),
});

export const { signedIn, signedOut, groupLoaded, inviteHeld, connectionChanged } = slice.actions;
export const selectAccount = slice.selectSlice;
export const selectUid = (state) => state.account.user?.uid;

export default { slice, stored: { schema } };
