import { useTranslation } from 'react-i18next';
import { describeProblem } from '../../../util/i18n/describeError';
import Chip from '../../ui/Chip';
import SwitchRow from '../../ui/SwitchRow';
import FieldRow from './FieldRow';
import WeekChips from './WeekChips';
import WhenFields from './WhenFields';
import TextField from '../../ui/TextField';

/** A row's fields, with the offer to fix its subject or period once a change calls for it. */
export default function RowFields({ entry: { row, doubts, spelling }, form, weekCount }) {
  const { t } = useTranslation();
  const { typed, problems, offers, reach, setReach } = form;
  const textField = (name) => ({
    label: t(`fields.${name}`),
    // A new row is not scolded for a title that has not been typed yet.
    error: (row.id || name in typed.texts) && describeProblem(name, problems[name]),
    ...typed.inputFor(name, row[name]),
  });

  return (
    <>
      <TextField {...textField('title')} />
      {doubts.includes('spelling') && !('title' in form.fields) ? (
        <Chip
          label={t('draft.sheet.useSpelling', { spelling })}
          onPress={() => typed.type('title', spelling)}
        />
      ) : null}
      {offers.subject ? (
        <SwitchRow
          label={t('draft.sheet.wholeSubject', { count: offers.subject, title: row.title })}
          value={reach.wholeSubject}
          onChange={(wholeSubject) => setReach({ wholeSubject })}
        />
      ) : null}
      <WhenFields
        key={row.id}
        row={row}
        form={form}
        asksDay={row.day === null || !row.id || doubts.includes('day')}
      />
      {weekCount > 1 && !row.date ? (
        <WeekChips
          count={weekCount}
          weeks={form.values.weeks}
          onChange={(weeks) => typed.type('weeks', JSON.stringify(weeks))}
        />
      ) : null}
      {offers.period ? (
        <SwitchRow
          label={t('draft.sheet.wholePeriod', { count: offers.period })}
          value={reach.wholePeriod}
          onChange={(wholePeriod) => setReach({ wholePeriod })}
        />
      ) : null}
      <FieldRow>
        <TextField {...textField('location')} />
        <TextField {...textField('teacher')} />
      </FieldRow>
    </>
  );
}
