const KANJI_DIGITS = '〇一二三四五六七八九';
const KANJI_NUMBER = /([二三四五]?)十([一二三四五六七八九]?)|[〇一二三四五六七八九]/g;

const KOREAN_HOURS = '한 두 세 네 다섯 여섯 일곱 여덟 아홉 열 열한 열두'.split(' ');
const KOREAN_HOUR = new RegExp(`(${KOREAN_HOURS.join('|')})(?= ?시)`);

const ENGLISH_HOURS = 'one two three four five six seven eight nine ten eleven twelve'.split(' ');
const ENGLISH_HOUR = new RegExp(`\\b(${ENGLISH_HOURS.join('|')})\\b`, 'g');

const kanjiValue = (digit) => KANJI_DIGITS.indexOf(digit);

/** Turns the numbers that people spell out in a time (九時, 두 시, nine) into digits. */
export const withDigits = (text) =>
  text
    .replace(KANJI_NUMBER, (number, tens, ones) =>
      number.includes('十')
        ? (tens ? kanjiValue(tens) : 1) * 10 + (ones ? kanjiValue(ones) : 0)
        : kanjiValue(number),
    )
    .replace(KOREAN_HOUR, (hour) => KOREAN_HOURS.indexOf(hour) + 1)
    .replace(ENGLISH_HOUR, (hour) => ENGLISH_HOURS.indexOf(hour) + 1);
