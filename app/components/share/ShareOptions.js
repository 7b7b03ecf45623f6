import { anyHas, choicesLeavingOut, subjectsToShare } from '@weekly-timetable/core';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useTheme } from '../../context/theme';
import { joinParts } from '../../util/joinParts';
import { useCommitEdit } from '../common/useCommitEdit';
import ListRow from '../ui/ListRow';
import Notice from '../ui/Notice';
import SwitchRow from '../ui/SwitchRow';
import SubjectsSheet from './SubjectsSheet';

/** What is sent. Subjects and teachers are remembered with the timetable, and notes are not. */
export default function ShareOptions({ timetable, withNotes, onWithNotes }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const commit = useCommitEdit();
  const [isChoosing, setChoosing] = useState(false);
  const subjects = subjectsToShare(timetable);
  const chosen = subjects.filter(({ included }) => included).length;
  const waiting = subjects.filter(({ isNew }) => isNew);

  const remember = (shareChoices) =>
    commit({ changes: { [timetable.id]: { sharing: { shareChoices } } } });
  const leaveOut = (keys) => remember(choicesLeavingOut(timetable, keys));
  const includeWaiting = () =>
    leaveOut(subjects.filter(({ included, isNew }) => !included && !isNew).map(({ key }) => key));

  function finishChoosing(leftOut) {
    const isAsBefore = subjects.every(
      ({ key, included, isNew }) => !isNew && included !== leftOut.includes(key),
    );
    if (!isAsBefore) leaveOut(leftOut);
    setChoosing(false);
  }

  return (
    <View>
      {waiting.length ? (
        <Notice
          tone="warning"
          message={t('share.newSubjects', {
            titles: joinParts(...waiting.map(({ title }) => title)),
          })}
          action={{ label: t('share.include'), onPress: includeWaiting }}
        />
      ) : null}
      <ListRow
        label={t('share.subjects')}
        value={t('share.subjectsChosen', { chosen, total: subjects.length })}
        onPress={() => setChoosing(true)}
      >
        <ChevronRight size={20} color={colors.muted} />
      </ListRow>
      {anyHas(timetable.events, 'teacher') ? (
        <SwitchRow
          label={t('share.includeTeachers')}
          value={!timetable.shareChoices?.withoutTeachers}
          onChange={(isOn) => remember({ ...timetable.shareChoices, withoutTeachers: !isOn })}
        />
      ) : null}
      {anyHas(timetable.events, 'note') ? (
        <SwitchRow
          label={t('share.includeNotes')}
          detail={t(withNotes ? 'share.notesSent' : 'share.notesPrivate')}
          value={withNotes}
          onChange={onWithNotes}
        />
      ) : null}
      {isChoosing ? <SubjectsSheet subjects={subjects} onDone={finishChoosing} /> : null}
    </View>
  );
}
