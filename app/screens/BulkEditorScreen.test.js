import { screen } from '@testing-library/react-native';
import { changeElsewhere, eventsIn, maths, type, week } from '../testing/editors';
import { press, renderApp } from '../testing/renderApp';

async function openSeries(...events) {
  const app = await renderApp(week(...events));
  await press(/^Maths, Monday/);
  await press('Open in Bulk editor');
  return app;
}

test('it can give every day the colour and the times that it shows', async () => {
  const { store } = await openSeries(maths(1), { ...maths(3, 780), color: '#000000' });
  await press('Blue', 'radio');
  await press('Use these times for all');
  await press('Save');
  expect(eventsIn(store)).toMatchObject(Array(2).fill({ color: '#92ABFC', startMin: 480 }));
});

test('a day that somebody adds meanwhile stays, and the save can be undone', async () => {
  const { store } = await openSeries(maths(1), maths(3));
  await changeElsewhere(store, { add: [{ ...eventsIn(store)[0], id: 'friday', day: 5 }] });
  type('Location', 'Lab');
  await press('Save');
  expect(eventsIn(store)).toMatchObject([1, 3, 5].map((day) => ({ day, location: 'Lab' })));
  await press('Undo');
  expect(eventsIn(store)).toMatchObject([1, 3, 5].map((day) => ({ day, location: 'M12' })));
});

test('it says when the days remind differently, and one choice goes to all', async () => {
  const { store } = await openSeries({ ...maths(1), reminderMode: 'off' }, maths(3));
  expect(screen.getByText('The days differ. A choice here goes to all.')).toBeOnTheScreen();
  await press('Off', 'radio');
  await press('Save');
  expect(eventsIn(store)).toMatchObject([{ reminderMode: 'off' }, { reminderMode: 'off' }]);
});

test('a change made in the event editor comes along', async () => {
  const { store } = await renderApp(week(maths(1), maths(3)));
  await press(/^Maths, Wednesday/);
  type('Note', 'Ruler');
  await press('Open in Bulk editor');
  await press('Save');
  expect(eventsIn(store)).toMatchObject([{ note: 'Ruler' }, { note: 'Ruler' }]);
});

test('a lesson of week B that is copied to a plain timetable stays fortnightly', async () => {
  const rotation = { weeks: 2, start: '2027-01-04', skipsHolidays: false };
  const term = { name: 'Term', rotation, events: [{ ...maths(1), weeks: [2] }] };
  const { store, navigate } = await renderApp({ timetables: [term, { name: 'Mine' }] });
  const timetableId = store.getState().timetables[0].id;
  await navigate('BulkEditor', { timetableId, seriesId: eventsIn(store)[0].seriesId });
  await press('Copy to another timetable');
  await press('Mine');
  expect(store.getState().timetables[1]).toMatchObject({ rotation, events: [{ weeks: [2] }] });
});
