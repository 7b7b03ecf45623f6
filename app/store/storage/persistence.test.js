import AsyncStorage from '@react-native-async-storage/async-storage';
import * as z from 'zod';
import { openTestStore } from '../../testing/openTestStore';
import { deviceStorage } from '../../util/storage';
import { settingsChanged } from '../settings';
import { commitEdit, freshTimetable } from '../timetables';
import { createRecordFormat } from './records';
import { saveNow, setAsideDamaged } from './status';

const lessons = (...titles) =>
  titles.map((title) => ({ title, day: 1, startMin: 540, endMin: 600 }));
const TWO = [{ name: 'Term', events: lessons('Maths') }, { name: 'Holiday' }];
const first = (store) => store.getState().timetables.find(({ name }) => name === 'Term');
const titlesIn = (store) =>
  first(store)
    .events.map(({ title }) => title)
    .sort();
const statusOf = (store) => store.getState().storageStatus;

function add(store, title) {
  const { events } = freshTimetable({ name: 'source', events: lessons(title) });
  store.dispatch(commitEdit({ changes: { [first(store).id]: { add: events } } }));
  return store.saved();
}

async function savedStore(options) {
  const store = await openTestStore({ timetables: TWO, ...options });
  await store.saved();
  return store;
}

test('a first launch makes "My timetable", and deleting it is remembered', async () => {
  const store = await openTestStore();
  const { timetables, settings } = store.getState();
  expect(timetables).toMatchObject([{ id: settings.activeTimetableId, name: 'My timetable' }]);
  await store.saved();
  store.dispatch(commitEdit({ discard: [timetables[0].id] }));
  await store.saved();
  expect((await openTestStore()).getState().timetables).toEqual([]);
});

test('timetables and settings are there after a restart', async () => {
  const store = await savedStore({ settings: { theme: 'dark' } });
  const reopened = await openTestStore();
  expect(first(reopened)).toEqual(first(store));
  expect(reopened.getState().settings).toEqual(store.getState().settings);
});

test('saving one event rewrites only its own timetable', async () => {
  const write = jest.fn(deviceStorage.write);
  const store = await savedStore({ storage: { ...deviceStorage, write } });
  write.mockClear();
  await add(store, 'Art');
  const written = write.mock.calls
    .map(([key]) => key)
    .filter((key) => key.startsWith('timetable/'));
  expect(written).toEqual([`timetable/${first(store).id}`]);
});

test('a failed write is shown, loses nothing, and is tried again', async () => {
  const write = jest.fn(deviceStorage.write);
  const store = await savedStore({ storage: { ...deviceStorage, write } });
  write.mockRejectedValue(new Error('disk full'));
  await add(store, 'Art');
  expect(statusOf(store).writeFailed).toBe(true);
  write.mockImplementation(deviceStorage.write);
  await store.dispatch(saveNow());
  expect(statusOf(store).writeFailed).toBe(false);
  expect(titlesIn(await openTestStore())).toEqual(['Art', 'Maths']);
});

test('deleting a timetable makes room when storage is full', async () => {
  let isFull = false;
  const storage = {
    ...deviceStorage,
    write: (key, text) =>
      isFull ? Promise.reject(new Error('full')) : deviceStorage.write(key, text),
    remove: (key) => deviceStorage.remove(key).then(() => (isFull = false)),
  };
  const store = await savedStore({ storage });
  isFull = true;
  await add(store, 'Art');
  const holiday = store.getState().timetables.find(({ name }) => name === 'Holiday');
  store.dispatch(commitEdit({ discard: [holiday.id] }));
  await store.saved();
  expect(statusOf(store).writeFailed).toBe(false);
});

test.each([
  ['damaged', 'timetable/t', '{"version":1,"data":{"id":"t","na'],
  ['damaged', 'timetable/t', '{"version":1,"data":{"id":"t","name":"","events":[]}}'],
  ['damaged', 'settings', '{"version":1,"data":{"theme":7}}'],
  ['newer', 'timetable/t', '{"version":99,"data":{}}'],
  ['newer', 'settings', '{"version":99,"data":{}}'],
])('%s data under %s is reported and left untouched', async (reason, key, text) => {
  await deviceStorage.write(key, text);
  const store = await savedStore({ settings: { firstDay: 'sun' } });
  expect(statusOf(store).unreadable).toEqual({ [key]: reason });
  expect(await deviceStorage.read(key)).toBe(text);
  expect(titlesIn(await openTestStore())).toEqual(['Maths']);
});

test('damaged data that is set aside is kept, and its key works again', async () => {
  await deviceStorage.write('settings', 'broken');
  const store = await savedStore({ settings: { firstDay: 'sun' } });
  await store.dispatch(setAsideDamaged());
  await store.saved();
  const kept = (await deviceStorage.keys()).find((key) => key.startsWith('set-aside/'));
  expect(await deviceStorage.read(kept)).toBe('broken');
  expect((await openTestStore()).getState().settings.firstDay).toBe('sun');
});

test('two stores on one storage keep each other’s work, even unannounced', async () => {
  const one = await savedStore();
  const other = await openTestStore();
  await add(one, 'Art');
  await add(other, 'Music');
  one.dispatch(settingsChanged({ theme: 'dark' }));
  await one.saved();
  other.dispatch(settingsChanged({ firstDay: 'sun' }));
  await other.saved();
  const reopened = await openTestStore();
  expect(titlesIn(reopened)).toEqual(['Art', 'Maths', 'Music']);
  expect(reopened.getState().settings).toMatchObject({ theme: 'dark', firstDay: 'sun' });
});

test('an older record goes through each later migration in order', () => {
  const migrations = [({ a }) => ({ b: a + 1 }), ({ b }) => ({ c: b * 10 })];
  const stored = { schema: z.object({ c: z.number() }), migrations };
  const format = createRecordFormat([{ slice: { name: 'sum' }, stored }]);
  expect(format.decode('sum', '{"version":1,"data":{"a":1}}')).toEqual({ c: 20 });
  expect(format.decode('sum', '{"version":2,"data":{"b":1}}')).toEqual({ c: 10 });
  expect(format.encode('sum', { c: 5 })).toBe('{"version":3,"data":{"c":5}}');
});

test.each([
  [1, require('../../../fixtures/device/v1.json')],
  [2, require('../../../fixtures/device/v2.json')],
  [2, require('../../../fixtures/device/v2-family.json')],
])('device data of version %i opens whole', async (_, fixture) => {
  const released = Object.entries(fixture);
  await AsyncStorage.multiSet(released.map(([key, record]) => [key, JSON.stringify(record)]));
  const state = (await openTestStore()).getState();
  expect(state.storageStatus.unreadable).toEqual({});
  for (const [key, { data }] of released) {
    const [, name, id] = key.split('/');
    expect(
      id ? state.timetables.find((timetable) => timetable.id === id) : state[name],
    ).toMatchObject(data);
  }
});
