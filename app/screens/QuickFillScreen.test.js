import { screen } from '@testing-library/react-native';
import { changeElsewhere, eventsIn, maths, type, week } from '../testing/editors';
import { press, renderApp } from '../testing/renderApp';

async function openQuickFill(...events) {
  const app = await renderApp(week(...events));
  await press('Add to the week');
  await press('Quick fill');
  return app;
}

test('bell times, lessons and shifts are one save, with one Undo', async () => {
  const { store } = await openQuickFill();
  await press(/^British secondary/);
  await press('Use these times');
  type('Subject', 'Art');
  await press('Monday P2: empty');
  await press('Shifts', 'radio');
  await press(/^\w+ 15 \w+ \d{4}$/);
  await press('Save');
  expect(eventsIn(store)).toMatchObject([{ title: 'Art', startMin: 600 }, { title: 'Early' }]);
  await press('Undo');
  expect(store.getState().timetables[0]).toMatchObject({ events: [] });
  expect(store.getState().timetables[0].periods).toBeUndefined();
});

test('a tap on a lesson picks its subject, and what a relative changes meanwhile stays', async () => {
  const { store } = await openQuickFill(maths(1));
  await press('Tuesday 8:00: empty');
  expect(screen.getByText('First type or pick a subject above.')).toBeOnTheScreen();
  await press('Monday 8:00: Maths');
  await press('Tuesday 8:00: empty');
  await changeElsewhere(store, { update: [{ id: eventsIn(store)[0].id, note: 'Ruler' }] });
  await press('Save');
  expect(eventsIn(store)).toMatchObject([{ note: 'Ruler' }, { day: 2, location: 'M12', note: '' }]);
});
