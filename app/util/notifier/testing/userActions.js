import { addDays, mondayOf, toDateText, weekdayOn } from '@weekly-timetable/core';
import { lesson, timetableOf } from '@weekly-timetable/core/reminders/testing/builders';

/** The things that a user does in the simulated year. Each changes `world`, the app's stored data. */
export function userActions(world, { below, oneOf }) {
  let count = 0;
  const sometimes = (times, fields) => (below(times) === 0 ? fields : {});
  const dateWithin = (days) => addDays(toDateText(new Date()), below(days));
  const rangeWithin = (days, length) => {
    const from = dateWithin(days);
    return { from, until: addDays(from, below(length)) };
  };
  const anyTimes = () => {
    const startMin = 5 * below(288);
    return { startMin, endMin: startMin + oneOf([45, 45, 45, 480, 1440]) };
  };
  const anyRotation = () => ({
    weeks: oneOf([2, 2, 3, 12]),
    start: oneOf([mondayOf, String])(dateWithin(30)),
    skipsHolidays: oneOf([true, false]),
  });

  function anyLesson(id = `e${++count}`) {
    const reminder = oneOf(['default', 'default', 'default', 'off', 0, below(1441)]);
    const date = dateWithin(20);
    return {
      ...lesson(id, 1 + below(7), `${below(24)}:${5 * below(12)}`, reminder),
      ...sometimes(8, anyTimes()),
      ...sometimes(4, { weeks: oneOf([[1], [2], [1, 2], [3]]) }),
      ...sometimes(10, rangeWithin(20, 60)),
      ...sometimes(10, { allYear: true }),
      ...sometimes(12, { date, day: weekdayOn(date) }),
    };
  }

  const set = (changes) => Object.assign(world.settings, changes);
  const active = () => world.timetables.find(({ id }) => id === world.settings.activeTimetableId);
  const anyIndex = () => below(active().events.length);
  const anyEvent = () => active().events[anyIndex()];
  const setOnActive = (fields) => Object.assign(active(), fields);

  function importOne() {
    const events = Array.from({ length: oneOf([15, 35, 60, 120]) }, () => anyLesson());
    const fields = {
      id: `t${++count}`,
      familyGroupId: oneOf([null, null, null, 'family']),
      ...sometimes(3, { rotation: anyRotation() }),
      ...sometimes(3, { from: dateWithin(10), until: addDays(dateWithin(90), 10) }),
    };
    world.timetables = [...world.timetables.slice(-2), timetableOf(events, fields)];
    set({ activeTimetableId: fields.id });
  }
  function skip() {
    const { id, day } = anyEvent();
    const date = addDays(mondayOf(dateWithin(14)), day - 1);
    set({ skips: [...world.settings.skips.slice(-5), { eventId: id, date }] });
  }
  function changeOnce() {
    const event = anyEvent();
    const exception = {
      ...oneOf([
        { location: 'Hall' },
        { title: 'Exam' },
        { teacher: 'Cover' },
        { note: 'Pen' },
        anyTimes(),
      ]),
      ...sometimes(3, { date: dateWithin(14) }),
      ...sometimes(2, { status: oneOf(['cancelled', 'removed']) }),
    };
    event.exceptions = { ...event.exceptions, [mondayOf(dateWithin(14))]: exception };
  }
  const edit = (index = anyIndex()) =>
    (active().events[index] = anyLesson(active().events[index].id));

  importOne();
  return [
    () => {},
    edit,
    skip,
    changeOnce,
    changeOnce,
    changeOnce,
    importOne,
    () => active().events.push(anyLesson()),
    () => active().events.splice(anyIndex(), 1),
    () => setOnActive({ holidays: { ...active().holidays, [`h${++count}`]: rangeWithin(30, 16) } }),
    () => setOnActive({ rotation: oneOf([anyRotation(), undefined]) }),
    () => setOnActive({ until: oneOf([addDays(dateWithin(60), 10), undefined]) }),
    () => set({ activeTimetableId: oneOf(world.timetables).id }),
    () => set({ timetableSwitches: { [oneOf(world.timetables).id]: oneOf([true, true, false]) } }),
    () => set({ defaultReminderMin: oneOf([0, 5, 10, 15, 30, 60]) }),
    () =>
      set({
        pausedFrom: oneOf([dateWithin(10), null]),
        pausedUntil: oneOf([dateWithin(21), null]),
      }),
    () => set({ quietDuringEvents: oneOf([true, false]), summaryMin: oneOf([1200, null]) }),
  ];
}
