// Mends Tesseract's reading of a Korean or Japanese line with what PaddleOCR reads better.
import { runsOf } from '#core/numbers.js';
import { grow } from '#core/table/boxes.js';
import { crop } from '../picture/cv.js';
import { align } from './align.js';
import { asKanji } from './kanji.js';
import {
  CERTAIN,
  confidenceOf,
  isEastAsian,
  isLatin,
  lettersOf,
  LIKELY,
  meanConfidence,
  POSSIBLE,
  SURE,
} from './reading.js';

/** Tesseract blurs dense kanji. One that the engines agree on is surer, and a disputed one less so. */
function surerKanji(own, here, near) {
  const agreeing = near.find(({ text }) => text === own.text);
  if (agreeing) return { ...own, confidence: 1 - (1 - own.confidence) * (1 - agreeing.confidence) };
  const rival = here.find(({ text, confidence }) => asKanji(text) && confidence > POSSIBLE);
  if (!rival || !/\p{sc=Han}/u.test(own.text)) return own;
  const { text, confidence } = own.confidence > Math.min(CERTAIN, rival.confidence) ? own : rival;
  return { ...own, text, confidence: confidence * SURE };
}

/** Whether PaddleOCR's reading of a part is believed before Tesseract's `own`. */
function overrules(alone, own) {
  const [letters, rival] = [own, alone].map(lettersOf);
  // Ink that Tesseract passed over, or took for a mark, may be part of a syllable: ㅐ looks like H.
  if (/^[^\p{L}\d]?$/u.test(letters))
    return /^([A-E\d]|\w{2,})$/i.test(rival) && confidenceOf(alone) > LIKELY;
  // Tesseract does know digits, so it takes a capital or a sure reading of them all.
  if (/\d/.test(letters) && confidenceOf(own) > LIKELY && !/[A-Z]/.test(rival))
    return confidenceOf(alone) > LIKELY && (/[a-z]{2}/.test(rival) || alone.length >= own.length);
  return /[\dA-ZⅡ-Ⅳ]/i.test(rival) && meanConfidence(alone) > POSSIBLE;
}

/** Tesseract garbles Latin letters, and PaddleOCR drops them beside Hangul, so they are read alone. */
async function surerLatin(own, here, readAlone) {
  const letters = lettersOf(own);
  if (letters && letters === lettersOf(here) && !/[A-Z]/i.test(letters)) return own;
  // A speck of the next character is read as a full stop.
  const alone = (await readAlone()).filter(({ text }) => text !== '.' || letters.includes(text));
  if (letters === lettersOf(here) && alone.length <= own.length) return own;
  return alone.every(isLatin) && overrules(alone, own) ? alone : own;
}

/** `seen` is PaddleOCR's reading of the whole line, and `read` gives its reading of a part. */
export async function merge(reading, seen, ink, read) {
  const isOther = ({ part }) => !part.some(isEastAsian);
  const within = ({ x0, x1 }) =>
    seen.filter(({ place }) => place * ink.width >= x0 && place * ink.width <= x1);
  const runs = runsOf(align(reading, ink), (a, b) => isOther(a) && isOther(b));
  const mended = runs.map(async (run) => {
    const own = run.flatMap(({ part }) => part);
    const box = grow({ x0: run[0].x0, x1: run.at(-1).x1, y0: 0, y1: ink.height }, 1, ink);
    if (!isOther(run[0]))
      return surerKanji(own[0], within(box), within(grow(box, ink.height, ink)));
    const [first, ...rest] = await surerLatin(own, within(box), () => read(crop(ink, box)));
    return first ? [{ ...first, spaced: own[0]?.spaced }, ...rest] : [];
  });
  return (await Promise.all(mended)).flat();
}
