// What each column of a list holds.
import { groupBy } from '../../collections.js';
import { best, mean, most, sortedBy } from '../../numbers.js';
import { knownShare } from '../../spelling/subjects.js';
import { inRows, midX, midY, spaceAt } from '../boxes.js';
import { detailOf } from '../text/details.js';
import { isDays, isSchedule, periodsIn } from '../text/schedule.js';
import { join } from '../text/wrapping.js';

const SAMPLED_LINES = 60;
// The earlier pattern wins, so "Start time" is a start and "Module code" is nothing.
const ROLES = [
  [
    null,
    /code|\bid\b|^no\b|number|date|duration|credit|type|번호|코드|학점|구분|コード|番号|単位|区分/,
  ],
  ['start', /^(start|begin|from)|시작|開始/],
  ['end', /^(end|finish|to$|until)|종료|終了/],
  [
    'time',
    /^(day|요일|曜日).{0,3}(time|period|교시|시간|時限|講時)|^(class |meeting )?(times?|schedule|when|hours)\b|시간|時間|曜時|曜限/,
  ],
  ['day', /^(week ?)?days?\b|요일|曜日/],
  ['period', /^(period|slot)|교시|時限|講時|校時/],
  ['week', /^week$|^주$|^週$/],
  [
    'teacher',
    /teacher|instructor|lecturer|staff|tutor|professor|faculty|교수|교사|강사|담당|教員|担当|講師/,
  ],
  ['location', /room|location|venue|where|place|강의실|교실|장소|教室|講義室|場所/],
  ['title', /title|name|subject|과목|강[의좌]명|科目|授業名|講義名|教科/],
  ['title', /^(course|class|module|unit|activity|lesson|event|description)|^수업$|^授業$/],
];

/** What a list's column holds, by its heading: its `role`, and a `rank` by which the lower is surer. */
export function roleOfHeading(text) {
  const plain = text.normalize('NFKC').toLowerCase().trim();
  const rank = /\d/.test(plain) ? -1 : ROLES.findIndex(([, pattern]) => pattern.test(plain));
  return rank < 0 ? null : { role: ROLES[rank][0], rank };
}

/** The row of headings above a list: of the last few rows, the one that names the most roles. */
function headingsOf({ lines, rows }) {
  const above = inRows(lines.filter((line) => midY(line) < rows[0])).slice(-4);
  const countRoles = (row) => row.filter(({ text }) => roleOfHeading(text)).length;
  const row = best(above.reverse(), countRoles) ?? [];
  return countRoles(row) > 1 ? row : [];
}

const mayBeTitle = (line) =>
  /\p{L}{2}/u.test(line.text) && !detailOf(line.text).kind && !isSchedule(line) && !isDays(line);
const wordiness = ({ text }) => knownShare(text) + Math.min(text.length, 20) / 100;

/** Each column's `role`: as the person chose, by its heading, or else `guessed` from its text. */
export function readColumns(table, body) {
  const columnOf = (line) => spaceAt(table.columns, midX(line));
  const [headings, texts] = [groupBy(headingsOf(table), columnOf), groupBy(body, columnOf)];
  const columns = table.columns.slice(1).map((_, column) => {
    const [heading, lines] = [join(headings.get(column) ?? []), texts.get(column) ?? []];
    const named = lines.length ? roleOfHeading(heading) : null;
    const role = table.roles?.[column] ?? null;
    return { column, heading, lines, named, role, guessed: false, sample: lines[0]?.text ?? '' };
  });
  if (table.roles) return columns;

  const isFree = (role) => columns.every((own) => own.role !== role);
  const headed = columns.filter(({ named }) => named);
  for (const own of sortedBy(headed, ({ named }) => named.rank)) {
    if (isFree(own.named.role)) own.role = own.named.role;
  }
  function guess(role, test, scoreOf = () => 0) {
    const sampleOf = ({ lines }) => lines.slice(0, SAMPLED_LINES);
    const open = columns.filter((own) => !own.role && !own.named && most(sampleOf(own), test));
    const found = best(open, (own) => mean(sampleOf(own).map(scoreOf)) - own.column / 50);
    if (found && isFree(role)) Object.assign(found, { role, guessed: true });
  }
  guess('day', isDays);
  if (!body.some(isSchedule)) guess('period', ({ text }) => periodsIn(text)?.[0] <= 16);
  // Where records have several lines to a column, those are told apart as a cell's are.
  const isStacked = ({ lines }) => lines.length > (table.rows.length - 1) * 1.7;
  if (columns.length < 3) return columns;
  guess('title', (line) => mayBeTitle(line) && !isStacked(columns[columnOf(line)]), wordiness);
  for (const kind of ['teacher', 'location'])
    guess(kind, ({ text }) => detailOf(text).kind === kind);
  return columns;
}
