// Finding the turn, finding the script and reading all share the first reading of a line.
import { readWithPaddle } from './paddle.js';
import { readWithTesseract } from './tesseract.js';

function onlyOnce(read) {
  const readings = new WeakMap();
  return (ink) => readings.get(ink) ?? readings.set(ink, read(ink)).get(ink);
}

export const paddle = onlyOnce(readWithPaddle);

export const tesseract = {
  ko: onlyOnce((ink) => readWithTesseract(ink, 'ko')),
  ja: onlyOnce((ink) => readWithTesseract(ink, 'ja')),
};
