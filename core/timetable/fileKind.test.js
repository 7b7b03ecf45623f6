import assert from 'node:assert/strict';
import { test } from 'node:test';
import { kindOfFile } from './fileKind.js';

const kindOf = (text) => kindOfFile(new Uint8Array([...text].map((mark) => mark.charCodeAt(0))));

test('a file is known by its content', () => {
  const starts = [
    '\xef\xbb\xbf {"format"',
    '\xff\xfe{\0"\0',
    '\r\nBEGIN:VCALENDAR',
    'PK\x03\x04',
    '[Class 1],Mon',
  ];
  assert.deepEqual(starts.map(kindOf), ['export', 'export', 'calendar', 'workbook', 'cells']);
});

test('an empty or foreign file is refused as what it is', () => {
  const starts = {
    emptyFile: '\r\n',
    pdfFile: '%PDF-1.7',
    pictureFile: '\0\0\0\x18ftypheic',
    oldWorkbook: '\xd0\xcf\x11\xe0\xa1',
    webPage: '<!DOCTYPE html>',
  };
  for (const [code, start] of Object.entries(starts)) assert.throws(() => kindOf(start), { code });
});
