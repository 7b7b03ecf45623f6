import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { AxiosError } from 'axios';
import { Directory, File, Paths } from 'expo-file-system';
import { ImageManipulator } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';
import { Linking } from 'react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { addPhotoRows, selectDraft } from '../store/draft';
import { unlock } from '../store/entitlement';
import { press, renderApp } from '../testing/renderApp';
import { http } from '../util/http/client';

// A phone's FormData takes a file by its address. It must be in place before axios loads.
jest.mock('axios', () => {
  global.FormData = require('react-native/Libraries/Network/FormData').default;
  return jest.requireActual('axios');
});
jest.mock('expo-image-picker', () => ({
  requestCameraPermissionsAsync: jest.fn(),
  launchCameraAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
  getPendingResultAsync: jest.fn(),
}));
jest.mock('expo-image-manipulator', () => ({
  SaveFormat: { JPEG: 'jpeg', PNG: 'png' },
  ImageManipulator: { manipulate: jest.fn() },
}));

const ROW = { title: 'Pottery', location: '', day: 1, start: '09:00', end: '10:00', error: null };
const ROWS = [{ ...ROW, period: null, raw: 'Pottery', box: [0, 0, 1, 1], doubts: [] }];

const server = jest.fn();
const answer = (data) => server.mockResolvedValueOnce({ status: 200, data });
const fail = (code, response) =>
  server.mockRejectedValueOnce(new AxiosError('', code, undefined, undefined, response));
const fieldsOf = (form) =>
  Object.fromEntries(form.getParts().map((part) => [part.fieldName, part.string ?? part]));
const sent = () =>
  server.mock.calls.map(([{ headers, data }]) => ({ ...headers, ...fieldsOf(data) }));

let cached;
let crops;

/** Both native modules answer with a file that they leave in the cache. */
function cacheFile() {
  const file = new File(Paths.cache, `picture-${cached.length}.jpeg`);
  file.create({ overwrite: true });
  cached.push(file);
  return file.uri;
}
const picked = async () => ({ canceled: false, assets: [{ uri: cacheFile() }] });

function manipulate(uri) {
  let size = uri.startsWith('data:')
    ? JSON.parse(atob(uri.split(',')[1]))
    : { width: 2000, height: 1000 };
  const release = () => {};
  const saveAsync = async () => ({ ...size, uri: cacheFile(), base64: btoa(JSON.stringify(size)) });
  const resized = (next) => ((size = next), context);
  const context = {
    release,
    crop: (source) => (crops.push(source), context),
    resize: resized,
    rotate: (angle) => resized(angle % 180 ? { width: size.height, height: size.width } : size),
    renderAsync: async () => ({ ...size, saveAsync, release }),
  };
  return context;
}

beforeEach(() => {
  cached = [];
  crops = [];
  http.defaults.adapter = server.mockReset();
  ImageManipulator.manipulate.mockImplementation(manipulate);
  ImagePicker.requestCameraPermissionsAsync.mockResolvedValue({ granted: true });
  ImagePicker.launchCameraAsync.mockImplementation(picked);
  ImagePicker.launchImageLibraryAsync.mockImplementation(picked);
});

const storePhoto = (data) =>
  AsyncStorage.setItem('weekly-timetable/photo', JSON.stringify({ version: 1, data }));

async function open(options) {
  const app = await renderApp(options);
  await app.navigate('PhotoImport');
  return app;
}

test('a photo is cropped, turned and read, and leaves no file behind', async () => {
  const { store } = await open();
  await press('Take a photo');
  const layout = { width: 444, height: 600 };
  fireEvent(await screen.findByTestId('cropper'), 'layout', { nativeEvent: { layout } });
  await act(async () => {
    const drag = [
      { translationX: 0, translationY: 0 },
      { translationX: 100, translationY: 50 },
    ];
    fireGestureHandler(getByGestureTestId('crop-top-left'), [drag[0], ...drag]);
  });
  fireEvent(
    screen.getByRole('adjustable', { name: 'Right edge of the crop' }),
    'accessibilityAction',
    {
      nativeEvent: { actionName: 'decrement' },
    },
  );
  await press('Rotate');
  answer({ rows: ROWS, used: 1, limit: 5 });
  await press('Read timetable');

  expect(await screen.findAllByText(/Pottery/)).not.toHaveLength(0);
  expect(crops.at(-1)).toEqual({ originX: 500, originY: 250, width: 1400, height: 750 });
  expect(sent()[0].image.uri).toBe(`data:image/jpeg;base64,${btoa('{"width":750,"height":1400}')}`);
  expect(sent()[0]).toMatchObject({ lang: 'en', 'X-Install-Id': store.getState().photo.installId });
  expect(store.getState().photo.used).toBe(1);
  expect(cached.map((file) => file.exists)).toEqual([false, false, false]);
});

test.each([
  ['drawing stays a PNG, whose clear ground would turn black', 1000, 'png'],
  ['photograph becomes a JPEG', 4_000_000, 'jpeg'],
])('a PNG %s', async (_, bytes, format) => {
  const file = new File(Paths.cache, 'picked.png');
  file.create();
  file.write(new Uint8Array(bytes));
  ImagePicker.launchImageLibraryAsync.mockResolvedValue({ assets: [{ uri: file.uri }] });
  await open();
  await press('Choose a picture');
  answer({ rows: ROWS, used: 1, limit: 5 });
  await press('Read timetable');
  expect(await screen.findAllByText(/Pottery/)).not.toHaveLength(0);
  expect(sent()[0].image.type).toBe(`image/${format}`);
  expect(sent()[0].image.uri).toMatch(`data:image/${format};`);
});

test('a copy that a killed app left in the cache goes at the next launch', async () => {
  const folder = new Directory(Paths.cache, 'ImagePicker');
  folder.create();
  const copy = new File(folder, 'left.jpeg');
  copy.create();
  await open();
  expect(copy.exists).toBe(false);
});

test('a retry keeps its key, and a changed picture gets a new one', async () => {
  await open();
  await press('Choose a picture');
  fail('ETIMEDOUT');
  await press('Read timetable');
  expect(await screen.findByText(/took too long/)).toBeOnTheScreen();
  answer('<html>Sign in to this Wi-Fi</html>');
  await press('Try again');
  expect(await screen.findByText(/Check your connection/)).toBeOnTheScreen();
  await press('Rotate');
  fail('ERR_BAD_RESPONSE', { status: 502, data: '' });
  await press('Try again');
  expect(await screen.findByText(/server has a problem/)).toBeOnTheScreen();

  const [first, retry, changed] = sent().map((request) => request['Idempotency-Key']);
  expect(retry).toBe(first);
  expect(changed).not.toBe(first);
});

test('leaving while it reads hangs up', async () => {
  const { navigate } = await open();
  await press('Choose a picture');
  server.mockImplementationOnce(
    ({ signal }) => new Promise((_, reject) => signal.addEventListener('abort', reject)),
  );
  await press('Read timetable');
  expect(await screen.findByText('Reading…')).toBeOnTheScreen();
  await navigate('Home', undefined, { pop: true });
  expect(server.mock.calls[0][0].signal.aborted).toBe(true);
});

test('a buyer whose receipt is refused is told so, and is not asked to buy again', async () => {
  const { store } = await open();
  await act(() => store.dispatch(unlock('purchase')));
  await press('Choose a picture');
  fail('ERR_BAD_REQUEST', { status: 402, data: { error: 'photoLimit', used: 5, limit: 5 } });
  await press('Read timetable');
  expect(await screen.findByText(/did not accept your purchase/)).toBeOnTheScreen();
  expect(sent()[0].receipt).toBe('local-test-receipt');
});

test('with no free reads left it opens the Paywall', async () => {
  await storePhoto({ used: 5 });
  await open();
  expect(await screen.findByRole('button', { name: 'Buy' })).toBeOnTheScreen();
});

test('only a blocked camera offers Settings, and the library still works', async () => {
  await open();
  const refuse = (canAskAgain) =>
    ImagePicker.requestCameraPermissionsAsync.mockResolvedValue({ granted: false, canAskAgain });
  refuse(true);
  await press('Take a photo');
  expect(await screen.findByText(/Allow the camera/)).toBeOnTheScreen();
  expect(screen.queryByText('Open Settings')).toBeNull();

  refuse(false);
  await press('Take a photo');
  await press('Open Settings');
  expect(Linking.openSettings).toHaveBeenCalled();
  await press('Choose a picture');
  expect(await screen.findByText('Read timetable')).toBeOnTheScreen();
});

test('the app, ended while the camera was open, reopens on that photo', async () => {
  await open();
  let storedMeanwhile;
  ImagePicker.launchCameraAsync.mockImplementation(async () => {
    storedMeanwhile = JSON.parse(await AsyncStorage.getItem('weekly-timetable/photo')).data;
    return { canceled: true, assets: null };
  });
  await press('Take a photo');
  screen.unmount();

  await storePhoto(storedMeanwhile);
  ImagePicker.getPendingResultAsync.mockImplementationOnce(picked);
  const { store } = await renderApp();
  expect(await screen.findByText('Read timetable')).toBeOnTheScreen();
  expect(store.getState().photo.picking).toBeNull();
});

test('ended while adding a second photo, it reopens and joins that to the first', async () => {
  const before = await renderApp();
  const rows = [{ ...ROWS[0], title: 'Choir', day: 2 }];
  await act(async () => before.store.dispatch(addPhotoRows({ rows, photo: {} })));
  await before.store.saved();
  screen.unmount();

  await storePhoto({ picking: { join: true } });
  ImagePicker.getPendingResultAsync.mockImplementationOnce(picked);
  const { store } = await renderApp();
  answer({ rows: ROWS, used: 2, limit: 5 });
  await press('Read timetable');
  expect(await screen.findAllByText(/Pottery/)).not.toHaveLength(0);
  expect(selectDraft(store.getState()).rows.map(({ title }) => title)).toEqual([
    'Choir',
    'Pottery',
  ]);
});

test('ended with the camera open and no photo taken, it opens on Week', async () => {
  await storePhoto({ picking: { join: false } });
  ImagePicker.getPendingResultAsync.mockResolvedValueOnce(null);
  const { store } = await renderApp();
  await waitFor(() => expect(store.getState().photo.picking).toBeNull());
  expect(screen.queryByText('Take a photo')).toBeNull();
});

test('backing out of the picker says nothing, and keeps the picture that was there', async () => {
  const backOut = () =>
    ImagePicker.launchImageLibraryAsync.mockResolvedValueOnce({ canceled: true, assets: null });
  await open();
  backOut();
  await press('Choose a picture');
  expect(screen.queryByRole('alert')).toBeNull();
  await press('Take a photo');
  await press('Replace');
  backOut();
  await press('Choose a picture');
  expect(await screen.findByRole('button', { name: 'Read timetable' })).toBeEnabled();
});

test.each([
  ['ERR_USER_REJECTED_PERMISSIONS', /needs the storage permission/, 1],
  ['ERR_MISSING_ACTIVITY_TO_HANDLE_INTENT', /gave no photo/, 0],
])('a camera that fails with %s says what to do', async (code, message, settingsButtons) => {
  await open();
  ImagePicker.launchCameraAsync.mockRejectedValueOnce(Object.assign(new Error(), { code }));
  await press('Take a photo');
  expect(await screen.findByText(message)).toBeOnTheScreen();
  expect(screen.queryAllByText('Open Settings')).toHaveLength(settingsButtons);
});
