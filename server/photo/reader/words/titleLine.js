// Which line of a cell is the title.
import { height } from '../geometry.js';
import { isKind, isRoom, isTeacher } from './details.js';
import { isSubject, knownShare } from '#core/spelling/subjects.js';
import { EAST_ASIAN } from './wrapping.js';

const TAG = /^[[【].{1,5}[\]】]$/;
// Unlike "Lecture", these can also be a title or its first word.
const FORMAT = /^(seminar|workshop|practical|lab)$/i;

const isName = ({ text }) =>
  /\p{L}{2}/u.test(text) && !isRoom(text) && !isTeacher(text) && !isKind(text);

const isBolder = (line, other) => line.stroke > other.stroke * 1.15;

/** A course's code gives way to its name, if that is Korean or Japanese or stands out. */
function isCode(line, next) {
  const { text } = line;
  if (!/\p{L}/u.test(text) || (/^\d/.test(text) && /[AP]M/.test(text))) return true;
  const coded = /^[A-Z\d -]{5,}$/.test(text) && /\d{3}/.test(text);
  const bold = isBolder(next, line) && /[a-z]{3}/.test(next.text);
  return coded && isName(next) && (EAST_ASIAN.test(next.text) || bold);
}

function isMinor(line, next) {
  const scale = height(line) / height(next);
  const furigana = scale < 0.7 && /^[ぁ-ゖー]+$/.test(line.text) && /\p{sc=Han}/u.test(next.text);
  const kind =
    (isKind(line.text) && scale < 1.15) ||
    (FORMAT.test(line.text) && (scale < 0.72 || isBolder(next, line)));
  const tag = isName(next) && (kind || TAG.test(line.text));
  if (furigana || tag || isCode(line, next)) return true;
  const small =
    scale < 0.6 || (scale < 0.75 && (line.stroke < next.stroke * 0.9 || isRoom(line.text)));
  const speck = line.confidence < 0.7 && isSubject(next.text) && next.confidence > line.confidence;
  return (
    (!isSubject(line.text) || isRoom(line.text)) &&
    /\p{L}/u.test(next.text) &&
    ((small && next.confidence > line.confidence - 0.1) || speck)
  );
}

/** A number, a tag, a room or a small line above a large one is not the title. */
export const titleStart = (lines) =>
  lines.findIndex((line, index) => !lines[index + 1] || !isMinor(line, lines[index + 1]));

/** Whether one of a cell's `others` lines could as well be its title, by its words or its weight. */
export const hasRival = (title, first, others) =>
  !isSubject(title) &&
  others
    .filter(isName)
    .some(
      (line) =>
        knownShare(line.text) > knownShare(title) + 0.4 ||
        (line.stroke > first.stroke * 1.25 && height(line) >= height(first)),
    );
