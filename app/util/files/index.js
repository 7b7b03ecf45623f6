import { CodedError, LIMITS, readExport, toDateText, writeExport } from '@weekly-timetable/core';
import { getDocumentAsync } from 'expo-document-picker';
import { i18n } from '../i18n';
import { loaded } from '../loaded';
import { currentZone } from '../time/currentZone';
import { discardPickedFile, handOverText, readPickedFile } from './deviceFiles';

const JSON_FILE = { ending: 'json', mimeType: 'application/json', UTI: 'public.json' };
const CALENDAR_FILE = { ending: 'ics', mimeType: 'text/calendar', UTI: 'com.apple.ical.ics' };

// These are large, so they load when first used.
export const loadCalendars = () => loaded(import('@weekly-timetable/core/calendar/index.js'));
export const loadSheets = () => loaded(import('@weekly-timetable/core/sheet/cells.js'));

function decodeUtf8(bytes) {
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch {
    throw new CodedError('notUtf8');
  }
}

/** The `bytes` of a file that the user picks and its `name` less the ending, or null if they cancel. */
export async function pickFile() {
  let asset;
  try {
    // Any type may be picked, because chat apps often relabel a file.
    asset = (await getDocumentAsync({ base64: false })).assets?.[0];
    if (!asset) return null;
    if (asset.size > LIMITS.fileBytes) throw new CodedError('fileTooLarge');
    const name = (asset.name ?? '').replace(/(\.[a-z]{2,4})+$/i, '');
    return { name, bytes: new Uint8Array(await readPickedFile(asset)) };
  } catch (error) {
    // A second tap, while the picker opens for the first.
    if (error.code === 'ERR_PICKING_IN_PROGRESS') return null;
    throw error instanceof CodedError ? error : new CodedError('unreadableFile');
  } finally {
    if (asset) discardPickedFile(asset);
  }
}

export const readExportFile = ({ bytes }) => readExport(decodeUtf8(bytes));

/** What `readCalendar` finds in a picked file, on this device's clock. */
export async function readCalendarFile({ name, bytes }) {
  const { readCalendar, unfoldBytes } = await loadCalendars();
  return readCalendar(decodeUtf8(unfoldBytes(bytes)), {
    zone: currentZone(),
    today: toDateText(new Date()),
    name: name || i18n.t('files.untitled'),
  });
}

function shareText(label, text, { ending, ...type }) {
  const words = [...(label.match(/[\p{L}\p{M}\p{N}]+/gu) ?? []), toDateText(new Date())];
  return handOverText(`${words.join('-')}.${ending}`, text, type);
}

export async function shareExportFile(timetables, ...backup) {
  const label = timetables.length === 1 ? timetables[0].name : 'timetables';
  await shareText(label, writeExport(timetables, new Date(), ...backup), JSON_FILE);
}

export async function shareCalendarFile(timetable) {
  const { writeCalendar } = await loadCalendars();
  const text = writeCalendar(timetable, { zone: currentZone(), now: new Date() });
  if (!text.includes('BEGIN:VEVENT')) throw new CodedError('nothingToAdd');
  await shareText(timetable.name, text, CALENDAR_FILE);
}
