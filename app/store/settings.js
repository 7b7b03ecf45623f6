import { createSlice } from '@reduxjs/toolkit';
import { DEFAULT_REMINDER_CHOICES } from '@weekly-timetable/core';
import * as z from 'zod';
import { LANGUAGES, applyLanguage } from '../util/i18n';
import { onForeground } from '../util/onForeground';
import { refreshClockHabit } from '../util/time/format';
import { watch } from './watch';

export const SETTING_CHOICES = {
  defaultReminderMin: DEFAULT_REMINDER_CHOICES,
  language: ['system', ...LANGUAGES],
  firstDay: ['mon', 'sun'],
  theme: ['system', 'light', 'dark'],
};

const schema = z.object({
  defaultReminderMin: z.literal(SETTING_CHOICES.defaultReminderMin).default(10),
  language: z.enum(SETTING_CHOICES.language).default('system'),
  firstDay: z.enum(SETTING_CHOICES.firstDay).default('mon'),
  theme: z.enum(SETTING_CHOICES.theme).default('system'),
  activeTimetableId: z.string().nullable().default(null),
  analyticsOptOut: z.boolean().default(false),
});

const slice = createSlice({
  name: 'settings',
  initialState: schema.parse({}),
  reducers: { settingsChanged: (settings, { payload }) => ({ ...settings, ...payload }) },
});

export const { settingsChanged } = slice.actions;
export const selectSettings = slice.selectSlice;

function start(store) {
  const followSettings = () => applyLanguage(store.getState().settings.language);
  followSettings();
  watch(store, (state) => state.settings.language, followSettings);
  return onForeground(() => {
    refreshClockHabit();
    followSettings();
  });
}

export default { slice, stored: { schema }, start };
