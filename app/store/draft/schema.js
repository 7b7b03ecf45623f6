import * as z from 'zod';

const number = z.number().nullable();

// Looser than an event: a row may be wrong in any way that the preview can show.
const row = z.looseObject({
  id: z.string(),
  timetable: z.int(),
  title: z.string(),
  location: z.string(),
  day: number,
  startMin: number,
  endMin: number,
  period: z.tuple([z.int(), z.int()]).nullable(),
  reading: z.looseObject({ doubts: z.array(z.string()) }).nullable(),
  settled: z.array(z.string()),
  typed: z.array(z.string()).default([]),
});

const draft = z.looseObject({
  id: z.string(),
  source: z.enum(['file', 'qr', 'photo', 'sheet']),
  timetables: z.array(z.looseObject({ name: z.string() })),
  rows: z.array(row),
  rowsMade: z.int(),
});

const bells = z.object({
  firstStart: z.int(),
  lessonMin: z.int(),
  breakMin: z.int(),
  lunchAfter: z.int(),
  lunchMin: z.int(),
  longBreaks: z.record(z.string(), z.int()),
  adjusted: z.record(z.string(), z.object({ startMin: z.int(), endMin: z.int() }).partial()),
});

// A draft's open sheet, and by form and field the texts that are not yet part of the draft.
const sheets = z.object({
  open: z.looseObject({ type: z.string() }).nullable(),
  texts: z.record(z.string(), z.record(z.string(), z.string())),
});

/** What stays on the device: unsaved drafts, their sheets and the last bell times, but no photo. */
export const storedSchema = z.object({
  kept: z.array(draft).default([]),
  sheets: z.record(z.string(), sheets).default({}),
  bells: bells.nullable().default(null),
});

// Version 2 only adds fields. It is counted so that 0.1.1, which would drop dates, refuses it.
export const migrations = [(stored) => stored];
