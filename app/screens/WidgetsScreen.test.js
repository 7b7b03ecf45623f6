import { act, screen, within } from '@testing-library/react-native';
import * as Linking from 'expo-linking';
import { Platform } from 'react-native';
import { renderApp } from '../testing/renderApp';

jest.mock('expo-linking', () => ({
  getInitialURL: async () => null,
  addEventListener: jest.fn(() => ({ remove() {} })),
}));

test('the preview says how to add a widget here, and a tap on a real one opens Week', async () => {
  const { navigate } = await renderApp();
  await navigate('Home', { screen: 'Widgets' });
  expect(within(screen.getByTestId('small-widget')).getByText('No events yet')).toBeVisible();
  expect(screen.getByText(Platform.OS === 'ios' ? /tap Edit/ : /tap Widgets/)).toBeVisible();

  await navigate('Paywall');
  await act(async () => {
    for (const [, listener] of Linking.addEventListener.mock.calls) {
      listener({ url: 'weeklytimetable://week' });
    }
  });
  expect(await screen.findByRole('button', { name: 'Add to the week' })).toBeVisible();
});
