import { act, screen } from '@testing-library/react-native';
import * as menus from '../components/timetables/useTimetableMenu';
import * as fitting from '../components/week/fitText';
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

test('saving one event redraws only its day', async () => {
  const { store } = await renderApp({ timetables: [{ name: 'Term', events }] });
  const days = jest.spyOn(require('../../core/timetable/overlap'), 'layoutDay');
  const drawn = jest.spyOn(fitting, 'fitText');
  const { id, events: stored } = store.getState().timetables[0];
  const update = [{ id: stored[0].id, title: 'Algebra' }];
  await act(async () => store.dispatch(commitEdit({ changes: { [id]: { update } } })));
  expect(drawn.mock.calls.map(([title]) => title)).toEqual(['Algebra', '9:00–10:00']);
  expect(days.mock.calls.map(([[{ day }]]) => day)).toEqual([1]);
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
  const { navigate } = await renderApp({ timetables: [{ name: 'Term', events }] });
  await navigate('Home', { screen: 'Settings' });
  await press(/Language/);
  await press('한국어', 'radio');
  await navigate('Home', { screen: 'Week' });
  expect(blockNames()[0]).toBe('Maths, 월요일 9:00–10:00');
});
