import { useState } from 'react';
import { useDispatch } from 'react-redux';
import { describeError } from '../../util/i18n/describeError';

/** `run(thunk, onDone)` makes one call to the server. `error` is its failure, in words. */
export function useServerCall() {
  const dispatch = useDispatch();
  const [{ isBusy, error }, setState] = useState({});

  async function run(thunk, onDone) {
    if (isBusy) return;
    setState({ isBusy: true });
    try {
      const result = await dispatch(thunk);
      setState({});
      onDone(result);
    } catch (failure) {
      setState({ error: describeError(failure, 'family') });
    }
  }

  return { run, isBusy, error };
}
