import { useTranslation } from 'react-i18next';
import { describeProblem } from '../../../util/i18n/describeError';
import { weekOptions } from '../../common/CurrentWeekChoice';
import Chip from '../../ui/Chip';
import ChipSet from '../../ui/ChipSet';
import FieldPair from '../../ui/FieldPair';
import SwitchRow from '../../ui/SwitchRow';
import WhenFields from './WhenFields';
import TextField from '../../ui/TextField';

/** A row's fields, with the offer to fix its subject or period once a change calls for it. */
export default function RowFields({ entry: { row, doubts, spelling }, form, weekCount = 1 }) {
  const { t } = useTranslation();
  const { typed, problems, offers, reach, setReach } = form;
  const allWeeks = weekOptions(weekCount, t);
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
        <ChipSet
          label={t('fields.weeks')}
          options={allWeeks}
          values={form.values.weeks ?? allWeeks.map(({ value }) => value)}
          // All of the weeks, or none, is every week.
          onChange={(weeks) =>
            typed.type('weeks', JSON.stringify(weeks.length % weekCount ? weeks : null))
          }
        />
      ) : null}
      {offers.period ? (
        <SwitchRow
          label={t('draft.sheet.wholePeriod', { count: offers.period })}
          value={reach.wholePeriod}
          onChange={(wholePeriod) => setReach({ wholePeriod })}
        />
      ) : null}
      <FieldPair>
        <TextField {...textField('location')} />
        <TextField {...textField('teacher')} />
      </FieldPair>
    </>
  );
}
