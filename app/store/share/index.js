import { openDraft } from '../draft';
import { refreshFriend } from './friends';
import { slice, storedSchema } from './slice';

export const { friendKept, friendRemoved, comparedChanged, scopeChanged } = slice.actions;
export * from './backup';
export * from './friends';
export * from './update';

/** Makes a timetable from a code the draft for Import preview. */
export const openReceived = (received) => (dispatch) => {
  dispatch(refreshFriend(received));
  dispatch(openDraft({ source: 'qr', timetables: [received] }));
};

export default { slice, stored: { schema: storedSchema } };
