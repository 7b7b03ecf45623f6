import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { TOUCH_SIZE } from '../../../context/theme';
import { describeProblem } from '../../../util/i18n/describeError';
import Chip from '../../ui/Chip';
import TextField from '../../ui/TextField';

/** A doubted subject's title, to type over or to swap for the likelier spelling. */
export default function DoubtedTitle({ subject, problem, text, onType }) {
  const { t } = useTranslation();
  const { title, spelling, shown, entries } = subject;
  const reachesMore = text !== title && entries.length > shown.length;

  return (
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
  );
}

const styles = StyleSheet.create({
  title: { flex: 1, gap: 6 },
  input: { minHeight: TOUCH_SIZE, paddingVertical: 6 },
  offer: { alignSelf: 'flex-start' },
});
