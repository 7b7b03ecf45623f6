import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { memo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { TOUCH_SIZE, useTheme } from '../../context/theme';
import { formatDate, formatDateRange } from '../../util/time/format';
import DateSheet from '../ui/DateSheet';
import IconButton from '../ui/IconButton';
import Tappable from '../ui/Tappable';
import Text from '../ui/Text';

const MOST_TEXT_SCALE = 1.3;

function Pill({ label, tone = 'onBackground', fill, ...rest }) {
  const { colors } = useTheme();
  return (
    <Tappable style={styles.target} {...rest}>
      <View style={[styles.pill, { backgroundColor: colors[fill] }]}>
        <Text size="small" bold color={tone} maxFontSizeMultiplier={MOST_TEXT_SCALE}>
          {label}
        </Text>
      </View>
    </Tappable>
  );
}

/** Says which week or day is shown, with its `number` in the term, and turns to another. */
function WeekBar({ from, until, date, number, isOneDay, today, isPresent, ...on }) {
  const { t } = useTranslation();
  const [isPicking, setPicking] = useState(false);
  const title = isOneDay ? formatDate(date) : formatDateRange(from, until);
  const subtitle = number && t('week.number', { number });
  const arrow = (icon, key, step) => (
    <IconButton
      repeats
      icon={icon}
      size={22}
      label={t(`week.${key}${isOneDay ? 'Day' : 'Week'}`)}
      onPress={() => on.onTurn(step)}
    />
  );

  return (
    <View style={styles.bar}>
      <Tappable
        aria-label={[title, subtitle, t('week.goToDate')].filter(Boolean).join(', ')}
        onPress={() => setPicking(true)}
        style={styles.title}
      >
        <Text bold maxFontSizeMultiplier={MOST_TEXT_SCALE}>
          {title}
        </Text>
        {subtitle ? (
          <Text size="caption" color="muted" maxFontSizeMultiplier={MOST_TEXT_SCALE}>
            {subtitle}
          </Text>
        ) : null}
      </Tappable>
      {isPresent ? null : (
        <Pill
          label={t('week.today')}
          tone="primary"
          fill="primaryTint"
          onPress={() => on.onPick(today)}
        />
      )}
      {arrow(ChevronLeft, 'previous', -1)}
      {arrow(ChevronRight, 'next', 1)}
      <Pill
        repeats
        fill="surface"
        label={t(isOneDay ? 'week.weekView' : 'week.dayView')}
        aria-label={t(isOneDay ? 'week.showWeek' : 'week.showDay')}
        onPress={() => on.onOneDay(!isOneDay)}
      />
      {isPicking ? (
        <DateSheet
          title={t('week.goToDate')}
          value={date}
          onClose={() => setPicking(false)}
          onPick={(picked) => {
            setPicking(false);
            on.onPick(picked);
          }}
        />
      ) : null}
    </View>
  );
}

export default memo(WeekBar);

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: 16,
    paddingRight: 10,
    paddingBottom: 4,
  },
  title: { flex: 1, minHeight: TOUCH_SIZE, justifyContent: 'center' },
  target: { minHeight: TOUCH_SIZE, justifyContent: 'center' },
  pill: {
    minWidth: 54,
    alignItems: 'center',
    paddingHorizontal: 8,
    paddingVertical: 6,
    borderRadius: 16,
  },
});
