import * as Linking from 'expo-linking';

/** Calls `listener` with the link that started the app, then with each that arrives. */
export function onIncomingLink(listener) {
  function hear({ url }) {
    if (!url) return;
    // Otherwise it would open again when the screens or the JavaScript restart.
    Linking.clearInitialURL();
    listener(url);
  }
  // Not `getInitialURL`: when Android revives a killed app for a link, that gives the old launch's.
  // It is heard a moment later, once every opener has read it.
  Promise.resolve({ url: Linking.getLinkingURL() }).then(hear);
  const subscription = Linking.addEventListener('url', hear);
  return () => subscription.remove();
}
