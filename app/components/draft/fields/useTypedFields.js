import { asEndMinute, cleanText, parseDay, parseTimeNear, pick } from '@weekly-timetable/core';
import { useSelector, useStore } from 'react-redux';
import { selectTypedTexts, textsTyped } from '../../../store/draft';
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
  start: (present) => ({ read: (text) => parseTimeNear(text, present), show: formatTime }),
  end: (present) => ({
    read: (text, { startMin }) => asEndMinute(parseTimeNear(text, startMin ?? present)),
    show: formatTime,
  }),
  length: whole(5, 480),
  pause: whole(0, 240),
  period: whole(0, 20),
  count: (most) => whole(1, most),
};

/**
 * Keeps text exactly as typed, beside the `changes` that it means. The texts are stored under the
 * name `form` until `clear`, so closing the sheet or the app loses none.
 */
export function useTypedFields(form, kinds) {
  const { dispatch, getState } = useStore();
  const texts = useSelector((state) => selectTypedTexts(state, form)) ?? {};
  const type = (field, text) =>
    dispatch(textsTyped({ form, texts: { ...selectTypedTexts(getState(), form), [field]: text } }));

  const changes = {};
  for (const [field, kind] of Object.entries(kinds)) {
    if (field in texts) changes[field] = kind.read(texts[field], changes);
  }
  const inputFor = (field, value = null) => ({
    value: texts[field] ?? (value === null ? '' : kinds[field].show(value)),
    onChangeText: (text) => type(field, text),
    autoCorrect: false,
    inputMode: kinds[field].inputMode,
    selectTextOnFocus: kinds[field] !== TYPED.text,
  });
  const clear = ({ except = [] } = {}) =>
    dispatch(
      textsTyped({
        form,
        texts: pick(
          texts,
          except.filter((field) => field in texts),
        ),
      }),
    );
  return { texts, changes, type, inputFor, clear };
}
