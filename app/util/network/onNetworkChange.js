import NetInfo from '@react-native-community/netinfo';

// Otherwise the library asks a Google server whether the internet is there.
NetInfo.configure({ reachabilityShouldRun: () => false });

/** Calls `listener` when the device loses, gains or changes its network. Returns the way to stop. */
export function onNetworkChange(listener) {
  let known;
  return NetInfo.addEventListener(({ type }) => {
    if (known && known !== type) listener();
    known = type;
  });
}
