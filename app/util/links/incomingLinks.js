import * as Linking from 'expo-linking';

/** Calls `listener` with the link that started the app, then with each that arrives. */
export function onIncomingLink(listener) {
  Linking.getInitialURL().then((url) => url && listener(url));
  const subscription = Linking.addEventListener('url', ({ url }) => listener(url));
  return () => subscription.remove();
}
