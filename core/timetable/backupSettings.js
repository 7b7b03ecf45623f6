import * as z from 'zod';
import {
  LIMITS,
  customHasMinutes,
  eventFieldSchemas,
  idSchema,
  timetableFieldSchemas,
} from './schema.js';
import { exportedTimetableSchema } from './sharing.js';
import { INVALID } from './valueSchemas.js';
import { MINUTES_PER_DAY } from './week.js';

export const DEFAULT_REMINDER_CHOICES = [0, 5, 10, 15, 30, 60];

const { reminderMode, reminderMin } = eventFieldSchemas;
const byId = (schema) => z.record(idSchema, schema, INVALID).default({});

/**
 * A backup's `reminderSettings`: what, besides its events, decides when a device rings. The ids
 * are those inside the same file. Pauses, skips and snoozes pass, so they are not kept.
 */
const backupSettingsSchema = z.object(
  {
    activeTimetableId: idSchema.nullable().default(null),
    defaultReminderMin: z.literal(DEFAULT_REMINDER_CHOICES, INVALID),
    timetableSwitches: byId(z.boolean(INVALID)),
    overrides: byId(
      z
        .object({ reminderMode, reminderMin: reminderMin.default(null) }, INVALID)
        .check(customHasMinutes),
    ),
    quietDuringEvents: z.boolean(INVALID).default(false),
    summaryMin: z
      .int(INVALID)
      .min(0, INVALID)
      .lt(MINUTES_PER_DAY, INVALID)
      .nullable()
      .default(null),
  },
  INVALID,
);

const friendSchema = z.object(
  { name: timetableFieldSchemas.name, timetable: exportedTimetableSchema },
  INVALID,
);

/** What "Export all" holds besides timetables. The app knows which `preferences` it can use. */
export const backupSchema = z.object({
  reminderSettings: backupSettingsSchema.nullish(),
  friends: z
    .custom((list) => !(list?.length > LIMITS.friends), INVALID)
    .pipe(z.array(friendSchema, INVALID))
    .optional(),
  preferences: z.record(z.string(), z.unknown(), INVALID).optional(),
});
