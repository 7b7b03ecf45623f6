import { CodedError, LIMITS, copyToShare, omit, subjectKey } from '@weekly-timetable/core';
import { i18n } from '../../util/i18n';
import { newId } from '../../util/newId';
import { toastShown } from '../toast';
import { slice } from './slice';

const { friendKept, comparedChanged } = slice.actions;

export const selectFriends = (state) => state.share.friends;
export const selectCompared = (state) => state.share.compared;
export const selectScope = (state) => state.share.scope;

/** The friend whose timetable `received` is a version of. */
export const selectFriendFor = (state, { share }) =>
  share?.key && selectFriends(state).find(({ timetable }) => timetable.share?.key === share.key);

export const selectFriendNamed = (state, name) =>
  selectFriends(state).find((friend) => subjectKey(friend.name) === subjectKey(name));

/** Comparing needs no notes, and a file's own id is no share key. */
const forComparing = (received) => copyToShare(omit(received, ['id', 'shareChoices']));

/** Adds a friend, or replaces the week of the one who has this name. Returns their id. */
export const keepFriend = (name, received) => (dispatch, getState) => {
  const namesake = selectFriendNamed(getState(), name);
  if (!namesake && selectFriends(getState()).length >= LIMITS.friends) {
    throw new CodedError('tooManyFriends', { limit: LIMITS.friends });
  }
  const id = namesake?.id ?? newId();
  dispatch(friendKept({ id, name, timetable: forComparing(received) }));
  dispatch(comparedChanged({ [id]: true }));
  return id;
};

/**
 * Brings the `friend` that `received` belongs to, if any, up to date, which can lose nothing of the
 * user's. The `outcome` is 'updated', 'same' or 'older'.
 */
export const refreshFriend = (received) => (dispatch, getState) => {
  const friend = selectFriendFor(getState(), received);
  if (!friend) return {};
  if (received.share.at < friend.timetable.share.at) return { friend, outcome: 'older' };
  dispatch(friendKept({ ...friend, timetable: forComparing(received) }));
  if (received.share.at === friend.timetable.share.at) return { friend, outcome: 'same' };
  dispatch(toastShown({ message: i18n.t('share.friends.updated', { name: friend.name }) }));
  return { friend, outcome: 'updated' };
};
