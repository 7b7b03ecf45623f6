import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import Chip from '../ui/Chip';

/** The names of `patterns`, with the last used and those of the language's country first. */
export function nearestPatterns(patterns, language) {
  const isNear = (name) => name === 'last' || name.startsWith(language);
  return Object.keys(patterns).sort((a, b) => isNear(b) - isNear(a));
}

export default function BellPatterns({ names, chosen, onChoose }) {
  const { t } = useTranslation();
  return (
    <ScrollView
      horizontal
      role="radiogroup"
      aria-label={t('draft.bells.patterns')}
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={styles.row}
      contentContainerStyle={styles.chips}
    >
      {names.map((name) => (
        <Chip
          key={name}
          role="radio"
          label={t(`draft.bells.pattern.${name}`)}
          selected={name === chosen}
          onPress={() => onChoose(name)}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  row: { flexGrow: 0 },
  chips: { gap: 8 },
});
