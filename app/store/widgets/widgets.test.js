import { File, Paths } from 'expo-file-system';
import { getCalendars } from 'expo-localization';
import { Platform } from 'react-native';
import { lesson } from '../../../core/reminders/testing/builders';
import { openTestStore } from '../../testing/openTestStore';
import { restoreTimeZone, setTimeZone } from '../../util/notifier/testing/timeZone';
import { deviceStorage } from '../../util/storage';
import { refreshClockHabit } from '../../util/time/format';
import { readSnapshot } from '../../util/widgets/snapshotFile';
import {
  drawEntry,
  letSystemRefresh,
  lookAt,
  placeWidgets,
} from '../../util/widgets/testing/phone';
import { getAppStore } from '..';
import { settingsChanged } from '../settings';
import { commitEdit, selectActiveTimetable, selectTimetables } from '../timetables';
import { reminderSkipped, remindersChanged, switchTimetable } from '../reminders';
import './background';
import { selectWidgetsFailed } from '.';

const TERM = {
  name: 'Term',
  events: [
    { ...lesson('Art', 1, '11:00'), location: 'Studio' },
    lesson('Maths', 1, '9:00'),
    lesson('Choir', 3, '23:30'),
  ],
};
const BUSY = {
  name: 'Busy',
  events: [8, 9, 10, 11, 12, 13, 14].map((hour) => lesson(`L${hour}`, 1, `${hour}:00`)),
};

const only = (platform) => (Platform.OS === platform ? test : () => {});
const texts = (size) => lookAt(size).lines.map(({ text }) => text.trim());
// Android also names the time of its picture, which has a test of its own.
const withoutTimeDrawn = (text) =>
  text
    .replace(/^After \d+:\d+/, 'Next')
    .replace(/ · (After [\d:]+|[^|]+(以降|이후))/, '')
    .replace(/^[^|]+이후/, '다음 일정');
const shown = () => ['small', 'medium'].map((size) => withoutTimeDrawn(texts(size).join('|')));
const settle = () => jest.advanceTimersByTimeAsync(0);

async function openAt(time, options) {
  jest.setSystemTime(new Date(time));
  const store = await openTestStore({ timetables: [TERM], ...options });
  await settle();
  return store;
}

/** The app last ran at `closedAt`, and only the system has done anything since. */
async function leaveUntil(closedAt, time, options) {
  const store = await openAt(closedAt, options);
  await store.saved();
  store.close();
  jest.setSystemTime(new Date(time));
  await letSystemRefresh();
}

beforeEach(() => {
  setTimeZone('Europe/London');
  jest.useFakeTimers();
  placeWidgets();
});
afterAll(restoreTimeZone);

test.each([
  [
    'Sunday night',
    '10T23:59',
    'Next|Mon 9:00|Maths',
    'Nothing today|Monday|9:00|Maths|11:00|Art|Studio',
  ],
  ['Monday 0:01', '11T00:01', 'Next|9:00|Maths', 'Monday|9:00|Maths|11:00|Art|Studio'],
  ['just before a class', '11T08:59', 'Next|9:00|Maths', 'Monday|9:00|Maths|11:00|Art|Studio'],
  ['during it', '11T09:00', 'Next|11:00|Art|Studio', 'Monday|until 9:45|Maths|11:00|Art|Studio'],
  ['after it', '11T09:45', 'Next|11:00|Art|Studio', 'Monday|11:00|Art|Studio'],
  [
    'after the last',
    '11T11:45',
    'Next|Wed 23:30|Choir',
    'All done for today|Wednesday|23:30|Choir',
  ],
  ['an empty day', '12T10:00', 'Next|Wed 23:30|Choir', 'Nothing today|Wednesday|23:30|Choir'],
  ['a class until midnight', '13T23:59', 'Next|Mon 9:00|Maths', 'Wednesday|until 24:00|Choir'],
  [
    'midnight',
    '14T00:00',
    'Next|Mon 9:00|Maths',
    'Nothing today|Monday|9:00|Maths|11:00|Art|Studio',
  ],
  ['weeks later', '25T10:00', 'Next|11:00|Art|Studio', 'Monday|11:00|Art|Studio'],
])('last opened on Sunday at 21:00: %s', async (_, time, small, medium) => {
  await leaveUntil('2027-01-10T21:00', `2027-01-${time}`);
  expect(shown()).toEqual([small, medium]);
});

test.each([
  ['2027-03-26T16:00Z', '2027-03-29T08:59+01:00', 'Next|9:00|Maths'],
  ['2027-03-26T16:00Z', '2027-03-29T09:00+01:00', 'Next|11:00|Art|Studio'],
  ['2027-10-29T16:00Z', '2027-11-01T08:59Z', 'Next|9:00|Maths'],
  ['2027-10-29T16:00Z', '2027-11-01T09:00Z', 'Next|11:00|Art|Studio'],
])('classes keep their clock time over a clock change: %s to %s', async (friday, monday, small) => {
  await leaveUntil(friday, monday);
  expect(shown()[0]).toBe(small);
});

test('a running app turns the widgets over at midnight', async () => {
  await openAt('2027-01-10T23:59:30');
  await jest.advanceTimersByTimeAsync(30_000);
  expect(shown()[1]).toMatch(/^Monday/);
});

test('they follow a switch of timetable, the language and a delete', async () => {
  const store = await openAt('2027-01-11T07:00', { timetables: [TERM, BUSY] });
  const [term, busy] = ['Term', 'Busy'].map(
    (name) => selectTimetables(store.getState()).find((timetable) => timetable.name === name).id,
  );
  async function after(action) {
    store.dispatch(action);
    await settle();
    return shown();
  }
  expect(await after(settingsChanged({ activeTimetableId: busy }))).toEqual([
    'Next|8:00|L8',
    'Monday|+3 more|8:00|L8|9:00|L9|10:00|L10|11:00|L11',
  ]);
  expect((await after(settingsChanged({ language: 'ja' })))[1]).toMatch(/^月曜日\|ほか3件\|/);
  await after(settingsChanged({ language: 'en' }));
  expect(await after(commitEdit({ discard: [term, busy] }))).toEqual([
    'No schedule',
    'No schedule',
  ]);
});

test('they leave out a skipped lesson, and those of a pause', async () => {
  const store = await openAt('2027-01-11T07:00');
  const maths = selectActiveTimetable(store.getState()).events[1];
  store.dispatch(reminderSkipped({ eventId: maths.id, date: '2027-01-11' }));
  await settle();
  expect(shown()).toEqual(['Next|11:00|Art|Studio', 'Monday|11:00|Art|Studio']);
  store.dispatch(remindersChanged({ pausedUntil: '2027-03-02' }));
  await settle();
  expect(shown()).toEqual(['Next|Wed 3 Mar 23:30|Choir', 'Nothing today|Wed 3 Mar|23:30|Choir']);
});

only('android')(
  'a picture that may stay half an hour names the time that it speaks for',
  async () => {
    await openAt('2027-01-11T08:55');
    expect([texts('small')[0], texts('medium')[0]]).toEqual(['After 8:55', 'Monday · After 8:55']);
  },
);

test('outside its term, the timetables that remind are shown under their names', async () => {
  const next = { name: 'Spring', from: '2027-02-01', events: [lesson('Latin', 2, '9:00')] };
  const timetables = [{ ...TERM, until: '2027-01-08' }, next, BUSY];
  const store = await openAt('2027-01-11T07:00', { timetables });
  expect(shown()[0]).toBe('Nothing coming up');
  store.dispatch(switchTimetable(store.getState().timetables[1], true));
  await settle();
  expect(shown()).toEqual([
    'Next|Tue 2 Feb 9:00|Latin|Spring',
    'Nothing today|Tue 2 Feb|9:00|Latin|Spring',
  ]);
});

test('storage that cannot be read leaves the widgets as they are', async () => {
  await leaveUntil('2027-01-11T07:00', '2027-01-11T07:30');
  const read = () => Promise.reject(new Error('locked'));
  await openTestStore({ storage: { ...deviceStorage, read } });
  await settle();
  expect(shown()[0]).toBe('Next|9:00|Maths');
});

test('a new install says that there are no events yet', async () => {
  await openAt('2027-01-11T07:00', { timetables: undefined });
  expect(shown()).toEqual(['No events yet', 'Monday|Nothing today']);
});

test('the only event of the week, once begun, is next week’s', async () => {
  const timetables = [{ name: 'One', events: [lesson('{{day}} $t(save) #', 1, '9:00')] }];
  await openAt('2027-01-11T09:10', { timetables });
  expect(shown()[0]).toBe('Next|Next Mon 9:00|{{day}} $t(save) #');
});

test('a long Korean title is kept whole, for the system to cut at the end of its lines', async () => {
  getCalendars.mockReturnValueOnce([{ uses24hourClock: false }]);
  refreshClockHabit();
  const title = '인공지능과 데이터 과학을 위한 확률 및 통계 심화 세미나 👩‍🔬';
  const timetables = [{ name: '2학기', events: [lesson(title, 1, '13:30')] }];
  await openAt('2027-01-11T07:00', { timetables, settings: { language: 'ko' } });
  refreshClockHabit();
  expect(shown()).toEqual([`다음 일정|오후 1:30|${title}`, `월요일|오후 1:30|${title}`]);
  expect(['small', 'medium'].map((size) => lookAt(size).lines.at(-1).maxLines)).toEqual([2, 1]);
});

test.each(['small', 'medium'])('the %s one links to Week, and is light or dark', async (size) => {
  await openAt('2027-01-11T07:00');
  expect(lookAt(size)).toMatchObject({ link: 'weeklytimetable://week', ground: '#FFFFFF' });
  expect(lookAt(size, 'dark').ground).toBe('#1C1C1E');
});

only('ios')(
  'past its timeline a widget asks for the app, and its placeholder is blank',
  async () => {
    await leaveUntil('2027-01-10T21:00', '2027-03-01T08:00');
    expect(shown()).toEqual(['Open the app to refresh', 'Open the app to refresh']);
    expect(drawEntry('small', {}, 'light').lines).toEqual([]);
  },
);

only('android')(
  'the list fits the widget’s height and the text size, and is read out',
  async () => {
    placeWidgets({ height: 180, fontScale: 2 });
    await openAt('2027-01-11T07:00', { timetables: [BUSY] });
    expect(lookAt('medium').label).toBe('Monday · After 7:00. 8:00, L8. 9:00, L9. +5 more');
  },
);

only('android')('a damaged or outdated snapshot is rebuilt from what is stored', async () => {
  await leaveUntil('2027-01-10T21:00', '2027-01-10T22:00');
  new File(Paths.document, 'widget-snapshot.json').write('{"version":2,"snap');
  jest.setSystemTime(new Date('2027-01-11T07:00'));
  await letSystemRefresh();
  (await getAppStore()).close();
  expect(shown()[0]).toBe('Next|9:00|Maths');
  jest.setSystemTime(new Date('2027-06-07T10:00'));
  await letSystemRefresh();
  expect(shown()[0]).toBe('Next|11:00|Art|Studio');
  expect(readSnapshot().until).toBe('2027-07-04');
});

only('android')('a full disk is reported, loses no timetable, and is tried again', async () => {
  const write = jest.spyOn(File.prototype, 'write').mockImplementation(() => {
    throw new Error('No space left on device');
  });
  const store = await openAt('2027-01-11T08:59');
  write.mockRestore();
  expect(selectWidgetsFailed(store.getState())).toBe(true);
  expect(selectActiveTimetable(store.getState()).name).toBe('Term');
  await jest.advanceTimersByTimeAsync(60_000);
  expect(selectWidgetsFailed(store.getState())).toBe(false);
});
