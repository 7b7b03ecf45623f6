import {
  anyHas,
  copyToShare,
  encodeShareLink,
  groupBy,
  makeQrCode,
  subjectKey,
} from '@weekly-timetable/core';
import { APP_LINK_BASE, serverSettings } from '../../util/server';

const subjectOf = (event) => subjectKey(event.title);

/** What `choices` send of `timetable`, and its code if one holds it. */
export function prepareCopy(timetable, { leftOut, withNotes }) {
  const copy = copyToShare(timetable, { leftOut, withNotes });
  const baseUrl = serverSettings.publicUrl ?? APP_LINK_BASE;
  const code = makeQrCode(encodeShareLink(copy, { baseUrl, withNotes }));
  const subjects = [...groupBy(timetable.events, subjectOf)].map(([key, lessons]) => ({
    key,
    title: lessons[0].title,
    color: lessons[0].color,
    count: lessons.length,
    included: !leftOut.includes(key),
  }));
  return { copy, code, subjects, hasNotes: anyHas(timetable.events, 'note') };
}
