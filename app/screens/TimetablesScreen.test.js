import { fireEvent, screen } from '@testing-library/react-native';
import { press, renderApp } from '../testing/renderApp';
import { billing } from '../util/billing';

const events = [{ title: 'Maths', day: 1, startMin: 540, endMin: 600 }];
const namesIn = (store) =>
  store
    .getState()
    .timetables.map(({ name }) => name)
    .sort();

async function openTimetables(...names) {
  const app = await renderApp({ timetables: names.map((name) => ({ name, events })) });
  await app.navigate('Home', { screen: 'Timetables' });
  return app;
}

test('a new timetable is named, and becomes the active one', async () => {
  const { store } = await openTimetables('Term');
  await press('Create timetable');
  fireEvent.changeText(screen.getByLabelText('Name'), 'Summer');
  await press('Last hour: later');
  await press('Save');
  expect(screen.getByRole('radio', { name: /Summer/ })).toBeChecked();
  expect(store.getState().timetables.find(({ name }) => name === 'Summer').endHour).toBe(19);
});

test('a duplicate has its own ids, and a name that fits', async () => {
  const name = 'x'.repeat(40);
  const { store } = await openTimetables(name);
  await press(`More for ${name}`);
  await press('Duplicate');
  const [original, copy] = store.getState().timetables;
  expect(copy.name).toBe(`${'x'.repeat(33)} (copy)`);
  expect(copy.events).toMatchObject([{ title: 'Maths', timetableId: copy.id }]);
  expect(copy.events[0].id).not.toBe(original.events[0].id);
});

test('duplicating at the limit opens the Paywall, where only a finished purchase unlocks', async () => {
  const { store } = await openTimetables('Term', 'Holiday');
  await press('More for Term');
  await press('Duplicate');
  jest.spyOn(billing, 'purchase').mockResolvedValueOnce(null).mockRejectedValueOnce(new Error());
  for (const purchased of [false, false, true]) {
    await press('Buy');
    expect(store.getState().entitlement.purchased).toBe(purchased);
  }
  await press('More for Term');
  await press('Duplicate');
  expect(namesIn(store)).toEqual(['Holiday', 'Term', 'Term (copy)']);
});

test('the last timetable can be deleted, and Undo brings it back as the active one', async () => {
  const { store } = await openTimetables('Term');
  await press('More for Term');
  await press('Delete');
  await press('Delete');
  expect(namesIn(store)).toEqual([]);
  await press('Undo');
  expect(screen.getByRole('radio', { name: /Term/ })).toBeChecked();
  expect(store.getState().timetables[0].events).toMatchObject(events);
});
