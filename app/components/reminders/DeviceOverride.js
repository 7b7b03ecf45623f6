import { reminderLead } from '@weekly-timetable/core';
import Smartphone from 'lucide-react-native/icons/smartphone';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import { useChoose } from '../../context/choices';
import { reminderOverridden, selectReminderSettings } from '../../store/reminders';
import { formatLead } from '../../store/reminders/wording';
import { SETTING_CHOICES } from '../../store/settings';
import ListRow from '../ui/ListRow';

/** A member's own reminder for shared events. It takes effect at once and is never synced. */
export default function DeviceOverride({ events, detail }) {
  const { t } = useTranslation();
  const choose = useChoose();
  const dispatch = useDispatch();
  const settings = useSelector(selectReminderSettings);
  const current = settings.overrides[events[0].id] && reminderLead(events[0], settings);

  const options = [
    { lead: undefined, label: t('reminders.override.same') },
    { lead: null, label: t('editor.reminder.off') },
    ...SETTING_CHOICES.defaultReminderMin.map((lead) => ({ lead, label: formatLead(lead) })),
  ].map(({ lead, label }) => ({ label, value: { lead }, selected: lead === current }));

  async function change() {
    const title = t('reminders.override.label');
    const chosen = await choose({ title, message: t('reminders.override.hint'), options });
    if (!chosen) return;
    const { lead } = chosen;
    const reminder =
      lead === undefined
        ? null
        : { reminderMode: lead === null ? 'off' : 'custom', reminderMin: lead };
    dispatch(reminderOverridden({ eventIds: events.map(({ id }) => id), reminder }));
  }

  return (
    <ListRow
      icon={Smartphone}
      label={t('reminders.override.label')}
      detail={detail}
      value={options.find(({ selected }) => selected)?.label}
      onPress={change}
    />
  );
}
