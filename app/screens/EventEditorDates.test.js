import { screen } from '@testing-library/react-native';
import { addDays, mondayOf, toDateText, weekdayOn } from '@weekly-timetable/core';
import { changeElsewhere, eventsIn, maths, pickTime, type, week } from '../testing/editors';
import { press, renderApp } from '../testing/renderApp';
import { formatDate } from '../util/time/format';

const MONDAY = '2027-01-11';
const TUESDAY = '2027-01-12';

async function withTuesday(...events) {
  const { store, navigate } = await renderApp(week(...events));
  const { id: timetableId } = store.getState().timetables[0];
  const open = () =>
    navigate('EventEditor', { timetableId, eventId: eventsIn(store)[0].id, date: TUESDAY });
  await open();
  return { store, open };
}

test('in a plain week Save asks nothing, and one date is offered beside it', async () => {
  const { store, open } = await withTuesday(maths(2));
  expect(screen.queryByText(/^Save for/)).toBeNull();
  type('Title', 'Algebra');
  await press('Save');
  await open();
  type('Location', 'Lab');
  await press('Save for Tue 12 Jan only');
  expect(eventsIn(store)).toMatchObject([
    { title: 'Algebra', location: 'M12', exceptions: { [MONDAY]: { location: 'Lab' } } },
  ]);
});

test('a one-off from "+" lies in the week that is shown', async () => {
  const { store } = await renderApp(week(maths(1)));
  await press('Next week');
  await press('Add to the week');
  await press('New event');
  type('Title', 'Dentist');
  await press('Tuesday', 'checkbox');
  await chooseRepeat('Once');
  await press('Save');
  expect(eventsIn(store)[1].date).toBe(addDays(mondayOf(toDateText(new Date())), 8));
});

test('a lesson is cancelled for the date that was tapped, and restored', async () => {
  const { store, open } = await withTuesday(maths(2));
  await press('Cancel this lesson');
  expect(eventsIn(store)[0].exceptions).toEqual({ [MONDAY]: { status: 'cancelled' } });
  await open();
  await press('Restore');
  expect(eventsIn(store)[0].exceptions).toBeUndefined();
});

test('cancelling keeps what was typed, and a relative’s cancellation of another date', async () => {
  const { store } = await withTuesday(maths(2));
  type('Teacher', 'Mr Cover');
  const theirs = { '2027-01-18': { status: 'cancelled' } };
  await changeElsewhere(store, { update: [{ id: eventsIn(store)[0].id, exceptions: theirs }] });
  await press('Cancel this lesson');
  await press('Save');
  await press('Only Tue 12 Jan');
  expect(eventsIn(store)[0].exceptions).toEqual({
    ...theirs,
    [MONDAY]: { status: 'cancelled', teacher: 'Mr Cover' },
  });
});

test('one date is moved on the calendar, and deleted by its new date', async () => {
  const { store, open } = await withTuesday(maths(2));
  await press('Move');
  await press('Saturday 23 January 2027');
  await open();
  expect(screen.getByText('Moved from Tue 12 Jan')).toBeOnTheScreen();
  await press('Delete');
  await press('Only Sat 23 Jan');
  expect(eventsIn(store)[0].exceptions[MONDAY].status).toBe('removed');
});

test('an end before the start is an error until "Ends next day" is on', async () => {
  const { store } = await withTuesday(maths(2));
  await pickTime('End', 480);
  expect(screen.getByText('End must be after start')).toBeOnTheScreen();
  await press('Ends next day', 'switch');
  await pickTime('End', 0);
  await pickTime('End', 540);
  expect(screen.getByText('An event lasts 24 hours at most')).toBeOnTheScreen();
  await pickTime('End', 480);
  await press('Save');
  expect(eventsIn(store)).toMatchObject([{ startMin: 480, endMin: 1920 }]);
});

test('two halves of a night are joined only when asked', async () => {
  const { store } = await withTuesday(maths(2, 1380), maths(3, 0));
  expect(eventsIn(store)).toHaveLength(2);
  await press('Join into one');
  expect(eventsIn(store)).toMatchObject([{ day: 2, startMin: 1380, endMin: 1500 }]);
});

test('a slot in a holiday offers a one-off, since a weekly event would not show there', async () => {
  const holidays = { a: { name: '', from: MONDAY, until: TUESDAY } };
  const { store, navigate } = await renderApp({ timetables: [{ name: 'Term', holidays }] });
  const timetableId = store.getState().timetables[0].id;
  await navigate('EventEditor', { timetableId, day: 2, date: TUESDAY, startMin: 600, endMin: 645 });
  type('Title', 'Dentist');
  await press('Only Tue 12 Jan');
  await press('Save');
  expect(eventsIn(store)).toMatchObject([{ date: TUESDAY, startMin: 600, endMin: 645 }]);
});

async function chooseRepeat(answer) {
  await press(/^Repeats/);
  await press(answer, 'radio');
}

test('a changed date that is made a one-off stays as it was shown', async () => {
  const changes = { date: '2027-01-22', location: 'Hall', startMin: 600, endMin: 660 };
  const { store } = await withTuesday({ ...maths(2), exceptions: { [MONDAY]: changes } });
  await chooseRepeat('Once');
  expect(screen.getByText('Reminds Fri 22 Jan 9:50')).toBeOnTheScreen();
  await press('Save');
  expect(eventsIn(store)).toMatchObject([changes]);
  expect(eventsIn(store)[0].exceptions).toBeUndefined();
});

test('a cancelled one-off that is given another date is on again', async () => {
  const exceptions = { [MONDAY]: { status: 'cancelled' } };
  const { store } = await withTuesday({ ...maths(2), date: TUESDAY, exceptions });
  await press(/^Date/);
  await press('Thursday 14 January 2027');
  await press('Save');
  expect(eventsIn(store)[0].date).toBe('2027-01-14');
  expect(eventsIn(store)[0].exceptions).toBeUndefined();
});

test('a new one-off starts on a date to come, and a rota says that each shift reminds', async () => {
  const { store, navigate } = await renderApp(week());
  const timetableId = store.getState().timetables[0].id;
  const date = addDays(toDateText(new Date()), 6);
  await navigate('EventEditor', { timetableId, day: weekdayOn(date), startMin: 600 });
  await chooseRepeat('Once');
  expect(screen.getByText(`Reminds ${formatDate(date)} 9:50`)).toBeOnTheScreen();
  await chooseRepeat(/^Rota/);
  expect(screen.getByText('Reminds Mon, Tue, Wed, Thu, Fri, Sat, Sun 9:50')).toBeOnTheScreen();
});
