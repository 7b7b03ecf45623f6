import { useNavigation } from '@react-navigation/native';
import Bell from 'lucide-react-native/icons/bell';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import CalendarMinus from 'lucide-react-native/icons/calendar-minus';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import FileUp from 'lucide-react-native/icons/file-up';
import Languages from 'lucide-react-native/icons/languages';
import LockOpen from 'lucide-react-native/icons/lock-open';
import SunMoon from 'lucide-react-native/icons/sun-moon';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import ReminderObstacle from '../components/reminders/ReminderObstacle';
import AccountRows from '../components/settings/AccountRows';
import SettingChoice from '../components/settings/SettingChoice';
import { useCommitEdit } from '../components/common/useCommitEdit';
import { useTimetableFiles } from '../components/timetables/useTimetableFiles';
import ListRow from '../components/ui/ListRow';
import Screen from '../components/ui/Screen';
import Section from '../components/ui/Section';
import SwitchRow from '../components/ui/SwitchRow';
import { selectPurchased } from '../store/entitlement';
import { selectSettings, settingsChanged } from '../store/settings';
import { selectActiveTimetable, selectTimetables } from '../store/timetables';
import { formatDay } from '../util/time/format';
import { joinParts } from '../util/joinParts';

export default function SettingsScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dispatch = useDispatch();
  const commit = useCommitEdit();
  const { exportAll } = useTimetableFiles();
  const { analyticsOptOut } = useSelector(selectSettings);
  const timetables = useSelector(selectTimetables);
  const active = useSelector(selectActiveTimetable);
  const purchased = useSelector(selectPurchased);

  return (
    <Screen title={t('settings.title')}>
      <Section title={t('week.title')}>
        <SettingChoice
          name="defaultReminderMin"
          icon={Bell}
          describe={(minutes) =>
            t(minutes ? 'settings.minutesBefore' : 'settings.atStart', { minutes })
          }
        />
        <ReminderObstacle />
        <SettingChoice
          name="firstDay"
          icon={CalendarDays}
          describe={(day) => formatDay(day === 'sun' ? 7 : 1, 'long')}
        />
        {active ? (
          <SwitchRow
            icon={CalendarMinus}
            label={t('fields.hideWeekend')}
            detail={joinParts(active.name, active.sync && t('family.forEveryone'))}
            value={active.hideWeekend}
            onChange={(hideWeekend) =>
              commit({ changes: { [active.id]: { fields: { hideWeekend } } } })
            }
          />
        ) : null}
      </Section>
      <Section title={t('settings.appearance')}>
        <SettingChoice
          name="language"
          icon={Languages}
          describe={(lng) => (lng === 'system' ? t('settings.system') : t('languageName', { lng }))}
        />
        <SettingChoice name="theme" icon={SunMoon} describe={(theme) => t(`settings.${theme}`)} />
      </Section>
      <Section title={t('settings.data')}>
        <ListRow
          icon={FileUp}
          label={t('settings.exportAll')}
          detail={t('settings.exportAllHint')}
          disabled={timetables.length === 0}
          onPress={exportAll}
        />
        <SwitchRow
          icon={ChartColumn}
          label={t('settings.analytics')}
          detail={t('settings.analyticsHint')}
          value={!analyticsOptOut}
          onChange={(shares) => dispatch(settingsChanged({ analyticsOptOut: !shares }))}
        />
      </Section>
      <Section title={t('settings.account')}>
        <ListRow
          icon={LockOpen}
          label={t('paywall.title')}
          value={purchased && t('settings.purchased')}
          onPress={() => navigation.navigate('Paywall')}
        />
        <AccountRows />
      </Section>
    </Screen>
  );
}
