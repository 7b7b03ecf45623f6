import { act, fireEvent, screen } from '@testing-library/react-native';
import { commitEdit } from '../store/timetables';
import { press } from './renderApp';

export const maths = (day, startMin = 480) => ({
  title: 'Maths',
  location: 'M12',
  color: '#2F66D0',
  seriesId: 'maths',
  day,
  startMin,
  endMin: startMin + 60,
});
export const week = (...events) => ({ timetables: [{ name: 'Term', events }] });
export const eventsIn = (store) => store.getState().timetables[0].events;
export const type = (label, text) => fireEvent.changeText(screen.getByLabelText(label), text);

export async function pickTime(label, minute) {
  await press(label);
  act(() =>
    screen
      .UNSAFE_getByType('DatePicker')
      .props.onConfirm(new Date(Date.UTC(2024, 0, 1, 0, minute))),
  );
}

/** A change to the first timetable that does not come from the open editor. */
export const changeElsewhere = (store, change) =>
  act(async () => {
    store.dispatch(commitEdit({ changes: { [store.getState().timetables[0].id]: change } }));
  });
