import assert from 'node:assert/strict';
import { createHash } from 'node:crypto';
import { test } from 'node:test';
import { crc32, inflateRawSync } from 'node:zlib';
import fc from 'fast-check';
import { pick } from '../collections.js';
import { occurrencesBetween } from '../dates/occurrences.js';
import { SEEDED, anyTimetable } from '../testing/arbitraries.js';
import { anyDatedTimetable } from '../testing/datedArbitraries.js';
import { COLOR_PALETTES } from '../timetable/colors.js';
import { readExport } from '../timetable/exportFile.js';
import { LIMITS } from '../timetable/schema.js';
import { DICTIONARY, PALETTES } from './dictionary.js';
import { decodeShareLink, encodeShareLink } from './link.js';
import { withPaletteColors, withStandInColors } from './palette.js';
import { packPayload, unpackPayload } from './payload.js';
import {
  BASE,
  contentOf,
  readFixture,
  sampleWeek,
  unusualFortnight,
  unusualWeek,
} from './testing/weeks.js';

const SEEN_FIELDS = ['date', 'startMin', 'endMin', 'title', 'location', 'teacher', 'cancelled'];

const week = sampleWeek('school-en-35');
const link = encodeShareLink(week, BASE);
const linkHolding = (text) => `${BASE.baseUrl}/s#${packPayload(text)}`;
const fileOf = (...timetables) => JSON.stringify({ format: 'timetable-v1', timetables });
const refuses = (text, code) => assert.throws(() => decodeShareLink(text), { code });

test('the dictionary of format 1 never changes', () => {
  const hash = createHash('sha256').update(DICTIONARY).digest('hex');
  assert.equal(hash, 'c901f159eb80f2d800ab619fbbb236685b44d0adfea157156f3d53cb47d133aa');
});

for (const name of [
  'school-en-35',
  'school-ko-60',
  'university-ja-15',
  'edges',
  'school-ab-dated',
]) {
  test(`the printed link of ${name} still opens`, () => {
    const opened = decodeShareLink(readFixture(`links/${name}.txt`));
    assert.deepEqual(contentOf(opened), contentOf(sampleWeek(name)));
  });
}

const weekIn = (colors) => ({
  name: 'Colours',
  events: colors.map((color, index) => ({
    title: 'Art',
    color,
    day: 1,
    startMin: index,
    endMin: 60,
  })),
});
const colorsOf = ({ events }) => events.map(({ color }) => color);

test('a printed link that names a palette keeps its shades, and has the same hues without it', () => {
  for (const { link: printed, colors } of JSON.parse(readFixture('links/palettes.json'))) {
    assert.deepEqual(colorsOf(decodeShareLink(printed)), colors);
    const asOlderReleases = readExport(unpackPayload(printed.split('#')[1])).timetables[0];
    assert.deepEqual(colorsOf(asOlderReleases), PALETTES[1]);
  }
});

test('any mix of colours comes back from its stand-ins', () => {
  const presets = Object.values(COLOR_PALETTES).flatMap(Object.values);
  const check = (colors) => {
    const { timetable = weekIn(colors), palette } = withStandInColors(weekIn(colors)) ?? {};
    assert.deepEqual(colorsOf(withPaletteColors(timetable, palette)), colors);
  };
  fc.assert(fc.property(fc.array(fc.constantFrom(...presets, ...PALETTES.flat())), check), SEEDED);
});

test('only a dense code names its palette', () => {
  for (const [timetable, palette] of [
    [unusualWeek('en', 60, 1)],
    [unusualFortnight('ko', 40, 1), 'fresh'],
  ]) {
    const sent = encodeShareLink(timetable, BASE);
    assert.equal(JSON.parse(unpackPayload(sent.split('#')[1])).palette, palette);
    assert.deepEqual(contentOf(decodeShareLink(sent)).series, contentOf(timetable).series);
  }
});

test('zlib alone turns a payload into an export file, with no ids or times in it', () => {
  const bytes = Buffer.from(link.split('#1')[1], 'base64url');
  const stream = bytes.subarray(4);
  assert.equal(bytes.readUInt32LE(), crc32(stream));
  const file = inflateRawSync(stream, { dictionary: DICTIONARY }).toString();
  assert.deepEqual(contentOf(readExport(file).timetables[0]), contentOf(week));
  assert.doesNotMatch(file, /"id"|timetableId|At"|updatedBy|familyGroupId/);
});

test('any timetable comes back the same, with notes only when asked for', () => {
  const check = (timetable, withNotes) => {
    const sent = encodeShareLink(timetable, withNotes ? { ...BASE, withNotes } : BASE);
    const events = timetable.events.map((event) => (withNotes ? event : { ...event, note: '' }));
    assert.match(sent, /^https:\/\/timetable\.example\/s#1[\w-]+[a-zA-Z\d]$/);
    assert.deepEqual(contentOf(decodeShareLink(sent)), contentOf({ ...timetable, events }));
  };
  fc.assert(fc.property(anyTimetable, fc.boolean(), check), SEEDED);
});

test('every date field comes back, and a note for one date only when asked for', () => {
  const check = (timetable) => {
    const whole = decodeShareLink(encodeShareLink(timetable, { ...BASE, withNotes: true }));
    assert.deepEqual(contentOf(whole), contentOf(timetable));
    const sent = decodeShareLink(encodeShareLink(timetable, BASE));
    const happenings = (each) =>
      occurrencesBetween(each, '2027-01-04', '2027-05-23')
        .map((one) => JSON.stringify(pick(one, SEEN_FIELDS)))
        .sort();
    assert.deepEqual(happenings(sent), happenings(timetable));
    assert.doesNotMatch(JSON.stringify(sent), /"note":"[^"]/);
  };
  fc.assert(fc.property(anyDatedTimetable, check), { ...SEEDED, numRuns: 60 });
});

test('a link is timetable-v2 only when what it holds needs that', () => {
  const formatOf = (more) => {
    const events = [{ ...week.events[0], ...more }];
    const payload = encodeShareLink({ ...week, events }, BASE).split('#')[1];
    return JSON.parse(unpackPayload(payload)).format;
  };
  assert.equal(formatOf({ teacher: 'Ms Park' }), 'timetable-v1');
  assert.equal(formatOf({ exceptions: { '2027-01-11': { note: 'Withheld' } } }), 'timetable-v1');
  assert.equal(formatOf({ weeks: [1] }), 'timetable-v2');
  assert.equal(formatOf({ endMin: 1500 }), 'timetable-v2');
});

test('a changed or missing character never gives a different timetable', () => {
  const damage = fc.constantFrom('', ...'AZaz09-_ %#/가');
  const check = (timetable, place, replacement) => {
    const sent = encodeShareLink(timetable, BASE);
    const at = place % sent.length;
    let opened;
    try {
      opened = decodeShareLink(sent.slice(0, at) + replacement + sent.slice(at + 1));
    } catch (error) {
      return assert.match(error.code, /^(damagedLink|notShareLink|newerFormat)$/);
    }
    assert.deepEqual(opened, decodeShareLink(sent));
  };
  fc.assert(fc.property(anyTimetable, fc.noBias(fc.nat()), damage, check), SEEDED);
});

test('a link cut anywhere is called damaged', () => {
  for (let end = link.indexOf('#') + 1; end < link.length - 2; end++) {
    refuses(link.slice(0, end), 'damagedLink');
  }
});

const wrapped = (separator) => link.match(/.{1,23}/g).join(separator);
const IN_TRANSIT = {
  'in a sentence': `Here is ours ${link} see you on Monday`,
  'between Korean words': `시간표야${link}확인해 줘`,
  'in brackets, before a full stop': `(${link}).`,
  'before Japanese punctuation': `「${link}」。`,
  'in Markdown': `_[ours](${link.replace(/[-_]/g, '\\$&')})_`,
  'wrapped over lines': wrapped('\r\n'),
  'wrapped and quoted in a mail': wrapped('\n> '),
  'with invisible break points': wrapped('\u200b'),
  'percent-encoded by a redirect': `https://chat.example/out?to=${encodeURIComponent(link)}&id=7`,
  'with tracking parameters added': link.replace('#', '?utm_source=chat&id=7#'),
  'percent-encoded twice': encodeURIComponent(encodeURIComponent(link)),
  'after a lone percent sign': `100% right: ${link}`,
  'after its own shortened preview': `${link.slice(0, 60)}… ${link}`,
  "under the app's own scheme": encodeShareLink(week, { baseUrl: 'weeklytimetable://' }),
};
for (const [how, text] of Object.entries(IN_TRANSIT)) {
  test(`a link opens ${how}`, () => {
    assert.deepEqual(contentOf(decodeShareLink(text)), contentOf(week));
  });
}

test('a base may end in a slash, or be a bare scheme', () => {
  assert.match(encodeShareLink(week, { baseUrl: 'weeklytimetable:/' }), /^weeklytimetable:\/\/s#1/);
  assert.equal(encodeShareLink(week, { baseUrl: `${BASE.baseUrl}/` }), link);
});

test("someone else's code is not taken for a damaged link", () => {
  const others = ['', 'WIFI:S:cafe;T:WPA;P:secret;;', 'https://a.example/s#2', 'x.example/s#top'];
  for (const text of others) refuses(text, 'notShareLink');
});

test('a newer link or file format asks for an update', () => {
  refuses(link.replace('#1', '#2'), 'newerFormat');
  refuses(linkHolding('{"format":"timetable-v3","timetables":[{}]}'), 'newerFormat');
});

test('a payload is held to the rules of a file of one timetable', () => {
  const backwards = { title: 'Maths', day: 1, startMin: 600, endMin: 540 };
  refuses(linkHolding(fileOf({ name: 'A', events: [backwards] })), 'badField');
  refuses(linkHolding(fileOf({ name: 'A' }, { name: 'B' })), 'damagedLink');
  refuses(linkHolding('null'), 'damagedLink');
  refuses(linkHolding('not JSON'), 'damagedLink');
});

test('inflating stops at the file size limit', () => {
  const bomb = linkHolding(fileOf({ name: 'A' }) + ' '.repeat(LIMITS.fileBytes * 2));
  // With its end cut off, only a reader that stops early says "too large" and not "damaged".
  refuses(bomb.slice(0, -100), 'linkTooLarge');
  refuses('x'.repeat(LIMITS.fileBytes + 1), 'linkTooLarge');
});
