import { act, screen } from '@testing-library/react-native';
import { encodeInviteLink } from '@weekly-timetable/core';
import { getLinkingURL, tapLink } from 'expo-linking';
import { renderApp } from '../../testing/renderApp';
import { APP_LINK_BASE } from '../server';

const INVITE = { inviteCode: 'a'.repeat(22), name: 'The Kims' };

test('an invite that starts the app is heard once, and is still there after a kill', async () => {
  tapLink(encodeInviteLink(INVITE, { baseUrl: APP_LINK_BASE }));
  for (let launch = 0; launch < 2; launch++) {
    const { store } = await renderApp();
    expect(await screen.findByText(/The Kims/)).toBeVisible();
    expect([store.getState().account.invite, getLinkingURL()]).toEqual([INVITE, null]);
    await act(store.saved);
    store.close();
    screen.unmount();
  }
});

test.each(['', 'unknown', '%E0%A4%A'])('the link "%s" starts the app on Week', async (path) => {
  tapLink(APP_LINK_BASE + path);
  await renderApp();
  expect(screen.getByRole('button', { name: 'Add to the week' })).toBeVisible();
});
