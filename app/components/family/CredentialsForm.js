import { ACCOUNT_FORMS, CREDENTIAL_LIMITS, fieldProblems } from '@weekly-timetable/core';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import Button from '../ui/Button';
import Notice from '../ui/Notice';
import TextField from '../ui/TextField';
import { useAction } from './useAction';

const inputsFor = (isNewPassword) => ({
  username: { autoComplete: 'username' },
  recoveryCode: { autoComplete: 'off', autoCapitalize: 'characters' },
  password: {
    secureTextEntry: true,
    autoComplete: isNewPassword ? 'new-password' : 'current-password',
  },
});

/** The fields of one of `ACCOUNT_FORMS`. `submit(form)` gives the thunk that sends it. */
export default function CredentialsForm({ way, submit, onDone }) {
  const { t } = useTranslation();
  const { run, isBusy, error } = useAction();
  const [typed, setTyped] = useState({ username: '', recoveryCode: '', password: '' });
  const [triedWay, setTriedWay] = useState(null);
  const [sentWay, setSentWay] = useState(null);
  const inputs = useRef({});
  const schema = ACCOUNT_FORMS[way];
  const fields = Object.keys(schema.shape);
  const problems = triedWay === way ? fieldProblems(schema, typed) : {};
  const isNewPassword = ['signup', 'recover'].includes(way);

  function send() {
    setTriedWay(way);
    const { data } = schema.safeParse(typed);
    if (!data) return;
    setSentWay(way);
    run(submit(data), onDone);
  }

  function wordsFor(field) {
    const [least, most] = CREDENTIAL_LIMITS[field] ?? CREDENTIAL_LIMITS.password;
    const describe = (problem) => problem && t(`family.problems.${problem}`, { least, most });
    return {
      label: t(
        `family.fields.${way === 'recover' && field === 'password' ? 'newPassword' : field}`,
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
      {error && sentWay === way ? <Notice tone="error" message={error} /> : null}
      <Button label={t(`family.${way}.action`)} busy={isBusy} onPress={send} />
    </>
  );
}
