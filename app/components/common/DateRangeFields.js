import { useTranslation } from 'react-i18next';
import { describeProblem } from '../../util/i18n/describeError';
import DateField from '../ui/DateField';
import FieldPair from '../ui/FieldPair';

/** The first and last day of `range`. `onChange` gets `{ from }` or `{ until }`, which may be null. */
export default function DateRangeFields({ range, needsFirst, problems, onChange }) {
  const { t } = useTranslation();
  const field = (end) => ({
    label: t(`fields.${end}`),
    value: range[end],
    error: describeProblem(end, problems[end]),
    onChange: (date) => onChange({ [end]: date }),
  });
  return (
    <FieldPair>
      <DateField {...field('from')} optional={!needsFirst} />
      <DateField {...field('until')} optional opensAt={range.until ?? range.from} />
    </FieldPair>
  );
}
