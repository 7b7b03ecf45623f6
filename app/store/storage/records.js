import { createAction } from '@reduxjs/toolkit';
import {
  CodedError,
  byCreation,
  pick,
  rebaseReplica,
  rebaseTimetable,
  timetableSchema,
} from '@weekly-timetable/core';
import * as z from 'zod';

// A record is what one storage key holds: one timetable, or the stored part of one slice.
const TIMETABLE = 'timetable/';

const timetableKind = {
  // Version 2 only adds fields, but a release that lacks them must call it newer and not damaged.
  migrations: [(timetable) => timetable],
  schema: z
    .looseObject({
      id: z.string(),
      events: z.array(z.looseObject({ id: z.string() })),
      sync: z.looseObject({ revision: z.int(), outbox: z.array(z.looseObject({})) }).optional(),
    })
    .refine((timetable) => timetableSchema.safeParse(timetable).success),
  rebase: (base, mine, theirs) =>
    (mine.sync || theirs.sync ? rebaseReplica : rebaseTimetable)(base, mine, theirs),
};

function rebaseKeys(base, mine, theirs) {
  const changed = Object.keys(mine).filter((key) => mine[key] !== base[key]);
  return { ...theirs, ...pick(mine, changed) };
}

/** `[key, data]` pairs, where null data means that the record is gone. */
export const recordsLoaded = createAction('storage/recordsLoaded');

export function withRecords(state, records) {
  const next = { ...state };
  for (const [key, data] of records) {
    if (key.startsWith(TIMETABLE)) {
      const others = next.timetables.filter(({ id }) => TIMETABLE + id !== key);
      next.timetables = data ? [...others, data].sort(byCreation) : others;
    } else {
      next[key] = { ...next[key], ...data };
    }
  }
  return next;
}

/** How state becomes stored text and back. `migrations[n]` turns version n + 1 into n + 2. */
export function createRecordFormat(features) {
  const sliceKinds = new Map(
    features
      .filter(({ stored }) => stored)
      .map(({ slice, stored }) => [slice.name, { rebase: rebaseKeys, ...stored }]),
  );
  const kindOf = (key) => (key.startsWith(TIMETABLE) ? timetableKind : sliceKinds.get(key));
  const versionOf = (key) => (kindOf(key).migrations?.length ?? 0) + 1;

  return {
    isKnown: (key) => Boolean(kindOf(key)),

    /** Timetables come first, so that a draft is never cleared before what it became is saved. */
    recordsOf: (state) =>
      new Map([
        ...state.timetables.map((timetable) => [TIMETABLE + timetable.id, timetable]),
        ...[...sliceKinds].map(([name, { schema }]) => [
          name,
          pick(state[name], Object.keys(schema.shape)),
        ]),
      ]),

    encode: (key, data) => JSON.stringify({ version: versionOf(key), data }),

    decode(key, text) {
      const { schema, migrations = [] } = kindOf(key);
      const { version, data } = JSON.parse(text);
      if (version > versionOf(key)) throw new CodedError('newer');
      const pending = migrations.slice(z.int().positive().parse(version) - 1);
      return schema.parse(pending.reduce((older, migrate) => migrate(older), data));
    },

    rebase: (key, base, mine, theirs) => kindOf(key).rebase(base, mine, theirs),
  };
}
