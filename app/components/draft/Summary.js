import CircleCheck from 'lucide-react-native/icons/circle-check';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { GAP, TOUCH_SIZE, useTheme } from '../../context/theme';
import Button from '../ui/Button';
import Text from '../ui/Text';
import { STATE_TONES } from './wording';

// A line breaks between two counts, not between a number and its words.
const unbroken = (text) => text.replaceAll(' ', '\u00a0');

/**
 * "31 ready · 3 to check · 1 to fix", with the way to the next problem while there is one. Where
 * the page as a whole is in doubt, rows are only "read".
 */
export default function Summary({ preview, onNextProblem }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { ready, ...others } = preview.counts;
  const isDoubted = preview.warnings.length > 0 || preview.unused.length > 0;
  const first = isDoubted ? 'read' : 'ready';
  const counts = {
    [first]: isDoubted ? preview.entries.length : ready,
    ...others,
    unused: preview.unused.length,
  };
  const states = Object.keys(counts).filter((state) =>
    state === first ? ready > 0 || !counts.waiting : counts[state],
  );
  const isClean = counts.ready > 0 && !counts.check && !counts.fix && !counts.waiting;

  return (
    <View style={styles.summary}>
      {isClean ? <CircleCheck size={18} color={colors.success} /> : null}
      {isDoubted ? <TriangleAlert size={18} color={colors.warning} /> : null}
      <Text role="status" aria-live="polite" size="small" color="muted" style={styles.counts}>
        {states.map((state, index) => (
          <Fragment key={state}>
            {index ? ' · ' : ''}
            <Text
              size="small"
              bold={state !== 'skipped'}
              color={counts[state] ? (STATE_TONES[state] ?? 'warning') : 'muted'}
            >
              {unbroken(t(`draft.count.${state}`, { number: counts[state] }))}
            </Text>
          </Fragment>
        ))}
      </Text>
      {onNextProblem ? (
        <Button
          kind="plain"
          compact
          label={t('draft.nextProblem')}
          onPress={onNextProblem}
          style={styles.next}
        />
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  summary: {
    minHeight: TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: GAP,
  },
  counts: { flex: 1 },
  next: { maxWidth: '45%', marginRight: -12 },
});
