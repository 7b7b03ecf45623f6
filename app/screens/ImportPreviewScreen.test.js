import { act, fireEvent, screen } from '@testing-library/react-native';
import { File, Paths } from 'expo-file-system';
import { ImageManipulator } from 'expo-image-manipulator';
import { Dimensions } from 'react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { ruledPage } from '../../core/testing/pages';
import { addPhotoRows } from '../store/draft';
import { selectActiveTimetable } from '../store/timetables';
import { press, renderApp } from '../testing/renderApp';

jest.mock('expo-image-manipulator', () => ({
  SaveFormat: { JPEG: 'jpeg' },
  ImageManipulator: { manipulate: jest.fn() },
}));

const photo = { uri: 'data:image/jpeg;base64,AAAA', width: 1000, height: 800 };
const ROWS = [
  { title: 'Maths', day: 1, start: '09:00', end: '10:00', box: [0, 0, 0.2, 0.1] },
  { title: 'Art', day: 2, end: '10:00', error: 'unreadableTime', box: [0.2, 0, 0.2, 0.1] },
];

let files;

/** Saving leaves a file in the cache, as on a phone; its "picture" names the part that was cut. */
function manipulate() {
  let cut;
  async function saveAsync() {
    const file = new File(Paths.cache, `cut-${files.length}.jpeg`);
    file.create({ overwrite: true });
    files.push(file);
    return { uri: file.uri, base64: Object.values(cut).join('-') };
  }
  const context = {
    crop: (source) => ((cut = source), context),
    resize: () => context,
    renderAsync: async () => ({ saveAsync }),
  };
  return context;
}

async function preview(window, rows = ROWS, table) {
  files = [];
  ImageManipulator.manipulate.mockImplementation(manipulate);
  Dimensions.set({ window: { width: 390, height: 844, scale: 3, fontScale: 1, ...window } });
  const { store, navigate } = await renderApp();
  await act(async () => store.dispatch(addPhotoRows({ rows, photo, table })));
  await navigate('ImportPreview');
  await screen.findAllByTestId('cutout', { includeHiddenElements: true });
  return store;
}

test('each row shows its own part of the photo, and no file is left behind', async () => {
  await preview();
  const cutouts = screen.getAllByTestId('cutout', { includeHiddenElements: true });
  expect(cutouts.map(({ props }) => props.source.uri.split(',')[1])).toEqual([
    '200-0-200-80',
    '0-0-200-80',
  ]);
  expect(files.map(({ exists }) => exists)).toEqual([false, false]);
});

test('at 200% text the rows get the screen, and an error is fixed and saved', async () => {
  const store = await preview({ fontScale: 2 });
  expect(screen.getByRole('tab', { name: 'List only' })).toBeSelected();
  expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
  await press(/^Edit Art, Tuesday.*The time could not be read/);
  fireEvent.changeText(screen.getByLabelText('Start'), '9시 반');
  await press('Done');
  await press('Save');
  expect(selectActiveTimetable(store.getState()).events.map(({ startMin }) => startMin)).toEqual([
    540, 570,
  ]);
});

test('a tablet shows the photo and the week beside the rows', async () => {
  await preview({ width: 1024 });
  expect(screen.queryByRole('tab')).toBeNull();
  expect(screen.getByRole('img', { name: /^Your photo/ })).toBeOnTheScreen();
  await press(/^Maths, Monday/);
  expect(screen.getByTestId('marked-box')).toBeOnTheScreen();
});

test('Save shows a doubted title under the cut-out of its words, to be typed over', async () => {
  const doubted = { ...ROWS[0], title: 'Wattis', doubts: ['title'], textBox: [0, 0, 0.1, 0.05] };
  const store = await preview({}, [doubted]);
  await press('Save');
  fireEvent.changeText(await screen.findByLabelText('Title: Wattis'), 'Maths');
  const cutout = screen.getAllByTestId('cutout', { includeHiddenElements: true }).at(-1);
  expect(cutout.props.source.uri).toMatch(/,0-0-100-40$/);
  await press('All correct, save');
  expect(selectActiveTimetable(store.getState()).events).toMatchObject([{ title: 'Maths' }]);
});

test('correcting a row’s title does not accept its night-time hours', async () => {
  const store = await preview({}, [{ ...ROWS[0], title: '', start: '01:30', end: '02:20' }]);
  await press('Next problem');
  fireEvent.changeText(await screen.findByLabelText('Title'), 'Maths');
  await press('Done');
  await press('Move to the afternoon');
  await press('Save');
  expect(selectActiveTimetable(store.getState()).events).toMatchObject([{ startMin: 810 }]);
});

test('an unchecked row keeps the doubts that its editor did not show', async () => {
  await preview({}, [{ ...ROWS[0], title: 'Lunch', doubts: ['day'] }]);
  await press(/^Edit Lunch/);
  await press('Done');
  fireEvent.press(screen.getByRole('checkbox', { name: 'All of Lunch' }));
  expect(screen.getByText('The day is a guess')).toBeOnTheScreen();
});

test('a length typed in hours is refused, and not taken for minutes', async () => {
  await preview({}, [{ ...ROWS[0], start: null, end: null, period: [5, 5] }]);
  await press('Set bell times');
  const accepts = (text) => {
    fireEvent.changeText(screen.getByLabelText('Lunch (min)'), text);
    return !screen.queryByText('From 0 to 240');
  };
  expect(['1h', '1 hour', '1시간', '１時間', '1時間半'].filter(accepts)).toEqual([]);
  expect([' 60 ', '60 Mins', '60분', '６０分'].every(accepts)).toBe(true);
});

test('on a sideways photo the grid stands upright, and its edge is dragged over a missing day', async () => {
  const page = ruledPage([
    ['', 'Mon', 'Tue'],
    ['9:00-9:50', 'Maths', 'Art'],
    ['10:00-10:50', 'Music', 'Drama'],
  ]);
  const toPhoto = [0, -1 / page.height, 1, 1 / page.width, 0, 0, 0, 0, 1];
  const table = {
    ...page,
    toPhoto,
    layout: 'daysAcross',
    columns: [250, 500],
    rows: [150, 300, 450],
  };
  await preview({}, ROWS, table);
  await press('Fix the grid');
  // The upright picture is then 400 points wide from x = 42, and 500 high from y = 22.
  const layout = { width: 454, height: 534 };
  const stage = screen.getByRole('img', { name: /^Your photo under/ });
  await act(async () => fireEvent(stage, 'layout', { nativeEvent: { layout } }));
  await act(async () => {
    const at = (x) => ({ x, y: 300, translationX: x - 308, translationY: 0 });
    fireGestureHandler(getByGestureTestId('grid-drag'), [at(308), at(320), at(400), at(440)]);
  });
  expect(screen.getByText('4 lessons on 2 days')).toBeOnTheScreen();
  await press('Lines', 'tab');
  await press('Remove');
  expect(screen.getByText('2 lessons on 1 day')).toBeOnTheScreen();
});
