import { ACCOUNT_FORMS, CREDENTIAL_LIMITS, fieldProblems } from '@weekly-timetable/core';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import Button from '../ui/Button';
import Notice from '../ui/Notice';
import SwitchRow from '../ui/SwitchRow';
import TextField from '../ui/TextField';
import { useServerCall } from './useServerCall';

const INPUTS = {
  username: { autoComplete: 'username' },
  recoveryCode: { autoComplete: 'off', autoCapitalize: 'characters' },
};
const NEW_PASSWORDS = { signup: 'password', recover: 'password', password: 'newPassword' };
const LABELS = { 'recover password': 'newPassword', 'password password': 'currentPassword' };

/** The fields of one of `ACCOUNT_FORMS`. `submit(form)` gives the thunk that sends it. */
export default function CredentialsForm({ formName, submit, onDone }) {
  const { t } = useTranslation();
  const { run, isBusy, error } = useServerCall();
  const [texts, setTexts] = useState({});
  const [showsPassword, setShowsPassword] = useState(false);
  const [triedForm, setTriedForm] = useState(null);
  const [sentForm, setSentForm] = useState(null);
  const inputs = useRef({});
  const schema = ACCOUNT_FORMS[formName];
  const fields = Object.keys(schema.shape);
  // Only the username carries over to another form: a wrong guess must not become the new password.
  const keyOf = (field) => (field === 'username' ? field : `${formName} ${field}`);
  const typed = Object.fromEntries(fields.map((field) => [field, texts[keyOf(field)] ?? '']));
  const problems = triedForm === formName ? fieldProblems(schema, typed) : {};

  function send() {
    setTriedForm(formName);
    const { data } = schema.safeParse(typed);
    if (!data) return;
    setSentForm(formName);
    run(submit(data), onDone);
  }

  function propsFor(field) {
    const [least, most] = CREDENTIAL_LIMITS[field] ?? CREDENTIAL_LIMITS.password;
    const describe = (problem) => problem && t(`family.problems.${problem}`, { least, most });
    const isNewPassword = NEW_PASSWORDS[formName] === field;
    return {
      ...(INPUTS[field] ?? {
        secureTextEntry: !showsPassword,
        autoComplete: isNewPassword ? 'new-password' : 'current-password',
      }),
      label: t(`family.fields.${LABELS[keyOf(field)] ?? field}`),
      hint: isNewPassword ? describe('tooShort') : undefined,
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
            {...propsFor(field)}
            value={typed[field]}
            onChangeText={(text) => setTexts((before) => ({ ...before, [keyOf(field)]: text }))}
            returnKeyType={next ? 'next' : 'go'}
            submitBehavior={next ? 'submit' : 'blurAndSubmit'}
            onSubmitEditing={next ? () => inputs.current[next].focus() : send}
          />
        );
      })}
      <SwitchRow
        label={t('family.fields.show')}
        value={showsPassword}
        onChange={setShowsPassword}
      />
      {error && sentForm === formName ? <Notice tone="error" message={error} /> : null}
      <Button label={t(`family.${formName}.action`)} busy={isBusy} onPress={send} />
    </>
  );
}
