import { createNavigationContainerRef } from '@react-navigation/native';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import App from '../App';
import { openTestStore } from './openTestStore';

/** The whole app on a real store. Takes the options of `openTestStore`. */
export async function renderApp(options) {
  const store = await openTestStore(options);
  const navigation = createNavigationContainerRef();
  render(<App store={store} navigationRef={navigation} />);
  await act(store.saved);
  return { store, navigate: (...route) => act(async () => navigation.navigate(...route)) };
}

/** Presses the last control with this name, which is the one in a sheet if a sheet is open. */
export async function press(name, role = 'button') {
  const control = (await screen.findAllByRole(role, { name })).at(-1);
  await act(async () => void fireEvent.press(control));
}
