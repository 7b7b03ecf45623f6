import { act, screen, within } from '@testing-library/react-native';
import { decodeShareLink, readExport } from '@weekly-timetable/core';
import * as Brightness from 'expo-brightness';
import { setStringAsync } from 'expo-clipboard';
import { shareAsync } from 'expo-sharing';
import { createHash } from 'node:crypto';
import { AppState, Platform } from 'react-native';
import ShareCode from '../components/share/ShareCode';
import { commitEdit, freshTimetable } from '../store/timetables';
import { press, renderApp } from '../testing/renderApp';
import * as deviceFiles from '../util/files/deviceFiles';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn(async () => true) }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn(async () => {}) }));
jest.mock('react-native-view-shot', () => ({ captureRef: async () => 'file:///cache/week.png' }));
// On Android a level that the app sets overrides the system's until it is given back, and
// reading the system's throws while automatic brightness has never been adjusted.
jest.mock('expo-brightness', () => {
  const display = { system: 0.3, override: null };
  const isAndroid = () => require('react-native').Platform.OS === 'android';
  return {
    display,
    getBrightnessAsync: async () => {
      if (isAndroid() && display.override === null) throw new Error('SettingNotFoundException');
      return display.override ?? display.system;
    },
    setBrightnessAsync: async (level) => (display[isAndroid() ? 'override' : 'system'] = level),
    restoreSystemBrightnessAsync: async () => (display.override = null),
  };
});

const lesson = (title, day, note = '') => ({ title, day, note, startMin: 540, endMin: 600 });
const LESSONS = [lesson('Maths', 1, 'Ask about my mark'), lesson('Maths', 2), lesson('Therapy', 3)];
const shownLink = () => screen.UNSAFE_getByType(ShareCode).props.code.link;
const sent = (field) => decodeShareLink(shownLink()).events.map((event) => event[field]);

async function openShare(events = LESSONS) {
  const { store, navigate } = await renderApp({ timetables: [{ name: 'Term', events }] });
  await navigate('Share', { timetableId: store.getState().timetables[0].id });
  return navigate;
}

test('with no public address the code opens only the app, and the screen says so', async () => {
  await openShare();
  expect(shownLink()).toMatch(/^weeklytimetable:\/\/s#1/);
  expect(screen.getByText('Your friend needs this app to open the code.')).toBeOnTheScreen();
  expect(screen.getByText('3 classes · scan again for later changes')).toBeOnTheScreen();
  await press('Copy link');
  expect(setStringAsync).toHaveBeenCalledWith(shownLink());
});

test('notes go only when switched on, and a subject can be left out', async () => {
  await openShare();
  expect(sent('note')).toEqual(['', '', '']);
  await press(/Include notes/, 'switch');
  expect(sent('note')).toEqual(['Ask about my mark', '', '']);
  await press(/Subjects/);
  await press(/Therapy/, 'checkbox');
  await press('Done');
  expect(sent('title')).toEqual(['Maths', 'Maths']);
  await press('Share as picture');
  const hidden = { includeHiddenElements: true };
  const picture = within(screen.getByTestId('week-picture', hidden));
  expect(picture.getAllByText('Maths', hidden)).toHaveLength(2);
  expect(picture.queryByText('Therapy', hidden)).toBeNull();
});

test('a subject added since the choice is pointed out, and waits to be included', async () => {
  const { store, navigate } = await renderApp({ timetables: [{ name: 'Term', events: LESSONS }] });
  const [{ id }] = store.getState().timetables;
  await navigate('Share', { timetableId: id });
  await press(/Subjects/);
  await press(/Therapy/, 'checkbox');
  await press('Done');
  await press('Back');
  const { events: add } = freshTimetable({ name: 'More', events: [lesson('Chess', 4)] });
  await act(async () => store.dispatch(commitEdit({ changes: { [id]: { add } } })));

  await navigate('Share', { timetableId: id });
  expect(screen.getByText(/left out for now: Chess/)).toBeOnTheScreen();
  expect(sent('title')).toEqual(['Maths', 'Maths']);
  await press('Include');
  expect(sent('title')).toEqual(['Maths', 'Maths', 'Chess']);
});

test('the screen is bright only while the code is in front', async () => {
  const listening = jest.spyOn(AppState, 'addEventListener');
  const becomes = (state) => act(async () => listening.mock.lastCall[1](state));
  const usersOwn = { system: 0.3, override: null };
  const navigate = await openShare();
  expect(Brightness.display[Platform.OS === 'android' ? 'override' : 'system']).toBe(1);
  await becomes('background');
  expect(Brightness.display).toEqual(usersOwn);
  await becomes('active');
  expect(await Brightness.getBrightnessAsync()).toBe(1);
  await navigate('Paywall');
  expect(Brightness.display).toEqual(usersOwn);
  await press('Back');
  expect(await Brightness.getBrightnessAsync()).toBe(1);
  await press('Back');
  expect(Brightness.display).toEqual(usersOwn);
});

test('the code and its margin are kept out of Smart Invert', async () => {
  await openShare();
  const code = screen.getByRole('img', { name: 'QR code of this timetable' });
  expect(code).toHaveProp('accessibilityIgnoresInvertColors', true);
  expect(code).toHaveStyle({ backgroundColor: 'white' });
});

test('the picture goes to the share sheet once it is laid out', async () => {
  await openShare();
  await press('Share as picture');
  const picture = screen.getByTestId('week-picture', { includeHiddenElements: true });
  await act(async () => picture.props.onLayout());
  expect(shareAsync.mock.calls).toEqual([
    ['file:///cache/week.png', { mimeType: 'image/png', UTI: 'public.png' }],
  ]);
});

test('a timetable too large for a code goes as a file, still without its notes', async () => {
  const handOver = jest.spyOn(deviceFiles, 'handOverText').mockResolvedValue();
  const noise = (seed) => createHash('sha256').update(`${seed}`).digest('base64');
  await openShare(Array.from({ length: 70 }, (_, seed) => lesson(noise(seed), 1, 'Private')));
  expect(screen.getByText('Too large for QR, share as file')).toBeOnTheScreen();
  await press('Share as file');
  const [{ events }] = readExport(handOver.mock.lastCall[1]).timetables;
  expect(events.map(({ note }) => note)).toEqual(Array(70).fill(''));
});
