const USUAL_HEIGHT = 56;

export const HEADER_KEY = 'header';

/**
 * Positions for a list whose items differ in height: measured where drawn, guessed elsewhere.
 * Without them a FlatList can reach a far row only by drawing every row before it.
 */
export function createItemHeights() {
  const heights = new Map([[HEADER_KEY, 0]]);
  const heightOf = (key) => heights.get(key) ?? USUAL_HEIGHT;
  let known = null;

  return {
    measure:
      (key) =>
      ({ nativeEvent: { layout } }) => {
        // A browser measures a covered screen as empty.
        if (!layout.width) return;
        heights.set(key, layout.height);
        known = null;
      },
    getItemLayout(items, index) {
      if (known?.items !== items) {
        const offsets = [heightOf(HEADER_KEY)];
        for (const { key } of items) offsets.push(offsets.at(-1) + heightOf(key));
        known = { items, offsets };
      }
      const offset = known.offsets[index];
      return { index, offset, length: known.offsets[index + 1] - offset };
    },
  };
}
