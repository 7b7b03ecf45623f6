import {
  CodedError,
  cutText,
  groupBy,
  joinSheets,
  missingRoles,
  sheetToRows,
  sheetsWithLessons,
} from '@weekly-timetable/core';
import { openSheet } from '../../store/draft';
import { loadSheets } from '../../util/files';
import { i18n } from '../../util/i18n';
import { joinParts } from '../../util/joinParts';

const ROLES = [
  'title',
  'day',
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
    .map((each) => {
      const texts = byColumn
        .get(each.column)
        .map(({ text }) => cutText(text.replace(/\s+/g, ' '), 24));
      return { ...each, sample: joinParts(...[...new Set(texts)].slice(0, 3)) };
    });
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
    for (const column in roles) if (roles[column] === role) roles[column] = 'none';
    roles[answer.column] = role;
  }
}

/** For a file's `bytes`, or for pasted `text`. */
export async function sheetDraft({ name, bytes, text }, choose) {
  const { readCells } = await loadSheets();
  let sheet = await askWhichSheet(sheetsWithLessons(readCells(text ?? bytes)), choose);
  if (!sheet) return undefined;

  const columns = columnsOf(sheet);
  const isUnclear = !sheet.rows.length || columns.some(({ guessed }) => guessed);
  if (isUnclear && columns.length > 1) {
    const roles = await askForRoles(columns, choose);
    if (!roles) return undefined;
    const used = Object.entries(roles).map(([column, role]) => [
      column,
      role === 'none' ? null : role,
    ]);
    sheet = sheetToRows(sheet.cells, { roles: Object.fromEntries(used) });
  }
  if (!sheet.rows.length) throw new CodedError('noTable');
  return openSheet(name || t('untitled'), sheet);
}
