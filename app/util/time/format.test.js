import { getCalendars } from 'expo-localization';
import { applyLanguage } from '../i18n';
import { formatDayAndTimes, formatHour, formatTime, refreshClockHabit } from './format';

test.each([
  ['en', true, 'Sun 13:05–24:00'],
  ['en', false, 'Sun 1:05 PM–12:00 AM'],
  ['ko', false, '일 오후 1:05–오전 12:00'],
  ['ja', true, '日 13:05–24:00'],
  ['ja', false, '日 午後1:05–午前0:00'],
])('times in %s with a 24-hour clock %s', (language, uses24hourClock, expected) => {
  getCalendars.mockReturnValue([{ uses24hourClock }]);
  refreshClockHabit();
  applyLanguage(language);
  expect(formatDayAndTimes({ day: 7, startMin: 785, endMin: 1440 })).toBe(expected);
});

test('Japanese writes noon as 午後0:00', () => {
  getCalendars.mockReturnValue([{ uses24hourClock: false }]);
  refreshClockHabit();
  applyLanguage('ja');
  expect([formatTime(720), formatHour(12, 8)]).toEqual(['午後0:00', '午後\n0時']);
});

test('a run of Korean hours names the half of the day at its start and at noon', () => {
  getCalendars.mockReturnValue([{ uses24hourClock: false }]);
  refreshClockHabit();
  applyLanguage('ko');
  const labels = [10, 11, 12, 13].map((hour) => formatHour(hour, 10));
  expect(labels).toEqual(['오전\n10시', '11시', '오후\n12시', '1시']);
});
