import { act, fireEvent, screen } from '@testing-library/react-native';
import { changeElsewhere, eventsIn, maths, pickTime, type, week } from '../testing/editors';
import { press, renderApp } from '../testing/renderApp';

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
  ['Every Monday', ['Lab', 'M12']],
  ['All days', ['Lab', 'Lab']],
])('editing one block of a series for "%s"', async (scope, rooms) => {
  const { store } = await renderApp(week(maths(1), maths(3)));
  await press(/^Maths, Monday/);
  type('Location', 'Lab');
  await press('Save');
  await press(new RegExp(`^${scope}`));
  expect(eventsIn(store).map((event) => event.location)).toEqual(rooms);
});

test('deleting asks first, and Undo brings the event back under a new id', async () => {
  const { store } = await renderApp(week(maths(1), maths(3)));
  const [monday] = eventsIn(store);
  await press(/^Maths, Monday/);
  await press('Delete');
  expect(eventsIn(store)).toHaveLength(2);
  await press('Every Monday');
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

test('saving a note keeps a move that somebody made meanwhile', async () => {
  const { store } = await renderApp(week(maths(2)));
  await press(/^Maths, Tuesday/);
  type('Note', 'Ruler');
  await changeElsewhere(store, { update: [{ id: eventsIn(store)[0].id, day: 5, startMin: 450 }] });
  await pickTime('End', 570);
  await press('Save');
  expect(eventsIn(store)).toMatchObject([{ day: 5, startMin: 450, endMin: 570, note: 'Ruler' }]);
});

test('an event that was deleted meanwhile says so, and can be saved as new', async () => {
  const { store } = await renderApp(week(maths(2)));
  const [{ id }] = eventsIn(store);
  await press(/^Maths, Tuesday/);
  type('Note', 'Ruler');
  await changeElsewhere(store, { remove: [id] });
  expect(screen.getByText(/has been deleted since you opened it/)).toBeOnTheScreen();
  await press('Save as new');
  expect(eventsIn(store)).toMatchObject([{ day: 2, location: 'M12', note: 'Ruler' }]);
  expect(eventsIn(store)[0].id).not.toBe(id);
});

test('"All days" names the days that will change', async () => {
  await renderApp(week(maths(1), maths(3, 780), maths(5)));
  await press(/^Maths, Monday/);
  await pickTime('End', 570);
  await press('Save');
  expect(screen.getByText('Changes Mon, Fri')).toBeOnTheScreen();
});
