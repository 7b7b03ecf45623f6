import { createAction, createSlice } from '@reduxjs/toolkit';
import { FORMATS, exportedTimetableSchema, withTimetableList } from '@weekly-timetable/core';
import * as z from 'zod';

const person = z.looseObject({ uid: z.string(), username: z.string() });

const schema = z.object({
  user: person.nullable().default(null),
  /** The account's family group, as last fetched. */
  group: z
    .looseObject({ id: z.string(), name: z.string(), members: z.array(person) })
    .nullable()
    .default(null)
    .transform(withTimetableList),
  /** False from sign-in until the group has been fetched. */
  isGroupKnown: z.boolean().default(true),
  /** The names, by id, of shared timetables that the member keeps off this device. */
  hidden: z.record(z.string(), z.string()).default({}),
  /** By id, what was left out of the codes of shared timetables that have left this device. */
  shareChoices: z.record(z.string(), exportedTimetableSchema.shape.shareChoices).default({}),
  /** What a restored server must not bring back: see core/sync/ended.js. */
  ended: z.array(z.string()).default([]),
  /** The newest format that the server can hold. */
  serverFormat: z.string().default(FORMATS[0]),
  /** A recovery code has been made, and the user has not said that they saved it. */
  needsRecoveryCode: z.boolean().default(false),
  /** An opened invite. It is stored, so that a restart during sign-in does not lose it. */
  invite: z.object({ inviteCode: z.string(), name: z.string() }).nullable().default(null),
});

/** The reply of `GET /auth/account`. Other slices take their part of it. */
export const accountLoaded = createAction('account/loaded');

const slice = createSlice({
  name: 'account',
  initialState: {
    ...schema.parse({}),
    hasExpired: false,
    /** Whether the server is connected and answering. Null until it has been tried. */
    isLive: null,
    /** The code of the error with which the account was last not fetched. */
    loadError: null,
  },
  reducers: {
    signedIn: (account, { payload: user }) => ({
      ...account,
      user,
      group: null,
      isGroupKnown: false,
      hasExpired: false,
      loadError: null,
    }),
    signedOut: (account, { payload }) => ({
      ...account,
      user: null,
      group: null,
      needsRecoveryCode: false,
      ...payload,
    }),
    groupLoaded(account, { payload }) {
      account.group = withTimetableList(payload);
      account.isGroupKnown = true;
      account.loadError = null;
      for (const id of Object.keys(account.hidden)) {
        if (!account.group?.timetables.some((shared) => shared.id === id))
          delete account.hidden[id];
      }
    },
    timetableHidden: (account, { payload: { id, name } }) => void (account.hidden[id] = name),
    timetableShown: (account, { payload: id }) => void delete account.hidden[id],
    inviteHeld: (account, { payload }) => void (account.invite = payload),
    accountChanged: (account, { payload }) => void Object.assign(account, payload),
  },
  extraReducers: (builder) =>
    builder.addCase(accountLoaded, (account, { payload: { uid, username, format } }) => {
      account.user = { uid, username };
      account.serverFormat = format ?? FORMATS[0];
    }),
});

export const {
  signedIn,
  signedOut,
  groupLoaded,
  timetableHidden,
  timetableShown,
  inviteHeld,
  accountChanged,
} = slice.actions;
export const selectAccount = slice.selectSlice;
export const selectUid = (state) => state.account.user?.uid;

export default { slice, stored: { schema } };
