import CRC32 from 'crc-32';
import { dequal } from 'dequal/lite';
import * as z from 'zod';
import { omit, pick } from '../collections.js';
import { LIMITS, timetableSchema } from './schema.js';
import { INVALID, idSchema } from './valueSchemas.js';

/**
 * What a code or a file says about itself. One from release 0.1.1 has none.
 * @typedef {object} ShareStamp
 * @property {string} [key] The share key of the sender's timetable, or a hash of a calendar file.
 * @property {number} [at] When that last changed, in seconds since 1970. A calendar file has none.
 * @property {string[]} without The parts that it says nothing of, such as 'note' or 'teacher'.
 */

/**
 * A timetable as it last arrived. Each row's `id` is that of the local event made from it, and a
 * row that was not wanted has none.
 * @typedef {Timetable & object} Source
 * @property {ShareStamp} [share]
 * @property {string[]} [absent] Subjects that the last code lacked and that the user kept.
 * @property {boolean} [keepsDates] It was added under another term, holidays or rotation. It has
 *   those, and its rows have their own dates.
 */

/**
 * What a device keeps on a timetable about sharing it. Each is absent until it is needed.
 * @typedef {object} Sharing
 * @property {string} [shareKey] Set once the id that the key came from has been renewed.
 * @property {Source[]} [sources] The codes and files that it holds a copy of.
 * @property {{ leftOut?: string[], shared?: string[], withoutTeachers?: boolean }} [shareChoices]
 */
export const SHARING_FIELDS = ['shareKey', 'sources', 'shareChoices'];

/** A code says nothing in the usual case, which keeps it small. */
export const USUALLY_WITHHELD = ['note'];

const words = z.array(z.string(INVALID), INVALID).max(LIMITS.events, INVALID);

const share = z
  .object(
    {
      key: idSchema.min(1, INVALID).optional(),
      at: z.int(INVALID).min(0, INVALID).max(8e12, INVALID).optional(),
      without: words.default(() => [...USUALLY_WITHHELD]),
    },
    INVALID,
  )
  .optional();

/** A timetable in a file or a code. Only a backup has the fields of `Sharing`. */
export const exportedTimetableSchema = timetableSchema.safeExtend({
  share,
  sources: z
    .custom((list) => !(list?.length > LIMITS.sources), INVALID)
    .pipe(
      z.array(
        timetableSchema.safeExtend({
          share,
          absent: words.optional(),
          keepsDates: z.boolean(INVALID).optional(),
        }),
        INVALID,
      ),
    )
    .optional(),
  shareChoices: z
    .object({ leftOut: words, shared: words, withoutTeachers: z.boolean(INVALID) }, INVALID)
    .partial()
    .optional(),
});

/**
 * A short hash of the random id, so that every tab and family member finds the same key without
 * writing one, and a duplicate has its own.
 */
export const shareKeyOf = ({ shareKey, id }) => shareKey ?? (CRC32.str(id) >>> 0).toString(36);

/** In seconds. A family member's edit or delete does not renew the timetable's own time. */
export function lastChangeOf(timetable) {
  const times = [timetable, ...timetable.events].map(({ updatedAt }) => Date.parse(updatedAt) || 0);
  return Math.floor(Math.max(timetable.sync?.clock ?? 0, ...times) / 1000);
}

/** The stamp for a code or a file of `timetable`. One that is only passed on keeps its sender's. */
export function shareStampOf(timetable, without = []) {
  const { id, share } = timetable;
  if (share) return { ...share, without: [...new Set([...share.without, ...without])] };
  return id ? { key: shareKeyOf(timetable), at: lastChangeOf(timetable), without } : undefined;
}

/** `renewedIds` maps the old id of an event to its new one. */
export const repointSources = (sources, renewedIds) =>
  sources?.map((source) => ({
    ...source,
    events: source.events.map((row) =>
      renewedIds.has(row.id) ? { ...row, id: renewedIds.get(row.id) } : row,
    ),
  }));

/** `copy` is `original` under new ids, in the same order. It stays the same timetable to friends. */
export function keepSharing(original, copy) {
  const renewedIds = new Map(original.events.map(({ id }, index) => [id, copy.events[index].id]));
  const sources = repointSources(original.sources, renewedIds);
  return {
    ...copy,
    ...pick({ ...original, shareKey: shareKeyOf(original), sources }, SHARING_FIELDS),
  };
}

/** `timetable` with each field of `Sharing` from whichever of two tabs changed it since `base`. */
export function withMergedSharing(timetable, base, mine, theirs) {
  const changed = SHARING_FIELDS.filter((field) => !dequal(base[field], mine[field]));
  const kept = omit(pick(theirs, SHARING_FIELDS), changed);
  return { ...omit(timetable, SHARING_FIELDS), ...kept, ...pick(mine, changed) };
}
