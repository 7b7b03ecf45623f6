import { lesson } from '@weekly-timetable/core/reminders/testing/builders';
import { openTestStore } from '../../testing/openTestStore';
import { phone } from '../../util/notifier/testing/phone';
import { settingsChanged } from '../settings';
import { commitEdit, freshTimetable, timetablesSynced } from '../timetables';
import {
  reminderOverridden,
  reminderSkipped,
  selectTimetableToAskAbout,
  switchListedTimetable,
  switchTimetable,
} from '.';
import { timetableReplaced } from './slice';

const JUN = { name: 'Jun', events: [lesson('Maths', 2, '14:00')] };
const MINA = { name: 'Mina', events: [lesson('Art', 3, '9:00')] };
const BOTH = ['Jun · Maths in 10 min', 'Mina · Art in 10 min'];

const view = ({ id }) => settingsChanged({ activeTimetableId: id });
const askedAbout = (store) => selectTimetableToAskAbout(store.getState(), '2027-01-04')?.name;

async function pending() {
  await jest.advanceTimersByTimeAsync(0);
  return [...new Set(phone.list().map(({ content }) => content.title))].sort();
}

async function open(...timetables) {
  const store = await openTestStore({ timetables });
  return [store, ...store.getState().timetables];
}

beforeEach(() => {
  phone.reset();
  jest.useFakeTimers({ now: new Date('2027-01-04T06:00') });
});

test.each([
  ['creating or importing', (_, mina) => [commitEdit({ create: [mina], activate: mina.id })]],
  ['changing', (_, mina) => [commitEdit({ create: [mina] }), view(mina)]],
  [
    'joining',
    (jun, mina) => [
      timetablesSynced({ timetables: [jun, { ...mina, familyGroupId: 'family' }] }),
      view(mina),
    ],
  ],
])('%s asks, and both ring until the answer, also after a restart', async (_, actions) => {
  const [first, jun] = await open(JUN);
  actions(jun, freshTimetable(MINA)).forEach(first.dispatch);
  expect([askedAbout(first), await pending()]).toEqual(['Jun', BOTH]);
  await first.saved();
  first.close();
  const second = await openTestStore();
  expect([askedAbout(second), await pending()]).toEqual(['Jun', BOTH]);
});

test('each answer is remembered', async () => {
  const [store, jun, mina] = await open(JUN, MINA);
  store.dispatch(view(mina));
  store.dispatch(switchTimetable(jun, true));
  store.dispatch(view(jun));
  expect(askedAbout(store)).toBe('Mina');
  store.dispatch(switchTimetable(mina, false));
  store.dispatch(view(mina));
  expect([askedAbout(store), await pending()]).toEqual([undefined, BOTH]);
  store.dispatch(view(jun));
  expect([askedAbout(store), await pending()]).toEqual([undefined, ['Maths in 10 min']]);
});

test('a timetable with nothing to ring is left without a question', async () => {
  const [store, , mina] = await open(
    { name: 'Off', events: [lesson('A', 1, '9:00', 'off')] },
    MINA,
  );
  store.dispatch(view(mina));
  expect([askedAbout(store), await pending()]).toEqual([undefined, ['Art in 10 min']]);
});

test('a term that lies ahead offers to remind, and is silent until it starts', async () => {
  const [store, , spring] = await open(JUN, { ...MINA, from: '2027-04-12' });
  expect([askedAbout(store), await pending()]).toEqual(['Mina', ['Maths in 10 min']]);
  store.dispatch(switchTimetable(spring, true));
  await pending();
  const rings = phone.ringUntil(new Date('2027-04-15').getTime());
  const art = rings.filter(({ request }) => request.content.title.includes('Art'));
  expect([askedAbout(store), art.map(({ at }) => new Date(at))]).toEqual([
    undefined,
    [new Date('2027-04-14T08:50')],
  ]);
});

test('a term that has ended is left without a question', async () => {
  const [store, , mina] = await open({ ...JUN, until: '2026-12-18' }, MINA);
  store.dispatch(view(mina));
  expect(askedAbout(store)).toBeUndefined();
});

test('two timetables of one name are told apart', async () => {
  const [store, , second] = await open(JUN, { ...MINA, name: 'Jun' });
  store.dispatch(switchTimetable(second, true));
  expect(await pending()).toEqual(['Jun (2) · Art in 10 min', 'Jun · Maths in 10 min']);
});

test('a switch that was seen on stays on', async () => {
  const [store, , mina] = await open(JUN, MINA);
  store.dispatch(switchListedTimetable(mina, true));
  store.dispatch(view(mina));
  expect([askedAbout(store), await pending()]).toEqual([undefined, BOTH]);
});

test('the copy kept after leaving a family rings on, and asks', async () => {
  const [store, jun, mina] = await open(JUN, MINA);
  const copy = freshTimetable(mina);
  store.dispatch(timetablesSynced({ timetables: [jun, copy] }));
  store.dispatch(timetableReplaced({ original: { ...mina, familyGroupId: 'family' }, copy }));
  expect([askedAbout(store), await pending()]).toEqual(['Mina', BOTH]);
});

describe('Undo of a delete', () => {
  const deleteAndUndo = (store, edit) =>
    store.dispatch(commitEdit(store.dispatch(commitEdit(edit))));

  test('switches the timetable on again', async () => {
    const [store, , mina] = await open(JUN, MINA);
    store.dispatch(switchTimetable(mina, true));
    deleteAndUndo(store, { discard: [mina.id] });
    expect(await pending()).toEqual(BOTH);
  });

  test('does not leave the timetable that stood in ringing', async () => {
    const [store, jun] = await open(JUN, MINA);
    deleteAndUndo(store, { discard: [jun.id] });
    expect([askedAbout(store), await pending()]).toEqual([undefined, ['Maths in 10 min']]);
  });

  test('keeps an event’s skip and its reminder on this device', async () => {
    const [store, jun] = await open(JUN);
    const eventId = jun.events[0].id;
    const reminder = { reminderMode: 'custom', reminderMin: 30 };
    store.dispatch(reminderOverridden({ eventIds: [eventId], reminder }));
    store.dispatch(reminderSkipped({ eventId, date: '2027-01-05' }));
    deleteAndUndo(store, { changes: { [jun.id]: { remove: [eventId] } } });
    await pending();
    expect([...phone.pending.keys()].sort()[0]).toBe('2027-01-12-13:30');
  });
});
