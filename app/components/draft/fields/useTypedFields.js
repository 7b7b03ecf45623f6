import { asEndMinute, cleanText, parseDay, parseTime } from '@weekly-timetable/core';
import { useCallback, useState } from 'react';
import { formatDay, formatTime } from '../../../util/time/format';

// Only these units, so that "1 hour" is never taken for one minute.
const WHOLE_NUMBER = /^(\d+) ?(m|mins?|minutes?|분|分|교시|時?限目?|時間目)?\.?$/i;

const whole = (least, most) => ({
  read: (text) => {
    const number = Number(text.normalize('NFKC').trim().match(WHOLE_NUMBER)?.[1]);
    return number >= least && number <= most ? number : null;
  },
  show: String,
  inputMode: 'numeric',
  range: { least, most },
});

/** How a kind of field reads what is typed (null where it cannot) and shows what it holds. */
export const TYPED = {
  text: { read: cleanText, show: String },
  day: { read: parseDay, show: formatDay },
  start: { read: parseTime, show: formatTime },
  end: { read: (text) => asEndMinute(parseTime(text)), show: formatTime },
  length: whole(5, 480),
  pause: whole(0, 240),
  period: whole(0, 20),
};

/**
 * Keeps text exactly as typed, beside the `changes` that it means. Typing stays inside the sheet,
 * so a keystroke redraws neither the list nor the week. It starts afresh when `subject` changes.
 */
export function useTypedFields(kinds, subject) {
  const [state, setState] = useState({ subject, texts: {} });
  const texts = state.subject === subject ? state.texts : {};
  const type = useCallback(
    (field, text) =>
      setState((now) => ({
        subject,
        texts: { ...(now.subject === subject && now.texts), [field]: text },
      })),
    [subject],
  );
  const changes = Object.fromEntries(
    Object.entries(texts).map(([field, text]) => [field, kinds[field].read(text)]),
  );
  const inputFor = (field, value) => ({
    value: texts[field] ?? (value === null ? '' : kinds[field].show(value)),
    name: field,
    onType: type,
    inputMode: kinds[field].inputMode,
    selectTextOnFocus: kinds[field] !== TYPED.text,
  });
  return { texts, changes, type, inputFor, clear: () => setState({ subject, texts: {} }) };
}
