import { pick } from '../collections.js';
import { timetableReminds } from '../reminders/rules.js';

// The settings that reach every timetable on a device, and not only the restored ones.
const DEVICE_WIDE = ['defaultReminderMin', 'quietDuringEvents', 'summaryMin'];

/** A backup's timetable, marked with how it rang, and with that device's overrides in its events. */
export const asItRang = (timetable, settings) => ({
  ...timetable,
  events: timetable.events.map((event) => ({ ...event, ...settings.overrides[event.id] })),
  rang: {
    wasActive: timetable.id === settings.activeTimetableId,
    reminds: timetableReminds(timetable, settings),
    wasSwitched: timetable.id in settings.timetableSwitches,
  },
});

export const deviceWideSettings = (settings) => pick(settings, DEVICE_WIDE);

/**
 * `{ differing, restores }` for a backup, or null. `differing` holds its device-wide settings that
 * this device lacks. They would move the rings of events that are here, so then they start off.
 */
export function previewBackup({ backupSettings, restoresSettings }, device) {
  if (!backupSettings) return null;
  const names = DEVICE_WIDE.filter(
    (name) => backupSettings[name] !== device.reminderSettings[name],
  );
  return {
    differing: pick(backupSettings, names),
    restores: restoresSettings ?? device.timetables.every(({ events }) => !events.length),
  };
}

/** Where the backup's default reminder is not taken, each event keeps it as its own. */
export function keepingLead(event, backup) {
  const lead = backup?.restores ? undefined : backup?.differing.defaultReminderMin;
  if (lead === undefined || event.reminderMode !== 'default') return event;
  return { ...event, reminderMode: 'custom', reminderMin: lead };
}

/** The switches that make `restored` timetables, each `{ id, wasSwitched, reminds }`, ring as they did. */
export const restoredSwitches = (restored, activeId) =>
  Object.fromEntries(
    restored
      .filter(({ id, wasSwitched, reminds }) => wasSwitched || reminds !== (id === activeId))
      .map(({ id, reminds }) => [id, reminds]),
  );
