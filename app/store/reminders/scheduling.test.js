import { lesson, manyLessons } from '@weekly-timetable/core/reminders/testing/builders';
import { localWallText } from '@weekly-timetable/core/reminders/testing/expectedRings';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { getCalendars } from 'expo-localization';
import { AppState, Platform } from 'react-native';
import storedV1 from '../../../fixtures/reminders/v1.json';
import storedV2 from '../../../fixtures/reminders/v2.json';
import { openTestStore } from '../../testing/openTestStore';
import { notifier } from '../../util/notifier';
import { createExpoNotifier } from '../../util/notifier/expoNotifier';
import { phone } from '../../util/notifier/testing/phone';
import { restoreTimeZone, setTimeZone } from '../../util/notifier/testing/timeZone';
import { settingsChanged } from '../settings';
import { commitEdit } from '../timetables';
import { askPermission, remindersChanged, selectPermission, switchTimetable } from '.';

const isAndroid = Platform.OS === 'android';
const maths = { ...lesson('Maths', 2, '14:00'), location: 'M12' };

const settled = () => jest.advanceTimersByTimeAsync(0);
const ringUntil = (time) => phone.ringUntil(new Date(time).getTime());
const timesUntil = (time) => ringUntil(time).map(({ at }) => localWallText(at));
const wordsUntil = (time) =>
  ringUntil(time).map(({ request: { content } }) => [content.title, content.body]);

function travelTo(timeZone) {
  setTimeZone(timeZone);
  getCalendars.mockReturnValue([{ uses24hourClock: true, timeZone }]);
  phone.zoneChanged();
}

async function comeToFront() {
  AppState.addEventListener.mock.calls.forEach(([, listener]) => listener('active'));
  await settled();
}

async function open(events, ...otherTimetables) {
  AppState.addEventListener.mockClear();
  const store = await openTestStore({ timetables: [{ name: 'Term', events }, ...otherTimetables] });
  await settled();
  const [{ id, events: saved }] = store.getState().timetables;
  const edit = (change) => store.dispatch(commitEdit({ changes: { [id]: change } }));
  return { store, edit, eventId: saved[0].id };
}

/** The app's process ends, and the app is opened again. */
async function relaunch(store) {
  await store.saved();
  store.close();
  Object.assign(notifier, createExpoNotifier());
  AppState.addEventListener.mockClear();
  const reopened = await openTestStore();
  await settled();
  return reopened;
}

beforeEach(() => {
  phone.reset();
  travelTo('Europe/Berlin');
  jest.useFakeTimers({ now: new Date('2027-10-25T06:00') });
});
afterAll(restoreTimeZone);

describe('faults that other apps have shipped', () => {
  test('the minute holds across a clock change, and for a year with the app closed', async () => {
    await open([maths]);
    const times = timesUntil('2028-10-25T06:00');
    expect(times.slice(0, 2)).toEqual(['2027-10-26T13:50', '2027-11-02T13:50']);
    expect(times.filter((time) => time.endsWith('T13:50'))).toHaveLength(53);
  });

  test.each([
    ['on return to the app', comeToFront],
    ['while the app stays open', () => jest.advanceTimersByTimeAsync(60_000)],
  ])('a new time zone is followed %s', async (_, notice) => {
    travelTo('Asia/Seoul');
    await open([lesson('Art', 3, '9:00')]);
    travelTo('Europe/London');
    await notice();
    expect(timesUntil('2027-10-28T00:00')).toEqual(['2027-10-27T08:50']);
  });

  test('on iOS a dated reminder follows a new zone with the app closed', async () => {
    (await open([{ ...maths, date: '2027-10-26' }])).store.close();
    travelTo('Europe/London');
    expect(timesUntil('2027-10-27T00:00')).toEqual([`2027-10-26T${isAndroid ? 12 : 13}:50`]);
  });

  test.each([0, 1, 2, 3, 4, 5])(
    'a kill after %i of a change’s six system calls is made good by the next launch',
    async (callsLeft) => {
      const { store } = await open(manyLessons(3));
      phone.intercept = (call) => (callsLeft-- > 0 ? call() : new Promise(() => {}));
      store.dispatch(settingsChanged({ defaultReminderMin: 30 }));
      await settled();
      phone.intercept = (call) => call();
      await relaunch(store);
      const times = timesUntil('2027-11-01T00:00').map((time) => time.slice(8));
      expect(times).toEqual(['25T06:30', '25T07:30', '25T08:30']);
    },
  );

  test('an edit is scheduled even if the app is left before it draws another frame', async () => {
    const { edit, eventId } = await open([lesson('Art', 4, '16:00')]);
    const { currentState } = AppState;
    const frames = jest.spyOn(globalThis, 'requestAnimationFrame').mockImplementation(() => {});
    AppState.currentState = 'active';
    edit({ update: [{ id: eventId, startMin: 900 }] });
    AppState.currentState = currentState;
    AppState.addEventListener.mock.calls.forEach(([, listener]) => listener('background'));
    await settled();
    frames.mockRestore();
    expect(timesUntil('2027-10-29T00:00')).toEqual(['2027-10-28T14:50']);
  });

  test('a moved event rings only at its new time, for two system calls', async () => {
    const { edit, eventId } = await open([lesson('Art', 4, '16:00')]);
    phone.intercept = jest.fn((call) => call());
    edit({ update: [{ id: eventId, startMin: 900 }] });
    await comeToFront();
    expect(phone.intercept).toHaveBeenCalledTimes(2);
    expect(timesUntil('2027-11-01T00:00')).toEqual(['2027-10-28T14:50']);
  });

  test('an event deleted while it is being scheduled leaves nothing pending', async () => {
    phone.intercept = (call) => new Promise((resolve) => setTimeout(resolve, 100)).then(call);
    const { edit, eventId } = await open([maths]);
    edit({ remove: [eventId] });
    await jest.advanceTimersByTimeAsync(100);
    expect(phone.list()).toHaveLength(1);
    await jest.advanceTimersByTimeAsync(100);
    expect(phone.list()).toEqual([]);
  });

  test('Monday 0:05 rings on Sunday, which the library calls weekday 1', async () => {
    await open([lesson('Shift', 1, '0:05')]);
    const [{ trigger, content }] = phone.list();
    expect(trigger.dateComponents ?? trigger).toMatchObject({ weekday: 1, hour: 23, minute: 55 });
    expect([content.title, content.body]).toEqual(['Shift in 10 min', 'Tomorrow 0:05–0:50']);
  });

  test('a launch after "Force stop" arms the alarms again', async () => {
    const { store } = await open([maths]);
    phone.forceStop();
    await relaunch(store);
    expect(timesUntil('2027-10-27T00:00')).toEqual(['2027-10-26T13:50']);
  });

  test('storage that cannot be read does not cancel the reminders', async () => {
    (await open([maths])).store.close();
    const storage = {
      keys: async () => ['timetable/a'],
      read: () => Promise.reject(new Error('locked')),
      onOutsideWrite: () => () => {},
    };
    await openTestStore({ storage });
    await settled();
    expect(phone.list()).toHaveLength(1);
  });
});

describe('the notification', () => {
  test('is urgent, shows in the foreground and has a Snooze that opens the app', async () => {
    await open([maths]);
    const [{ content, trigger }] = phone.list();
    expect(content.interruptionLevel).toBe('timeSensitive');
    expect(phone.categories.get(content.categoryIdentifier)).toMatchObject([
      { buttonTitle: 'Snooze 5 min', options: { opensAppToForeground: true } },
    ]);
    expect(await phone.handler.handleNotification()).toMatchObject({
      shouldShowBanner: true,
      shouldPlaySound: true,
    });
    expect(phone.channels.get(trigger.channelId)?.importance).toBe(isAndroid ? 6 : undefined);
  });

  test.each([
    ['en', '{{name}} $t(save) in 10 min'],
    ['ko', '{{name}} $t(save) 10분 후 시작'],
    ['ja', '{{name}} $t(save)まであと10分'],
  ])('follows the language (%s) and keeps a title as text', async (language, title) => {
    const { store } = await open([{ ...maths, title: '{{name}} $t(save)' }]);
    store.dispatch(settingsChanged({ language }));
    await settled();
    expect(wordsUntil('2027-10-27T00:00')).toEqual([[title, '14:00–14:45 · M12']]);
  });

  test('names the timetables when several remind, and joins one minute', async () => {
    const { store } = await open([maths], {
      name: 'Mina',
      events: [lesson('Art', 2, '15:20', 90)],
    });
    store.dispatch(switchTimetable(store.getState().timetables[1], true));
    await settled();
    expect(wordsUntil('2027-10-27T00:00')).toEqual([
      [
        'Term · Maths in 10 min, and 1 more',
        '14:00–14:45 · M12\nMina · Art in 1 h 30 min · 15:20–16:05',
      ],
    ]);
  });

  test('keeps a Hebrew title and room from reversing the times beside them', async () => {
    await open([{ ...maths, title: 'עברית', location: 'חדר 5' }]);
    expect(wordsUntil('2027-10-27T00:00')).toEqual([
      ['\u2068עברית\u2069 in 10 min', '14:00–14:45 · \u2068חדר 5\u2069'],
    ]);
  });

  test('sums up tomorrow in the evening', async () => {
    const { store } = await open([maths, lesson('Art', 2, '8:45', 'off')]);
    store.dispatch(remindersChanged({ summaryMin: 1200 }));
    await settled();
    expect(wordsUntil('2027-10-26T00:00')).toEqual([
      ['Tomorrow: 2 classes, first Art at 8:45', 'Finishes at 14:45'],
    ]);
  });

  test('names a changed room, and the summary names all of tomorrow’s changes', async () => {
    const changed = (event, changes) => ({ ...event, exceptions: { '2027-10-25': changes } });
    const { store } = await open([
      changed(maths, { location: 'Hall' }),
      changed(lesson('Art', 2, '8:45'), { status: 'cancelled' }),
      changed(lesson('Gym', 2, '10:00'), { date: '2027-10-28' }),
    ]);
    store.dispatch(remindersChanged({ summaryMin: 1200 }));
    await settled();
    expect(wordsUntil('2027-10-28T12:00')).toEqual([
      [
        'Tomorrow: Maths at 14:00',
        'Art at 8:45 · Cancelled\nMaths at 14:00 · Room changed to Hall\nGym has moved to Thu 28 Oct\nFinishes at 14:45',
      ],
      ['Maths in 10 min', '14:00–14:45 · Room changed to Hall'],
      ['Tomorrow: Gym at 10:00', 'Gym at 10:00 · Moved from Tue 26 Oct\nFinishes at 10:45'],
      ['Gym in 10 min', '10:00–10:45 · Moved from Tue 26 Oct'],
    ]);
  });

  test('gives a night its real end', async () => {
    await open([{ ...lesson('Night', 7, '22:00'), endMin: 1800 }]);
    expect(wordsUntil('2027-11-02T00:00')).toEqual([['Night in 10 min', '22:00–6:00']]);
  });

  test('opens the occurrence of the week in which it rang, whenever it is tapped', async () => {
    const { store, eventId } = await open([maths]);
    const [, second] = ringUntil('2027-11-03T00:00');
    jest.setSystemTime(new Date('2027-11-12T09:00'));
    phone.tap(second.request);
    expect(store.getState().reminders.tapped).toEqual([{ eventId, date: '2027-11-02' }]);
  });

  test('is snoozed once from the lock screen of a killed app, however often it restarts', async () => {
    const { store } = await open([maths]);
    await store.saved();
    store.close();
    jest.setSystemTime(new Date('2027-10-26T13:51'));
    phone.tap(phone.ringUntil(Date.now())[0].request, 'snooze');
    const woken = await relaunch(store);
    expect(phone.dismissed).toEqual(['weekly-2-13:50']);
    jest.setSystemTime(new Date('2027-10-26T13:53'));
    await relaunch(woken);
    expect(timesUntil('2027-10-27T00:00')).toEqual(['2027-10-26T13:56']);
  });

  test('that is snoozed twice rings once, at the later time', async () => {
    await open([maths]);
    const [{ request }] = ringUntil('2027-10-26T13:50');
    for (const time of ['13:51', '13:52']) {
      jest.setSystemTime(new Date(`2027-10-26T${time}`));
      phone.tap(request, 'snooze');
      await settled();
    }
    expect(timesUntil('2027-10-27T00:00')).toEqual(['2027-10-26T13:57']);
  });

  test('can be snoozed, and the snooze survives later runs', async () => {
    const { store } = await open([maths]);
    jest.setSystemTime(new Date('2027-10-26T13:51'));
    phone.tap(phone.ringUntil(Date.now())[0].request, 'snooze');
    await comeToFront();
    expect(store.getState().toast.message).toBe('Snoozed until 13:56');
    expect(wordsUntil('2027-10-26T13:56')).toEqual([['Maths in 4 min', '14:00–14:45 · M12']]);
  });
});

test('past the cap the last one says to open the app, which tops up', async () => {
  const { store } = await open(manyLessons(100));
  const warnings = () =>
    phone.list().filter(({ content }) => content.body.includes('Open the app'));
  const cover = () => store.getState().reminders.coveredUntil;
  expect(phone.list()).toHaveLength(isAndroid ? 100 : 64);
  expect(warnings().map(({ identifier }) => identifier)).toEqual(
    isAndroid ? [] : ['weekly-5-09:50'],
  );
  expect(cover()).toBe(isAndroid ? null : new Date('2027-10-29T10:49').getTime());

  jest.setSystemTime(new Date('2027-10-26T06:00'));
  await comeToFront();
  expect(warnings()).toHaveLength(isAndroid ? 0 : 1);
  expect(cover()).toBe(isAndroid ? null : new Date('2027-10-30T10:49').getTime());
});

test('before weekly triggers would ring in a holiday, one notification says why to open the app', async () => {
  const holidays = { h: { name: 'Easter', from: '2028-04-10', until: '2028-04-21' } };
  await openTestStore({ timetables: [{ name: 'Term', holidays, events: manyLessons(60) }] });
  await settled();
  const asking = wordsUntil('2028-04-12T00:00').filter(([, body]) => body.includes('Open the app'));
  expect(asking).toEqual([
    [
      'Keep your reminders right',
      `Open the app by ${isAndroid ? 'Tue 11 Apr, 7:49' : 'Mon 10 Apr, 6:49'}, or reminders will miss changes in your timetable.`,
    ],
  ]);
});

test('a pause ends by itself while the app stays open', async () => {
  jest.setSystemTime(new Date('2027-10-25T23:59:30'));
  const { store } = await open([maths]);
  store.dispatch(remindersChanged({ pausedUntil: '2027-10-26' }));
  await jest.advanceTimersByTimeAsync(60_000);
  expect(store.getState().reminders.pausedUntil).toBeNull();
});

test('a refusal is reported, and allowing it later schedules everything on return', async () => {
  Object.assign(phone, { permission: 'undetermined', answer: 'denied' });
  const { store } = await open([maths]);
  expect([selectPermission(store.getState()), phone.prompts]).toEqual(['askable', 0]);
  await store.dispatch(askPermission());
  await settled();
  expect([selectPermission(store.getState()), phone.list()]).toEqual(['denied', []]);

  phone.permission = 'granted';
  await comeToFront();
  expect(timesUntil('2027-10-27T00:00')).toEqual(['2027-10-26T13:50']);
});

test('a permission that is taken away is noticed, and edits made meanwhile ring once it is back', async () => {
  const { store, edit, eventId } = await open([maths]);
  phone.permission = 'denied';
  await jest.advanceTimersByTimeAsync(60_000);
  edit({ update: [{ id: eventId, startMin: 780 }] });
  await settled();
  expect(selectPermission(store.getState())).toBe('denied');
  expect(store.getState().reminders.failed).toBe(false);

  phone.permission = 'granted';
  await relaunch(store);
  expect(timesUntil('2027-10-27T00:00')).toEqual(['2027-10-26T12:50']);
});

test('a system that shows no second prompt leads to its settings, also after a restart', async () => {
  Object.assign(phone, { permission: 'denied', prompts: 1 });
  const { store } = await open([maths]);
  expect(selectPermission(store.getState())).toBe(isAndroid ? 'askable' : 'denied');
  await store.dispatch(askPermission());
  expect([selectPermission((await relaunch(store)).getState()), phone.prompts]).toEqual([
    'denied',
    1,
  ]);
});

test('an Android channel that the user switched off counts as denied', async () => {
  phone.channels.set('reminders', { importance: 2 });
  const { store } = await open([maths]);
  expect(selectPermission(store.getState())).toBe(isAndroid ? 'denied' : 'granted');
});

test('a system that refuses is reported, and tried again', async () => {
  phone.intercept = () => Promise.reject(new Error('refused'));
  const { store } = await open([maths]);
  expect(store.getState().reminders.failed).toBe(true);
  phone.intercept = (call) => call();
  await jest.advanceTimersByTimeAsync(60_000);
  expect([store.getState().reminders.failed, phone.list().length]).toEqual([false, 1]);
});

test.each([storedV1, storedV2])(
  'stored version $version opens, and what is over is forgotten',
  async (stored) => {
    await AsyncStorage.setItem('weekly-timetable/reminders', JSON.stringify(stored));
    const store = await openTestStore();
    await settled();
    expect(store.getState().reminders).toMatchObject(stored.data);

    jest.setSystemTime(new Date('2027-11-10T06:00'));
    store.dispatch(settingsChanged({ defaultReminderMin: 5 }));
    await settled();
    expect(store.getState().reminders).toMatchObject({
      ...stored.data,
      pausedFrom: null,
      pausedUntil: null,
      skips: [],
      snoozes: [],
      testAt: null,
    });
  },
);
