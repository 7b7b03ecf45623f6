import { holdsCopyOf } from '@weekly-timetable/core';
import { useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { comparedChanged, selectCompared, selectFriendFor, selectFriends } from '../../store/share';
import { selectTimetableNames } from '../../store/timetableNames';
import { selectActiveTimetable, selectTimetables } from '../../store/timetables';

// Mid tones, which show on the light and the dark ground. The lines are also in the chips' order.
const COLORS = [
  '#2F7BE0',
  '#D9730D',
  '#C2479B',
  '#00979B',
  '#8A63E8',
  '#9A7B1F',
  '#E04848',
  '#6F7F8F',
];

/**
 * Everyone who can be compared, as `{ id, name, color, timetable, isCompared }`. The choice is
 * remembered, except with a `visitor`, a timetable just received, which starts beside the user's own.
 */
export function usePeople(visitor, keptId) {
  const dispatch = useDispatch();
  const timetables = useSelector(selectTimetables).filter(({ events }) => events.length);
  const names = useSelector(selectTimetableNames);
  const active = useSelector(selectActiveTimetable);
  const friends = useSelector(selectFriends);
  const remembered = useSelector(selectCompared);
  const known = useSelector((state) => visitor && selectFriendFor(state, visitor));
  const [forThisVisit, setForThisVisit] = useState({});

  const visitorId = keptId ?? known?.id ?? 'visitor';
  const others =
    visitor && visitorId === 'visitor'
      ? [{ id: visitorId, name: visitor.name, timetable: visitor }, ...friends]
      : friends;
  const theirs = visitor ? [visitor] : friends.map(({ timetable }) => timetable);
  // A saved copy of their week would only compare them with themselves.
  const own = timetables.filter(
    (timetable) => !theirs.some((each) => holdsCopyOf(timetable, each)),
  );
  const mine = own.includes(active) ? active : own[0];
  const startsCompared = (id) =>
    id === mine?.id || (visitor ? id === visitorId : friends.some((friend) => friend.id === id));
  const chosen = visitor ? forThisVisit : remembered;

  const everyone = [
    ...timetables.map((timetable) => ({ id: timetable.id, name: names[timetable.id], timetable })),
    ...others,
  ];
  const compared = everyone.filter(({ id }) => chosen[id] ?? startsCompared(id));
  const people = everyone.map((person) => ({
    ...person,
    isCompared: compared.includes(person),
    color: COLORS[compared.indexOf(person) % COLORS.length],
  }));
  const toggle = (change) =>
    visitor ? setForThisVisit({ ...forThisVisit, ...change }) : dispatch(comparedChanged(change));
  return { people, toggle, isVisitorKept: visitorId !== 'visitor', hasOwn: timetables.length > 0 };
}
