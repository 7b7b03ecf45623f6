import { WHOLE_PICTURE, readingOf, withSomeGrid } from '@weekly-timetable/core';
import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { shallowEqual, useDispatch, useSelector } from 'react-redux';
import { useChoose } from '../../context/choices';
import { addPhotoRows, draftClosed, resumeDraft, selectPhotoDraft } from '../../store/draft';
import { pickPicture, readPhoto } from '../../store/photo';
import { useAskBeforeUnload } from '../../util/leaving/useAskBeforeUnload';
import { newId } from '../../util/newId';
import { cutPicture } from '../../util/picture';

export const WHOLE_UPRIGHT = { crop: WHOLE_PICTURE, turns: 0 };

/** From no picture to rows in the draft. `busy` is null, 'camera', 'library' or 'reading'. */
export function usePhotoImport({ picture: firstPicture = null, join, onRead, onGrid }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const choose = useChoose();
  const waiting = useSelector(selectPhotoDraft);
  // What to do with a waiting draft: 'join' or 'replace'. A retry does not ask again.
  const answer = useRef(join ? 'join' : null);
  const [picture, setPicture] = useState(firstPicture);
  const [framing, setFraming] = useState(WHOLE_UPRIGHT);
  const [busy, setBusy] = useState(null);
  const [failure, setFailure] = useState(null);
  const [ahead, setAhead] = useState(0);
  const lastUpload = useRef(null);
  const request = useRef(null);

  const cancel = () => request.current?.abort();
  useEffect(() => cancel, []);
  useAskBeforeUnload(busy === 'reading');

  async function attempt(task, action) {
    setFailure(null);
    setAhead(0);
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

  const askAboutWaiting = () =>
    choose({
      title: t('photo.waiting.title'),
      message: t('photo.waiting.message', { count: waiting.rows.length }),
      options: ['open', 'join', 'replace'].map((value) => ({
        value,
        label: t(`photo.waiting.${value}`),
        danger: value === 'replace',
      })),
    });

  /** The waiting draft goes only now, when there is something to take its place. */
  function openReading(reading, photo) {
    if (answer.current === 'replace' && waiting) dispatch(draftClosed(waiting.id));
    return dispatch(addPhotoRows({ ...reading, photo, join: answer.current === 'join' }));
  }

  async function read() {
    if (waiting && !answer.current) {
      const chosen = await askAboutWaiting();
      if (chosen === 'open') {
        dispatch(resumeDraft(waiting));
        onRead();
      }
      if (!chosen || chosen === 'open') return;
      answer.current = chosen;
    }
    await attempt('reading', async () => {
      const { signal } = (request.current = new AbortController());
      const { photo, key } = await prepareUpload();
      openReading(await dispatch(readPhoto({ photo, key, signal, onWait: setAhead })), photo);
      onRead();
    });
  }

  /** Where no timetable was found, the text that was read can still be put in a grid by hand. */
  function drawGrid() {
    onGrid(openReading(readingOf(withSomeGrid(failure.table)), lastUpload.current.photo));
  }

  return { picture, framing, busy, ahead, failure, setFraming, pick, read, cancel, drawGrid };
}
