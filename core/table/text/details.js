// What else a cell holds besides the subject.
import { oncePerText } from '../../numbers.js';
import { isSubject } from '../../spelling/subjects.js';

export const EAST_ASIAN = /[가-힣ぁ-ヿ\p{sc=Han}]/u;

const SURNAMES = `
佐藤 鈴木 高橋 田中 伊藤 渡辺 山本 中村 小林 加藤 吉田 山田 佐々木 山口 松本 井上 木村 斎藤 清水
山崎 池田 橋本 阿部 石川 山下 中島 石井 小川 前田 岡田 長谷川 藤田 後藤 近藤 村上 遠藤 青木 坂本
福田 太田 西村 藤井 金子 岡本 藤原 中野 三浦 原田 中川 松田 竹内 小野 田村 中山 和田 石田 森田
上田 内田 柴田 酒井 宮崎 横山 高木 安藤 宮本 大野 小島 谷口 今井 工藤 高田 増田 丸山 杉山 村田
大塚 新井 小山 平野 藤本 河野 上野 野口 武田 松井 千葉 岩崎 菅原 木下 久保 佐野 野村 松尾 市川
菊地 杉本 古川 大西 島田 水野 桜井 高野 渡部 吉川 山内 西田 飯田 菊池 西川 齋藤 渡邊 森(?!林) 林(?!学)
`;

/** How sure a pattern is that a text is not the title. */
export const [PERHAPS, LIKELY, CERTAIN] = [1, 2, 3];

const TEACHER =
  /^(mr|mrs|ms|miss|dr|prof|professor|sir|mx|mdm|teacher|instructor|lecturer|staff|coach)\b|(선생님?|교수님?|강사|쌤|[가-힣]\s?T|先生|教授|講師)$|^(担当|教員|담당|(교수|강사)(?![가-힣-]))/i;
const INITIALLED_NAME =
  /^(Mrs?|Ms|Dr|Prof)\.?[A-Z]|^([A-Z]\.\s?)+[A-Z][a-z]+|^[A-Z][a-z]+,? [A-Z]\.$/;
const JAPANESE_NAME = new RegExp(`^(${SURNAMES.trim().split(/\s+/).join('|')})`);
const KOREAN_NAME =
  /^[김이박최정강조윤장임한오서신권황안송류홍전고문손양배백허남노하곽성차주우구민유나진엄채원천방공현함변염여추도소석선설마길][가-힣]{1,2}(?<![론학법사어술와과의터링반])[*]?$/;
const ROOM =
  /^(room|rm|bldg|building|venue|location|online|zoom|e-?learning)(?![a-z])|^@|^(hall|block|studio|lab|lt)\W?\w?\d|^hall [a-z]$|\d\s?(호|号|室)|教室|講義室|강의실|[館棟관동]\s?[A-Z]?\d/i;
const ROOM_NUMBER =
  /^[A-Z]{1,3}[- ]?\d{2,4}[A-Z]?$|^[A-Z\d]{1,6}( ?\d)?([-./] ?[A-Z]{0,3}\d{1,4}[A-Z]?)+$|^(\d?[A-Z]{0,2}|[A-Z]+\d )\d{3,}|^[A-Z]{1,2}\d$|^([A-Z][a-z]+ ){1,3}([A-Z]?\d{3}|[A-Z]\d\d)$/;
const EAST_ASIAN_ROOM =
  /^.{0,6}[가-힣\p{sc=Han}][A-Z]?[\s-]?(\d{3,4}|\d-\d+)$|[가-힣]{2}[실관]$|(운동장|강당)$|^(体育館|校庭|運動場|オンライン)$|\p{sc=Han}室$/u;
const BUILDING = /\b(gym|auditorium|theat(re|er)|hall|building|bldg|room|campus|cent(re|er))\b/i;
const NOTE =
  /^(weeks?|wk|sec|section|group|grp|credits?)(?![a-z])|\d\s?(単位|학점|분반|回|명)|^[[【].{1,5}[\]】]$|^\d{4}[./-]\d\d?[./-]\d|^(対面|遠隔|必修|選択|前期|後期|전필|전선|교필|교선|교양)$/i;
const LESSON_TYPE =
  /^(lec|tut|rec|sem|dis|lecture|tutorial|seminar|workshop|practical|lab|laboratory)\W*([A-Z]?\d*[A-Z]?)\W*$/i;

// The first fit counts.
const KINDS = [
  [TEACHER, 'teacher', CERTAIN],
  [INITIALLED_NAME, 'teacher', CERTAIN],
  [ROOM, 'location', CERTAIN],
  [NOTE, 'note', CERTAIN],
  [LESSON_TYPE, 'note', LIKELY],
  [/^[A-Z]{2,5}[- ]?\d{3,5}[A-Z]?([-.]\w{1,3})?$/, 'code', PERHAPS],
  [/^\d\d?[A-Za-z]{1,3}\d?[/-]\w{1,4}$/, 'code', LIKELY],
  [/^[A-Z]?\d{5,}(-\d+)?$/, 'code', CERTAIN],
  [ROOM_NUMBER, 'location', LIKELY],
  [EAST_ASIAN_ROOM, 'location', LIKELY],
  [BUILDING, 'location', PERHAPS],
  [KOREAN_NAME, 'teacher', PERHAPS],
  [JAPANESE_NAME, 'teacher', LIKELY],
];

export const unbracketed = (text) => text.replace(/^\((.*)\)$/, '$1');

/** Its `kind` (teacher, location, code or note) and how `sure` that is, which is 0 for other text. */
export const detailOf = oncePerText((text) => {
  const plain = unbracketed(text);
  const [, kind, sure] = KINDS.find(([pattern]) => pattern.test(plain)) ?? [];
  const isTitle = !kind || (kind !== 'note' && isSubject(plain.replace(/ \d{3}$/, '')));
  return isTitle && sure !== CERTAIN ? { kind: null, sure: 0 } : { kind, sure };
});

export const isDetail = (text) => detailOf(text).sure >= LIKELY;

/** What is printed in a cell that holds no lesson. */
export const isVacant = (text) =>
  /^[+＋]?\s?(未登録|未設定|未定|空き(コマ)?|なし|お?休み|(授業|科目)?を?(登録|追加)(する)?|공강|없음|휴[무강]|(수업 ?)?추가|add( ?(class|course|lesson))?|free ?(period|slot|time)?|off|nil|none|n\/a|empty|no class(es)?|x+)$/i.test(
    text,
  );

/** An arrow or ditto mark, which says that the lesson before goes on. */
export const isContinuation = (text) => /^[-=━─\s]*[→↓▷▶▽▼⇒⇓〃>"]$/.test(text);

/** Drops the label from "Subject: Maths" or "Teacher: A. Khan". */
export const withoutLabel = (text) =>
  text.replace(
    /^((subject|course|class|module|title|teacher|staff|venue|location|room|과목명?|담당|科目名?|担当|教室)\s?:\s?|subject\s)(?=.)/i,
    '',
  );
