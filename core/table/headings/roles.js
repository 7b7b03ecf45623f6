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
