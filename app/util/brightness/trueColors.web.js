/** What keeps a view out of forced colours and a browser's automatic darkening. */
export const TRUE_COLORS = {
  props: null,
  style: { forcedColorAdjust: 'none', colorScheme: 'only light' },
};
