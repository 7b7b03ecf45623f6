import assert from 'node:assert/strict';
import { test } from 'node:test';
import { isBreakTitle } from './breaks.js';

test('breaks are known in three languages, however they are printed', () => {
  const english = ['LUNCH', 'L U N C H', 'Lunch break', 'Tea Break 15 min', 'BREAK (1 HR)'];
  const korean = ['점심시간', '점 심', '쉬는 시간', '중식 12:20~13:10', '휴식 10분'];
  const japanese = ['昼休み', '給食', '20分休み', '給食・昼休み', 'ﾗﾝﾁ', '休憩'];
  for (const title of [...english, 'Recess', 'Playtime', ...korean, ...japanese]) {
    assert.ok(isBreakTitle(title), title);
  }
});

test('a lesson that only contains such a word is not a break', () => {
  for (const title of ['Breakdance', 'Lunchtime choir', 'Play', '중식 조리', '給食経営論', '']) {
    assert.ok(!isBreakTitle(title), title);
  }
});
