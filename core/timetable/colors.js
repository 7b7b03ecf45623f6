import { colord } from 'colord';

/** The editor's presets. The test keeps every pair far apart to the eye. */
export const SUBJECT_COLORS = {
  sky: '#7CC4FA',
  yellow: '#FFE066',
  green: '#4DB56A',
  pink: '#FFC2E2',
  orange: '#FFA24C',
  lavender: '#AE94F5',
  mint: '#8FF0D8',
  coral: '#F27878',
  blue: '#2F66D0',
  lime: '#A9D92F',
  plum: '#933B8F',
  brown: '#80604D',
};

export const PRESET_COLORS = Object.values(SUBJECT_COLORS);

function luminance(color) {
  const { r, g, b } = colord(color).toRgb();
  const linear = (value) => (value <= 10 ? value / 3294.6 : ((value / 255 + 0.055) / 1.055) ** 2.4);
  return 0.2126 * linear(r) + 0.7152 * linear(g) + 0.0722 * linear(b);
}

// Black and white contrast equally here, at 4.58, so the better one always passes WCAG's 4.5.
const CROSSOVER_LUMINANCE = 0.1791;

export const textColorOn = (color) =>
  luminance(color) > CROSSOVER_LUMINANCE ? '#000000' : '#FFFFFF';

/** The first preset that these colours use least, so that a new subject stands out. */
export function leastUsedColor(usedColors) {
  const uses = PRESET_COLORS.map((preset) => usedColors.filter((used) => used === preset).length);
  return PRESET_COLORS[uses.indexOf(Math.min(...uses))];
}
