import { LIMITS } from '@weekly-timetable/core';
import { formatDay } from '../time/format';
import { i18n } from '.';

/** One of the schema's problem codes in words, for the message beside a form's field. */
export const describeProblem = (field, problem) =>
  problem &&
  i18n.t([`problems.${field}.${problem}`, `problems.${problem}`, 'problems.invalid'], {
    field: i18n.t(`fields.${field}`, { defaultValue: field }),
    limit: LIMITS[field],
  });

function describeBadField({ field, part, problem, timetableName, eventNumber, title, day }) {
  const event = title ?? (eventNumber && i18n.t('errors.eventNumber', { number: eventNumber }));
  const place = [
    event ?? timetableName,
    day && formatDay(day, 'long'),
    part && i18n.t(`fields.${part}`),
  ]
    .filter(Boolean)
    .join(', ');
  const words = describeProblem(field, problem);
  return place ? i18n.t('errors.badField', { place, problem: words }) : words;
}

/** An error in words, looked up by its `code` under `<feature>.errors` and then `errors`. */
export function describeError(error, feature) {
  if (error.code === 'badField') return describeBadField(error);
  const { code } = error;
  return i18n.t([`${feature}.errors.${code}`, `errors.${code}`, 'errors.unknown'], {
    replace: { ...error },
  });
}
