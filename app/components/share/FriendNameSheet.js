import { LIMITS, timetableFieldSchemas } from '@weekly-timetable/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { selectFriendNamed } from '../../store/share';
import { describeError } from '../../util/i18n/describeError';
import Button from '../ui/Button';
import Sheet from '../ui/Sheet';
import TextField from '../ui/TextField';

/** Names a new friend, or renames `friend`. `onSave(name)` may throw a coded error. */
export default function FriendNameSheet({ friend, timetable, onSave, onClose }) {
  const { t } = useTranslation();
  const [text, setText] = useState(friend?.name ?? '');
  const [failure, setFailure] = useState(null);
  const { data: name } = timetableFieldSchemas.name.safeParse(text);
  const namesake = useSelector((state) => selectFriendNamed(state, text));
  const isTaken = Boolean(namesake) && namesake.id !== friend?.id;

  const problem =
    (text.trim() &&
      !name &&
      t('problems.tooLong', { field: t('fields.name'), limit: LIMITS.name })) ||
    (isTaken && friend && t('share.friends.nameTaken'));

  function save() {
    if (!name || problem) return;
    try {
      onSave(name);
    } catch (error) {
      setFailure(describeError(error, 'share'));
    }
  }

  const label =
    isTaken && !friend ? t('share.friends.replace', { name: namesake.name }) : t('actions.save');
  return (
    <Sheet
      title={t(friend ? 'share.friends.rename' : 'share.friends.whose')}
      onClose={onClose}
      footer={<Button label={label} disabled={!name || Boolean(problem)} onPress={save} />}
    >
      <TextField
        autoFocus
        autoCapitalize="words"
        label={t('share.friends.name')}
        hint={friend ? undefined : t('share.friends.nameHint', { name: timetable.name })}
        error={problem || failure || undefined}
        value={text}
        onChangeText={setText}
        onSubmitEditing={save}
      />
    </Sheet>
  );
}
