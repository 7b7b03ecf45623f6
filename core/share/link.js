import { omit } from '../collections.js';
import { CodedError } from '../errors.js';
import { linkTo } from '../links.js';
import { checkExport } from '../timetable/exportFile.js';
import { LIMITS } from '../timetable/schema.js';
import { SHARING_FIELDS } from '../timetable/sharing.js';
import { byWeekOrder } from '../timetable/week.js';
import { copyToShare } from './copy.js';
import { withPaletteColors, withStandInColors } from './palette.js';
import { FORMAT_MARK, packPayload, unpackPayload } from './payload.js';
import { slimExport } from './slim.js';

/** What a QR code of version 25 holds. */
const DENSE_BYTES = 1273;

/** `<baseUrl>/s#<payload>`. Browsers never send what follows "#", so no server sees the data. */
export function encodeShareLink(original, { baseUrl, withNotes = false }) {
  const linkOf = ({ timetable, palette }) =>
    linkTo(baseUrl, `s#${packPayload(JSON.stringify({ ...slimExport(timetable), palette }))}`);
  const copy = copyToShare(original, { withNotes });
  const link = linkOf({ timetable: copy });
  // Older releases take stand-ins for a change of colour, so only a dense code has them.
  const smaller = link.length > DENSE_BYTES && withStandInColors(copy);
  return smaller ? linkOf(smaller) : link;
}

const PERCENT_ESCAPE = /%(?:25)*([0-7][0-9a-f])/gi;
// Line breaks, invisible break points, mail's quote marks and soft breaks, and Markdown's escapes.
const ADDED_IN_TRANSIT = /[\s\u00ad\u200b-\u200f\u2060>=\\]/g;
// Tracking parameters may come before the "#". A later format's mark is a higher digit, but a short
// "/s#2" is some other site's anchor.
const LINK = /\/s\/?(?:\?[^#/]*)?#(1[\w-]*|[2-9][\w-]{24,}|$)/g;
const MOST_LINKS_TRIED = 3;

function findPayloads(text) {
  const restored = text
    .replace(PERCENT_ESCAPE, (_, hex) => String.fromCharCode(parseInt(hex, 16)))
    .replace(ADDED_IN_TRANSIT, '');
  return Array.from(restored.matchAll(LINK), ([, payload]) => payload || FORMAT_MARK);
}

function parseJson(text) {
  try {
    return JSON.parse(text);
  } catch {
    throw new CodedError('damagedLink');
  }
}

function readPayload(payload) {
  if (!payload.startsWith(FORMAT_MARK)) throw new CodedError('newerFormat');
  const data = parseJson(unpackPayload(payload));
  // Counted first, so that a million tiny timetables are not each checked.
  if (data?.timetables?.length !== 1) throw new CodedError('damagedLink');
  const [timetable] = checkExport(data).timetables;
  timetable.events.sort(byWeekOrder);
  // Only a backup may bring these.
  return omit(withPaletteColors(timetable, data.palette), SHARING_FIELDS);
}

/**
 * The timetable of the first whole link in `text`; a chat may quote a shortened one before it.
 * Throws `notShareLink`, `damagedLink`, `newerFormat`, `linkTooLarge` or what `checkExport` does.
 */
export function decodeShareLink(text) {
  if (text.length > LIMITS.fileBytes) throw new CodedError('linkTooLarge');
  let failure = new CodedError('notShareLink');
  for (const payload of findPayloads(text).slice(0, MOST_LINKS_TRIED)) {
    try {
      return readPayload(payload);
    } catch (error) {
      if (error.code !== 'damagedLink') throw error;
      failure = error;
    }
  }
  throw failure;
}
