import AsyncStorage from '@react-native-async-storage/async-storage';
import storedV1 from '../../../fixtures/drafts/v1.json';
import { openTestStore } from '../../testing/openTestStore';
import { selectActiveTimetable } from '../timetables';
import {
  addPhotoRows,
  openDraft,
  resumeDraft,
  saveDraft,
  selectDraft,
  selectDraftPhotos,
  selectLastBells,
  selectWaitingDraft,
} from '.';

const KEY = 'weekly-timetable/draft';
const photo = { uri: 'data:image/jpeg;base64,AAAA', width: 100, height: 100 };
const reading = (title, join) =>
  addPhotoRows({ rows: [{ title, day: 1, start: '09:00', end: '10:00' }], photo, join });
const file = (length) => ({
  source: 'file',
  timetables: [
    {
      name: 'File',
      events: Array.from({ length }, () => ({ title: 'Art', day: 2, startMin: 0, endMin: 1 })),
    },
  ],
});
const titles = (draft) => draft.rows.map(({ title }) => title);

test('a draft stored by version 1 still opens and saves', async () => {
  await AsyncStorage.setItem(KEY, JSON.stringify(storedV1));
  const { dispatch, getState } = await openTestStore({ timetables: [{ name: 'Mine' }] });
  dispatch(resumeDraft());
  dispatch(saveDraft());
  expect(selectActiveTimetable(getState()).events).toMatchObject([
    { title: '수학', day: 1, startMin: 600, endMin: 650 },
  ]);
  expect(selectLastBells(getState())).toEqual(storedV1.data.bells);
});

test('no later import destroys a photo draft, and its photo goes when it is saved', async () => {
  const { dispatch, getState } = await openTestStore();
  dispatch(reading('First'));
  dispatch(openDraft(file(1)));
  dispatch(reading('Second'));
  dispatch(saveDraft());
  expect(titles(selectWaitingDraft(getState()))).toEqual(['First']);
  expect(Object.keys(selectDraftPhotos(getState()))).toHaveLength(1);
});

test('a photo taken after the app was killed joins the kept draft', async () => {
  const before = await openTestStore();
  before.dispatch(reading('First'));
  await before.saved();
  const { dispatch, getState } = await openTestStore();
  dispatch(reading('Second', true));
  expect(titles(selectDraft(getState()))).toEqual(['First', 'Second']);
});

test('a very large file is previewed without being stored', async () => {
  const store = await openTestStore();
  store.dispatch(openDraft(file(2000)));
  await store.saved();
  expect(selectDraft(store.getState()).rows).toHaveLength(2000);
  expect((await AsyncStorage.getItem(KEY)) ?? '').not.toContain('Art');
});

test('a refused Save writes nothing and keeps the draft', async () => {
  const { dispatch, getState } = await openTestStore({
    timetables: [{ name: 'A' }, { name: 'B' }],
  });
  dispatch(openDraft(file(1)));
  const before = getState();
  expect(() => dispatch(saveDraft())).toThrow('timetableLimit');
  expect(getState()).toBe(before);
});
