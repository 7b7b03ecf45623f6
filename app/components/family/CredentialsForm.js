import { ACCOUNT_FORMS, CREDENTIAL_LIMITS, fieldProblems } from '@weekly-timetable/core';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import Button from '../ui/Button';
import Notice from '../ui/Notice';
import TextField from '../ui/TextField';
import { useServerCall } from './useServerCall';

const inputsFor = (isNewPassword) => ({
  username: { autoComplete: 'username' },
  recoveryCode: { autoComplete: 'off', autoCapitalize: 'characters' },
  password: {
    secureTextEntry: true,
    autoComplete: isNewPassword ? 'new-password' : 'current-password',
  },
});

/** The fields of one of `ACCOUNT_FORMS`. `submit(form)` gives the thunk that sends it. */
export default function CredentialsForm({ formName, submit, onDone }) {
  const { t } = useTranslation();
  const { run, isBusy, error } = useServerCall();
  const [typed, setTyped] = useState({ username: '', recoveryCode: '', password: '' });
  const [triedForm, setTriedForm] = useState(null);
  const [sentForm, setSentForm] = useState(null);
  const inputs = useRef({});
  const schema = ACCOUNT_FORMS[formName];
  const fields = Object.keys(schema.shape);
  const problems = triedForm === formName ? fieldProblems(schema, typed) : {};
  const isNewPassword = ['signup', 'recover'].includes(formName);

  function send() {
    setTriedForm(formName);
    const { data } = schema.safeParse(typed);
    if (!data) return;
    setSentForm(formName);
    run(submit(data), onDone);
  }

  function wordsFor(field) {
    const [least, most] = CREDENTIAL_LIMITS[field] ?? CREDENTIAL_LIMITS.password;
    const describe = (problem) => problem && t(`family.problems.${problem}`, { least, most });
    return {
      label: t(
        `family.fields.${formName === 'recover' && field === 'password' ? 'newPassword' : field}`,
      ),
      hint: field === 'password' && isNewPassword ? describe('tooShort') : undefined,
      error: describe(problems[field]),
    };
  }

  return (
    <>
      {fields.map((field, index) => {
        const next = fields[index + 1];
        return (
          <TextField
            key={field}
            ref={(input) => void (inputs.current[field] = input)}
            autoCapitalize="none"
            autoCorrect={false}
            {...inputsFor(isNewPassword)[field]}
            {...wordsFor(field)}
            value={typed[field]}
            onChangeText={(text) => setTyped((before) => ({ ...before, [field]: text }))}
            returnKeyType={next ? 'next' : 'go'}
            submitBehavior={next ? 'submit' : 'blurAndSubmit'}
            onSubmitEditing={next ? () => inputs.current[next].focus() : send}
          />
        );
      })}
      {error && sentForm === formName ? <Notice tone="error" message={error} /> : null}
      <Button label={t(`family.${formName}.action`)} busy={isBusy} onPress={send} />
    </>
  );
}
