import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import Calendar from './Calendar';
import Text from './Text';

/** One tap picks a day, and a second on a later day makes it a range, which cannot run backwards. */
export default function RangeCalendar({ from, until, onChange, ...rest }) {
  const { t } = useTranslation();
  const [hasStarted, setStarted] = useState(false);
  function pickDate(date) {
    const isEnd = hasStarted && date >= from;
    setStarted(!isEnd);
    onChange({ from: isEnd ? from : date, until: date });
  }
  return (
    <>
      <Calendar from={from} until={until} onPick={pickDate} {...rest} />
      <Text size="small" color="muted" center aria-live="polite">
        {t(hasStarted ? 'editor.calendar.tapLast' : 'editor.calendar.tapFirst')}
      </Text>
    </>
  );
}
