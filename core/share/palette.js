import { COLOR_PALETTES, paletteNameOf } from '../timetable/colors.js';
import { PALETTES } from './dictionary.js';

/*
 * The frozen dictionary has the presets of release 0.1.1, and every palette has the same hues in the
 * same order. So a code can name its palette once and write the dictionary's colours, which cost
 * nothing. A reader that does not know the palette shows those.
 */
const STAND_INS = PALETTES[1];

const recolored = (timetable, from, to) => ({
  ...timetable,
  events: timetable.events.map((event) => ({
    ...event,
    color: to[from.indexOf(event.color)] ?? event.color,
  })),
});

/** The `timetable` in those colours and the `palette` that brings its own back, or null. */
export function withStandInColors(timetable) {
  const palette = paletteNameOf(timetable.events.filter(({ color }) => !STAND_INS.includes(color)));
  if (!palette) return null;
  const shades = Object.values(COLOR_PALETTES[palette]);
  const wouldBeMistaken = ({ color }) => STAND_INS.includes(color) && !shades.includes(color);
  if (timetable.events.some(wouldBeMistaken)) return null;
  return { timetable: recolored(timetable, shades, STAND_INS), palette };
}

export const withPaletteColors = (timetable, palette) =>
  Object.keys(COLOR_PALETTES).includes(palette)
    ? recolored(timetable, STAND_INS, Object.values(COLOR_PALETTES[palette]))
    : timetable;
