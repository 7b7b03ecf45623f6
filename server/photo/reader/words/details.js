// What else a cell holds besides the subject.

import { isSubject } from '#core/spelling/subjects.js';

const ROOM = [
  /^(room|rm|hall|bldg|building|block|studio|venue|online|zoom|e-?learning)(?![a-z])/i,
  /\b(auditorium|theat(re|er)|hall|building|bldg|room|campus)\b|^lab\.?\s?\w?\d/i,
  /^@|^[A-Z][A-Z\d]{0,5}[- ]?\d{2,4}[A-Z]?$|^[A-Z\d]{1,6}([-./][A-Z]{0,3}\d{1,4}[A-Z]?)+$|^[A-Z]{0,2}\d{3,}|^[A-Z]\d$/,
  /\d\s?(호|号|室)|[가-힣\p{sc=Han}][A-Z]?[\s-]?\d{3}|教室|講義室|[館棟]\s?[A-Z]?\d|[관동]\s?[A-Z]?\d/u,
  /(강의|음악|미술|과학|컴퓨터|실습|실험|도서|어학)실$|(체육관|운동장|강당)$|^(体育館|校庭|運動場|オンライン)$|\p{sc=Han}室$/u,
];

const SURNAMES = `
佐藤 鈴木 高橋 田中 伊藤 渡辺 山本 中村 小林 加藤 吉田 山田 佐々木 山口 松本 井上 木村 斎藤 清水
山崎 池田 橋本 阿部 石川 山下 中島 石井 小川 前田 岡田 長谷川 藤田 後藤 近藤 村上 遠藤 青木 坂本
福田 太田 西村 藤井 金子 岡本 藤原 中野 三浦 原田 中川 松田 竹内 小野 田村 中山 和田 石田 森田
上田 内田 柴田 酒井 宮崎 横山 高木 安藤 宮本 大野 小島 谷口 今井 工藤 高田 増田 丸山 杉山 村田
大塚 新井 小山 平野 藤本 河野 上野 野口 武田 松井 千葉 岩崎 菅原 木下 久保 佐野 野村 松尾 市川
菊地 杉本 古川 大西 島田 水野 桜井 高野 渡部 吉川 山内 西田 飯田 菊池 西川 齋藤 渡邊
`;

const TEACHER = [
  /^(mr|mrs|ms|miss|dr|prof|professor|sir|mx|teacher|instructor|coach)\b|^(Mrs?|Ms|Dr|Prof)\.?[A-Z]|^[A-Z]\.\s?[A-Z][a-z]+|^[A-Z][a-z]+, [A-Z]\.?$/i,
  /(선생님?|교수님?|강사|쌤|[가-힣]\s?T|先生|教授|講師)$|^(担当|教員|담당|교수|강사)\S{0,2}\s?:/,
  /^[김이박최정강조윤장임한오서신권황안송류홍전고문손양배백허남노하곽성차주우구민유나진엄채원천방공현함변염여추도소석선설마길][가-힣]{1,2}(?<![론학법사어술와과의터링])[*]?$/,
  new RegExp(`^(${SURNAMES.trim().split(/\s+/).join('|')})`),
];

export const isRoom = (text) => ROOM.some((pattern) => pattern.test(text));
export const isTeacher = (text) => TEACHER.some((pattern) => pattern.test(text));

/** What is printed in a slot that holds no lesson. */
export const isVacant = (text) =>
  /^[+＋]?\s?(未登録|未設定|未定|空き(コマ)?|なし|(授業|科目)?を?(登録|追加)(する)?|공강|없음|(수업 ?)?추가|add( ?(class|course|lesson))?|free ?(period|slot|time)?|nil|none|n\/a|empty|no class(es)?|x+)$/i.test(
    text,
  );

/** The kind of a meeting or its credits, as course systems print them under the title. */
export const isKind = (text) =>
  /^(lec|tut|rec|sec|sem|dis|lecture|tutorial|section|weeks?)(?![a-z])|^(対面|遠隔|必修|選択|前期|後期|전필|전선|교필|교선)$|\d(単位|학점|분반)/i.test(
    text,
  );

/** Parts "Maths (Mr Evans)" or "수학/302호" into the title and the detail printed on its line. */
export function splitDetail(text) {
  const [, title, detail] =
    text.match(/^(.*?\p{L}.*?)\s?(?:[([/@,|]|\s[-–]\s|\s(?=Room\b))\s?([^()[\]]{3,})[)\]]?$/u) ??
    [];
  const named = detail && (isRoom(detail) || isTeacher(detail)) && !isSubject(detail);
  // "CS101/CS102" names two courses, though the second could be a room.
  const twoCodes = /^[A-Z]+[- ]?\d+$/.test(title) && !/[([@]/.test(text);
  return named && !twoCodes ? [title, detail] : [text];
}

/** Drops the label from "Subject: Maths". */
export const withoutLabel = (text) =>
  text.replace(/^((subject|course|class|module|title|과목명?|科目名?)\s?:\s?|subject\s)(?=.)/i, '');

export const unbracketed = (text) => text.replace(/^\((.*)\)$/, '$1');
