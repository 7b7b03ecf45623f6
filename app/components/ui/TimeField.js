import Field from './Field';
import TimeInput from './TimeInput';

/** `value` and `onChange` are minutes after midnight. */
export default function TimeField({ label, error, hint, style, value, onChange }) {
  return (
    <Field label={label} error={error} hint={hint} style={style}>
      <TimeInput label={label} error={error} value={value} onChange={onChange} />
    </Field>
  );
}
