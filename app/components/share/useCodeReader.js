import { useNavigation } from '@react-navigation/native';
import { CodedError, decodeShareLink, kindOfFile } from '@weekly-timetable/core';
import { getStringAsync } from 'expo-clipboard';
import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useChoose } from '../../context/choices';
import { pickAndReadCodes } from '../../util/camera';
import { pickFile, readCalendarFile, readExportFile } from '../../util/files';
import { describeError } from '../../util/i18n/describeError';

async function timetablesIn(file) {
  const kind = kindOfFile(file.bytes);
  if (kind === 'export') return readExportFile(file).timetables;
  if (kind === 'calendar') return [(await readCalendarFile(file)).timetable];
  throw new CodedError('sheetOfFriend');
}

/**
 * The ways to get someone's timetable. `onTimetable` may throw a coded error, and like any other
 * failure that becomes the `problem`, in words. A camera is heard once until `scanAgain`.
 */
export function useCodeReader(onTimetable) {
  const { t, i18n } = useTranslation();
  const navigation = useNavigation();
  const choose = useChoose();
  const [error, setError] = useState(null);
  const [isTyping, setTyping] = useState(false);
  const [isReadingPicture, setReadingPicture] = useState(false);
  const hasFound = useRef(false);
  const lastCode = useRef(null);
  // A browser's camera keeps the first handler that it is given.
  const latest = useRef(onTimetable);
  useEffect(() => void (latest.current = onTimetable));

  function take(timetable) {
    latest.current(timetable);
    hasFound.current = true;
    setTyping(false);
  }

  function read(text, codeForNoLink) {
    if (hasFound.current || !navigation.isFocused()) return;
    try {
      take(decodeShareLink(text));
    } catch (failure) {
      setError(failure.code === 'notShareLink' ? new CodedError(codeForNoLink) : failure);
    }
  }

  const readText = (text) => read(text, 'notShareLink');

  function readCode(text) {
    if (text !== lastCode.current) read(text, 'otherCode');
    lastCode.current = text;
  }

  async function readPicture() {
    setError(null);
    setReadingPicture(true);
    try {
      const codes = await pickAndReadCodes();
      if (codes?.length === 0) throw new CodedError('noCodeInPicture');
      // A screenshot may hold other codes too. The comma ends each one's link.
      if (codes) read(codes.join(','), 'otherCode');
    } catch (failure) {
      setError(failure);
    }
    setReadingPicture(false);
  }

  async function readClipboard() {
    setError(null);
    const text = await getStringAsync().catch(() => '');
    if (text) readText(text);
    else setTyping(true);
  }

  async function readFile() {
    setError(null);
    const file = await pickFile();
    if (!file) return;
    const options = (await timetablesIn(file))
      .filter(({ deleted, events }) => !deleted && events.length)
      .map((value) => ({ value, label: value.name }));
    if (!options.length) throw new CodedError('emptyFile');
    const timetable =
      options.length > 1
        ? await choose({ title: t('share.scan.which'), options })
        : options[0].value;
    if (timetable) take(timetable);
  }

  return {
    problem:
      error && describeError(error, i18n.exists(`share.errors.${error.code}`) ? 'share' : 'files'),
    isReadingPicture,
    isTyping,
    stopTyping: () => setTyping(false),
    scanAgain: () => (hasFound.current = false),
    readCode,
    readPicture,
    readClipboard,
    readText,
    readFile: () => readFile().catch(setError),
  };
}
