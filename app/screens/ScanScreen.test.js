import { act, fireEvent, screen } from '@testing-library/react-native';
import { encodeShareLink } from '@weekly-timetable/core';
import { camera, scanFromURLAsync } from 'expo-camera';
import { getStringAsync } from 'expo-clipboard';
import { deleted } from 'expo-file-system';
import { launchImageLibraryAsync } from 'expo-image-picker';
import { tapLink } from 'expo-linking';
import { AppState, Linking } from 'react-native';
import { selectDraft } from '../store/draft';
import { commitEdit } from '../store/timetables';
import { press, renderApp } from '../testing/renderApp';

jest.mock('expo-camera', () => {
  const camera = { now: null, answer: null };
  return {
    camera,
    CameraView: 'CameraView',
    scanFromURLAsync: jest.fn(),
    useCameraPermissions: require('expo').createPermissionHook({
      getMethod: async () => camera.now,
      requestMethod: async () => (camera.now = camera.answer),
    }),
  };
});
jest.mock('expo-clipboard', () => ({ getStringAsync: jest.fn() }));
jest.mock('expo-image-picker', () => ({
  getPendingResultAsync: async () => null,
  launchImageLibraryAsync: jest.fn(async () => ({ assets: [{ uri: 'file:///cache/picked.jpg' }] })),
}));
jest.mock('expo-file-system', () => {
  const deleted = [];
  function File(uri) {
    this.delete = () => deleted.push(uri);
  }
  return { deleted, File };
});

const UNASKED = { status: 'undetermined', granted: false, canAskAgain: true };
const DENIED = { ...UNASKED, status: 'denied' };
const BLOCKED = { ...DENIED, canAskAgain: false };
const GRANTED = { ...UNASKED, status: 'granted', granted: true };

const linkTo = (name, baseUrl = 'https://timetable.example') =>
  encodeShareLink(
    { name, events: [{ title: 'Maths', day: 1, startMin: 540, endMin: 600 }] },
    { baseUrl },
  );
const draftName = (store) => selectDraft(store.getState())?.timetables[0].name;
const viewfinder = () => screen.UNSAFE_getByType('CameraView').props;

async function sees(...codes) {
  const { onBarcodeScanned } = viewfinder();
  await act(async () => codes.forEach((code) => onBarcodeScanned({ type: 'qr', ...code })));
}

async function openScan(permission) {
  camera.now = permission;
  const { store, navigate } = await renderApp();
  await navigate('Scan');
  return store;
}

test('each state of the permission offers its own way forward', async () => {
  const listening = jest.spyOn(AppState, 'addEventListener');
  await openScan(UNASKED);
  const comesBack = listening.mock.lastCall[1];
  camera.answer = DENIED;
  await press('Use the camera');
  camera.answer = BLOCKED;
  await press('Allow the camera');
  expect(screen.getByText('Camera is off in Settings')).toBeOnTheScreen();
  await press('Open Settings');
  expect(Linking.openSettings).toHaveBeenCalled();

  camera.now = GRANTED;
  await act(async () => comesBack('active'));
  await press('Torch', 'switch');
  expect(viewfinder().enableTorch).toBe(true);
});

test('each bad code has its message, and only the first good one opens', async () => {
  const store = await openScan(GRANTED);
  const messages = {
    'WIFI:S:cafe;;': /not a timetable/,
    [linkTo('Cut').slice(0, -9)]: /damaged or cut short/,
    [linkTo('Later').replace('#1', '#2')]: /newer version/,
    [linkTo('x'.repeat(6_000_000))]: /holds more than a timetable can/,
  };
  for (const [data, message] of Object.entries(messages)) {
    await sees({ data });
    expect(screen.getByText(message)).toBeOnTheScreen();
  }
  await sees({ data: 'timetable.example', raw: linkTo('First') }, { data: linkTo('Second') });
  expect(draftName(store)).toBe('First');
  expect(screen.UNSAFE_queryByType('CameraView')).toBeNull();
});

test('with the camera blocked a saved picture works, and its copy is deleted', async () => {
  const store = await openScan(BLOCKED);
  scanFromURLAsync.mockResolvedValue([{ data: 'https://shop.example' }, { data: linkTo('Saved') }]);
  await press('From a picture');
  expect(draftName(store)).toBe('Saved');
  expect(deleted).toEqual(['file:///cache/picked.jpg']);
});

test('a camera that fails to start, and a picture that is cancelled or of no use, leave a way on', async () => {
  await openScan(GRANTED);
  await act(async () => viewfinder().onMountError({ message: 'In use' }));
  expect(screen.getByText('The camera did not start')).toBeOnTheScreen();
  launchImageLibraryAsync.mockResolvedValueOnce({ canceled: true, assets: null });
  await press('From a picture');
  expect(screen.queryByText(/No QR code found|could not be opened|didn’t work/)).toBeNull();
  scanFromURLAsync.mockResolvedValue([]);
  await press('From a picture');
  expect(screen.getByText(/No QR code found/)).toBeOnTheScreen();
  scanFromURLAsync.mockRejectedValue({ code: 'ERR_IMAGE_RETRIEVAL' });
  await press('From a picture');
  expect(screen.getByText(/could not be opened/)).toBeOnTheScreen();
});

test('without the Play Store a saved picture says why, and the link can be pasted', async () => {
  const store = await openScan(BLOCKED);
  scanFromURLAsync.mockRejectedValue({ code: 'ERR_M_LKIT_UNAVAILABLE' });
  await press('From a picture');
  expect(screen.getByText(/needs the Google Play Store.*Paste link/)).toBeOnTheScreen();
  getStringAsync.mockResolvedValue(linkTo('Pasted'));
  await press('Paste link');
  expect(draftName(store)).toBe('Pasted');
});

test('when iOS refuses the clipboard, the link can be pasted into a field', async () => {
  const store = await openScan(BLOCKED);
  getStringAsync.mockResolvedValue('');
  await press('Paste link');
  fireEvent.changeText(screen.getByLabelText(/^The link/), `Here: ${linkTo('Pasted')}!`);
  await press('Open');
  expect(draftName(store)).toBe('Pasted');
});

test('a link opens its week from cold and from warm, and a bad one says why', async () => {
  const arrives = (url) => act(async () => tapLink(url));
  tapLink(linkTo('Cold'));
  const { store } = await renderApp();
  expect(await screen.findByRole('button', { name: 'When are we free?' })).toBeOnTheScreen();
  expect(screen.queryByText('Open in the app')).toBeNull();
  await press('Save a copy');
  expect(draftName(store)).toBe('Cold');

  await arrives(linkTo('Warm', 'weeklytimetable://'));
  await press('Save a copy');
  await arrives('weeklytimetable://week');
  expect(screen.queryByText(/damaged/)).toBeNull();
  await arrives('https://timetable.example/s');
  expect(screen.getByText(/damaged or cut short/)).toBeOnTheScreen();
  expect(draftName(store)).toBe('Warm');
});

test('a scanned friend is named once however often the camera reports, and is no timetable', async () => {
  camera.now = GRANTED;
  const { store, navigate } = await renderApp();
  const { timetables } = store.getState();
  await navigate('Home', { screen: 'FreeTime' });
  await press('Add a friend');
  await sees({ data: linkTo('Year 9') }, { data: linkTo('Another') });
  fireEvent.changeText(screen.getByLabelText('Friend’s name'), ' Mina ');
  await press('Save');
  expect(screen.getByRole('checkbox', { name: 'Mina', checked: true })).toBeOnTheScreen();
  expect(screen.getByText('Year 9')).toBeOnTheScreen();
  expect(store.getState().timetables).toBe(timetables);
  expect(draftName(store)).toBeUndefined();
});

test('a newer code lists its changes, and asks where both changed the same thing', async () => {
  const store = await openScan(GRANTED);
  const lesson = { title: 'Maths', location: 'M12', day: 1, startMin: 540, endMin: 600 };
  const codeOf = (at, more) => {
    const share = { key: 'their-key', at, without: [] };
    const timetable = { name: 'Term', share, events: [{ ...lesson, ...more }] };
    return { data: encodeShareLink(timetable, { baseUrl: 'weeklytimetable://' }) };
  };
  await sees(codeOf(1));
  await press('Save');
  const [{ id, events }] = store.getState().timetables;
  const update = [{ id: events[0].id, location: 'M7' }];
  await act(async () => store.dispatch(commitEdit({ changes: { [id]: { update } } })));

  await act(async () => tapLink(codeOf(2, { location: 'M4', teacher: 'Ms Park' }).data));
  await press('Update my copy');
  expect(screen.getByRole('checkbox', { name: /Maths, Mon: no teacher → Ms Park/ })).toBeChecked();
  expect(screen.getByText('Maths, Mon: M7 → M4')).toBeOnTheScreen();
  expect(screen.getByRole('radio', { name: 'Keep mine' })).toBeChecked();
  await press('Take theirs', 'radio');
  await press('Update');
  expect(store.getState().timetables[0].events).toMatchObject([
    { location: 'M4', teacher: 'Ms Park' },
  ]);
});

test('a link opens once, and not again when Android rebuilds the screens', async () => {
  tapLink(linkTo('Cold'));
  await renderApp();
  screen.unmount();
  await renderApp();
  expect(screen.queryByText('When are we free?')).toBeNull();
});
