import { decodeInviteLink } from '@weekly-timetable/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import { inviteHeld } from '../../store/account/slice';
import { describeError } from '../../util/i18n/describeError';
import Button from '../ui/Button';
import TextField from '../ui/TextField';

export default function InviteLinkForm() {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const [{ text, error }, setInput] = useState({ text: '' });

  function read() {
    try {
      dispatch(inviteHeld(decodeInviteLink(text)));
    } catch (failure) {
      setInput({ text, error: describeError(failure, 'family') });
    }
  }

  return (
    <>
      <TextField
        autoFocus
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
        label={t('family.invite.title')}
        hint={t('family.invite.paste')}
        error={error}
        value={text}
        onChangeText={(typed) => setInput({ text: typed })}
        onSubmitEditing={read}
      />
      <Button label={t('family.invite.next')} disabled={!text.trim()} onPress={read} />
    </>
  );
}
