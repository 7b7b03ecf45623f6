import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import Button from '../ui/Button';
import Sheet from '../ui/Sheet';
import TextField from '../ui/TextField';

/** For when the clipboard is empty or the system will not let the app read it. */
export default function PasteSheet({ error, onSubmit, onClose }) {
  const { t } = useTranslation();
  const [text, setText] = useState('');
  return (
    <Sheet
      title={t('share.scan.paste')}
      onClose={onClose}
      footer={
        <Button
          label={t('share.scan.openLink')}
          disabled={!text.trim()}
          onPress={() => onSubmit(text)}
        />
      }
    >
      <TextField
        multiline
        autoFocus
        autoCapitalize="none"
        autoCorrect={false}
        label={t('share.scan.linkField')}
        error={error}
        value={text}
        onChangeText={setText}
      />
    </Sheet>
  );
}
