import { LIMITS, pick } from '@weekly-timetable/core';
import { newId } from '../../util/newId';
import settings, { selectSettings, settingsChanged } from '../settings';
import { selectFriendFor, selectFriendNamed, selectFriends } from './friends';
import { slice } from './slice';

const { friendKept, friendRemoved } = slice.actions;

const PREFERENCES = ['language', 'firstDay', 'theme', 'analyticsOptOut'];

export const selectBackupExtras = (state) => ({
  friends: selectFriends(state),
  preferences: pick(selectSettings(state), PREFERENCES),
});

/** The friends of a backup's draft that this device lacks, as far as there is room. */
export const selectFriendsToRestore = (state, { friends = [] }) =>
  friends
    .filter(
      ({ name, timetable }) =>
        !selectFriendNamed(state, name) && !selectFriendFor(state, timetable),
    )
    .slice(0, Math.max(0, LIMITS.friends - selectFriends(state).length));

/** A choice that was made on this device stands, and a value from a later release is passed over. */
function preferencesToRestore(state, { preferences = {} }) {
  const usual = settings.slice.getInitialState();
  return PREFERENCES.filter(
    (name) =>
      name in preferences &&
      selectSettings(state)[name] === usual[name] &&
      settings.stored.schema.safeParse(pick(preferences, [name])).success,
  );
}

/** Takes the rest of a backup's `draft`, and returns the actions that undo that. */
export const restoreBackupExtras =
  (draft, { withPreferences }) =>
  (dispatch, getState) => {
    const before = getState();
    const friends = selectFriendsToRestore(before, draft).map((each) => ({ ...each, id: newId() }));
    const names = withPreferences ? preferencesToRestore(before, draft) : [];
    for (const friend of friends) dispatch(friendKept(friend));
    if (names.length) dispatch(settingsChanged(pick(draft.preferences, names)));
    return [
      ...friends.map(({ id }) => friendRemoved(id)),
      ...names.map((name) => settingsChanged(pick(selectSettings(before), [name]))),
    ];
  };
