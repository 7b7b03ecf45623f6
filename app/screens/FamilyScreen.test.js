import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { AxiosError } from 'axios';
import { io } from 'socket.io-client';
import { authenticate, signOut } from '../store/account/actions';
import { inviteHeld } from '../store/account/slice';
import { reminderOverridden, reminderSkipped } from '../store/reminders/slice';
import {
  commitEdit,
  freshTimetable,
  selectActiveTimetable,
  selectTimetable,
} from '../store/timetables';
import { toastShown } from '../store/toast';
import { openTestStore } from '../testing/openTestStore';
import { press, renderApp } from '../testing/renderApp';
import { http } from '../util/http/client';
import { tokenStore } from '../util/token';

// The browser tests use the real server. These cover the phone's side, and a refusal on demand.
jest.mock('socket.io-client', () => ({ io: jest.fn() }));

const ME = { uid: 'me', username: 'gran' };
const events = [{ title: 'Maths', day: 1, startMin: 540, endMin: 600 }];
const SHARED = { ...freshTimetable({ name: 'Mina', events }), familyGroupId: 'kims', revision: 0 };
const [MATHS] = SHARED.events;
const GROUP = {
  id: 'kims',
  name: 'The Kims',
  ownerUid: 'mum',
  inviteCode: 'a'.repeat(22),
  timetableId: SHARED.id,
  members: [{ uid: 'mum', username: 'mum' }, ME],
};

let replies;
let socket;

function refuse(status, error) {
  throw new AxiosError('', undefined, undefined, undefined, { status, data: { error } });
}

async function answer({ url, headers }) {
  const isAllowed = url === '/auth/signin' || headers.Authorization === 'Bearer secret';
  if (!isAllowed || !replies[url]) refuse(401, 'unauthorized');
  return { status: 200, data: replies[url] };
}

beforeEach(() => {
  replies = {
    '/auth/signin': { token: 'secret', uid: ME.uid },
    '/auth/account': { ...ME, purchased: false, photoReads: 3, group: GROUP },
    '/groups/kims/timetable': SHARED,
  };
  http.defaults.adapter = jest.fn(answer);
  const listeners = {};
  socket = {
    on: (name, listener) => (listeners[name] = listener),
    receive: (name, message) => act(async () => listeners[name](message)),
    timeout: () => socket,
    emitWithAck: jest.fn(),
    disconnect: jest.fn(),
  };
  io.mockReset().mockReturnValue(socket);
});

async function signIn() {
  const { store, navigate } = await renderApp();
  await navigate('Home', { screen: 'Family' });
  await press('Sign in');
  fireEvent.changeText(screen.getByLabelText('Username'), ME.username);
  fireEvent.changeText(screen.getByLabelText('Password'), 'correct horse');
  await press('Sign in');
  return { store, navigate };
}

async function signedInMember() {
  const { store } = await signIn();
  await press(/Mina/);
  return { store, shown: () => selectActiveTimetable(store.getState()) };
}

test('a token that outlived a reinstall is not used', async () => {
  await tokenStore.write('secret');
  const { navigate } = await renderApp();
  await navigate('Home', { screen: 'Family' });
  expect(screen.getByText(/your timetables stay on this device/)).toBeVisible();
  expect(http.defaults.adapter).not.toHaveBeenCalled();
  expect(io).not.toHaveBeenCalled();
});

test('signing in brings the group’s timetable and the photo count, and edits arrive', async () => {
  const { store } = await signedInMember();
  expect(await tokenStore.read()).toBe('secret');
  expect(store.getState().photo.used).toBe(3);
  await socket.receive('connect');
  await socket.receive('event:upsert', {
    groupId: 'kims',
    revision: 1,
    event: { ...MATHS, title: 'Algebra' },
  });
  expect(await screen.findByRole('button', { name: /^Algebra/ })).toBeOnTheScreen();
});

test('a refused edit is reported and undone, and the next one is still sent', async () => {
  const { store, shown } = await signedInMember();
  for (const fields of [{ note: 'Refused' }, { location: 'Hall' }]) {
    const changes = { [SHARED.id]: { update: [{ id: MATHS.id, ...fields }] } };
    await act(async () => void store.dispatch(commitEdit({ changes })));
  }
  expect(screen.getAllByText('Pending sync')).not.toHaveLength(0);

  const event = { ...MATHS, location: 'Hall' };
  replies['/groups/kims/timetable'] = { ...SHARED, revision: 1, events: [event] };
  socket.emitWithAck
    .mockResolvedValueOnce({ ok: false, error: 'timetableTooLarge' })
    .mockResolvedValueOnce({ ok: true, revision: 1, event });
  await socket.receive('connect');
  expect(await screen.findByText(/“Maths” was not shared.*timetable is full/)).toBeOnTheScreen();
  await waitFor(() => expect(shown().events).toEqual([event]));
  expect(socket.emitWithAck).toHaveBeenCalledTimes(2);
  expect(screen.queryByText('Pending sync')).toBeNull();
});

test('the copy kept by a removed member keeps this device’s reminder and skip', async () => {
  const { store, shown } = await signedInMember();
  const reminder = { reminderMode: 'custom', reminderMin: 45 };
  await act(async () => {
    store.dispatch(reminderOverridden({ eventIds: [MATHS.id], reminder }));
    store.dispatch(reminderSkipped({ eventId: MATHS.id, date: '2999-01-07' }));
  });
  replies['/auth/account'].group = null;
  await socket.receive('group:changed');
  await waitFor(() => expect(shown().familyGroupId).toBeNull());
  expect(shown().events).toMatchObject([reminder]);
  expect(store.getState().reminders.skips).toEqual([
    { eventId: shown().events[0].id, date: '2999-01-07' },
  ]);
});

test('the recovery code is not left by Back without a question', async () => {
  replies['/auth/signup'] = { token: 'secret', uid: ME.uid, recoveryCode: 'ABCD-EFGH' };
  http.defaults.adapter = async ({ url }) => ({ status: 200, data: replies[url] });
  const { navigate } = await renderApp();
  await navigate('SignIn');
  await press('Create an account');
  fireEvent.changeText(screen.getByLabelText('Username'), ME.username);
  fireEvent.changeText(screen.getByLabelText('Password'), 'correct horse');
  await press('Create account');
  await press('Back');
  await press('Show the code again');
  expect(screen.getByText('ABCD-EFGH')).toBeOnTheScreen();
  await press('I have saved it');
  expect(screen.queryByText('ABCD-EFGH')).toBeNull();
});

test('a 401 leads to sign-in, closes the socket and leaves the timetables alone', async () => {
  const { store } = await signedInMember();
  const { timetables } = store.getState();
  replies = {};
  await socket.receive('group:changed');
  expect(await screen.findByText(/Your session has ended/)).toBeOnTheScreen();
  expect(socket.disconnect).toHaveBeenCalled();
  expect(store.getState().timetables).toBe(timetables);
});

test('Undo of a delete goes once another member has restored the lesson', async () => {
  const { store, shown } = await signedInMember();
  await socket.receive('connect');
  socket.emitWithAck.mockResolvedValue({ ok: true, revision: 1, event: { id: MATHS.id } });
  await act(async () => {
    const undo = store.dispatch(commitEdit({ changes: { [SHARED.id]: { remove: [MATHS.id] } } }));
    store.dispatch(toastShown({ message: 'Deleted', undo }));
  });
  await waitFor(() => expect(shown().sync.revision).toBe(1));
  expect(screen.getByRole('button', { name: 'Undo' })).toBeOnTheScreen();
  const event = { ...MATHS, id: 'restored' };
  await socket.receive('event:upsert', { groupId: 'kims', revision: 2, event });
  await waitFor(() => expect(shown().events).toEqual([event]));
  expect(screen.queryByRole('button', { name: 'Undo' })).toBeNull();
});

test('another member hiding the weekend is said', async () => {
  await signedInMember();
  await socket.receive('connect');
  const { name, startHour, endHour, updatedAt } = SHARED;
  const timetable = { name, startHour, endHour, updatedAt, hideWeekend: true };
  await socket.receive('timetable:update', { groupId: 'kims', revision: 1, timetable });
  expect(await screen.findByText(/weekend.*Mina|Mina.*weekend/i)).toBeOnTheScreen();
});

test('another member deleting one date is said', async () => {
  await signedInMember();
  await socket.receive('connect');
  const event = { ...MATHS, exceptions: { '2027-01-11': { status: 'removed' } } };
  await socket.receive('event:upsert', { groupId: 'kims', revision: 1, event });
  expect(await screen.findByText(/Maths.*deleted.*Mon 11 Jan/)).toBeOnTheScreen();
});

test('a refused sign-in is not shown again on another form', async () => {
  const { navigate } = await renderApp();
  await navigate('SignIn');
  http.defaults.adapter = async () => refuse(401, 'wrongPassword');
  fireEvent.changeText(screen.getByLabelText('Username'), ME.username);
  fireEvent.changeText(screen.getByLabelText('Password'), 'short');
  await press('Sign in');
  expect(await screen.findByText(/password is wrong/)).toBeOnTheScreen();
  await press('Create an account');
  await press('Create account');
  expect(screen.queryByText(/password is wrong/)).toBeNull();
});

test('a buyer with no group is not told to make the purchase', async () => {
  replies['/auth/account'] = {
    ...ME,
    purchased: true,
    purchaseId: 'paid',
    photoReads: 0,
    group: null,
  };
  await signIn();
  expect(await screen.findByText(/^Create a group and invite/)).toBeOnTheScreen();
});

test('an edit that an older server cannot hold waits, with a notice, until it is updated', async () => {
  const { store, shown } = await signedInMember();
  await socket.receive('connect');
  const changes = { [SHARED.id]: { update: [{ id: MATHS.id, teacher: 'Kim' }] } };
  await act(async () => void store.dispatch(commitEdit({ changes })));
  expect(screen.getAllByText(/server too old/)).not.toHaveLength(0);
  expect(socket.emitWithAck).not.toHaveBeenCalled();

  replies['/auth/account'].format = 'timetable-v2';
  socket.emitWithAck.mockResolvedValue({ ok: true, revision: 1, event: shown().events[0] });
  await socket.receive('connect');
  await waitFor(() => expect(shown().sync.outbox).toEqual([]));
  expect(shown().events[0].teacher).toBe('Kim');
});

test('Family names the member whose app is too old', async () => {
  replies['/auth/account'].group = {
    ...GROUP,
    timetables: [{ id: SHARED.id, format: 'timetable-v2' }],
    members: [
      { uid: 'mum', username: 'mum', format: 'timetable-v1' },
      { ...ME, format: 'timetable-v2' },
    ],
  };
  await signIn();
  expect(await screen.findByText(/Must update the app/)).toHaveTextContent(/Owner/);
});

async function openInvite({ store, navigate }) {
  await act(async () => void store.dispatch(inviteHeld({ inviteCode: 'old', name: 'The Kims' })));
  await navigate('Invite');
}

test('an expired invite says only that, and never that the user is invited', async () => {
  replies['/auth/account'].group = null;
  const app = await signIn();
  let reply;
  const answered = new Promise((resolve) => (reply = resolve));
  http.defaults.adapter = () => answered.then(() => refuse(404, 'inviteExpired'));
  await openInvite(app);
  expect(screen.queryByText(/You are invited/)).toBeNull();
  await act(async () => reply());
  expect(await screen.findByText('Invite expired')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Join' })).toBeNull();
});

test('signed out, an invite makes no call, and Join leads to Create account', async () => {
  await openInvite(await renderApp());
  await press('Join');
  expect(screen.getByRole('button', { name: 'Create account' })).toBeOnTheScreen();
  expect(http.defaults.adapter).not.toHaveBeenCalled();
});

test('on a network that hangs, Family gives the time of the last sync until it answers', async () => {
  const { navigate } = await signIn();
  await socket.receive('connect');
  expect(await screen.findByText('Last synced just now')).toBeOnTheScreen();

  http.defaults.adapter = () => Promise.reject(new AxiosError('', 'ETIMEDOUT'));
  await navigate('Home', { screen: 'Week' });
  await navigate('Home', { screen: 'Family' });
  expect(await screen.findByText(/^Last synced .*\d:\d\d/)).toBeOnTheScreen();
  expect(screen.getByText('The Kims')).toBeOnTheScreen();

  http.defaults.adapter = answer;
  await navigate('Home', { screen: 'Week' });
  await navigate('Home', { screen: 'Family' });
  expect(await screen.findByText('Last synced just now')).toBeOnTheScreen();
});

test('once the session has ended, Reminders no longer says “just now”', async () => {
  const { navigate } = await signIn();
  await socket.receive('connect');
  replies = {};
  await socket.receive('group:changed');
  await navigate('Home', { screen: 'Reminders' });
  expect(await screen.findByText(/Last synced .*\d:\d\d/)).toBeOnTheScreen();
});

test('signing out also takes away the file that was read into a family timetable', async () => {
  const sources = [{ name: 'School', share: { key: 'term', without: [] }, events: [MATHS] }];
  const store = await openTestStore();
  await store.dispatch(authenticate('signin', ME));
  store.dispatch(commitEdit({ changes: { [SHARED.id]: { sharing: { sources } } } }));
  expect(selectTimetable(store.getState(), SHARED.id).sources).toMatchObject(sources);
  await store.dispatch(signOut());
  expect(JSON.stringify(store.getState())).not.toContain('Maths');
});

test('on a new device the family’s “My timetable” replaces the empty one, and is on show', async () => {
  replies['/groups/kims/timetable'] = { ...SHARED, name: 'My timetable' };
  const { store, navigate } = await signIn();
  expect(store.getState().timetables).toMatchObject([{ id: SHARED.id }]);
  await navigate('Home', { screen: 'Week' });
  expect(await screen.findByRole('button', { name: /^Maths/ })).toBeOnTheScreen();
  await navigate('Home', { screen: 'Settings' });
  expect(await screen.findByText(/For everyone in your family/)).toBeOnTheScreen();
});
