import { pick, planSave } from '@weekly-timetable/core';
import { i18n } from '../../util/i18n';
import { newId } from '../../util/newId';
import { remindersChanged } from '../reminders';
import { formatLead } from '../reminders/wording';
import { settingsChanged } from '../settings';
import { restoreBackupExtras } from '../share/backup';
import { selectTimetableNames } from '../timetableNames';
import { commitEdit } from '../timetables';
import { toastShown } from '../toast';
import { selectDevice, selectDraft, selectPreview } from './selectors';
import { slice } from './slice';

const { draftOpened, draftClosed } = slice.actions;

function describeSave({ unseen, settings, ...plan }, names) {
  const counts = ['added', 'replaced', 'skipped']
    .filter((outcome) => plan[outcome] || (outcome === 'added' && !plan.replaced))
    .map((outcome) => i18n.t(`draft.saved.${outcome}`, { number: plan[outcome] }))
    .join(i18n.t('draft.saved.separator'));
  const summary = unseen ? i18n.t('draft.saved.into', { counts, name: names[unseen.id] }) : counts;
  const lead = settings?.defaultReminderMin;
  if (lead === undefined) return summary;
  return i18n.t('draft.saved.withDefault', { summary, lead: formatLead(lead) });
}

/** The actions that give the device these reminder settings. */
const applying = ({ defaultReminderMin, ...others }) => [
  ...(defaultReminderMin === undefined ? [] : [settingsChanged({ defaultReminderMin })]),
  remindersChanged(others),
];

/** Sets a backup's reminder settings, and returns the actions that put back the present ones. */
const restoreSettings = (settings) => (dispatch, getState) => {
  const present = selectDevice(getState()).reminderSettings;
  const timetableSwitches = { ...present.timetableSwitches, ...settings.timetableSwitches };
  applying({ ...settings, timetableSwitches }).forEach((action) => dispatch(action));
  return applying(pick(present, Object.keys(settings)));
};

/** Saves the open draft whole, or throws a coded error and changes nothing. */
export const saveDraft = () => (dispatch, getState) => {
  const draft = selectDraft(getState());
  const plan = planSave(draft, selectDevice(getState()), { newId, now: new Date() });
  const withPreferences = selectPreview(getState()).backup?.restores;
  const undo = dispatch(commitEdit(plan.edit));
  const putBack = plan.settings ? dispatch(restoreSettings(plan.settings)) : [];
  putBack.push(...dispatch(restoreBackupExtras(draft, { withPreferences })));
  dispatch(draftClosed(draft.id));
  dispatch(
    toastShown({
      message: describeSave(plan, selectTimetableNames(getState())),
      undo: { ...undo, followUp: [...putBack, draftOpened(draft)] },
      offer: plan.unseen && {
        label: i18n.t('draft.saved.open'),
        edit: { activate: plan.unseen.id },
      },
    }),
  );
};
