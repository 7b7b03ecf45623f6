import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useDispatch } from 'react-redux';
import { TOUCH_SIZE, useTheme } from '../../context/theme';
import { draftEdited } from '../../store/draft';
import { describeProblem } from '../../util/i18n/describeError';
import Checkbox from '../ui/Checkbox';
import Chip from '../ui/Chip';
import DoubtedRow from './DoubtedRow';
import TypedField from './TypedField';
import { hasOnlyTitleDoubts, tickOf } from './wording';

const tilesFirst = (a, b) => hasOnlyTitleDoubts(b) - hasOnlyTitleDoubts(a);

/** A subject's doubted cut-outs, right above the title to hold them against. */
function DoubtedSubject({ subject, problem, onEditRow, ...input }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const dispatch = useDispatch();
  const { title, spelling, shown, entries } = subject;
  const ids = shown.map(({ row }) => row.id);
  const tick = tickOf(shown);
  const reachesMore = input.value !== title && entries.length > shown.length;

  return (
    <View testID="doubted-subject" style={[styles.subject, { borderColor: colors.border }]}>
      <View style={styles.rows}>
        {[...shown].sort(tilesFirst).map((entry) => (
          <DoubtedRow
            key={entry.row.id}
            entry={entry}
            isAlone={shown.length === 1}
            onPress={onEditRow}
          />
        ))}
      </View>
      <View style={styles.line}>
        <TypedField
          aria-label={`${t('fields.title')}: ${title}`}
          error={problem && describeProblem('title', problem)}
          hint={reachesMore && t('review.sheet.appliesTo', { count: entries.length })}
          style={styles.field}
          inputStyle={[styles.input, !tick && { color: colors.muted }]}
          {...input}
        />
        <Checkbox
          label={t('review.doubts.keep', { name: title })}
          checked={tick}
          onChange={(checked) => dispatch(draftEdited({ type: 'check', ids, checked }))}
        />
      </View>
      {spelling && input.value !== spelling ? (
        <Chip
          label={t('review.sheet.useSpelling', { spelling })}
          onPress={() => input.onType(input.name, spelling)}
          style={styles.offer}
        />
      ) : null}
    </View>
  );
}

export default memo(DoubtedSubject);

const styles = StyleSheet.create({
  subject: { gap: 6, paddingTop: 10, borderTopWidth: StyleSheet.hairlineWidth },
  rows: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  line: { flexDirection: 'row', alignItems: 'flex-start', marginRight: -10 },
  field: { flex: 1 },
  input: { minHeight: TOUCH_SIZE, paddingVertical: 6 },
  offer: { alignSelf: 'flex-start' },
});
