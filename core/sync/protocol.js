import * as z from 'zod';
import { FORMATS } from '../timetable/format.js';
import {
  EVENT_RULES,
  TIMETABLE_RULES,
  eventChangeSchemas,
  idSchema,
  instantSchema,
  timetableChangeSchemas,
} from '../timetable/schema.js';

/**
 * @typedef {object} Op A queued sync message. It has `event` or `timetable`, by its type.
 * @property {'event:upsert' | 'event:delete' | 'timetable:update'} type
 * @property {string} opId The server applies each id once.
 * @property {object} [event] `id`, `updatedAt` and the fields that changed.
 * @property {object} [timetable] `updatedAt` and the fields that changed.
 * @property {true} [isResent] It gives a restored server what it had lost.
 * @property {Object<string, number>} [stamps] For fields of such an event, in place of `updatedAt`.
 */

export const MOST_MEMBERS = 10;
export const MOST_SHARED_TIMETABLES = 6;

export const EVENT_UPSERT = 'event:upsert';
export const EVENT_DELETE = 'event:delete';
export const TIMETABLE_UPDATE = 'timetable:update';
/** Sent by the server, with no content, when the members, the invite or the timetables may have changed. */
export const GROUP_CHANGED = 'group:changed';

/** A client names the newest format that it reads here, and in the socket's `auth.format`. */
export const FORMAT_HEADER = 'x-timetable-format';
export const NEWEST_FORMAT = FORMATS.at(-1);

const versionOf = (format) => Number(format.split('-v')[1]);
export const isNewerFormat = (format, than) => versionOf(format) > versionOf(than);

export const syncIdSchema = z.string().regex(/^[\x21-\x7e]{1,64}$/, 'must be a short id');

const someOf = (schemas) => z.object(schemas).partial().extend({ updatedAt: instantSchema });
const message = (shape) =>
  z.object({
    opId: syncIdSchema,
    groupId: syncIdSchema.optional(),
    timetableId: syncIdSchema.optional(),
    isResent: z.boolean().optional(),
    ...shape,
  });

/** What a device may send. The server broadcasts each result under the same name. */
export const SYNC_MESSAGES = {
  [EVENT_UPSERT]: message({
    stamps: z.record(z.string(), z.int().nonnegative()).optional(),
    event: someOf({ ...eventChangeSchemas, seriesId: idSchema })
      .extend({ id: syncIdSchema })
      .check(...EVENT_RULES),
  }),
  [EVENT_DELETE]: message({ event: z.object({ id: syncIdSchema, updatedAt: instantSchema }) }),
  [TIMETABLE_UPDATE]: message({
    timetable: someOf(timetableChangeSchemas).check(...TIMETABLE_RULES),
  }),
};

/** Sending such an op again cannot help. After any other failure it stays in the outbox. */
export const FINAL_REFUSALS = ['badRequest', 'tooManyEvents', 'timetableTooLarge'];

export const stampOf = ({ event, timetable }) => Date.parse((event ?? timetable)?.updatedAt) || 0;

export const latestStampOf = (messages, atLeast) =>
  messages.reduce((latest, message) => Math.max(latest, stampOf(message)), atLeast);
