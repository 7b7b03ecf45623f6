import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { i18n } from '../../util/i18n';
import { restoreTimeZone, setTimeZone } from '../../util/notifier/testing/timeZone';
import TimeInput from './TimeInput';

afterAll(restoreTimeZone);

function openPicker(onChange) {
  render(<TimeInput label="Start" value={570} onChange={onChange} />);
  fireEvent.press(screen.getByLabelText('Start'));
  return screen.UNSAFE_getByType('DatePicker').props;
}

test.each(['Asia/Almaty', 'America/Asuncion'])('the time picked in %s is kept', (zone) => {
  setTimeZone(zone);
  const onChange = jest.fn();
  const { date, timeZoneOffsetInMinutes, onConfirm } = openPicker(onChange);
  expect([date.toISOString().slice(11, 16), timeZoneOffsetInMinutes]).toEqual(['09:30', 0]);
  act(() => onConfirm(new Date(+date + 45 * 60_000)));
  expect(onChange).toHaveBeenCalledWith(615);
});

test('the picker speaks the app’s language, and keeps the device’s 24 hours', async () => {
  await i18n.changeLanguage('ko');
  expect(openPicker().locale).toBe(Platform.OS === 'ios' ? 'ko-u-hc-h23' : 'ko');
});
