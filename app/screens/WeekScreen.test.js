import { act, screen } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import * as menus from '../components/timetables/useTimetableMenu';
import { commitEdit } from '../store/timetables';
import * as clocks from '../util/time/useNow';
import { press, renderApp } from '../testing/renderApp';

const lesson = (title, day, fields) => ({ title, day, startMin: 540, endMin: 600, ...fields });
const events = [lesson('Maths', 1), lesson('Art', 2, { reminderMode: 'off' }), lesson('Swim', 7)];
const blockNames = () =>
  screen.getAllByTestId('event-block').map((block) => block.props.accessibilityLabel);

test('each block is a button that says what, when and whether it reminds', async () => {
  await renderApp({ timetables: [{ name: 'Term', events }], settings: { firstDay: 'sun' } });
  expect(blockNames()).toEqual([
    'Swim, Sunday 9:00–10:00',
    'Maths, Monday 9:00–10:00',
    'Art, Tuesday 9:00–10:00, reminder off',
  ]);
});

test('a hidden weekend says what it hides, and a tap shows it', async () => {
  await renderApp({ timetables: [{ name: 'Term', hideWeekend: true, events }] });
  expect(blockNames()).toHaveLength(2);
  await press(/1 weekend event hidden/);
  expect(blockNames()).toHaveLength(3);
});

test('a tap on a day’s header shows only that day, and another the week again', async () => {
  await renderApp({ timetables: [{ name: 'Term', events }] });
  await press(/^Monday/);
  expect(blockNames()).toEqual(['Maths, Monday 9:00–10:00']);
  await press(/^Monday/);
  expect(blockNames()).toHaveLength(3);
});

/** Calls `act`, and returns the days and the blocks that were drawn again. */
async function redrawnBy(action) {
  const drawn = () =>
    screen
      .getAllByTestId(/^(day-slots|event-block)/, { includeHiddenElements: true })
      .map(({ props }) => props);
  const before = new Set(drawn());
  await act(async () => action());
  return drawn()
    .filter((props) => !before.has(props))
    .map((props) => props.accessibilityLabel ?? props.testID);
}

test('saving one event redraws only its day', async () => {
  const timetables = [
    { name: 'Term', events: [...events, lesson('PE', 1, { startMin: 600, endMin: 660 })] },
  ];
  const { store } = await renderApp({ timetables });
  const { id, events: stored } = store.getState().timetables[0];
  const update = [{ id: stored[0].id, title: 'Music' }];
  const save = () => store.dispatch(commitEdit({ changes: { [id]: { update } } }));
  expect(await redrawnBy(save)).toEqual(['day-slots-1', 'Music, Monday 9:00–10:00']);
});

test('another timetable takes over the views of the first, and opens on this week', async () => {
  const other = { name: 'Club', events: [lesson('Judo', 1)] };
  await renderApp({ timetables: [{ name: 'Term', events }, other] });
  const view = screen.getByLabelText(/^Maths, /);
  await press('Next week');
  await press(/Switch timetable/);
  await press('Club', 'radio');
  expect(blockNames()).toEqual(['Judo, Monday 9:00–10:00']);
  expect(screen.getByLabelText(/^Judo, /) === view).toBe(true);
  expect(screen.queryByRole('button', { name: 'Today' })).toBeNull();
});

const swipe = (translationX) =>
  fireGestureHandler(getByGestureTestId('week-swipe'), [{ translationX, velocityX: 0 }]);

test('a swipe turns the week, which redraws no lesson that every week has', async () => {
  await renderApp({ timetables: [{ name: 'Term', events }] });
  await act(async () => swipe(-30));
  expect(screen.queryByRole('button', { name: 'Today' })).toBeNull();
  expect(await redrawnBy(() => swipe(-120))).toEqual([]);
  await press('Today');
  expect(screen.getByRole('button', { name: /, today$/ })).toBeOnTheScreen();
});

test('a dragged block asks how far the move goes, and moves', async () => {
  await renderApp({ timetables: [{ name: 'Term', events }] });
  const { top, height } = StyleSheet.flatten(screen.getByLabelText(/^Maths, /).props.style);
  const held = { x: 16, y: top + 5 };
  const dropped = { x: 16, y: held.y + 2 * (height + 1) };
  await act(async () => fireGestureHandler(getByGestureTestId('week-drag'), [held, held, dropped]));
  await press('Every Monday');
  expect(blockNames()).toContain('Maths, Monday 11:00–12:00');
});

test('a screen that was left is not redrawn by an edit, and shows it on return', async () => {
  const { store, navigate } = await renderApp({ timetables: [{ name: 'Term', events }] });
  await navigate('Home', { screen: 'Timetables' });
  await navigate('Home', { screen: 'Week' });
  const drawn = jest.spyOn(menus, 'useTimetableMenu');
  const { id, events: stored } = store.getState().timetables[0];
  const remove = [stored[0].id];
  await act(async () => store.dispatch(commitEdit({ changes: { [id]: { remove } } })));
  expect(drawn).not.toHaveBeenCalled();
  await navigate('Home', { screen: 'Timetables' });
  expect(screen.getByRole('radio')).toHaveTextContent(/2 events/);
});

test('a screen that was left shows the present on return, not the time of leaving', async () => {
  const clock = jest.spyOn(clocks, 'useNow');
  const { navigate } = await renderApp({ timetables: [{ name: 'Term', events }] });
  await navigate('Home', { screen: 'Widgets' });
  await navigate('Home', { screen: 'Settings' });
  const returnedAt = Date.now();
  clock.mockClear();
  await navigate('Home', { screen: 'Widgets' });
  expect(clock.mock.results.some(({ value }) => value >= returnedAt)).toBe(true);
});

test('Settings changes the language of every screen at once', async () => {
  const periods = { a: { name: '1', startMin: 540, endMin: 600 } };
  const { navigate } = await renderApp({ timetables: [{ name: 'Term', events, periods }] });
  await navigate('Home', { screen: 'Settings' });
  await press(/Language/);
  await press('한국어', 'radio');
  await navigate('Home', { screen: 'Week' });
  expect(blockNames()[0]).toBe('Maths, 월요일 9:00–10:00');
  expect(screen.getByText('1교시', { includeHiddenElements: true })).toBeOnTheScreen();
});
