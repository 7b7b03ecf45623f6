import { useTranslation } from 'react-i18next';
import Button from '../../ui/Button';
import Sheet from '../../ui/Sheet';
import TextField from '../../ui/TextField';
import { useTypedFields } from '../fields/useTypedFields';

/** Asks for one typed value. `problemOf(value)` puts what is wrong with it in words. */
export default function AnswerSheet({
  form,
  title,
  label,
  hint,
  kind,
  value = null,
  problemOf,
  onAnswer,
  onClose,
  children,
}) {
  const { t } = useTranslation();
  const typed = useTypedFields(form, { answer: kind });
  const { answer = value } = typed.changes;
  const error = 'answer' in typed.changes && problemOf(answer);
  const finish = () => {
    if (!error && answer !== value) onAnswer(answer);
    if (!error) typed.clear();
    onClose();
  };

  return (
    <Sheet
      title={title}
      onClose={finish}
      footer={<Button label={t('actions.done')} disabled={Boolean(error)} onPress={finish} />}
    >
      <TextField
        label={label}
        hint={hint}
        error={error}
        returnKeyType="done"
        onSubmitEditing={error ? undefined : finish}
        {...typed.inputFor('answer', value)}
      />
      {children}
    </Sheet>
  );
}
