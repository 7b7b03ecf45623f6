import { CodedError, followGroup, groupFormatOf, isNewerFormat } from '@weekly-timetable/core';
import pLimit from 'p-limit';
import { billing } from '../../util/billing';
import { i18n } from '../../util/i18n';
import { newId } from '../../util/newId';
import { asUser } from '../account/asUser';
import { accountLoaded, groupLoaded, selectUid } from '../account/slice';
import { purchaseVerified, selectPurchased } from '../entitlement';
import { timetableReplaced } from '../reminders/slice';
import { settingsChanged } from '../settings';
import { selectTimetable, timetablesSynced } from '../timetables';
import { toastShown } from '../toast';
import { selectGroup, selectSharedTimetable } from './selectors';

/** One at a time, or an answer from before a group was made could arrive after it and undo it. */
const inTurn = (task) => (dispatch, getState, services) => {
  services.groupCalls ??= pLimit(1);
  return services.groupCalls(() => task(dispatch, getState));
};

/** Brings the device in line with the group that the server says the user is in, or with none. */
const applyGroup = (group) => async (dispatch, getState) => {
  const lacksTimetable = group && !selectSharedTimetable(getState(), group);
  const snapshot =
    lacksTimetable && (await dispatch(asUser('get', `/groups/${group.id}/timetable`)));
  const state = getState();
  const membership = { uid: selectUid(state), group, snapshot };
  const { timetables, copies, copyIds } = followGroup(state.timetables, membership, {
    newId,
    now: new Date(),
    overrides: state.reminders.overrides,
  });
  if (snapshot || copies.length) {
    const activeId = state.settings.activeTimetableId;
    dispatch(timetablesSynced({ timetables, copyIds, activate: copyIds[activeId] }));
  }
  for (const { original, copy } of copies) {
    // If another tab made the copy, it has moved the reminder settings too.
    if (!selectTimetable(state, copy.id)) dispatch(timetableReplaced({ original, copy }));
  }
  dispatch(groupLoaded(group));
  if (copies.length) {
    const { name } = copies[0].original;
    dispatch(toastShown({ message: i18n.t('family.copyKept', { name }) }));
  }
};

const verifyPurchase = () => async (dispatch) => {
  const receipt = await billing.getReceipt();
  const verdict = await dispatch(asUser('post', '/entitlement/verify', { receipt }));
  if (verdict.purchased) dispatch(purchaseVerified(verdict.purchaseId));
};

/** Learns the purchase, the photo count and the group. A failure waits for the next occasion. */
export const refreshAccount = () => (dispatch, getState) =>
  dispatch(
    inTurn(async () => {
      const account = await dispatch(asUser('get', '/auth/account'));
      dispatch(accountLoaded(account));
      if (account.purchased) dispatch(purchaseVerified(account.purchaseId));
      await dispatch(applyGroup(account.group));
      if (!account.purchased && selectPurchased(getState())) await dispatch(verifyPurchase());
    }),
  ).catch(() => {});

/** Makes a call that answers with the group. */
const groupCall = (call) => inTurn(async (dispatch) => dispatch(applyGroup(await dispatch(call))));

/** Makes a call after which the user is in no group. */
export const callAndLeaveGroup = (call) =>
  inTurn(async (dispatch) => {
    await dispatch(call);
    await dispatch(applyGroup(null));
  });

export const showSharedTimetable = () => (dispatch, getState) =>
  dispatch(settingsChanged({ activeTimetableId: selectGroup(getState()).timetableId }));

export const createGroup = (name, timetable) => async (dispatch, getState) => {
  await dispatch(verifyPurchase());
  await dispatch(refreshAccount());
  if (isNewerFormat(groupFormatOf(timetable), getState().account.serverFormat)) {
    throw new CodedError('olderServer');
  }
  await dispatch(groupCall(asUser('post', '/groups', { name, timetable })));
};

export const joinGroup = (inviteCode) => groupCall(asUser('post', '/groups/join', { inviteCode }));

export const regenerateInvite = ({ id }) =>
  groupCall(asUser('post', `/groups/${id}/regenerate`, {}));

export const removeMember = ({ id }, uid) =>
  groupCall(asUser('delete', `/groups/${id}/members/${uid}`));

/** For the owner, this deletes the group. */
export const leaveGroup =
  ({ id, ownerUid }) =>
  (dispatch, getState) => {
    const uid = selectUid(getState());
    const path = uid === ownerUid ? `/groups/${id}` : `/groups/${id}/members/${uid}`;
    return dispatch(callAndLeaveGroup(asUser('delete', path)));
  };
