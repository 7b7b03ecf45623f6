import {
  CodedError,
  addDays,
  cutText,
  groupBy,
  joinSheets,
  missingRoles,
  sheetToRows,
  sheetsWithLessons,
  toDateText,
} from '@weekly-timetable/core';
import { openSheet } from '../../store/draft';
import { loadSheets } from '../../util/files';
import { i18n } from '../../util/i18n';
import { joinParts } from '../../util/joinParts';
import { formatDate } from '../../util/time/format';
import Calendar from '../ui/Calendar';

const ROLES = [
  'title',
  'day',
  'date',
  'start',
  'end',
  'time',
  'period',
  'location',
  'teacher',
  'week',
  'none',
];
const MOST_COLUMNS = 26;

const t = i18n.getFixedT(null, null, 'files');

/** The first few different things in some cells. */
function sampleOf(cells) {
  const texts = [...new Set(cells.map(({ text }) => text))].slice(0, 3);
  return joinParts(...texts.map((text) => cutText(text.replace(/\s+/g, ' '), 24)));
}

function askWhichSheet(sheets, choose) {
  const understood = sheets.filter(({ rows }) => rows.length);
  const offered = understood.length ? understood : sheets;
  if (offered.length === 1) return offered[0];
  const options = offered.map((sheet) => ({
    value: sheet,
    label: sheet.name,
    detail: sheet.rows.length
      ? t('sheets.lessons', { count: sheet.rows.length })
      : t('sheets.unclear'),
  }));
  const all = understood.length ? [{ value: joinSheets(understood), label: t('sheets.all') }] : [];
  return choose({ title: t('sheets.title'), options: [...options, ...all] });
}

/** Each filled column with its `role` so far, and as its `sample` the first things in it. */
function columnsOf({ cells, columns }) {
  const byColumn = groupBy(cells, ({ column }) => column);
  return columns
    .filter(({ column }) => byColumn.has(column))
    .slice(0, MOST_COLUMNS)
    .map((each) => ({ ...each, sample: sampleOf(byColumn.get(each.column)) }));
}

/** Lets the user change one column at a time. Gives the roles by column, or nothing if they leave. */
async function askForRoles(columns, choose) {
  const roles = Object.fromEntries(columns.map(({ column, role }) => [column, role ?? 'none']));
  for (;;) {
    const missing = missingRoles(Object.values(roles)).map((role) => t(`roles.${role}`));
    const answer = await choose({
      title: t('columns.title'),
      message: missing.length
        ? t('columns.missing', { roles: missing.join(', ') })
        : t('columns.message'),
      confirmLabel: missing.length ? undefined : t('columns.read'),
      options: columns.map((each) => ({
        value: each,
        label: t(`roles.${roles[each.column]}`),
        color: roles[each.column] === 'none' ? 'muted' : 'onBackground',
        detail: each.sample,
      })),
    });
    if (!answer) return undefined;
    if (answer === true) return roles;
    const role = await choose({
      title: t('columns.column', { number: answer.column + 1 }),
      message: answer.sample,
      options: ROLES.map((value) => ({
        value,
        label: t(`roles.${value}`),
        selected: value === roles[answer.column],
      })),
    });
    if (!role) continue;
    for (const column in roles)
      if (roles[column] === role && role !== 'date') roles[column] = 'none';
    roles[answer.column] = role;
  }
}

/** For each `question` that a list's dates can raise: its answer, or nothing if the user leaves. */
const ASK_ABOUT = {
  order: ({ text, options }, choose) =>
    choose({
      title: t('dates.order', { text }),
      options: options.map(({ order, dates }) => ({
        value: { order },
        label: dates.map((date) => formatDate(date, 'calendarField')).join(' – '),
      })),
    }),
  weekOne: ({ week }, choose) =>
    choose({
      title: t('dates.week', { week }),
      message: t('dates.weekHint'),
      renderBody: (answer) => (
        <Calendar onPick={(date) => answer({ weekOne: addDays(date, 7 - 7 * week) })} />
      ),
      options: [{ value: {}, label: t('dates.everyWeek') }],
    }),
};

/** For a file's `bytes`, or for pasted `text`. */
export async function sheetDraft({ name, bytes, text }, choose) {
  const { readCells } = await loadSheets();
  const answers = { today: toDateText(new Date()) };
  const sheet = await askWhichSheet(sheetsWithLessons(readCells(text ?? bytes), answers), choose);
  if (!sheet) return undefined;
  const readOne = (each) => ({ ...each, ...sheetToRows(each.cells, answers) });
  const read = () => (sheet.parts ? joinSheets(sheet.parts.map(readOne)) : readOne(sheet));
  let reading = sheet;

  const columns = columnsOf(sheet);
  const isUnclear = !sheet.rows.length || columns.some(({ guessed }) => guessed);
  if (isUnclear && columns.length > 1) {
    const roles = await askForRoles(columns, choose);
    if (!roles) return undefined;
    answers.roles = Object.fromEntries(Object.entries(roles).filter(([, role]) => role !== 'none'));
    reading = read();
  }
  for (const [about, ask] of Object.entries(ASK_ABOUT)) {
    if (reading.question?.about !== about) continue;
    const answer = await ask(reading.question, choose);
    if (!answer) return undefined;
    Object.assign(answers, answer);
    reading = read();
  }
  if (!reading.rows.length) throw new CodedError(reading.problem ?? 'noTable');
  return openSheet(name || t('untitled'), reading);
}
