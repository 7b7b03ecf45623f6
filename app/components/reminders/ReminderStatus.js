import { isPausedOn, minuteOfDate } from '@weekly-timetable/core';
import Bell from 'lucide-react-native/icons/bell';
import BellOff from 'lucide-react-native/icons/bell-off';
import BellRing from 'lucide-react-native/icons/bell-ring';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CirclePause from 'lucide-react-native/icons/circle-pause';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { GAP, RADIUS, useTheme } from '../../context/theme';
import {
  askPermission,
  NO_PAUSE,
  remindersChanged,
  selectPermission,
  selectReminders,
  selectRemindingTimetables,
} from '../../store/reminders';
import { notifier } from '../../util/notifier';
import { formatDate, formatTime } from '../../util/time/format';
import Button from '../ui/Button';
import Text from '../ui/Text';
import { formatLongDate } from './dates';
import { settingsShortcut } from './settingsShortcut';

const LOOKS = {
  on: { icon: BellRing, ink: 'success', fill: 'successTint' },
  none: { icon: Bell, ink: 'muted', fill: 'surface' },
  over: { icon: Bell, ink: 'muted', fill: 'surface' },
  paused: { icon: CirclePause, ink: 'warning', fill: 'warningTint' },
  askable: { icon: BellOff, ink: 'warning', fill: 'warningTint' },
  denied: { icon: BellOff, ink: 'error', fill: 'errorTint' },
  failed: { icon: CircleAlert, ink: 'error', fill: 'errorTint' },
};

function statusOf(reminders, permission, ringing, today) {
  if (permission === 'denied' || permission === 'askable') return permission;
  if (reminders.failed) return 'failed';
  if (isPausedOn(today, reminders)) return 'paused';
  return ringing;
}

/**
 * Whether reminders work, and until when. The cover is what the system was really left with.
 * `ringing` is `on`, `none`, or `over` when every lesson has had its last date.
 */
export default function ReminderStatus({ ringing, today }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const dispatch = useDispatch();
  const reminders = useSelector(selectReminders);
  const hasShared = useSelector(selectRemindingTimetables).some((each) => each.familyGroupId);
  const status = statusOf(reminders, useSelector(selectPermission), ringing, today);
  const { icon: Icon, ink, fill } = LOOKS[status];

  function describeCover() {
    if (notifier.needsOpenPage && !reminders.coveredUntil) return t('reminders.cover.browser');
    if (!reminders.coveredUntil)
      return t(hasShared ? 'reminders.cover.shared' : 'reminders.cover.always');
    const until = new Date(reminders.coveredUntil);
    const values = {
      date: formatLongDate(until),
      time: formatTime(minuteOfDate(until)),
    };
    const next = t(notifier.needsOpenPage ? 'reminders.cover.browser' : 'reminders.cover.topUp');
    return `${t('reminders.cover.until', values)}\n${next}`;
  }

  const detail = {
    on: describeCover,
    paused: describeCover,
    denied: () => t(`reminders.permission.${notifier.openSettings ? 'phoneHint' : 'browserHint'}`),
  }[status];
  const action = {
    askable: { label: t('reminders.permission.allow'), onPress: () => dispatch(askPermission()) },
    denied: settingsShortcut(),
    paused: {
      label: t('reminders.pause.resume'),
      onPress: () => dispatch(remindersChanged(NO_PAUSE)),
    },
  }[status];

  return (
    <View style={[styles.card, { backgroundColor: colors[fill] }]}>
      <View role="status" accessible style={styles.summary}>
        <Icon size={26} color={colors[ink]} />
        <View style={styles.words}>
          <Text bold>
            {t(`reminders.status.${status}`, {
              date: reminders.pausedUntil && formatDate(reminders.pausedUntil),
            })}
          </Text>
          <Text size="small">{detail?.() ?? t(`reminders.status.${status}Hint`)}</Text>
        </View>
      </View>
      {action ? <Button compact {...action} /> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { gap: 12, padding: GAP, borderRadius: RADIUS },
  summary: { flexDirection: 'row', alignItems: 'center', gap: 14 },
  words: { flex: 1, gap: 4 },
});
