import { act, screen } from '@testing-library/react-native';
import { selectPurchased } from '../store/entitlement';
import { press, renderApp } from '../testing/renderApp';
import { billing } from '../util/billing';

const FAILED = /was not completed/;

async function openPaywall() {
  const { store, navigate } = await renderApp();
  await navigate('Paywall');
  return { store, navigate, isUnlocked: () => selectPurchased(store.getState()) };
}

/** Leaves the store's own sheet open, and returns the way to finish the purchase in it. */
async function beginPurchase() {
  const purchase = await billing.purchase();
  let finish;
  jest.spyOn(billing, 'purchase').mockReturnValueOnce(new Promise((done) => (finish = done)));
  await press('Buy');
  return () => act(async () => finish(purchase));
}

test('a refused purchase is an error, a cancelled one is not, and neither unlocks', async () => {
  const { isUnlocked } = await openPaywall();
  jest.spyOn(billing, 'purchase').mockRejectedValueOnce(new Error()).mockResolvedValueOnce(null);
  await press('Buy');
  expect(screen.getByText(FAILED)).toBeVisible();
  await press('Buy');
  expect([screen.queryByText(FAILED), isUnlocked()]).toEqual([null, false]);
});

test('Restore tells an account with no purchase from a store that does not answer', async () => {
  const { isUnlocked } = await openPaywall();
  jest.spyOn(billing, 'restore').mockResolvedValueOnce(null).mockRejectedValueOnce(new Error());
  await press('Restore');
  expect(screen.getByText(/No earlier purchase/)).toBeVisible();
  await press('Restore');
  expect(screen.getByText(/could not be checked/)).toBeVisible();
  expect(isUnlocked()).toBe(false);
});

test('a purchase that ends after the Paywall was left unlocks, and closes no other screen', async () => {
  const { navigate, isUnlocked } = await openPaywall();
  const finish = await beginPurchase();
  await navigate('SignIn');
  await finish();
  expect(isUnlocked()).toBe(true);
  expect(screen.getByLabelText('Username')).toBeVisible();
});

test('an app killed during a purchase stays locked until Restore, which lasts', async () => {
  async function relaunch({ store }) {
    await act(store.saved);
    screen.unmount();
    store.close();
    return openPaywall();
  }
  const killed = await openPaywall();
  await beginPurchase();
  const second = await relaunch(killed);
  expect(second.isUnlocked()).toBe(false);
  await press('Restore');
  expect((await relaunch(second)).isUnlocked()).toBe(true);
});
