const isSame = (a, b) =>
  a === b || (Array.isArray(a) && a.length === b?.length && a.every((item, at) => item === b[at]));

const lastMade = new WeakMap();

/** `value`, or the equal one last made for `owner`, so that a screen redraws only what changed. */
export function reuse(owner, value) {
  const last = lastMade.get(owner);
  if (last && Object.keys(value).every((key) => isSame(value[key], last[key]))) return last;
  lastMade.set(owner, value);
  return value;
}
