import { WHOLE_PICTURE } from '@weekly-timetable/core';
import { useEffect, useRef, useState } from 'react';
import { shallowEqual, useDispatch } from 'react-redux';
import { addPhotoRows } from '../../store/draft';
import { pickPicture, readPhoto } from '../../store/photo';
import { newId } from '../../util/newId';
import { cutPicture } from '../../util/picture';

export const WHOLE_UPRIGHT = { crop: WHOLE_PICTURE, turns: 0 };

/** From no picture to rows in the draft. `busy` is null, 'camera', 'library' or 'reading'. */
export function usePhotoImport({ picture: firstPicture = null, join, onRead }) {
  const dispatch = useDispatch();
  const [picture, setPicture] = useState(firstPicture);
  const [framing, setFraming] = useState(WHOLE_UPRIGHT);
  const [busy, setBusy] = useState(null);
  const [failure, setFailure] = useState(null);
  const lastUpload = useRef(null);
  const request = useRef(null);

  const cancel = () => request.current?.abort();
  useEffect(() => cancel, []);

  async function attempt(task, action) {
    setFailure(null);
    setBusy(task);
    await action().catch((error) => setFailure(error.code === 'cancelled' ? null : error));
    setBusy(null);
  }

  const pick = (from) =>
    attempt(from, async () => {
      const picked = await dispatch(pickPicture(from, { join }));
      if (!picked) return;
      setPicture(picked);
      setFraming(WHOLE_UPRIGHT);
    });

  // A retry sends the very same bytes and key, so that a reply lost on its way is counted once.
  async function prepareUpload() {
    const madeFrom = { picture, turns: framing.turns, ...framing.crop };
    if (!shallowEqual(madeFrom, lastUpload.current?.madeFrom)) {
      lastUpload.current = { madeFrom, photo: await cutPicture(picture, framing), key: newId() };
    }
    return lastUpload.current;
  }

  const read = () =>
    attempt('reading', async () => {
      const { signal } = (request.current = new AbortController());
      const { photo, key } = await prepareUpload();
      const rows = await dispatch(readPhoto({ photo, key, signal }));
      dispatch(addPhotoRows({ rows, photo, join }));
      onRead();
    });

  return { picture, framing, busy, failure, setFraming, pick, read, cancel };
}
