import { lesson } from '@weekly-timetable/core/reminders/testing/builders';
import { registerTaskAsync, unregisterTaskAsync } from 'expo-background-task';
import { getCalendars } from 'expo-localization';
import { keychain } from 'expo-secure-store';
import { defineTask } from 'expo-task-manager';
import { AppState } from 'react-native';
import { openTestStore } from '../../testing/openTestStore';
import { http } from '../../util/http/client';
import { phone } from '../../util/notifier/testing/phone';
import { restoreTimeZone, setTimeZone } from '../../util/notifier/testing/timeZone';
import { tokenStore } from '../../util/token';
import { lookAt, placeWidgets } from '../../util/widgets/testing/phone';
import { getAppStore } from '..';
import { selectUid, signedIn, signedOut } from '../account/slice';
import { joinGroup } from '../family/membership';
import { settingsChanged } from '../settings';
import { commitEdit, freshTimetable } from '../timetables';
import './background';

jest.mock('expo-task-manager', () => ({
  defineTask: jest.fn(),
  getRegisteredTasksAsync: async () => [
    { taskName: 'top-up-reminders', options: { minimumInterval: 360 } },
  ],
}));
jest.mock('expo-background-task', () => ({
  BackgroundTaskResult: { Success: 1, Failed: 2 },
  registerTaskAsync: jest.fn(async () => {}),
  unregisterTaskAsync: jest.fn(async () => {}),
}));
// A socket that never connects, as in an app that the system has put to sleep.
jest.mock('socket.io-client', () => ({ io: () => ({ on() {}, disconnect() {} }) }));

const [[name, task]] = defineTask.mock.calls;

beforeEach(() => {
  jest.useFakeTimers({ now: new Date('2027-01-04T06:00') });
  placeWidgets();
  AppState.currentState = 'background';
});

test('the task replaces one that an earlier release registered with a longer interval', () => {
  expect(unregisterTaskAsync).toHaveBeenCalledWith(name);
  expect(registerTaskAsync).toHaveBeenCalledWith(name, { minimumInterval: 15 });
});

test('the background task loads the stored data with no screen, and schedules from it', async () => {
  const earlier = await openTestStore({
    timetables: [{ name: 'Term', events: [lesson('Maths', 2, '14:00')] }],
  });
  await jest.advanceTimersByTimeAsync(0);
  earlier.close();
  phone.reset();
  http.defaults.adapter = jest.fn();

  expect(await task()).toBe(1);
  expect([...phone.pending.keys()]).toEqual(['weekly-2-13:50']);
  expect(http.defaults.adapter).not.toHaveBeenCalled();
});

test('after travel it follows the system’s zone, although Date is still in the old one', async () => {
  const store = await getAppStore();
  const exam = { ...lesson('Exam', 1, '9:00'), date: '2027-01-04' };
  const [{ id }] = store.getState().timetables;
  const edit = (change) => store.dispatch(commitEdit({ changes: { [id]: change } }));
  const systemZone = (timeZone) => getCalendars.mockReturnValue([{ timeZone }]);
  edit({ add: [exam] });
  setTimeZone('UTC');
  jest.setSystemTime(new Date('2027-01-04T07:00-05:00'));
  systemZone('America/New_York');
  // Only the system knows the new zone.
  phone.intercept = (call) => {
    setTimeZone('America/New_York');
    call();
    setTimeZone('UTC');
  };

  expect(await task()).toBe(1);
  expect(lookAt('small').lines.at(-1).text).toBe('Exam');
  const rung = phone.ringUntil(Date.parse('2027-01-05')).map(({ at }) => new Date(at));
  expect(rung).toEqual([new Date('2027-01-04T08:50-05:00')]);

  systemZone('UTC');
  restoreTimeZone();
  phone.reset();
  edit({ remove: [store.getState().timetables[0].events.at(-1).id] });
});

test('a keychain that is locked signs nobody out, and reminders are topped up all the same', async () => {
  const store = await getAppStore();
  await tokenStore.write('token');
  store.dispatch(signedIn({ uid: 'gran', username: 'gran' }));
  phone.reset();
  keychain.isLocked = true;
  expect(await task()).toBe(1);
  keychain.isLocked = false;
  expect([selectUid(store.getState()), phone.pending.size]).toEqual(['gran', 1]);
  store.dispatch(signedOut());
});

test('it first fetches what the family has changed, and tops up without a network too', async () => {
  const user = { uid: 'gran', username: 'gran' };
  let shared = {
    ...freshTimetable({ name: 'Mina', events: [lesson('Swim', 3, '16:00')] }),
    familyGroupId: 'kims',
    revision: 1,
  };
  const group = { id: 'kims', name: 'Kims', timetableId: shared.id, members: [user] };
  http.defaults.adapter = async ({ url }) => ({
    status: 200,
    data:
      { '/auth/account': { ...user, photoReads: 0, group }, '/groups/join': group }[url] ?? shared,
  });
  const store = await getAppStore();
  await tokenStore.write('token');
  store.dispatch(signedIn(user));
  await store.dispatch(joinGroup('code'));
  store.dispatch(settingsChanged({ activeTimetableId: shared.id }));
  await jest.advanceTimersByTimeAsync(0);
  expect(phone.pending.has('weekly-3-15:50')).toBe(true);

  shared = { ...shared, revision: 2, events: [{ ...shared.events[0], day: 1 }] };
  expect(await task()).toBe(1);
  expect([...phone.pending.keys()].sort()).toEqual(['weekly-1-15:50', 'weekly-2-13:50']);
  expect(
    lookAt('small')
      .lines.map(({ text }) => text)
      .slice(1),
  ).toEqual(['16:00', 'Swim']);

  http.defaults.adapter = () => new Promise(() => {});
  phone.reset();
  const running = task();
  await jest.advanceTimersByTimeAsync(20_000);
  expect([await running, phone.pending.size]).toEqual([1, 2]);
  store.close();
});
