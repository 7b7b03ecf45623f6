import {
  CodedError,
  groupFormatOf,
  isNewerFormat,
  rememberLeaving,
  timetableSchema,
} from '@weekly-timetable/core';
import pLimit from 'p-limit';
import { billing } from '../../util/billing';
import { asUser } from '../account/asUser';
import { accountChanged, accountLoaded, selectUid, timetableShown } from '../account/slice';
import { purchaseVerified, selectPurchasedHere } from '../entitlement';
import { applyGroup } from './applyGroup';
import {
  deleteMember,
  deleteMembership,
  deleteTimetable,
  postRegenerate,
  postTimetable,
} from './calls';
import { selectGroup, selectIsOwner } from './selectors';

/**
 * Makes a call that resolves to the user's group or to null, and applies that. One runs at a time,
 * or an answer from before a group was made could arrive after it and undo it.
 */
const groupCall = (call) => (dispatch, getState, services) => {
  services.groupCalls ??= pLimit(1);
  return services.groupCalls(async () => {
    const before = getState().account;
    await dispatch(applyGroup(await dispatch(call), before));
  });
};

const verifyPurchase = () => async (dispatch, getState) => {
  const receipt = await billing.getReceipt();
  const verdict = await dispatch(asUser('post', '/entitlement/verify', { receipt }));
  if (verdict.purchased) dispatch(purchaseVerified(verdict.purchaseId, selectUid(getState())));
};

async function fetchAccount(dispatch, getState, services) {
  let account;
  await dispatch(
    groupCall(async () => {
      services.waitingAccountLoad = null;
      account = await dispatch(asUser('get', '/auth/account'));
      dispatch(accountLoaded(account));
      if (account.purchased) dispatch(purchaseVerified(account.purchaseId, account.uid));
      return account.group;
    }),
  );
  if (!account.purchased && selectPurchasedHere(getState())) await dispatch(verifyPurchase());
}

/** Joins a load that has not started, or on a hanging network they would pile up before the user's call. */
const loadAccount = () => (dispatch, getState, services) =>
  (services.waitingAccountLoad ??= dispatch(fetchAccount));

/** Learns the purchase, the photo count and the group. A failure waits for the next occasion. */
export const refreshAccount = () => async (dispatch, getState) => {
  if (!selectUid(getState())) return;
  await dispatch(loadAccount()).catch(({ code = 'unknown' }) =>
    dispatch(accountChanged({ loadError: code })),
  );
};

/** Makes a call after which the user is in no group. */
export const callAndLeaveGroup = (call) => groupCall((dispatch) => dispatch(call).then(() => null));

/** The schema's fields alone, since a timetable has others that are for this device only. */
function forServer(timetable, { account }) {
  if (isNewerFormat(groupFormatOf(timetable), account.serverFormat)) {
    throw new CodedError('olderServer');
  }
  return timetableSchema.parse(timetable);
}

export const createGroup = (name, timetable) => async (dispatch, getState) => {
  await dispatch(loadAccount());
  // An earlier try made it, and the reply was lost.
  if (selectIsOwner(getState())) return;
  const body = { name, timetable: forServer(timetable, getState()) };
  await dispatch(groupCall(asUser('post', '/groups', body)));
};

export const joinGroup = (inviteCode) => groupCall(asUser('post', '/groups/join', { inviteCode }));
export const regenerateInvite = (group) => groupCall(postRegenerate(group));
export const removeMember = (group, uid) => groupCall(deleteMember(group, uid));
export const withdrawTimetable = (group, id) => groupCall(deleteTimetable(group, id));

export const shareTimetable = (timetable) => async (dispatch, getState) => {
  const state = getState();
  await dispatch(groupCall(postTimetable(selectGroup(state), forServer(timetable, state))));
};

export const showHiddenTimetable = (id) => (dispatch) => {
  dispatch(timetableShown(id));
  return dispatch(loadAccount());
};

export const leaveGroup = (group) => async (dispatch, getState) => {
  const uid = selectUid(getState());
  await dispatch(callAndLeaveGroup(deleteMembership(group, uid)));
  dispatch(accountChanged({ ended: rememberLeaving(getState().account.ended, group, uid) }));
};
