import { STAT_EVENTS } from '@weekly-timetable/core';
import { getAppStore } from '.';
import { http } from '../util/http/client';
import { afterLaunch, finishLaunch } from '../util/launch';
import { groupLoaded } from './account/slice';
import { unlock } from './entitlement';
import { readPhoto } from './photo';
import { settingsChanged } from './settings';
import { commitEdit, freshTimetable } from './timetables';

jest.mock('../util/http/postPhoto', () => ({ postPhoto: async () => ({ rows: [], used: 1 }) }));

test('each listed name is sent alone, failures are dropped, and opting out stops it', async () => {
  const post = jest.spyOn(http, 'post');
  const store = await getAppStore();
  expect(post).not.toHaveBeenCalled();
  finishLaunch();
  await new Promise(afterLaunch);
  const timetable = freshTimetable({ name: 'Private' });
  const rename = (name) => commitEdit({ changes: { [timetable.id]: { fields: { name } } } });
  store.dispatch(commitEdit({ create: [timetable] }));
  store.dispatch(rename('Secret'));
  await store.dispatch(readPhoto({}));
  await store.dispatch(unlock('purchase'));
  store.dispatch(groupLoaded({ id: 'kims', name: 'The Kims', members: [] }));
  store.dispatch(settingsChanged({ analyticsOptOut: true }));
  store.dispatch(rename('Unseen'));
  await store.saved();
  store.close();
  expect(post.mock.calls).toEqual(STAT_EVENTS.map((event) => ['/stats', { event }]));
});
