import { act, screen, within } from '@testing-library/react-native';
import { tapLink } from 'expo-linking';
import { Platform } from 'react-native';
import { renderApp } from '../testing/renderApp';

test('the preview says how to add a widget here, and a tap on a real one opens Week', async () => {
  const { navigate } = await renderApp();
  await navigate('Home', { screen: 'Widgets' });
  expect(within(screen.getByTestId('small-widget')).getByText('No events yet')).toBeVisible();
  expect(screen.getByText(Platform.OS === 'ios' ? /tap Edit/ : /tap Widgets/)).toBeVisible();

  await navigate('Paywall');
  await act(async () => tapLink('weeklytimetable://week'));
  expect(await screen.findByRole('button', { name: 'Add to the week' })).toBeVisible();
});

test('a tap on a widget can start the app', async () => {
  tapLink('weeklytimetable://week');
  await renderApp();
  expect(screen.getByRole('button', { name: 'Add to the week' })).toBeVisible();
});
