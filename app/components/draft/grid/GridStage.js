import { boxOnPage, lessonBox, onePerCell } from '@weekly-timetable/core';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Svg, { Circle, Path, Polygon, Polyline, Text as SvgText } from 'react-native-svg';
import { useTheme } from '../../../context/theme';
import { useLayoutSize } from '../../ui/useLayoutSize';
import GridHeadings from './GridHeadings';
import { cornersOf, cornersOfBox, endsOf, stageOf, timeEndsOf } from './stageOf';
import { useGridGestures } from './useGridGestures';

// Photos are mostly of white paper, whatever the app's theme.
const INK = { line: '#1558D6', selected: '#E0009C', paper: '#FFFFFF', text: '#1F1A1A' };

/**
 * The photo under its grid, with each of `rows` tinted in its subject's colour. Once the photo is
 * gone, the text that was read stands in for it.
 */
export default function GridStage({ photo, frame, rows, ...tools }) {
  const { page, selection, lesson } = tools;
  const { table } = page;
  const { tab } = selection;
  const { t } = useTranslation();
  const { colors } = useTheme();
  const [size, onLayout] = useLayoutSize();
  const stage = stageOf(table, photo, frame, size);
  const { gesture, dragged, times } = useGridGestures(stage, tools);
  const shown = dragged ?? table;
  const pointsOf = (points) => points.map((point) => stage.toStage(point).join()).join(' ');

  // The address is megabytes long, so dragging must not make the image look at it again.
  const source = useMemo(() => photo && { uri: photo.uri }, [photo]);
  const lookOfPicture = [
    styles.picture,
    stage.picture,
    { transform: [{ rotate: `${stage.turns * 90}deg` }] },
  ];

  function textOf({ text, x0, y0, x1, y1 }, index) {
    const [[left, top], [right, bottom]] = [
      [x0, y0],
      [x1, y1],
    ].map(stage.toStage);
    const fontSize = Math.min(0.9 * (bottom - top), (1.6 * (right - left)) / text.length);
    return (
      <SvgText
        key={index}
        x={(left + right) / 2}
        y={(top + bottom) / 2 + fontSize / 3}
        fontSize={fontSize}
        fontFamily="sans-serif"
        textAnchor="middle"
        fill={INK.text}
      >
        {text}
      </SvgText>
    );
  }
  const lineOf = (axis, at, props) => (
    <Polyline
      key={`${axis} ${at}`}
      points={pointsOf(endsOf(shown, axis, at))}
      stroke={INK.line}
      strokeWidth={1}
      {...props}
    />
  );
  const boxOf = (key, box, look) => (
    <Polygon key={key} points={pointsOf(cornersOfBox(box))} {...look} />
  );
  const tintOf = (row) =>
    boxOf(row.id, lessonBox(page, row), { fill: row.color, fillOpacity: 0.4 });
  const corners = cornersOf(shown).map(({ columns, rows: row }) => [
    shown.columns[columns],
    shown.rows[row],
  ]);
  const chosenBox =
    lesson && lessonBox(page, times ? { ...lesson, ...times, typed: Object.keys(times) } : lesson);
  const handles = tab === 'lessons' ? (chosenBox ? timeEndsOf(table, chosenBox) : []) : corners;
  const marked = { stroke: INK.selected, strokeWidth: 3.5 };
  const dashed = { ...marked, strokeWidth: 2, strokeDasharray: '5 4' };

  return (
    <GestureDetector gesture={gesture}>
      <View
        collapsable={false}
        accessible
        role="img"
        aria-label={t('draft.grid.picture')}
        onLayout={onLayout}
        style={[styles.stage, { backgroundColor: colors.surface }]}
      >
        {photo ? (
          <Image source={source} resizeMethod="scale" style={lookOfPicture} />
        ) : (
          <View style={lookOfPicture} />
        )}
        <Svg width={size.width} height={size.height} style={styles.overlay}>
          {photo ? null : table.lines.map(textOf)}
          <Path
            d={`M0,0H${size.width}V${size.height}H0Z M${pointsOf(corners)}Z`}
            fillRule="evenodd"
            fill="#000000"
            fillOpacity={0.12}
          />
          {dragged ? null : onePerCell(rows).map(tintOf)}
          {['columns', 'rows'].flatMap((axis) =>
            shown[axis].map((at) => lineOf(axis, at, tab === 'lessons' && { strokeOpacity: 0.35 })),
          )}
          {selection.axis && !dragged
            ? lineOf(selection.axis, table[selection.axis][selection.index], marked)
            : null}
          {selection.point && !dragged
            ? ['columns', 'rows'].map((axis, side) => lineOf(axis, selection.point[side], dashed))
            : null}
          {chosenBox
            ? boxOf('chosen', chosenBox, { ...marked, strokeWidth: 2, fill: 'none' })
            : null}
          {selection.cell
            ? boxOf('empty', boxOnPage(table, selection.cell.box), { ...dashed, fill: 'none' })
            : null}
          {handles.map(stage.toStage).map(([x, y], index) => (
            <Circle
              key={index}
              testID={lesson ? 'lesson-end' : 'grid-corner'}
              cx={x}
              cy={y}
              r={lesson ? 5 : 8}
              fill={lesson ? INK.selected : INK.line}
              stroke={INK.paper}
              strokeWidth={2}
            />
          ))}
        </Svg>
        {dragged ? null : <GridHeadings page={page} stage={stage} color={INK.line} />}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  stage: { flex: 1, overflow: 'hidden' },
  picture: { position: 'absolute', pointerEvents: 'none', backgroundColor: INK.paper },
  overlay: { position: 'absolute', top: 0, left: 0, pointerEvents: 'none' },
});
