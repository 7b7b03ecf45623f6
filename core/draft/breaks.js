// Whole words only: "Breakdance", "Lunchtime choir" and "점심 독서" are things that people attend.
const ENGLISH =
  /^(morning|afternoon|am|pm|first|second|short|long|tea|coffee|lunch|snack|nutrition|dinner)?(break|lunch|recess|interval|play(?=time)|dinner|snack)(time|hour|period|break)?$|^((morning)?tea|passingperiod)$/;
const KOREAN = /^(점심|중식|급식|저녁|석식|휴식|쉬는|간식|중간놀이)(식사)?(시간)?$/;
const JAPANESE =
  /^(お?昼|中|中間|業間|小|分)?(休み|休憩|やすみ)(時間)?$|^(給食|昼食|ランチ|お?昼|きゅうしょく|ひるやすみ|業間)(時間|タイム|休憩|昼休み)?$/;

/** Lunch, break, recess and the like, whatever length or times are printed beside the word. */
export function isBreakTitle(title) {
  const letters = title
    .normalize('NFKC')
    .toLowerCase()
    .replace(/\(.*?\)|\d+\s*(min\w*|h(ou)?rs?|[ap]m|분)/g, '')
    .replace(/[^\p{L}]/gu, '');
  return [ENGLISH, KOREAN, JAPANESE].some((words) => words.test(letters));
}
