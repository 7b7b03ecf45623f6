import { StackActions, useNavigation } from '@react-navigation/native';
import { CodedError } from '@weekly-timetable/core';
import { getStringAsync } from 'expo-clipboard';
import { useRef, useState } from 'react';
import { useDispatch } from 'react-redux';
import { openSharedTimetable } from '../../store/share/openSharedTimetable';
import { pickAndReadCodes } from '../../util/camera';
import { describeError } from '../../util/i18n/describeError';

/** The three ways in. The first timetable found opens; anything else is a `problem`, in words. */
export function useCodeReader() {
  const navigation = useNavigation();
  const dispatch = useDispatch();
  const [error, setError] = useState(null);
  const [isTyping, setTyping] = useState(false);
  const [isReadingPicture, setReadingPicture] = useState(false);
  const hasOpened = useRef(false);
  const lastCode = useRef(null);

  function read(text, codeForNoLink) {
    if (hasOpened.current || !navigation.isFocused()) return;
    try {
      dispatch(openSharedTimetable(text));
      hasOpened.current = true;
      navigation.dispatch(StackActions.replace('ImportPreview'));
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

  return {
    problem: error && describeError(error, 'share'),
    isReadingPicture,
    isTyping,
    stopTyping: () => setTyping(false),
    readCode,
    readPicture,
    readClipboard,
    readText,
  };
}
