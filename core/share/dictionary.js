import { LOCATIONS, NAMES, TITLES, WORD_PARTS } from './vocabulary.js';

/*
 * The text that deflate may quote from in link format 1. FROZEN: one changed byte makes every
 * printed code unreadable, so it takes nothing from the rest of the app. A better dictionary needs
 * a new format mark. Nearer the end is cheaper to quote, so the commonest pieces come last.
 */

const listOf = (text) => text.split(' ').map((hex) => `#${hex}`);

export const PALETTES = [
  // Material Design's shade 300, for timetables that came from another tool's file.
  listOf('E57373 F06292 BA68C8 7986CB 64B5F6 4DD0E1 4DB6AC 81C784 DCE775 FFD54F FFB74D A1887F'),
  // The editor's presets.
  listOf('7CC4FA FFE066 4DB56A FFC2E2 FFA24C AE94F5 8FF0D8 F27878 2F66D0 A9D92F 933B8F 80604D'),
];
export const PALETTE_SIZE = 12;

function lessonTimes(first, last, step, lengths) {
  const times = [];
  for (let start = first; start <= last; start += step) {
    for (const length of lengths) {
      times.push(`,"startMin":${start},"endMin":${start + length}},{"title":"`);
    }
  }
  return times;
}

const coloredSeries = (firstNumber) =>
  PALETTES.flatMap((palette) =>
    palette.map((color, index) => `","color":"${color}","seriesId":${firstNumber + index},"day":`),
  );

export const DICTIONARY = new TextEncoder().encode(
  [
    ...lessonTimes(485, 965, 10, [45, 50]),
    ...lessonTimes(480, 990, 10, [40, 45, 50, 90]),
    ...lessonTimes(420, 1260, 30, [30, 60, 75, 120]),
    ...NAMES,
    ...WORD_PARTS,
    ...LOCATIONS.map((location) => `","location":"${location}"`),
    ...TITLES.map((title) => `},{"title":"${title}","location":"`),
    ...coloredSeries(PALETTE_SIZE),
    ...coloredSeries(0),
    ',"note":"',
    ',"reminderMode":"off","day":',
    ',"reminderMode":"custom","reminderMin":10,"day":',
    '","startHour":9,"endHour":17,"hideWeekend":true,"events":[{"title":"',
    '{"format":"timetable-v1","timetables":[{"name":"',
  ].join(''),
);
