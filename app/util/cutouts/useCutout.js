import { planCut } from '@weekly-timetable/core';
import { useEffect, useState } from 'react';
import { cutBitmap, openBitmap } from './bitmaps';

const MAX_PIXELS = 80_000;

// Showing the whole photo behind each row's window would decode megapixels once per row. Instead
// it is decoded once, and the bitmap and its cut-outs go when the draft lets the photo go.
const opened = new WeakMap();

function cutOut(photo, box) {
  if (!opened.has(photo)) opened.set(photo, { bitmap: openBitmap(photo.uri), parts: new Map() });
  const { bitmap, parts } = opened.get(photo);
  if (!parts.has(box)) {
    const [left, top, width, height] = JSON.parse(box);
    const crop = { left, top, right: Math.min(1, left + width), bottom: Math.min(1, top + height) };
    const plan = planCut(photo, { crop, maxPixels: MAX_PIXELS });
    parts.set(
      box,
      bitmap.then((whole) => cutBitmap(whole, plan)),
    );
  }
  return parts.get(box);
}

/** A small picture of one `[x, y, w, h]` box of a photo, or null until it is ready. */
export function useCutout(photo, part) {
  // As text, since each change of a grid makes new boxes of the same cells.
  const box = part && JSON.stringify(part);
  const [made, setMade] = useState(null);
  useEffect(() => {
    if (!photo || !box) return;
    let isWanted = true;
    cutOut(photo, box).then(
      (uri) => isWanted && setMade({ box, uri }),
      // The row still has its words and the whole photo, so a failed cut-out is only left blank.
      () => {},
    );
    return () => {
      isWanted = false;
    };
  }, [photo, box]);
  return made && made.box === box ? made.uri : null;
}
