import AsyncStorage from '@react-native-async-storage/async-storage';
import { readExport, readingOf, writeExport } from '@weekly-timetable/core';
import storedV1 from '../../../fixtures/drafts/v1.json';
import storedV2 from '../../../fixtures/drafts/v2.json';
import storedMended from '../../../fixtures/drafts/v2-mended.json';
import { openTestStore } from '../../testing/openTestStore';
import { deviceStorage } from '../../util/storage';
import { unlock } from '../entitlement';
import { remindersChanged, selectPlan, selectReminderSettings } from '../reminders';
import { settingsChanged } from '../settings';
import { commitEdit, selectActiveTimetable } from '../timetables';
import {
  addPhotoRows,
  draftCorrected,
  openDraft,
  resumeDraft,
  saveDraft,
  selectDraft,
  selectDraftPhotos,
  selectLastBells,
  selectTypedTexts,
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

test('a draft stored by version 2 opens with its dates and its typed text', async () => {
  await AsyncStorage.setItem(KEY, JSON.stringify(storedV2));
  const { dispatch, getState } = await openTestStore();
  dispatch(resumeDraft());
  expect(selectTypedTexts(getState(), 'row-0')).toEqual({ location: 'Ward 3' });
  dispatch(saveDraft());
  expect(selectActiveTimetable(getState())).toMatchObject({
    rotation: { weeks: 2, start: '2027-01-04' },
    events: [{ title: 'Night', endMin: 1800, weeks: [2], teacher: 'Lead nurse' }],
  });
});

test('a stored draft keeps a split lesson, and the tick of a row outside its grid', async () => {
  await AsyncStorage.setItem(KEY, JSON.stringify(storedMended));
  const { dispatch, getState } = await openTestStore();
  dispatch(resumeDraft());
  const { table } = selectDraft(getState()).pages['photo-1'];
  const whole = readingOf({ ...table, columns: table.ruling.x.slice(1), firstDay: 3 });
  dispatch(draftCorrected({ type: 'reread', photoId: 'photo-1', ...whole }));
  dispatch(saveDraft());
  expect(selectActiveTimetable(getState()).events).toMatchObject([
    { title: 'Maths', day: 3 },
    { title: 'Lab 2', day: 3 },
  ]);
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

test('two tabs keep each other’s corrections, and a photo saved in one closes in the other', async () => {
  const listeners = [];
  const storage = {
    ...deviceStorage,
    onOutsideWrite: (listener) => (listeners.push(listener), () => {}),
  };
  const one = await openTestStore({ storage });
  one.dispatch(reading('Maths'));
  await one.saved();
  const other = await openTestStore({ storage });
  async function act(tab, action) {
    tab.dispatch(action);
    await tab.saved();
    await Promise.all(listeners.map((listener) => listener('draft')));
  }
  const set = (fields) => draftCorrected({ type: 'setFields', ids: ['row-0'], fields });

  await act(other, resumeDraft());
  await act(one, set({ location: 'M12' }));
  await act(other, set({ teacher: 'Ms Oh' }));
  await act(one, saveDraft());
  expect(selectActiveTimetable(one.getState()).events).toMatchObject([
    { location: 'M12', teacher: 'Ms Oh' },
  ]);
  expect(selectWaitingDraft(other.getState())).toBeUndefined();
});

test('a full timetable is stored, and a larger backup is previewed without that', async () => {
  const store = await openTestStore();
  store.dispatch(openDraft(file(2000)));
  await store.saved();
  expect(await deviceStorage.read('draft')).toContain('Art');
  store.dispatch(openDraft(file(2001)));
  await store.saved();
  expect(selectDraft(store.getState()).rows).toHaveLength(2001);
  expect(await deviceStorage.read('draft')).not.toContain('Art');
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

const week = (name, ...days) => ({
  name,
  events: days.map((day) => ({ title: name, day, startMin: 600, endMin: 660 })),
});
const rings = ({ getState }) =>
  selectPlan(getState(), new Date(2027, 0, 4)).map(({ weekday, min }) => [weekday, min]);

/** A device with every lasting reminder setting changed, its rings and its "Export all" file. */
async function backUp() {
  const store = await openTestStore({ timetables: [week('Jun', 1), week('Mina', 2, 3)] });
  const [jun, mina] = store.getState().timetables;
  store.dispatch(settingsChanged({ activeTimetableId: mina.id, defaultReminderMin: 30 }));
  store.dispatch(
    remindersChanged({
      timetableSwitches: { [jun.id]: true },
      overrides: { [mina.events[0].id]: { reminderMode: 'custom', reminderMin: 5 } },
      summaryMin: 1200,
    }),
  );
  const state = store.getState();
  const text = writeExport(state.timetables, new Date(), selectReminderSettings(state));
  await store.saved();
  await AsyncStorage.clear();
  return { rang: rings(store), backup: { source: 'file', ...readExport(text) } };
}

test('a restored backup rings as its device did and says so, and Undo puts the settings back', async () => {
  const { rang, backup } = await backUp();
  const store = await openTestStore();
  const { dispatch, getState } = store;
  const before = selectReminderSettings(getState());
  dispatch(openDraft(backup));
  dispatch(saveDraft());
  expect(rang).toEqual(
    expect.arrayContaining([
      [1, 570],
      [2, 595],
      [3, 570],
      [1, 1200],
    ]),
  );
  expect(rings(store)).toEqual(rang);
  expect(selectActiveTimetable(getState()).name).toBe('Mina');
  expect(getState().toast.message).toBe('3 added. The default reminder is now: 30 min before');

  dispatch(commitEdit(getState().toast.undo));
  expect(selectReminderSettings(getState())).toEqual(before);
});

test('beside lessons that are here, a backup rings as it did and moves no other ring', async () => {
  const { backup } = await backUp();
  const store = await openTestStore({ timetables: [week('Mine', 5)] });
  store.dispatch(openDraft(backup));
  store.dispatch(saveDraft());
  expect(rings(store)).toEqual([
    [2, 595],
    [3, 570],
    [5, 590],
  ]);
  expect(selectActiveTimetable(store.getState()).name).toBe('Mine');
});

test('a friend’s week of the same name is reported under the name that tells it apart', async () => {
  const { dispatch, getState } = await openTestStore({ timetables: [week('File', 5)] });
  dispatch(openDraft(file(1)));
  dispatch(saveDraft());
  expect(getState().toast.message).toBe('1 added in “File (2)”');
});

test('the timetables of one file keep its order after a restart', async () => {
  const names = [...'FBDAEC'];
  const store = await openTestStore({ timetables: [week('Mine', 5)] });
  await store.dispatch(unlock('purchase'));
  store.dispatch(openDraft({ source: 'file', timetables: names.map((name) => week(name, 1)) }));
  store.dispatch(saveDraft());
  await store.saved();
  const { timetables } = (await openTestStore()).getState();
  expect(timetables.map(({ name }) => name)).toEqual(['Mine', ...names]);
  const times = timetables.slice(1).map(({ createdAt }) => createdAt);
  expect(new Set(times).size).toBe(names.length);
});
