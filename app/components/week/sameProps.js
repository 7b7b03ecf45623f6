import { shallowEqual } from 'react-redux';

/** For `memo`: the layout makes the item or list under `name` anew each time, mostly equal. */
export const sameProps = (name) => (before, after) => {
  const [old, fresh] = [[before[name]].flat(), [after[name]].flat()];
  return (
    shallowEqual({ ...before, [name]: null }, { ...after, [name]: null }) &&
    old.length === fresh.length &&
    old.every((item, index) => shallowEqual(item, fresh[index]))
  );
};
