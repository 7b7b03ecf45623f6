import { CodedError, LIMITS, readExport, toDateText, writeExport } from '@weekly-timetable/core';
import { getDocumentAsync } from 'expo-document-picker';
import { getCalendars } from 'expo-localization';
import { loaded } from '../loaded';
import { handOverText, takePickedBytes } from './deviceFiles';

const JSON_FILE = { ending: 'json', mimeType: 'application/json', UTI: 'public.json' };
const CALENDAR_FILE = { ending: 'ics', mimeType: 'text/calendar', UTI: 'com.apple.ical.ics' };

// These are large, so they load when first used.
export const loadCalendars = () => loaded(import('@weekly-timetable/core/calendar/index.js'));
export const loadSheets = () => loaded(import('@weekly-timetable/core/sheet/index.js'));

export const currentZone = () => getCalendars()[0].timeZone;

export function decodeUtf8(bytes) {
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch {
    throw new CodedError('notUtf8');
  }
}

/** The `bytes` of a file that the user picks and its `name` less the ending, or null if they cancel. */
export async function pickFile() {
  // Any type may be picked, because chat apps often relabel a file.
  const { canceled, assets } = await getDocumentAsync({ base64: false });
  if (canceled) return null;
  const [asset] = assets;
  if (asset.size > LIMITS.fileBytes) throw new CodedError('fileTooLarge');
  const name = (asset.name ?? '').replace(/(\.\w{2,4})+$/, '');
  return { name, bytes: new Uint8Array(await takePickedBytes(asset)) };
}

/** What `readExport` finds in a file that the user picks, or null if they cancel. */
export async function pickExportFile() {
  const file = await pickFile();
  return file && readExport(decodeUtf8(file.bytes));
}

function shareText(label, text, { ending, ...type }) {
  const words = [...(label.match(/[\p{L}\p{M}\p{N}]+/gu) ?? []), toDateText(new Date())];
  return handOverText(`${words.join('-')}.${ending}`, text, type);
}

export async function shareExportFile(timetables, reminderSettings) {
  const label = timetables.length === 1 ? timetables[0].name : 'timetables';
  await shareText(label, writeExport(timetables, new Date(), reminderSettings), JSON_FILE);
}

export async function shareCalendarFile(timetable) {
  const { writeCalendar } = await loadCalendars();
  const text = writeCalendar(timetable, { zone: currentZone(), now: new Date() });
  if (!text.includes('BEGIN:VEVENT')) throw new CodedError('nothingToAdd');
  await shareText(timetable.name, text, CALENDAR_FILE);
}
