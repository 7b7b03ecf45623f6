import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useDispatch } from 'react-redux';
import { useTheme } from '../../../context/theme';
import { draftCorrected } from '../../../store/draft';
import Checkbox from '../../ui/Checkbox';
import DoubtedRow from './DoubtedRow';
import DoubtedTitle from './DoubtedTitle';
import { hasOnlyTitleDoubts, tickOf } from '../wording';

const tilesFirst = (a, b) => hasOnlyTitleDoubts(b) - hasOnlyTitleDoubts(a);

/** A subject's doubted cut-outs, right above the title to hold them against. */
export default function DoubtedSubject({ subject, problem, text, onType, onEditRow }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const dispatch = useDispatch();
  const { title, shown } = subject;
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
        <DoubtedTitle subject={subject} problem={problem} text={text} onType={onType} />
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
});
