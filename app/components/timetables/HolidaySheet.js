import { fieldProblems, holidaySchema } from '@weekly-timetable/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { describeProblem } from '../../util/i18n/describeError';
import Button from '../ui/Button';
import RangeCalendar from '../ui/RangeCalendar';
import Sheet from '../ui/Sheet';
import TextField from '../ui/TextField';

/** `onClose` gets the holiday however the sheet is closed, null to delete it, or nothing if it has no dates. */
export default function HolidaySheet({ holiday, onClose }) {
  const { t } = useTranslation();
  const [form, setForm] = useState(holiday ?? { name: '' });
  const valid = holidaySchema.safeParse(form).data;
  return (
    <Sheet
      title={t(holiday ? 'timetables.holidays.unnamed' : 'timetables.holidays.add')}
      onClose={() => onClose(valid)}
      footer={
        <>
          <Button label={t('actions.done')} disabled={!valid} onPress={() => onClose(valid)} />
          {holiday ? (
            <Button kind="danger" label={t('actions.delete')} onPress={() => onClose(null)} />
          ) : null}
        </>
      }
    >
      <TextField
        label={t('timetables.holidays.name')}
        placeholder={t('timetables.holidays.example')}
        value={form.name}
        error={describeProblem('name', fieldProblems(holidaySchema, form).name)}
        onChangeText={(name) => setForm({ ...form, name })}
      />
      <RangeCalendar
        from={form.from}
        until={form.until}
        onChange={(range) => setForm({ ...form, ...range })}
      />
    </Sheet>
  );
}
