import { charactersOf, joinLines, wrapText } from './wrapText.js';

/** Letter spacing in ems. The tighter one is for a title that it saves from a break or a cut. */
const SPACING = { usual: -0.01, tight: -0.055 };
/** Below this width in ems a block has no text, which would be a column of single letters. */
const LEAST_EMS = 1.7;
/** Below this it has only its title, mostly in pieces. */
const READABLE_EMS = 2.6;
const DETAIL_SCALE = 0.92;

const lineHeightOf = (fontSize) => Math.round(fontSize * 1.18);

const breaksIn = (lines) => lines.filter(({ breaksWord }) => breaksWord).length;

function sharedLength(a, b) {
  let length = 0;
  while (length < a.length && a[length] === b[length]) length++;
  return length;
}

/** As many of `characters` as fit before "…" and `ending`, and at least one. */
function startThatFits(characters, ending, fits) {
  const cutAt = (length) => `${characters.slice(0, length).join('').trimEnd()}…${ending}`;
  let length = 1;
  while (length < characters.length - 1 && fits(cutAt(length + 1))) length++;
  return { length, text: cutAt(length) };
}

/** Cuts the end off a title, or its middle if the end is what tells it from one of `others`. */
function shorten(title, others, fits) {
  const { length, text } = startThatFits(title, '', fits);
  const alike = others.filter((other) => sharedLength(title, other) >= length);
  if (alike.length === 0) return text;

  const shared = Math.min(...alike.map((other) => sharedLength(title, other)));
  const fitsAfterStart = (ending) => fits(`${title[0]}…${ending}`);
  const rest = title.slice(shared);
  const fromWordStart = title.slice(title.lastIndexOf(' ', shared) + 1 || shared);
  const restsOfAlike = alike.map((other) => other.slice(shared));
  const ending =
    [fromWordStart.join(''), rest.join('')].find((each) => !each || fitsAfterStart(each)) ??
    shorten(rest, restsOfAlike, fitsAfterStart);
  return startThatFits(title.slice(0, shared + 1), ending, fits).text;
}

/**
 * What a block says in an area of `width` by `height` points: the title, and then as many of
 * `details` as there are lines for. `titles` are all of the grid's, from which a cut title must
 * still differ. `isCramped` says that the area is too narrow to read well, or at all.
 */
export function fitBlockText(title, details, { width, height, fontSize }, titles = []) {
  const ems = width / fontSize;
  if (ems < LEAST_EMS) return { isCramped: true };
  const room = Math.max(1, Math.floor(height / lineHeightOf(fontSize)));
  const wrapDetails = (spacing) =>
    (ems < READABLE_EMS ? [] : details).map((detail) =>
      wrapText(detail, ems / (DETAIL_SCALE * 0.97), spacing),
    );
  const attempt = (spacing) => {
    const lines = wrapText(title, ems, spacing);
    const wrapped = wrapDetails(spacing);
    const firstDetail = wrapped[0] ?? [];
    const flaws = [
      lines.length - room,
      breaksIn(lines),
      lines.length + firstDetail.length - room,
      breaksIn(firstDetail),
    ];
    // Each kind of flaw weighs more than any number of the next.
    const cost = flaws.reduce((sum, flaw) => sum * 100 + Math.max(0, flaw), 0);
    return { spacing, lines, wrapped, cost };
  };
  const usual = attempt(SPACING.usual);
  const tight = usual.cost > 0 ? attempt(SPACING.tight) : usual;
  const { spacing, lines, wrapped } = tight.cost < usual.cost ? tight : usual;

  const wrap = (text) => wrapText(text, ems, spacing);
  const isCut = lines.length > room;
  const others = isCut ? titles.filter((other) => other !== title && other[0] === title[0]) : [];
  const titleLines = isCut
    ? wrap(
        shorten(charactersOf(title), others.map(charactersOf), (text) => wrap(text).length <= room),
      )
    : lines;

  let used = isCut ? room : lines.length;
  const shown = wrapped.filter(({ length }) => (used += length) - length < room);
  return {
    isCramped: ems < READABLE_EMS && (isCut || breaksIn(lines) > 0),
    titleText: joinLines(titleLines),
    detailText: shown.map(joinLines).join('\n'),
    fontSize,
    detailSize: Math.round(fontSize * DETAIL_SCALE),
    letterSpacing: Math.round(spacing * fontSize * 100) / 100,
    lineHeight: lineHeightOf(fontSize),
    lines: room,
    spareLines: Math.max(0, room - used),
  };
}

/**
 * The one title size of a grid: the largest from `most` down to `least` at which each of `blocks`,
 * `{ title, location, width, height }`, shows its title and room whole with no word broken.
 */
export function titleSizeFor(blocks, { least, most }) {
  const isWhole = (fontSize) => (block) => {
    const lines = [block.title, block.location ?? ''].flatMap((text) =>
      wrapText(text, block.width / fontSize, SPACING.usual),
    );
    return !breaksIn(lines) && lines.length * lineHeightOf(fontSize) <= block.height;
  };
  let size = most;
  while (size > least && !blocks.every(isWhole(size))) size--;
  return size;
}
