import {
  FORMATS,
  NEWEST_FORMAT,
  endedAgain,
  followGroup,
  groupFormatOf,
  isNewerFormat,
  omit,
  rememberEnded,
  withTimetableList,
} from '@weekly-timetable/core';
import { i18n } from '../../util/i18n';
import { accountChanged, groupLoaded, selectUid } from '../account/slice';
import { selectActiveTimetable } from '../timetables';
import { toastShown } from '../toast';
import {
  deleteMember,
  deleteMembership,
  deleteTimetable,
  getTimetable,
  postRegenerate,
} from './calls';
import { copyContext, storeDetached } from './copies';
import { selectSharedTimetables } from './selectors';

/** Ends again what a restored server has brought back, and gives the group as it then is. */
const mendRestore = (received, before) => async (dispatch) => {
  const { uid } = before.user;
  const again = endedAgain(before.ended, before.group, received, uid);
  if (again.leaves) return dispatch(deleteMembership(received, uid)).then(() => null);
  const calls = [
    ...again.members.map((member) => deleteMember(received, member.uid)),
    ...(again.renewsInvite ? [postRegenerate(received)] : []),
    ...again.timetables.map(({ id }) => deleteTimetable(received, id)),
  ];
  let group = received;
  for (const call of calls) group = withTimetableList(await dispatch(call));
  return group;
};

const fetchMissing = (group) => (dispatch, getState) => {
  const state = getState();
  const present = selectSharedTimetables(state, group).map(({ id }) => id);
  const missing = group.timetables.filter(
    ({ id, format }) =>
      !present.includes(id) &&
      !(id in state.account.hidden) &&
      !isNewerFormat(format, NEWEST_FORMAT),
  );
  return Promise.all(missing.map(({ id }) => dispatch(getTimetable(group, id))));
};

/** Such as the "My timetable" of a new device, which would sit beside the family's of that name. */
const isEmptyNamesake = (timetable, snapshots) =>
  !timetable.sync &&
  timetable.events.length === 0 &&
  timetable.updatedAt === timetable.createdAt &&
  groupFormatOf(timetable) === FORMATS[0] &&
  snapshots.some(({ id, name }) => name === timetable.name && id !== timetable.id);

/**
 * Brings the device in line with the group that the server says the user is in, or with none.
 * `before` is the account as it was when the call was made, so the reply is never older than it.
 */
export const applyGroup = (reply, before) => async (dispatch, getState) => {
  const group = reply && (await dispatch(mendRestore(withTimetableList(reply), before)));
  const snapshots = group ? await dispatch(fetchMissing(group)) : [];
  const state = getState();
  const uid = selectUid(state);
  const kept = state.timetables.filter((timetable) => !isEmptyNamesake(timetable, snapshots));
  const { shareChoices } = state.account;
  const arriving = snapshots.map((each) =>
    shareChoices[each.id] ? { ...each, shareChoices: shareChoices[each.id] } : each,
  );
  const result = followGroup(kept, { uid, group, snapshots: arriving }, copyContext(state));
  const isFirstSight = before.group?.id !== group?.id;
  const showsNothing = !selectActiveTimetable(state)?.events.length;
  if (snapshots.length || result.copies.length) {
    dispatch(storeDetached(result, isFirstSight && showsNothing ? snapshots[0]?.id : undefined));
  }
  if (snapshots.length) {
    dispatch(
      accountChanged({
        shareChoices: omit(
          shareChoices,
          snapshots.map(({ id }) => id),
        ),
      }),
    );
  }
  dispatch(groupLoaded(group ?? null));

  if (group?.ownerUid === uid) {
    dispatch(accountChanged({ ended: rememberEnded(state.account.ended, before.group, group) }));
  } else if (!isFirstSight) {
    const added = snapshots.find(
      ({ id }) => !before.group.timetables.some((each) => each.id === id),
    );
    if (added) dispatch(toastShown({ message: i18n.t('family.nowShared', { name: added.name }) }));
  }
};
