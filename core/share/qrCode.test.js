import assert from 'node:assert/strict';
import { test } from 'node:test';
import QRCode from 'qrcode';
import { encodeShareLink } from './link.js';
import { makeQrCode } from './qrCode.js';
import { BASE, sampleWeek, unusualFortnight, unusualWeek } from './testing/weeks.js';

const codeFor = (timetable) => makeQrCode(encodeShareLink(timetable, BASE));

test('the samples stay within their QR versions', () => {
  const most = { 'school-en-35': 15, 'university-ja-15': 14, 'school-ko-60': 20 };
  for (const [name, version] of Object.entries(most)) {
    assert.ok(codeFor(sampleWeek(name)).version <= version, name);
  }
});

test('weeks that the dictionary does not know stay small, and 200 events fit', () => {
  for (const language of ['en', 'ko', 'ja']) {
    assert.ok(codeFor(unusualWeek(language, 35, 1)).version <= 18);
    assert.ok(codeFor(unusualWeek(language, 60, 1)).version <= 22);
    assert.notEqual(codeFor(unusualWeek(language, 200, 1)), null);
  }
});

test('a two-week school timetable with its teachers and holidays fits version 25', () => {
  for (const language of ['en', 'ko', 'ja']) {
    assert.ok(codeFor(unusualFortnight(language, 30, 1)).version <= 25);
  }
  // The sample also has bell times, a club, an appointment and changes to single dates.
  assert.ok(codeFor(sampleWeek('school-ab-dated')).version <= 26);
});

test('the level is the highest that does not make the code denser', () => {
  const stronger = { L: 'M', M: 'Q', Q: 'H' };
  const levelsSeen = new Set();
  for (const length of [7, 11, 14, 17, 60, 84, 122, 134, 135, 437, 2500]) {
    const text = 'x'.repeat(length);
    const draw = (errorCorrectionLevel) => QRCode.create(text, { errorCorrectionLevel }).modules;
    const { level, modules } = makeQrCode(text);
    levelsSeen.add(level);
    assert.equal(modules, draw('L').size);
    assert.equal(modules, draw(level).size);
    if (level !== 'H' && length < 2331) assert.ok(draw(stronger[level]).size > modules);
  }
  assert.equal(levelsSeen.size, 4);
});

test('over 2,500 bytes there is no code', () => {
  assert.equal(makeQrCode('x'.repeat(2501)), null);
});
