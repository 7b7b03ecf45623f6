import { shallowEqual } from 'react-redux';

/** Calls `effect(value, previous)` whenever what `select` returns has changed, one level deep. */
export function watch(store, select, effect) {
  let current = select(store.getState());
  return store.subscribe(() => {
    const previous = current;
    current = select(store.getState());
    if (!shallowEqual(current, previous)) effect(current, previous);
  });
}
