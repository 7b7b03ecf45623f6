import { encodeShareLink, groupBy, planQrCode, subjectKey } from '@weekly-timetable/core';
import { useMemo, useState } from 'react';
import { APP_LINK_BASE, serverSettings } from '../../util/server';

const subjectOf = (event) => subjectKey(event.title);

/** What the sender has chosen to send of `timetable`, and its code if one holds it. */
export function useSharedCopy(timetable) {
  const [leftOut, setLeftOut] = useState([]);
  const [withNotes, setWithNotes] = useState(false);

  const shared = useMemo(() => {
    const chosen = timetable.events.filter((event) => !leftOut.includes(subjectOf(event)));
    // Notes come off here, so that the picture and the file leave them out too.
    const events = withNotes ? chosen : chosen.map((event) => ({ ...event, note: '' }));
    const copy = { ...timetable, events };
    const baseUrl = serverSettings.publicUrl ?? APP_LINK_BASE;
    const link = encodeShareLink(copy, { baseUrl, withNotes });
    const plan = planQrCode(link);
    const subjects = [...groupBy(timetable.events, subjectOf)].map(([key, lessons]) => ({
      key,
      title: lessons[0].title,
      color: lessons[0].color,
      count: lessons.length,
      included: !leftOut.includes(key),
    }));
    const hasNotes = chosen.some((event) => event.note);
    return { copy, code: plan && { ...plan, link }, subjects, hasNotes };
  }, [timetable, leftOut, withNotes]);

  return { ...shared, setLeftOut, withNotes, setWithNotes };
}
