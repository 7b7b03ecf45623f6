import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, useWindowDimensions } from 'react-native';
import { useSelector } from 'react-redux';
import { useTheme } from '../../../context/theme';
import { selectDraftPhotos } from '../../../store/draft';
import { useLayoutSize } from '../../ui/useLayoutSize';
import Tabs from '../Tabs';
import PhotoPane from './PhotoPane';
import WeekPane from './WeekPane';

// Below this many lines' worth of screen, a pane would leave no room for the rows.
const ROOMY_HEIGHT = 560;
// More blocks than this cannot be told apart on a phone, and take most of the time to draw.
const MOST_BLOCKS = 500;

/** The week and the photo: both at once beside the rows on a tablet, one above them on a phone. */
export default function Panes({
  draft,
  shownIndex,
  isWide,
  preview,
  onAdd,
  onAddUnused,
  ...linked
}) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { height, fontScale } = useWindowDimensions();
  const photos = Object.values(useSelector(selectDraftPhotos)).filter(
    (photo) => photo.draftId === draft.id,
  );
  const [size, onLayout] = useLayoutSize();
  const [chosen, setChosen] = useState(null);
  const { entries } = linked;
  const { staying, unused, dates } = preview;
  const calendar = dates
    ? { ...dates.calendar, periods: dates.periods }
    : draft.timetables[shownIndex];
  // Decided once, so that adding the last unused text does not turn the photo away.
  const [opensOnPhoto] = useState(unused.length > 0 || preview.warnings.length > 0);

  const paneHeight = Math.round(isWide ? size.height / (photos.length ? 2 : 1) : height * 0.33);
  const week = (
    <WeekPane
      {...linked}
      calendar={calendar}
      staying={staying}
      onAdd={onAdd}
      width={size.width}
      height={paneHeight}
    />
  );
  const photo = photos.length ? (
    <PhotoPane photos={photos} unused={unused} onAddUnused={onAddUnused} {...linked} />
  ) : null;
  if (isWide) {
    return (
      <View onLayout={onLayout} style={[styles.beside, { borderColor: colors.border }]}>
        {photo}
        {week}
      </View>
    );
  }

  const panes = { week, ...(photo && { photo }), list: null };
  const hasWeek = entries.some(({ placed }) => placed);
  const usual = photo && (opensOnPhoto || !hasWeek) ? 'photo' : 'week';
  const weekly = [...entries.map(({ row }) => row), ...staying].filter(({ date }) => !date);
  const isCrowded = height / fontScale < ROOMY_HEIGHT || weekly.length > MOST_BLOCKS;
  const shown = chosen ?? (isCrowded ? 'list' : usual);
  return (
    <View onLayout={onLayout} style={[styles.above, { borderColor: colors.border }]}>
      <Tabs
        names={Object.keys(panes)}
        labelOf={(name) => t(`draft.pane.${name}`)}
        value={shown}
        onChange={setChosen}
      />
      {panes[shown] ? <View style={{ height: paneHeight }}>{panes[shown]}</View> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  beside: { flex: 1.2, borderRightWidth: StyleSheet.hairlineWidth },
  above: { borderBottomWidth: StyleSheet.hairlineWidth },
});
