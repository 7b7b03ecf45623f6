import { useState } from 'react';
import { useDispatch } from 'react-redux';
import { describeError } from '../../util/i18n/describeError';

/** `run(thunk, onDone)` makes one call to the server. `error` is its failure, in words, with its `code`. */
export function useServerCall() {
  const dispatch = useDispatch();
  const [{ isBusy, error, code }, setState] = useState({});

  async function run(thunk, onDone) {
    if (isBusy) return;
    setState({ isBusy: true });
    try {
      const result = await dispatch(thunk);
      setState({});
      onDone?.(result);
    } catch (failure) {
      setState({ error: describeError(failure, 'family'), code: failure.code });
    }
  }

  return { run, isBusy, error, code };
}
