import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useTheme } from '../../context/theme';
import ListRow from '../ui/ListRow';
import SwitchRow from '../ui/SwitchRow';
import SubjectsSheet from './SubjectsSheet';

export default function ShareOptions({ subjects, hasNotes, choices, onChange }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const [isChoosing, setChoosing] = useState(false);
  const chosen = subjects.filter(({ included }) => included).length;

  function finishChoosing(leftOut) {
    onChange({ ...choices, leftOut });
    setChoosing(false);
  }

  return (
    <View>
      <ListRow
        label={t('share.subjects')}
        value={t('share.subjectsChosen', { chosen, total: subjects.length })}
        onPress={() => setChoosing(true)}
      >
        <ChevronRight size={20} color={colors.muted} />
      </ListRow>
      {hasNotes ? (
        <SwitchRow
          label={t('share.includeNotes')}
          detail={t(choices.withNotes ? 'share.notesSent' : 'share.notesPrivate')}
          value={choices.withNotes}
          onChange={(withNotes) => onChange({ ...choices, withNotes })}
        />
      ) : null}
      {isChoosing ? <SubjectsSheet subjects={subjects} onDone={finishChoosing} /> : null}
    </View>
  );
}
