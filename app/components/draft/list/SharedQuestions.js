import {
  addDays,
  likelyLengths,
  mayEndNextDay,
  mondayOf,
  toDateText,
} from '@weekly-timetable/core';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import { draftCorrected, selectLastBells } from '../../../store/draft';
import { formatDateRange, formatTime } from '../../../util/time/format';
import { useNow } from '../../../util/time/useNow';
import { describeWeeks } from '../../common/dateWording';
import Question from './Question';

// Fewer than this are as quickly unchecked one by one.
const MANY_ERRORS = 3;

/** What the photo left open for many rows: bell times, lesson length, am or pm, stray marks. */
export default function SharedQuestions({ view, fixGrid }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const { entries, open: onOpen } = view;
  const lastBells = useSelector(selectLastBells);
  // The question names its dates, since at a weekend "now" could mean either week.
  const monday = mondayOf(toDateText(useNow()));
  const correct = (type, input) => () => dispatch(draftCorrected({ type, ...input }));
  const rowsWith = (code) =>
    entries
      .filter(({ checked, errors, doubts }) => checked && [...errors, ...doubts].includes(code))
      .map(({ row }) => row);
  const openEnded = rowsWith('needsLength');
  const ids = rowsWith('night').map(({ id }) => id);
  const nights = rowsWith('time.endBeforeStart')
    .filter(mayEndNextDay)
    .map(({ id }) => id);
  const unreadable = entries
    .filter(({ row, state }) => row.reading && state === 'fix')
    .map(({ row }) => row.id);

  const reuseBells = lastBells && {
    label: t('draft.ask.bellsAgain', {
      start: formatTime(lastBells.firstStart),
      minutes: lastBells.lessonMin,
    }),
    onPress: correct('setBells', { bells: lastBells }),
  };
  const setBells = { label: t('draft.ask.bellsSet'), onPress: () => onOpen({ type: 'bells' }) };

  return (
    <>
      {rowsWith('needsBells').length ? (
        <Question
          title={t('draft.ask.bellsTitle')}
          message={t('draft.ask.bells')}
          answers={reuseBells ? [reuseBells, setBells] : [setBells]}
        />
      ) : null}
      {rowsWith('needsWeek').length ? (
        <Question
          isOpen
          title={t('draft.ask.weekTitle')}
          message={t('draft.ask.week', { dates: formatDateRange(monday, addDays(monday, 6)) })}
          answers={[1, 2].map((week) => ({
            label: describeWeeks({ weeks: [week] }),
            onPress: correct('setWeek', { date: monday, week }),
          }))}
        />
      ) : null}
      {openEnded.length ? (
        <Question
          title={t('draft.ask.lengthTitle')}
          message={t('draft.ask.length')}
          answers={[
            ...likelyLengths(openEnded).map((minutes) => ({
              label: t('draft.minutes', { minutes }),
              onPress: correct('setLength', { minutes }),
            })),
            { label: t('draft.ask.lengthOther'), onPress: () => onOpen({ type: 'length' }) },
          ]}
        />
      ) : null}
      {ids.length ? (
        <Question
          title={t('draft.ask.nightTitle')}
          message={t('draft.ask.night', { count: ids.length })}
          answers={[
            { label: t('draft.ask.nightYes'), onPress: correct('toAfternoon', { ids }) },
            {
              label: t('draft.ask.nightNo'),
              onPress: correct('settle', { ids, doubts: ['night'] }),
            },
          ]}
        />
      ) : null}
      {nights.length ? (
        <Question
          title={t('draft.ask.nextDayTitle')}
          message={t('draft.ask.nextDay', { count: nights.length })}
          answers={[
            { label: t('draft.ask.nextDayYes'), onPress: correct('toNextDay', { ids: nights }) },
          ]}
        />
      ) : null}
      {unreadable.length >= MANY_ERRORS ? (
        <Question
          message={t('draft.ask.unreadable', { number: unreadable.length })}
          answers={[
            { label: t('draft.ask.unreadableFix'), onPress: () => view.showNextProblem() },
            ...(fixGrid ? [fixGrid] : []),
            {
              label: t('draft.ask.unreadableOut'),
              onPress: correct('check', { ids: unreadable, checked: false }),
            },
          ]}
        />
      ) : null}
    </>
  );
}
