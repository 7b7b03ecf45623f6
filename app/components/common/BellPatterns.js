import { useTranslation } from 'react-i18next';
import Chip from '../ui/Chip';
import ChipStrip from '../ui/ChipStrip';

/** The names of `patterns`, with the last used and those of the language's country first. */
export function nearestPatterns(patterns, language) {
  const isNear = (name) => name === 'last' || name.startsWith(language);
  return Object.keys(patterns).sort((a, b) => isNear(b) - isNear(a));
}

export default function BellPatterns({ names, chosen, onChoose }) {
  const { t } = useTranslation();
  return (
    <ChipStrip label={t('draft.bells.patterns')}>
      {names.map((name) => (
        <Chip
          key={name}
          role="radio"
          label={t(`draft.bells.pattern.${name}`)}
          selected={name === chosen}
          onPress={() => onChoose(name)}
        />
      ))}
    </ChipStrip>
  );
}
