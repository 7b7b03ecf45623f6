import assert from 'node:assert/strict';
import { test } from 'node:test';
import { agreeOnTitles } from './vote.js';

const cell = (title, confidence = 0.99, rest) => ({
  title,
  confidence,
  weak: '',
  others: [],
  ...rest,
});
const titles = (...cells) => agreeOnTitles(cells).map(({ title }) => title);

test('cells vote an unsure spelling down', () => {
  assert.deepEqual(titles(cell('DBMS'), cell('DBMS'), cell('D8MS', 0.5)), Array(3).fill('DBMS'));
  assert.deepEqual(titles(cell('제육', 0.95), cell('체육')), ['체육', '체육']);
});

test('subjects that really differ by a little stay apart', () => {
  for (const [common, rare] of [
    ['영어A', '영어B'],
    ['Maths 1', 'Maths 2'],
    ['PSA', 'PSS'],
    ['국어', '국사'],
    ['都市計画', '都市計画演習'],
  ]) {
    assert.equal(titles(cell(common), cell(common), cell(common), cell(rare, 0.96)).at(-1), rare);
  }
});

test('known words mend what was hard to see', () => {
  assert.deepEqual(
    titles(
      cell('Sclence'),
      cell('日本国患法', 0.6, { weak: '患', others: ['日本国憲法'] }),
      cell('(프로그래밍'),
      cell('電気エ学'),
    ),
    ['Science', '日本国憲法', 'C프로그래밍', '電気工学'],
  );
});

test('numerals, dots and zeros are put right by their neighbours', () => {
  for (const [read, title] of [
    ['화학|', '화학I'],
    ['Physicsll', 'Physics II'],
    ['微分積分学則', '微分積分学Ⅱ'],
    ['健康.スポーツ', '健康・スポーツ'],
    ['기술ㆍ가정', '기술·가정'],
    ['영어]', '영어'],
    ['Ethics in Al', 'Ethics in AI'],
    ['0OAD', 'OOAD'],
  ]) {
    assert.deepEqual(titles(cell(read)), [title]);
  }
});

test('a title that was read clearly is left alone', () => {
  for (const title of ['영어8', '数学8', '.NET'])
    assert.deepEqual(titles(cell(title, 0.99)), [title]);
  assert.deepEqual(titles(cell('영어8', 0.8)), ['영어B']);
});
