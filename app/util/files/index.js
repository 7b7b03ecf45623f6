import { CodedError, LIMITS, readExport, writeExport } from '@weekly-timetable/core';
import dayjs from 'dayjs';
import { getDocumentAsync } from 'expo-document-picker';
import { handOverJson, takePickedBytes } from './deviceFiles';

function decodeText(bytes) {
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch {
    throw new CodedError('notUtf8');
  }
}

/** What `readExport` finds in a file that the user picks, or null if they cancel. */
export async function pickExportFile() {
  // Any type may be picked, because chat apps often relabel a JSON file.
  const { canceled, assets } = await getDocumentAsync({ base64: false });
  if (canceled) return null;
  if (assets[0].size > LIMITS.fileBytes) throw new CodedError('fileTooLarge');
  return readExport(decodeText(await takePickedBytes(assets[0])));
}

export async function shareExportFile(timetables, reminderSettings) {
  const now = new Date();
  const label = timetables.length === 1 ? timetables[0].name : 'timetables';
  const words = [...(label.match(/[\p{L}\p{M}\p{N}]+/gu) ?? []), dayjs(now).format('YYYY-MM-DD')];
  await handOverJson(`${words.join('-')}.json`, writeExport(timetables, now, reminderSettings));
}
