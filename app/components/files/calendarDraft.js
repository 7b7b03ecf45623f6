import { CodedError } from '@weekly-timetable/core';
import { openDraft } from '../../store/draft';
import { loadCalendars, readCalendarFile } from '../../util/files';
import { i18n } from '../../util/i18n';
import { isolate } from '../../util/joinParts';
import { formatDate } from '../../util/time/format';

const MOST_LISTED = 8;

function describeHolidays(holidays) {
  const lines = holidays.slice(0, MOST_LISTED).map(({ name, from, until }) => {
    const dates = [...new Set([from, until])]
      .map((date) => formatDate(date, 'calendarField'))
      .join(' – ');
    return name ? `${dates} (${isolate(name)})` : dates;
  });
  const more = holidays.length - MOST_LISTED;
  return [...lines, ...(more > 0 ? [i18n.t('files.more', { number: more })] : [])].join('\n');
}

const askAboutHolidays = (holidays, choose) =>
  choose({
    title: i18n.t('files.holidays.title'),
    message: `${i18n.t('files.holidays.message')}\n\n${describeHolidays(holidays)}`,
    options: [
      { value: holidays, label: i18n.t('files.holidays.yes') },
      { value: [], label: i18n.t('files.holidays.no') },
    ],
  });

/** A newer file need not ask again. */
const isMarked = ({ from, until }, timetables) =>
  timetables.some(({ holidays = {} }) =>
    Object.values(holidays).some((own) => own.from === from && own.until === until),
  );

export async function calendarDraft(file, choose, timetables) {
  const { withHolidays } = await loadCalendars();
  const { timetable, skipped, holidays } = await readCalendarFile(file);
  if (!timetable.events.length) {
    throw new CodedError('noLessons', {
      reason: i18n.t(`files.reasons.${skipped[0]?.reason ?? 'badRepeat'}`),
    });
  }
  const isNew = holidays.some((holiday) => !isMarked(holiday, timetables));
  const accepted = isNew ? await askAboutHolidays(holidays, choose) : holidays;
  return (
    accepted &&
    openDraft({
      source: 'file',
      timetables: [withHolidays(timetable, accepted)],
      skipped,
    })
  );
}
