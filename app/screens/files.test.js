// The system's file picker and share sheet, through the screens that use them.
import { fireEvent, screen } from '@testing-library/react-native';
import { readExport } from '@weekly-timetable/core';
import { getDocumentAsync } from 'expo-document-picker';
import { cache } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { press, renderApp } from '../testing/renderApp';

jest.mock('expo-camera', () => ({ useCameraPermissions: () => [null, () => {}, () => {}] }));
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
// Closing the sheet resolves just as sending does.
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn(async () => {}) }));
jest.mock('expo-file-system', () => {
  const cache = new Map();
  function File(...path) {
    const uri = path.join('/');
    Object.assign(this, {
      uri,
      exists: cache.has(uri),
      bytes: async () => new TextEncoder().encode(cache.get(uri).toString()),
      write: (text) => cache.set(uri, text),
      create({ overwrite }) {
        if (cache.has(uri) && !overwrite) throw new Error('It already exists');
      },
      delete() {
        if (!cache.delete(uri)) throw new Error('It does not exist');
      },
    });
  }
  return { cache, File, Paths: { cache: 'file:///cache' } };
});

const PICKED = 'file:///cache/DocumentPicker/1.bin';
const MINE = { name: 'Mine', events: [{ title: 'Maths', day: 1, startMin: 540, endMin: 600 }] };
const CALENDAR =
  'BEGIN:VCALENDAR\nBEGIN:VEVENT\nSUMMARY:Lab\nDESCRIPTION:Private\nDTSTART:20300304T090000\nDURATION:PT1H\nEND:VEVENT\nEND:VCALENDAR';

function picks(text, more) {
  if (text !== null) cache.set(PICKED, text);
  // Some of Android's providers give no size.
  const assets = [{ uri: PICKED, name: 'Spring.ics', size: null, ...more }];
  getDocumentAsync.mockResolvedValueOnce({ canceled: false, assets });
}

async function openScreen(name) {
  const app = await renderApp({ timetables: [MINE] });
  await app.navigate('Home', { screen: name });
  return app;
}

test('a cancelled picker and a second tap say nothing', async () => {
  const { store } = await openScreen('Timetables');
  getDocumentAsync.mockResolvedValueOnce({ canceled: true, assets: null });
  await press('Import from file');
  getDocumentAsync.mockRejectedValueOnce({ code: 'ERR_PICKING_IN_PROGRESS' });
  await press('Import from file');
  expect(getDocumentAsync).toHaveBeenCalledTimes(2);
  expect(store.getState().toast).toBeNull();
});

test('a file that cannot be read says why, and leaves no copy behind', async () => {
  const { store } = await openScreen('Timetables');
  for (const [prepare, words] of [
    [
      () => getDocumentAsync.mockRejectedValueOnce({ code: 'ERR_UNEXPECTED' }),
      /could not be opened/,
    ],
    [() => picks('A film', { size: 9e8 }), /larger than 5 MB/],
    [() => picks(null), /could not be opened/],
    [() => picks(CALENDAR.slice(0, 60)), /cut short/],
  ]) {
    prepare();
    await press('Import from file');
    expect(store.getState().toast.message).toMatch(words);
    expect(cache.has(PICKED)).toBe(false);
  }
});

test('a friend is added from a calendar file, and is in "Export all" without notes', async () => {
  const { navigate } = await openScreen('FreeTime');
  await press('Add a friend');
  picks('Subject,Day');
  await press('From a file');
  expect(screen.getByText(/added from a calendar file/)).toBeOnTheScreen();
  picks(CALENDAR);
  await press('From a file');
  fireEvent.changeText(await screen.findByLabelText('Friend’s name'), 'Jun');
  await press('Save');

  await navigate('Home', { screen: 'Settings' });
  await press(/^Export all/);
  const { friends } = readExport(cache.get(shareAsync.mock.lastCall[0]));
  expect(friends).toMatchObject([
    { name: 'Jun', timetable: { events: [{ title: 'Lab', date: '2030-03-04', note: '' }] } },
  ]);
});

test('a share sheet that is already opening says nothing, and one that fails says so', async () => {
  const { store } = await openScreen('Settings');
  shareAsync.mockRejectedValueOnce({ code: 'ERR_SHARING_IN_PROGRESS' });
  await press(/^Export all/);
  expect(store.getState().toast).toBeNull();
  shareAsync.mockRejectedValueOnce({ code: 'ERR_SHARING_FAILED' });
  await press(/^Export all/);
  expect(screen.getByText(/That didn’t work/)).toBeOnTheScreen();
});
