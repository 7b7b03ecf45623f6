import { decodeShareLink, encodeShareLink } from '@weekly-timetable/core';
import { openDraft } from '../draft';
import { APP_LINK_BASE } from '../../util/server';

/** Makes the link in `text` the draft for Import preview, or throws a coded error. */
export const openSharedTimetable = (text) => (dispatch) => {
  const timetable = decodeShareLink(text);
  // Made afresh, so that the address that was scanned is never kept or opened.
  const link = encodeShareLink(timetable, { baseUrl: APP_LINK_BASE, withNotes: true });
  dispatch(openDraft({ source: 'qr', timetables: [timetable], link }));
};
