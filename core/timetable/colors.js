import { colord } from 'colord';
import { groupBy } from '../collections.js';

const NAMES = 'sky yellow green pink orange lavender mint coral blue lime plum brown'.split(' ');

// The same twelve hues in each, at about one lightness, so that a palette's text has one colour.
// The first colour is what a file or code means when it names none, so it never changes.
const SHADES = {
  fresh:
    '#7CC4FA #F2D25F #76D090 #FCAFCC #FEAC65 #C9B3FB #77DFD9 #F9918B #92ABFC #BEDA74 #E095E1 #CFB7A2',
  pastel:
    '#B6E3FF #FCE9A9 #B3E8C0 #FFD6E4 #FFD4B3 #E2D7FE #B6F1EC #FEC4C0 #C2D2FE #DBEEB2 #F2C4F3 #E7D8CA',
  muted:
    '#8FBDD9 #DAC98E #8FBF9B #DEB1C1 #DDAE87 #BDB1DA #97CDC9 #D69A96 #98A7D5 #BACB94 #C79DC7 #BFB2A5',
  deep: '#056C98 #8D6A06 #01753A #994E6D #A04902 #6E569D #047B76 #9D3636 #4055A6 #607602 #873C8A #755E49',
};

/** Each palette's twelve presets, by name. */
export const COLOR_PALETTES = Object.fromEntries(
  Object.entries(SHADES).map(([palette, shades]) => [
    palette,
    Object.fromEntries(shades.split(' ').map((color, index) => [NAMES[index], color])),
  ]),
);

export const PRESET_COLORS = Object.values(COLOR_PALETTES.fresh);

const PRESETS = new Map(
  Object.entries(COLOR_PALETTES).flatMap(([palette, colors]) =>
    Object.entries(colors).map(([name, color]) => [color, { palette, name }]),
  ),
);

/** The palette that most of these events have a colour from, if any has. */
export function paletteNameOf(events) {
  const byPalette = groupBy(events, ({ color }) => PRESETS.get(color)?.palette);
  byPalette.delete(undefined);
  return [...byPalette].sort((a, b) => b[1].length - a[1].length)[0]?.[0];
}

/** The twelve presets to offer beside these events, by name. */
export const paletteOf = (events) => COLOR_PALETTES[paletteNameOf(events) ?? 'fresh'];

function luminance(color) {
  const { r, g, b } = colord(color).toRgb();
  const linear = (value) => (value <= 10 ? value / 3294.6 : ((value / 255 + 0.055) / 1.055) ** 2.4);
  return 0.2126 * linear(r) + 0.7152 * linear(g) + 0.0722 * linear(b);
}

// Black and white contrast equally here, at 4.58, so the better one always passes WCAG's 4.5.
const CROSSOVER_LUMINANCE = 0.1791;

export const textColorOn = (color) =>
  luminance(color) > CROSSOVER_LUMINANCE ? '#000000' : '#FFFFFF';

const DARK_TONE = { brightness: 0.85, saturation: 0.95 };

/** A block's `fill` and `ink`. The dark theme dims a light colour, which would glare. */
export function blockColors(color, isDark) {
  const ink = textColorOn(color);
  if (!isDark || ink === '#FFFFFF') return { fill: color, ink };
  const { h, s, v } = colord(color).toHsv();
  const fill = colord({ h, s: s * DARK_TONE.saturation, v: v * DARK_TONE.brightness }).toHex();
  return { fill, ink: textColorOn(fill) };
}

/** Hues this many degrees apart are told apart at a glance. */
const DISTINCT_HUES = 60;
/** Lessons of one day lie together across a break of this many minutes. */
const NEAR_MIN = 30;

function hueGap(a, b) {
  const gap = Math.abs(colord(a).hue() - colord(b).hue());
  return Math.min(gap, 360 - gap);
}

function areNeighbours(a, b) {
  const gap = Math.max(a.startMin - b.endMin, b.startMin - a.endMin);
  return a.day === b.day ? gap <= NEAR_MIN : Math.abs(a.day - b.day) === 1 && gap < 0;
}

/** Of the `presets` that `used` has least often, the first with the highest `score`. */
function bestLeastUsed(presets, used, score) {
  const uses = groupBy(used, (color) => color);
  return presets
    .map((color) => ({ color, uses: uses.get(color)?.length ?? 0, score: score(color) }))
    .sort((a, b) => a.uses - b.uses || b.score - a.score)[0].color;
}

/**
 * The colour for a new subject beside `events`: a preset of their palette that few subjects have,
 * and unlike the blocks around its `places`, each `{ day, startMin, endMin }`.
 */
export function newSubjectColor(events, places = []) {
  const neighbours = events.filter((event) => places.some((place) => areNeighbours(event, place)));
  const around = [...new Set(neighbours.map(({ color }) => color))];
  const subjects = groupBy(events, ({ title, color }) => `${color} ${title}`);
  const used = [...subjects.values()].map(([{ color }]) => color);
  return bestLeastUsed(Object.values(paletteOf(events)), used, (preset) =>
    Math.min(DISTINCT_HUES, ...around.map((color) => hueGap(preset, color))),
  );
}

/**
 * The updates, `{ id, color }`, that move events to a palette. Those that share a colour still do,
 * in the nearest free hue. If all share one, each subject gets its own.
 */
export function recolorEvents(events, paletteName) {
  const palette = COLOR_PALETTES[paletteName];
  const byColor = groupBy(events, ({ color }) => color);
  const bySubject = groupBy(events, ({ title }) => title);
  const isOneColor = byColor.size === 1 && bySubject.size > 1;
  const isPreset = ([{ color }]) => PRESETS.has(color);
  const groups = [...(isOneColor ? bySubject : byColor).values()];

  const done = [];
  const used = [];
  for (const group of groups.sort((a, b) => isPreset(b) - isPreset(a))) {
    const old = group[0].color;
    let color = palette[PRESETS.get(old)?.name];
    if (isOneColor && done.length > 0) color = newSubjectColor(done, group);
    else if (!color || used.includes(color)) {
      color = bestLeastUsed(Object.values(palette), used, (preset) => -hueGap(preset, old));
    }
    used.push(color);
    done.push(...group.map((event) => ({ ...event, color })));
  }
  return done.map(({ id, color }) => ({ id, color }));
}
