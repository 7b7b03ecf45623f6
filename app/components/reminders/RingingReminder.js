import BellRing from 'lucide-react-native/icons/bell-ring';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useDispatch } from 'react-redux';
import { GAP, RADIUS, TOUCH_SIZE, useTheme } from '../../context/theme';
import { answerReminder, remindersChanged } from '../../store/reminders';
import { useNow } from '../../util/time/useNow';
import IconButton from '../ui/IconButton';
import Tappable from '../ui/Tappable';
import Text from '../ui/Text';

// It lies over the header, and "in 10 min" soon stops being true.
const SHOWN_MS = 5 * 60_000;

/** A reminder inside the page, since a browser's own notification cannot carry Snooze. */
export default function RingingReminder({ request, rangAt }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { top } = useSafeAreaInsets();
  const dispatch = useDispatch();
  const { title, body, eventIds } = request.details;
  const answer = (snooze) => dispatch(answerReminder({ snooze, request, rangAt }));
  if (useNow() - rangAt >= SHOWN_MS) return null;

  return (
    <View style={[styles.place, { top: top + 8 }]}>
      <View role="alert" style={[styles.card, { backgroundColor: colors.inverse }]}>
        <View style={styles.top}>
          <Tappable onPress={() => answer(false)} style={styles.main}>
            <BellRing size={22} color={colors.onInverse} />
            <View style={styles.words}>
              <Text bold color="onInverse">
                {title}
              </Text>
              <Text size="small" color="onInverse">
                {body}
              </Text>
            </View>
          </Tappable>
          <IconButton
            icon={X}
            size={18}
            color="onInverse"
            label={t('actions.dismiss')}
            onPress={() => dispatch(remindersChanged({ ringing: null }))}
          />
        </View>
        {eventIds.length ? (
          <Tappable
            onPress={() => answer(true)}
            style={[styles.snooze, { borderColor: colors.outline }]}
          >
            <Text size="small" bold center color="onInverse">
              {t('reminders.snooze')}
            </Text>
          </Tappable>
        ) : null}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  place: {
    position: 'absolute',
    left: 8,
    right: 8,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  card: { width: '100%', maxWidth: 480, borderRadius: RADIUS },
  top: { flexDirection: 'row' },
  main: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingLeft: GAP,
    paddingVertical: 12,
  },
  words: { flex: 1, gap: 2 },
  snooze: {
    minHeight: TOUCH_SIZE,
    justifyContent: 'center',
    borderTopWidth: StyleSheet.hairlineWidth,
  },
});
