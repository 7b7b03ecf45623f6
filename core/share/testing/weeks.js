import { readFileSync } from 'node:fs';
import fc from 'fast-check';
import { PRESET_COLORS } from '../../timetable/colors.js';
import { readExport } from '../../timetable/exportFile.js';
import { EVENT_FIELDS, TIMETABLE_FIELDS, eventSchema } from '../../timetable/schema.js';
import { groupBy, pick } from '../../collections.js';

export const BASE = { baseUrl: 'https://timetable.example' };

export const readFixture = (path) =>
  readFileSync(new URL(`../../../fixtures/${path}`, import.meta.url), 'utf8');

export const sampleWeek = (name) => readExport(readFixture(`exports/${name}.json`)).timetables[0];

/** What a link must carry: every field that a person edits, and which events form a series. */
export function contentOf(timetable) {
  const series = [...groupBy(timetable.events, (event) => event.seriesId ?? event).values()];
  const describe = (event) => JSON.stringify(pick(eventSchema.parse(event), EVENT_FIELDS));
  return {
    ...pick(timetable, TIMETABLE_FIELDS),
    // Their ids are not kept.
    holidays: Object.values(timetable.holidays ?? {}),
    periods: Object.values(timetable.periods ?? {}),
    series: series.map((events) => events.map(describe).sort()).sort(),
  };
}

// Subjects that the dictionary does not hold.
const UNUSUAL_SUBJECTS = {
  en: 'Ceramics,Marine Ecology,Debate,Robotics,Choir,Astronomy,Woodwork,Film,Ethics,Cookery,Italian,Athletics,Civics,Textiles,Chess,Anatomy,Orchestra,Journalism,Surveying,Rowing',
  ko: '도예,해양 생태,토론,로봇,합창,천문,목공,영화,철학 산책,요리,바둑,육상,서예,해부학,관현악,신문,측량,조정,연극,코딩',
  ja: '陶芸,海洋生態,討論,ロボット,合唱,天文,木工,映画,倫理,調理,囲碁,陸上,茶道,解剖,吹奏楽,新聞,測量,剣道,演劇,簿記',
};

/** A made-up week unlike the samples: unusual subjects, odd bell times, the editor's colours. */
export function unusualWeek(language, lessons, seed) {
  const draws = fc.sample(fc.noBias(fc.nat(9999)), { seed, numRuns: lessons + 22 });
  const [firstBell, length] = [470 + (draws.pop() % 50), 38 + (draws.pop() % 15)];
  const titles = UNUSUAL_SUBJECTS[language].split(',').slice(0, Math.ceil(lessons / 2.5));
  const subjects = titles.map((title, index) => ({
    title,
    location: `${'ABCD'[index % 4]}${100 + (draws.pop() % 300)}`,
    color: PRESET_COLORS[index % PRESET_COLORS.length],
    seriesId: index,
  }));
  const days = lessons > 60 ? 7 : 5;
  const step = Math.min(length + 6, Math.floor(900 / Math.ceil(lessons / days)));
  const events = Array.from({ length: lessons }, (_, index) => {
    const startMin = firstBell + Math.floor(index / days) * step;
    const subject = subjects[draws.pop() % subjects.length];
    return { ...subject, day: 1 + (index % days), startMin, endMin: startMin + step - 6 };
  });
  const timetables = [{ name: `${titles[0]} ${seed}`, events }];
  return readExport(JSON.stringify({ format: 'timetable-v1', timetables })).timetables[0];
}

/** Two made-up weeks in rotation, each subject with a teacher, in the dated sample's school year. */
export function unusualFortnight(language, lessonsAWeek, seed) {
  const { events } = unusualWeek(language, lessonsAWeek, seed);
  const draws = fc.sample(fc.noBias(fc.nat(9999)), { seed, numRuns: events.length });
  const weekB = events.map((event, index) => ({
    ...events[draws[index] % events.length],
    ...pick(event, ['day', 'startMin', 'endMin']),
  }));
  const initials = (series) =>
    [7, 11, 17].map((step) => String.fromCharCode(65 + ((series * step + seed) % 26))).join('');
  return {
    ...pick(sampleWeek('school-ab-dated'), ['name', 'from', 'until', 'holidays', 'rotation']),
    events: [events, weekB].flatMap((week, index) =>
      week.map((event) => ({ ...event, teacher: initials(event.seriesId), weeks: [index + 1] })),
    ),
  };
}
