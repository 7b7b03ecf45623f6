import { act, fireEvent, screen } from '@testing-library/react-native';
import { lesson } from '@weekly-timetable/core/reminders/testing/builders';
import { Linking, Modal } from 'react-native';
import { switchTimetable } from '../store/reminders';
import {
  commitEdit,
  freshTimetable,
  timetablesEdited,
  timetablesSynced,
} from '../store/timetables';
import { openTestStore } from '../testing/openTestStore';
import { press, renderApp } from '../testing/renderApp';
import { phone } from '../util/notifier/testing/phone';

const term = { name: 'Term', events: [lesson('Maths', 2, '14:00')] };
const pendingIds = () => [...phone.pending.keys()];

beforeEach(() => {
  phone.reset();
  jest.useFakeTimers({ now: new Date('2027-01-04T06:00') });
});

/** Leaves a reminder of the second timetable in the tray, and the app closed. */
async function ringWhileClosed() {
  const store = await openTestStore({ timetables: [{ name: 'Other' }, term] });
  const [other, shown] = store.getState().timetables;
  store.dispatch(timetablesEdited({ timetables: [other, shown], activate: shown.id }));
  await jest.advanceTimersByTimeAsync(0);
  const [request] = phone.list();
  store.dispatch(timetablesEdited({ timetables: [other, shown], activate: other.id }));
  store.dispatch(switchTimetable(shown, false));
  await store.saved();
  store.close();
  return request;
}

test('a tap that starts the app opens its event, in another timetable, once', async () => {
  phone.tap(await ringWhileClosed());
  await renderApp();
  expect(await screen.findByDisplayValue('Maths')).toBeOnTheScreen();
  expect(screen.getByText('This timetable is not reminding')).toBeOnTheScreen();
  expect(screen.getByText('This event is in “Term”')).toBeOnTheScreen();
  expect(phone.lastResponse).toBeNull();
});

test('a tap on two reminders of one minute offers each, with its timetable', async () => {
  const mina = { name: 'Mina', events: [lesson('Art', 2, '14:00')] };
  const { store } = await renderApp({ timetables: [term, mina] });
  await act(async () => store.dispatch(switchTimetable(store.getState().timetables[1], true)));
  await act(async () => phone.tap(phone.list()[0]));
  expect(screen.getByText('Tue 14:00–14:45 · Term')).toBeOnTheScreen();
  await press('Art');
  await act(async () => screen.UNSAFE_queryByType(Modal)?.props.onDismiss());
  expect(await screen.findByDisplayValue('Art')).toBeOnTheScreen();
});

test.each(['Reminders', 'Widgets'])(
  '%s shows the present when it is opened again',
  async (name) => {
    const events = [...term.events, lesson('Art', 1, '9:00'), lesson('Choir', 3, '9:00')];
    const { store, navigate } = await renderApp({ timetables: [{ name: 'Term', events }] });
    await navigate(name);
    await navigate('Settings');
    jest.setSystemTime(new Date('2027-01-05T06:00'));
    const [{ id, events: saved }] = store.getState().timetables;
    await act(async () =>
      store.dispatch(commitEdit({ changes: { [id]: { remove: [saved[0].id] } } })),
    );
    await navigate(name);
    expect(screen.queryByText('Maths')).toBeNull();
    expect(screen.getByText(name === 'Widgets' ? 'Nothing today' : 'Tomorrow')).toBeOnTheScreen();
    expect(screen.queryByText('Today', { exact: true }) === null).toBe(name === 'Reminders');
  },
);

test('a tap for a deleted event says so', async () => {
  const request = await ringWhileClosed();
  await renderApp({ timetables: [{ name: 'Empty' }] });
  await act(async () => phone.tap(request));
  expect(screen.getByText('That event has been deleted.')).toBeOnTheScreen();
});

test('permission is asked after the first reminder, and a refusal leads to the settings', async () => {
  Object.assign(phone, { permission: 'undetermined', answer: 'denied' });
  await renderApp();
  expect(screen.queryByText(/Allow notifications/)).toBeNull();
  await press('Add');
  fireEvent.changeText(screen.getByLabelText('Title'), 'Piano');
  await press('Save');
  expect(phone.prompts).toBe(0);
  await press('Allow');
  await press(/^Piano/);
  expect(screen.getByText('Notifications off in system settings')).toBeOnTheScreen();
  await press('Open settings');
  expect(Linking.openSettings).toHaveBeenCalled();
});

test('a pause ends on the picked day, with its first reminder already scheduled', async () => {
  const { navigate } = await renderApp({ timetables: [term] });
  await navigate('Reminders');
  expect(screen.getByText(/never open the app/)).toBeOnTheScreen();
  await press(/^Pause until/, 'switch');
  await press(/^Reminders return on/);
  await press('Next month');
  await press('Monday 1 February 2027');
  expect(screen.getByText('Paused until Mon 1 Feb')).toBeOnTheScreen();
  expect(screen.getByText(/Covered until Monday 7 February 2028, 23:59/)).toBeOnTheScreen();
  expect(pendingIds().sort()[0]).toBe('2027-02-02-13:50');
  await press('Resume now');
  expect(pendingIds()).toEqual(['weekly-2-13:50']);
});

test('joining asks once which timetables should remind, the member’s own among them', async () => {
  const { store } = await renderApp({ timetables: [term] });
  const shared = (name, day) => ({
    ...freshTimetable({ name, events: [lesson('Art', day, '9:00')] }),
    familyGroupId: 'family',
  });
  const timetables = [...store.getState().timetables, shared('Jun', 3), shared('Mina', 4)];
  await act(async () =>
    store.dispatch(timetablesSynced({ timetables, activate: timetables[1].id })),
  );
  expect(pendingIds()).toHaveLength(3);
  expect(screen.getByRole('checkbox', { name: 'Term' })).toBeChecked();
  await press('Mina', 'checkbox');
  await press('Done');
  expect(pendingIds().sort()).toEqual(['weekly-2-13:50', 'weekly-3-08:50']);
  await act(async () => store.dispatch(timetablesSynced({ timetables: [...timetables] })));
  expect(screen.queryByText(/should remind you|Keep the reminders/)).toBeNull();
});

test('no holiday is offered for shifts that it would not stop', async () => {
  const events = [
    { ...lesson('Night', 2, '22:00'), date: '2027-01-05' },
    { ...lesson('Early', 4, '6:00'), allYear: true },
  ];
  await (await renderApp({ timetables: [{ name: 'Ward', events }] })).navigate('Reminders');
  expect(screen.getByText('Pause until a date')).toBeOnTheScreen();
  expect(screen.queryByText('Add a holiday')).toBeNull();
});

test('only a week that nobody else can change is promised to stay right for ever', async () => {
  const { store, navigate } = await renderApp({ timetables: [term] });
  await navigate('Reminders');
  expect(screen.getByText(/even if you never open the app/)).toBeOnTheScreen();
  const timetables = [{ ...store.getState().timetables[0], familyGroupId: 'kims' }];
  await act(async () => store.dispatch(timetablesSynced({ timetables })));
  expect(screen.getByText(/the family’s latest changes/)).toBeOnTheScreen();
});

test('the editor promises no reminder once the term is over', async () => {
  const { store, navigate } = await renderApp({ timetables: [{ ...term, until: '2026-12-18' }] });
  const [{ id, events }] = store.getState().timetables;
  await navigate('EventEditor', { timetableId: id, eventId: events[0].id });
  expect(screen.getByText('No reminder: it has no date to come')).toBeOnTheScreen();
});

test('a member sets a shared reminder for this device alone', async () => {
  const { store } = await renderApp({ timetables: [term] });
  const timetables = [{ ...store.getState().timetables[0], familyGroupId: 'family' }];
  await act(async () => store.dispatch(timetablesEdited({ timetables })));
  await press(/^Maths/);
  await press(/^On this device/);
  await act(async () => fireEvent.press(screen.getByText('30 min before')));
  expect(await screen.findByText('Reminds Tue 13:30')).toBeOnTheScreen();
  expect(screen.queryByRole('radio', { name: 'Default' })).toBeNull();
  expect(pendingIds()).toEqual(['weekly-2-13:30']);
  expect(store.getState().timetables).toBe(timetables);
  await press(/^For the rest of the family/);
  expect(screen.getByRole('radio', { name: 'Default' })).toBeChecked();
});
