import { act, fireEvent, screen } from '@testing-library/react-native';
import { reloadAppAsync } from 'expo';
import { getCalendars } from 'expo-localization';
import { AppState, DeviceEventEmitter, Keyboard, Platform } from 'react-native';
import { openDraft } from '../../store/draft';
import { settingsChanged } from '../../store/settings';
import { toastShown } from '../../store/toast';
import { press, renderApp } from '../../testing/renderApp';
import { deviceStorage } from '../../util/storage';

jest.mock('expo', () => ({ ...jest.requireActual('expo'), reloadAppAsync: jest.fn() }));

const piano = { title: 'Piano', day: 1, startMin: 540, endMin: 600 };
const week = { timetables: [{ name: 'Term', events: [piano] }] };
const openSheets = () => screen.UNSAFE_queryAllByType('Modal');

test('a menu closes when a link or a reminder opens a screen, and the next one shows', async () => {
  const { navigate } = await renderApp(week);
  await press('Add to the week');
  await navigate('Paywall');
  expect(openSheets()).toHaveLength(0);
  await press('Back');
  await press('Add to the week');
  expect(openSheets()).toHaveLength(1);
});

test('a screen’s sheet waits while another screen is above it', async () => {
  const { store, navigate } = await renderApp(week);
  await act(async () => store.dispatch(openDraft({ source: 'file', ...week })));
  await navigate('ImportPreview');
  await press('Add row');
  await navigate('Paywall');
  expect(openSheets()).toHaveLength(0);
  await press('Back');
  expect(openSheets()).toHaveLength(1);
});

const goBackAsTheSystemDoes = Platform.select({
  android: () => DeviceEventEmitter.emit('hardwareBackPress'),
  // iOS puts a guarded screen back after the swipe, and only then reports it.
  ios() {
    const { props } = screen.UNSAFE_getAllByType('RNSScreen').at(-1);
    expect(props.preventNativeDismiss).toBe(true);
    props.onNativeDismissCancelled({ nativeEvent: { dismissCount: 1 } });
  },
});

test('the Back button or a swipe back asks before typed text is lost', async () => {
  await renderApp(week);
  await press(/^Piano, Monday/);
  fireEvent.changeText(screen.getByLabelText('Title'), 'Violin');
  await act(async () => goBackAsTheSystemDoes());
  expect(screen.getByDisplayValue('Violin')).toBeOnTheScreen();
  await press('Discard');
  expect(screen.queryByDisplayValue('Violin')).toBeNull();
});

test('an error puts the keyboard away, which would cover it', async () => {
  const dismiss = jest.spyOn(Keyboard, 'dismiss').mockClear();
  const { store } = await renderApp(week);
  await act(async () => store.dispatch(toastShown({ message: 'Not saved', isError: true })));
  expect(dismiss).toHaveBeenCalled();
});

describe('in a new time zone', () => {
  const moveTo = (timeZone) => getCalendars.mockReturnValue([{ uses24hourClock: true, timeZone }]);
  const comeBack = () =>
    act(async () => AppState.addEventListener.mock.calls.forEach(([, hear]) => hear('active')));
  beforeEach(() => {
    moveTo('UTC');
    reloadAppAsync.mockClear();
    AppState.addEventListener.mockClear();
  });

  test('the app restarts, which is the only way to tell Hermes', async () => {
    await renderApp(week);
    await comeBack();
    expect(reloadAppAsync).not.toHaveBeenCalled();
    moveTo('Asia/Seoul');
    await comeBack();
    expect(reloadAppAsync).toHaveBeenCalledTimes(1);
  });

  test('an open editor is left alone until the user is back on Week', async () => {
    await renderApp(week);
    await press(/^Piano, Monday/);
    moveTo('Asia/Seoul');
    await comeBack();
    expect(reloadAppAsync).not.toHaveBeenCalled();
    await press('Back');
    expect(reloadAppAsync).toHaveBeenCalledTimes(1);
  });

  test('changes that could not be stored are not given up', async () => {
    const write = jest.fn(deviceStorage.write);
    const { store } = await renderApp({ ...week, storage: { ...deviceStorage, write } });
    write.mockRejectedValue(new Error('full'));
    await act(async () => store.dispatch(settingsChanged({ theme: 'dark' })));
    moveTo('Asia/Seoul');
    await comeBack();
    expect(reloadAppAsync).not.toHaveBeenCalled();
  });
});
