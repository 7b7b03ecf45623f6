import { shallowEqual } from 'react-redux';

/** For `memo`: the layout makes the list under `listName` anew each time, mostly with equal items. */
export const sameProps = (listName) => (before, after) =>
  shallowEqual({ ...before, [listName]: null }, { ...after, [listName]: null }) &&
  before[listName].length === after[listName].length &&
  before[listName].every((item, index) => shallowEqual(item, after[listName][index]));
