import { act } from '@testing-library/react-native';
import { AccessibilityInfo, Platform } from 'react-native';
import { remindersChanged } from '../../store/reminders';
import { press, renderApp } from '../../testing/renderApp';
import { i18n } from '../../util/i18n';

test('a turned month is announced in the app’s language, and its days can be picked', async () => {
  jest.useFakeTimers({ now: new Date('2027-01-30T06:00') });
  const { store, navigate } = await renderApp({ settings: { language: 'ko' } });
  await act(async () => store.dispatch(remindersChanged({ pausedUntil: '2027-01-31' })));
  await navigate('Reminders');
  await press(new RegExp(i18n.t('reminders.pause.date')));
  await press(i18n.t('editor.calendar.later'));
  // Android reads the heading, which is a live region.
  expect(AccessibilityInfo.announceForAccessibility.mock.calls).toEqual(
    Platform.OS === 'ios' ? [['2027년 2월']] : [],
  );
  await press(/2월 10일/);
  expect(store.getState().reminders.pausedUntil).toBe('2027-02-10');
});
