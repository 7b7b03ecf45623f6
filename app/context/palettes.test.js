import { colord, extend } from 'colord';
import a11y from 'colord/plugins/a11y';
import { PALETTES } from './palettes';

extend([a11y]);

const GROUNDS = ['background', 'surface', 'primaryTint', 'errorTint', 'warningTint', 'successTint'];
const INKS = ['onBackground', 'muted', 'primary', 'error', 'warning', 'success'];
const PAIRS = [
  ...INKS.flatMap((ink) => GROUNDS.map((ground) => [ink, ground])),
  ['onPrimary', 'primary'],
  ['onInverse', 'inverse'],
];

test.each(Object.entries(PALETTES))(
  'all text in the %s theme has a contrast of 4.5',
  (_, colors) => {
    expect(
      PAIRS.filter(([ink, ground]) => colord(colors[ink]).contrast(colors[ground]) < 4.5),
    ).toEqual([]);
  },
);
