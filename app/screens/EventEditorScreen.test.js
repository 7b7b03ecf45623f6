import { act, fireEvent, screen } from '@testing-library/react-native';
import { press, renderApp } from '../testing/renderApp';
import { onPlainWeek } from '../util/time/format';

const maths = (day, startMin = 480) => ({
  title: 'Maths',
  location: 'M12',
  color: '#2F66D0',
  seriesId: 'maths',
  day,
  startMin,
  endMin: startMin + 60,
});
const week = (...events) => ({ timetables: [{ name: 'Term', events }] });
const eventsIn = (store) => store.getState().timetables[0].events;
const type = (label, text) => fireEvent.changeText(screen.getByLabelText(label), text);

async function pickTime(label, minute) {
  await press(label);
  act(() => screen.UNSAFE_getByType('DatePicker').props.onConfirm(onPlainWeek(1, minute)));
}

test('an end before the start is flagged, blocks Save and leaves the start alone', async () => {
  await renderApp();
  await press('Add');
  type('Title', 'Piano');
  await pickTime('Start', 600);
  await pickTime('End', 540);
  expect(screen.getByText('End must be after start')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Start' })).toHaveTextContent('10:00');
  expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
});

test('an end of 00:00 is saved as the end of the day', async () => {
  const { store } = await renderApp();
  await press('Add');
  type('Title', ' Late shift ');
  await pickTime('End', 0);
  await press('Save');
  expect(eventsIn(store)).toMatchObject([{ title: 'Late shift', endMin: 1440 }]);
  expect(screen.getByRole('button', { name: /^Late shift, .*24:00$/ })).toBeOnTheScreen();
});

test('reminder minutes are whole minutes, in digits of either width', async () => {
  const { store } = await renderApp();
  await press('Add');
  type('Title', 'Piano');
  await press('Custom', 'radio');
  for (const text of ['1:30', '1.5', '-5', '1h']) {
    type('Minutes before', text);
    expect(screen.getByLabelText('Minutes before')).toHaveDisplayValue(text);
    expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
  }
  type('Minutes before', '９０ ');
  await press('Save');
  expect(eventsIn(store)).toMatchObject([{ reminderMin: 90 }]);
});

test('a tap on an empty slot fills in its day and hour', async () => {
  await renderApp(week(maths(1)));
  const slots = screen.getByTestId('day-slots-4', { includeHiddenElements: true });
  await act(async () => fireEvent.press(slots, { nativeEvent: { locationY: 5 } }));
  expect(screen.getByRole('checkbox', { name: 'Thursday' })).toBeChecked();
  expect(screen.getByRole('button', { name: 'Start' })).toHaveTextContent('8:00');
});

test('a known subject brings its colour, room and series', async () => {
  const { store, navigate } = await renderApp(week(maths(1)));
  await navigate('EventEditor', { timetableId: store.getState().timetables[0].id, day: 2 });
  type('Title', 'ma');
  await press('Use Maths · M12');
  await press('Save');
  const [known, added] = eventsIn(store);
  expect(added).toMatchObject({
    title: 'Maths',
    location: 'M12',
    color: '#2F66D0',
    day: 2,
    seriesId: known.seriesId,
  });
});

test.each([
  ['This day', ['Lab', 'M12']],
  ['All days', ['Lab', 'Lab']],
])('editing one block of a series for "%s"', async (scope, rooms) => {
  const { store } = await renderApp(week(maths(1), maths(3)));
  await press(/^Maths, Monday/);
  type('Location', 'Lab');
  await press('Save');
  await press(scope);
  expect(eventsIn(store).map((event) => event.location)).toEqual(rooms);
});

test('deleting asks first, and Undo brings the event back under a new id', async () => {
  const { store } = await renderApp(week(maths(1), maths(3)));
  const [monday] = eventsIn(store);
  await press(/^Maths, Monday/);
  await press('Delete');
  expect(eventsIn(store)).toHaveLength(2);
  await press('This day');
  expect(eventsIn(store)).toMatchObject([{ day: 3 }]);
  await press('Undo');
  expect(eventsIn(store)).toMatchObject([{ day: 3 }, { day: 1, seriesId: monday.seriesId }]);
  expect(eventsIn(store)[1].id).not.toBe(monday.id);
});

test('leaving with unsaved changes asks first', async () => {
  const { store } = await renderApp(week(maths(1)));
  await press(/^Maths, Monday/);
  type('Title', 'Algebra');
  await press('Back');
  await press('Keep editing');
  expect(screen.getByDisplayValue('Algebra')).toBeOnTheScreen();
  await press('Back');
  await press('Discard');
  expect(screen.queryByDisplayValue('Algebra')).toBeNull();
  expect(eventsIn(store)[0].title).toBe('Maths');
});

test('the Bulk editor can give every day the colour that it shows', async () => {
  const { store } = await renderApp(week(maths(1), { ...maths(3), color: '#000000' }));
  await press(/^Maths, Monday/);
  await press('Open in Bulk editor');
  await press('Blue', 'radio');
  await press('Save');
  expect(eventsIn(store).map((event) => event.color)).toEqual(['#2F66D0', '#2F66D0']);
});
