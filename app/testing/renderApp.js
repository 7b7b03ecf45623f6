import { createNavigationContainerRef } from '@react-navigation/native';
import { act, configure, fireEvent, render, screen } from '@testing-library/react-native';
import App from '../App';
import { loadDeferred } from '../components/ui/lazy';
// Compiled here, where no test's time limit runs.
import '../deferred';
import { openTestStore } from './openTestStore';
import { phoneFaults } from './phoneFaults';

// The default of one second is shorter than a retry's pause, or a render on a busy machine.
configure({ asyncUtilTimeout: 15_000 });

/** Every step of every test also checks that a phone could draw what it leads to. */
async function step(action) {
  await act(async () => action());
  expect(phoneFaults(screen.toJSON())).toEqual([]);
}

/** The whole app on a real store. Takes the options of `openTestStore`. */
export async function renderApp(options) {
  const store = await openTestStore(options);
  await loadDeferred();
  const navigation = createNavigationContainerRef();
  render(<App store={store} navigationRef={navigation} />);
  await step(store.saved);
  return { store, navigate: (...route) => step(() => navigation.navigate(...route)) };
}

/** Presses the last control with this name, which is the one in a sheet if a sheet is open. */
export async function press(name, role = 'button') {
  const control = (await screen.findAllByRole(role, { name })).at(-1);
  await step(() => void fireEvent.press(control));
}
