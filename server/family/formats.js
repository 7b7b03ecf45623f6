import { FORMATS, NEWEST_FORMAT, isNewerFormat } from '#core';
import { Refusal } from '../http/errors.js';

/** The newest of our formats that a client reads, from the one that it names. Null for none. */
export function formatNamed(name) {
  if (typeof name !== 'string' || !/^timetable-v[1-9]\d*$/.test(name)) return null;
  return isNewerFormat(name, NEWEST_FORMAT) ? NEWEST_FORMAT : name;
}

export const readsFormat = (clientFormat, timetable) =>
  !isNewerFormat(timetable.format, clientFormat ?? FORMATS[0]);

/** Release 0.1.1 names no format, and would silently drop the fields that it does not know. */
export function checkFormat(timetable, clientFormat) {
  if (!readsFormat(clientFormat, timetable)) {
    throw new Refusal(409, 'newerFormat', `This timetable needs ${timetable.format}.`);
  }
}
