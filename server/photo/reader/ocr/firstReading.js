// Finding the turn, finding the script and reading all share the first reading of a line.
import { oncePer } from '#core/numbers.js';
import { readWithPaddle } from './paddle.js';
import { readWithTesseract } from './tesseract.js';

export const paddle = oncePer(readWithPaddle);

export const tesseract = {
  ko: oncePer((ink) => readWithTesseract(ink, 'ko')),
  ja: oncePer((ink) => readWithTesseract(ink, 'ja')),
};
