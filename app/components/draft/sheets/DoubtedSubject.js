import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useDispatch } from 'react-redux';
import { TOUCH_SIZE, useTheme } from '../../../context/theme';
import { draftCorrected } from '../../../store/draft';
import { describeProblem } from '../../../util/i18n/describeError';
import Checkbox from '../../ui/Checkbox';
import Chip from '../../ui/Chip';
import TextField from '../../ui/TextField';
import DoubtedRow from './DoubtedRow';
import { hasOnlyTitleDoubts, tickOf } from '../wording';

const tilesFirst = (a, b) => hasOnlyTitleDoubts(b) - hasOnlyTitleDoubts(a);

/** A subject's doubted cut-outs, right above the title to hold them against. */
export default function DoubtedSubject({ subject, problem, text, onType, onEditRow }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const dispatch = useDispatch();
  const { title, spelling, shown, entries } = subject;
  const reachesMore = text !== title && entries.length > shown.length;
  const ids = shown.map(({ row }) => row.id);

  return (
    <View style={[styles.subject, { borderColor: colors.border }]}>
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
        <View style={styles.title}>
          <TextField
            aria-label={`${t('fields.title')}: ${title}`}
            value={text}
            onChangeText={onType}
            autoCorrect={false}
            error={problem && describeProblem('title', problem)}
            hint={reachesMore && t('draft.sheet.appliesTo', { count: entries.length })}
            inputStyle={styles.input}
          />
          {spelling && text !== spelling ? (
            <Chip
              label={t('draft.sheet.useSpelling', { spelling })}
              onPress={() => onType(spelling)}
              style={styles.offer}
            />
          ) : null}
        </View>
        <Checkbox
          label={t('draft.doubts.keep', { name: title })}
          checked={tickOf(shown)}
          onChange={(checked) => dispatch(draftCorrected({ type: 'check', ids, checked }))}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  subject: { gap: 6, paddingTop: 10, borderTopWidth: StyleSheet.hairlineWidth },
  rows: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  line: { flexDirection: 'row', alignItems: 'flex-start', marginRight: -10 },
  title: { flex: 1, gap: 6 },
  input: { minHeight: TOUCH_SIZE, paddingVertical: 6 },
  offer: { alignSelf: 'flex-start' },
});
