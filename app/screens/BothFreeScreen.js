import { SHORTEST_FREE_MIN, compareWeeks, shownDays } from '@weekly-timetable/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import DayList from '../components/share/DayList';
import { useDaysToDraw } from '../components/share/useDaysToDraw';
import ChipChoice from '../components/ui/ChipChoice';
import Notice from '../components/ui/Notice';
import Screen from '../components/ui/Screen';
import Text from '../components/ui/Text';
import WeekGrid from '../components/week/WeekGrid';
import { useTheme } from '../context/theme';
import { selectSettings } from '../store/settings';
import { selectTimetables } from '../store/timetables';
import { formatTimes } from '../util/time/format';

const FREE_COLOR = '#1B7A3D';

/** Compares a received timetable with one of the user's own. It changes nothing. */
export default function BothFreeScreen({ route }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const theirs = route.params.timetable;
  const timetables = useSelector(selectTimetables);
  const { activeTimetableId, firstDay } = useSelector(selectSettings);
  const [chosenId, setChosenId] = useState(activeTimetableId);
  const mine = timetables.find(({ id }) => id === chosenId) ?? { ...theirs, events: [] };
  const { hours, free, busy, shared } = compareWeeks(mine, theirs);
  const drawnDays = useDaysToDraw([...mine.events, ...theirs.events]);
  const days = shownDays(firstDay);

  const asBlocks = (spans, kind, color) =>
    spans.map((span, index) => ({
      ...span,
      id: `${kind}-${index}`,
      title: t(`share.together.${kind}`),
      color,
    }));
  const blocks = [
    ...asBlocks(free, 'free', FREE_COLOR),
    ...asBlocks(busy, 'busy', colors.border),
    ...shared,
  ];
  const isWholeDay = ({ startMin, endMin }) =>
    endMin - startMin === (hours.endHour - hours.startHour) * 60;

  return (
    <Screen title={t('share.together.title')}>
      {timetables.length > 1 ? (
        <ChipChoice
          label={t('share.together.compareWith')}
          options={timetables.map(({ id, name }) => ({ value: id, label: name }))}
          value={chosenId}
          onChange={setChosenId}
        />
      ) : null}
      {mine.events.length ? (
        <Text size="small" color="muted">
          {t('share.together.between', { mine: mine.name, theirs: theirs.name })}
        </Text>
      ) : (
        <Notice message={t('share.together.mineEmpty')} />
      )}
      <WeekGrid events={blocks} days={drawnDays} hours={hours} hourHeight={36} />
      <DayList
        title={t('share.together.freeTitle')}
        days={days}
        entries={free}
        describe={(span) => (isWholeDay(span) ? t('share.together.allDay') : formatTimes(span))}
        whenEmpty={t('share.together.noFreeTime', { minutes: SHORTEST_FREE_MIN })}
      />
      <DayList
        title={t('share.together.sharedTitle')}
        days={days}
        entries={shared}
        describe={(lesson) => `${formatTimes(lesson)}  ${lesson.title}`}
        whenEmpty={t('share.together.noShared')}
      />
    </Screen>
  );
}
