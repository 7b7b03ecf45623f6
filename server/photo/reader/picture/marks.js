import { grow, height, touches, width } from '#core/table/boxes.js';
import { median } from '#core/numbers.js';
import { cv, patches, transform } from './cv.js';

const CONTRAST = 28;
// Its height beside the usual, its width beside its height, and how much of its box it fills.
const LETTER = { least: 0.55, most: 2, widest: 2.5, inked: 0.35 };
const MOST_MARKS = 28;

/**
 * The detector often overlooks a character that stands alone, such as a period's number or a day.
 * Finds patches of about a letter's size outside the known lines and the rules.
 */
export function findMarks(picture, lines, rules) {
  if (!lines.length) return [];
  const size = median(lines.map((line) => Math.min(width(line), height(line))));
  const mask = transform(picture, (source, target, keep) => {
    cv.cvtColor(source, target, cv.COLOR_RGB2GRAY);
    cv.morphologyEx(target, target, cv.MORPH_GRADIENT, keep(cv.Mat.ones(3, 3, cv.CV_8U)));
    cv.threshold(target, target, CONTRAST, 255, cv.THRESH_BINARY);
  });
  const erase = (list, along, across) => {
    for (const { at, from, to } of list.filter((rule) => rule.to - rule.from > size * 2)) {
      for (let step = from; step < to; step++) {
        for (const side of [-1, 0, 1]) mask.data[(at + side) * across + step * along] = 0;
      }
    }
  };
  erase(rules.horizontal, 1, mask.width);
  erase(rules.vertical, mask.width, 1);
  const joined = transform(mask, (source, target, keep) => {
    const reach = Math.ceil(size / 6) | 1;
    cv.morphologyEx(source, target, cv.MORPH_CLOSE, keep(cv.Mat.ones(reach, reach, cv.CV_8U)));
  });
  return patches(joined)
    .filter((mark) => height(mark) > size * LETTER.least && height(mark) < size * LETTER.most)
    .filter((mark) => width(mark) > 4 && width(mark) < height(mark) * LETTER.widest)
    .filter((mark) => mark.area > width(mark) * height(mark) * LETTER.inked)
    .filter((mark) => !lines.some((line) => touches(line, mark)))
    .sort((a, b) => Math.min(a.x0, a.y0) - Math.min(b.x0, b.y0))
    .slice(0, MOST_MARKS)
    .map((mark) => grow(mark, -1, picture));
}
