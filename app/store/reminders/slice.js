import { createSlice } from '@reduxjs/toolkit';
import { addDays, eventFieldSchemas, MINUTES_PER_DAY } from '@weekly-timetable/core';
import * as z from 'zod';
import { timetablesEdited } from '../timetables';

const { reminderMode, reminderMin } = eventFieldSchemas;

/** The planner's optional settings. They belong to this device and are never synced or exported. */
export const planOptionsSchema = z.object({
  pausedFrom: z.iso.date().nullable().default(null),
  pausedUntil: z.iso.date().nullable().default(null),
  skips: z.array(z.object({ eventId: z.string(), date: z.iso.date() })).default([]),
  snoozes: z.array(z.object({ at: z.int(), eventIds: z.array(z.string()) })).default([]),
  testAt: z.int().nullable().default(null),
  timetableSwitches: z.record(z.string(), z.boolean()).default({}),
  overrides: z.record(z.string(), z.object({ reminderMode, reminderMin })).default({}),
  quietDuringEvents: z.boolean().default(false),
  summaryMin: z.int().min(0).lt(MINUTES_PER_DAY).nullable().default(null),
});

export const storedSchema = planOptionsSchema.extend({
  prompt: z.enum(['unanswered', 'answered', 'refused']).default('unanswered'),
  /**
   * By timetable id: should it ring while another is active? It is `asked` of one that was active and
   * of one that was `joined`. A yes is kept as its switch.
   */
  keepRinging: z.record(z.string(), z.enum(['asked', 'joined', 'no'])).default({}),
});

export const NO_PAUSE = { pausedFrom: null, pausedUntil: null };

function dropWhere(list, isOver) {
  for (let index = list.length - 1; index >= 0; index--) {
    if (isOver(list[index])) list.splice(index, 1);
  }
}

/** Carries this device's settings over to timetables and events that have been given new ids. */
function followIds(state, renewedIds, maps) {
  const follow = (id) => renewedIds[id] ?? id;
  for (const skip of state.skips) skip.eventId = follow(skip.eventId);
  for (const snooze of state.snoozes) snooze.eventIds = snooze.eventIds.map(follow);
  for (const map of [state.timetableSwitches, state.keepRinging, ...maps]) {
    for (const [id, value] of Object.entries(map)) map[follow(id)] = value;
  }
}

function askToKeep(state, id) {
  state.timetableSwitches[id] = true;
  state.keepRinging[id] = 'asked';
}

export const slice = createSlice({
  name: 'reminders',
  initialState: {
    ...storedSchema.parse({}),
    /** 'granted', 'askable' or 'denied', once the system has been asked. */
    permission: null,
    /** What the last run left with the system. */
    failed: false,
    coveredUntil: null,
    /** `{ eventId, date }` of each occurrence in a tapped notification, until the app has opened one. */
    tapped: null,
    /** The reminder that a browser page is showing. */
    ringing: null,
  },
  reducers: {
    remindersChanged: (state, { payload }) => void Object.assign(state, payload),

    keepAsked: (state, { payload: id }) => askToKeep(state, id),

    timetablesJoined(state, { payload: ids }) {
      for (const id of ids) if (!(id in state.timetableSwitches)) state.keepRinging[id] = 'joined';
    },

    /** With `isOn` null, the timetable reminds only while it is active. */
    timetableSwitched(state, { payload: { id, isOn } }) {
      if (isOn === null) {
        delete state.timetableSwitches[id];
        state.keepRinging[id] = 'no';
      } else {
        state.timetableSwitches[id] = isOn;
        delete state.keepRinging[id];
      }
    },

    reminderOverridden(state, { payload: { eventIds, reminder } }) {
      for (const eventId of eventIds) {
        if (reminder) state.overrides[eventId] = reminder;
        else delete state.overrides[eventId];
      }
    },

    reminderSkipped: (state, { payload }) => void state.skips.push(payload),

    skipUndone: (state, { payload: { eventId, date } }) =>
      dropWhere(state.skips, (skip) => skip.eventId === eventId && skip.date === date),

    reminderSnoozed(state, { payload: { at, eventIds } }) {
      // The same reminder can be snoozed again, from the tray or another tab.
      for (const snooze of state.snoozes) dropWhere(snooze.eventIds, (id) => eventIds.includes(id));
      dropWhere(state.snoozes, (snooze) => snooze.eventIds.length === 0);
      const sameTime = state.snoozes.find((snooze) => snooze.at === at);
      if (sameTime) sameTime.eventIds.push(...eventIds);
      else state.snoozes.push({ at, eventIds });
    },

    /** `copy` has replaced `original`, with the same events in the same order under new ids. */
    timetableReplaced(state, { payload: { original, copy } }) {
      const eventIds = original.events.map(({ id }, index) => [id, copy.events[index].id]);
      // The copy's events already hold this device's overrides.
      followIds(state, { [original.id]: copy.id, ...Object.fromEntries(eventIds) }, []);
      // It rang because it was shared, which the copy is not.
      const rangUnswitched = original.familyGroupId && !(copy.id in state.timetableSwitches);
      if (rangUnswitched) askToKeep(state, copy.id);
    },

    pastForgotten(state, { payload: { now, today } }) {
      // Last night's shift may still be running.
      dropWhere(state.skips, (skip) => skip.date < addDays(today, -1));
      dropWhere(state.snoozes, (snooze) => snooze.at <= now);
      if (state.testAt <= now) state.testAt = null;
      if (state.pausedUntil <= today) Object.assign(state, NO_PAUSE);
    },
  },
  extraReducers: (builder) =>
    builder.addCase(timetablesEdited, (state, { payload: { renewedIds } }) => {
      if (renewedIds) followIds(state, renewedIds, [state.overrides]);
    }),
});

export const {
  remindersChanged,
  keepAsked,
  timetablesJoined,
  timetableSwitched,
  reminderOverridden,
  reminderSkipped,
  skipUndone,
  reminderSnoozed,
  timetableReplaced,
  pastForgotten,
} = slice.actions;
