import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import { draftCorrected } from '../../../store/draft';
import { formatLead } from '../../../store/reminders/wording';
import { joinParts } from '../../../util/joinParts';
import SwitchRow from '../../ui/SwitchRow';

/** Names the settings that a backup would change on this device, and lets the user decline them. */
export default function BackupSettings({ backup: { differing, restores } }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const lead = differing.defaultReminderMin;
  const names = joinParts(
    lead !== undefined && `${t('settings.defaultReminderMin')}: ${formatLead(lead)}`,
    'quietDuringEvents' in differing && t('reminders.quiet.label'),
    'summaryMin' in differing && t('reminders.summary.label'),
  );
  if (!names) return null;

  return (
    <SwitchRow
      label={t('draft.backup.settings')}
      detail={restores || lead === undefined ? names : `${names}\n${t('draft.backup.keepsLead')}`}
      value={restores}
      onChange={(next) => dispatch(draftCorrected({ type: 'restoreSettings', restores: next }))}
    />
  );
}
