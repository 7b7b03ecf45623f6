export * from './localNotifier.js';
export * from './plan.js';
export * from './reconcile.js';
export {
  hasReminders,
  nextRemindedDate,
  nextWeeklyRing,
  reminderLead,
  reminderTime,
  timetableReminds,
} from './rules.js';
export * from './silence.js';
