import { act, screen } from '@testing-library/react-native';
import { readExport } from '@weekly-timetable/core';
import { Dimensions } from 'react-native';
import edges from '../../fixtures/exports/edges.json';
import school from '../../fixtures/exports/school-ko-60.json';
import university from '../../fixtures/exports/university-ja-15.json';
import { groupLoaded, inviteHeld, signedIn } from '../store/account/slice';
import { addPhotoRows, openDraft } from '../store/draft';
import { selectActiveTimetable } from '../store/timetables';
import { phoneFaults } from '../testing/phoneFaults';
import { press, renderApp } from '../testing/renderApp';
import { i18n } from '../util/i18n';
import { tokenStore } from '../util/token';
import { RootStack } from './routes';

// `navigate` and `press` fail on anything that a phone could not draw, and so does any warning.

jest.mock('expo-camera', () => ({
  CameraView: 'CameraView',
  useCameraPermissions: () => [{ granted: true }, jest.fn(), jest.fn()],
}));
// Cut-outs have tests of their own.
jest.mock('expo-image-manipulator', () => ({}));

const [SCHOOL, UNIVERSITY, EDGES] = [school, university, edges].map(
  (file) => readExport(JSON.stringify(file)).timetables[0],
);
const PHOTO = { uri: 'data:image/jpeg;base64,AAAA', width: 1000, height: 800 };
const ROWS = [
  { title: '수학', day: 1, start: '09:00', end: '09:45', box: [0, 0, 0.2, 0.1] },
  { title: '美術', day: 2, end: '10:00', error: 'unreadableTime', box: [0.2, 0, 0.2, 0.1] },
  { title: 'Art', day: 3, period: [2, 2], doubts: ['title'], box: [0.4, 0, 0.2, 0.1] },
];
const ME = { uid: 'me', username: 'mum' };
const INVITE = { name: '김씨 가족', inviteCode: 'a'.repeat(22) };
const GROUP = {
  ...INVITE,
  id: 'kims',
  ownerUid: 'me',
  members: [ME, { uid: 'u', username: 'gran' }],
};

const { Home, ...STACKED } = RootStack.config.screens;
const IN_DRAWER = Object.keys(Home.screen.config.screens);

const LOOKS = [
  ['a small phone at 200% text', EDGES, { theme: 'light', language: 'ja' }, [360, 640, 2]],
  ['a tablet', SCHOOL, { theme: 'dark', language: 'ko' }, [820, 1180, 1]],
];

describe.each(LOOKS)('on %s', (_, timetable, settings, [width, height, fontScale]) => {
  async function open() {
    Dimensions.set({ window: { width, height, fontScale, scale: 2 } });
    const app = await renderApp({ timetables: [timetable, UNIVERSITY], settings });
    const { id, events } = selectActiveTimetable(app.store.getState());
    const [{ id: eventId, seriesId }] = events;
    const params = { timetableId: id, eventId, seriesId, timetable: UNIVERSITY, picture: PHOTO };
    async function visit(route) {
      await app.navigate(
        'Home',
        { screen: IN_DRAWER.includes(route) ? route : 'Week' },
        { pop: true },
      );
      if (STACKED[route]) await app.navigate(route, params);
    }
    return { visit, dispatch: (action) => act(async () => app.store.dispatch(action)) };
  }

  test('every route can be drawn', async () => {
    const { visit, dispatch } = await open();
    await dispatch(openDraft({ source: 'file', timetables: [UNIVERSITY, EDGES] }));
    for (const route of [...IN_DRAWER, ...Object.keys(STACKED)]) await visit(route);
  });

  test('so can a photo’s draft and its sheets, a group and an invite', async () => {
    const { visit, dispatch } = await open();
    await dispatch(addPhotoRows({ rows: ROWS, photo: PHOTO }));
    await visit('ImportPreview');
    for (const opener of [/美術/, i18n.t('draft.tools.addRow'), i18n.t('draft.tools.bells')]) {
      await press(opener);
      await press(i18n.t('actions.close'));
    }

    await tokenStore.write('secret');
    await dispatch(signedIn(ME));
    await dispatch(groupLoaded(GROUP));
    await visit('Family');
    expect(screen.getByText('gran')).toBeOnTheScreen();
    await visit('Settings');
    await dispatch(inviteHeld(INVITE));
    await visit('Invite');
  });
});

test('the check finds what a browser forgives', () => {
  const style = [
    { whiteSpace: 'nowrap', width: '10px' },
    [{ position: 'fixed', color: 'var(--a)' }],
  ];
  expect(phoneFaults({ type: 'View', props: { style, role: 'slider' }, children: ['0'] })).toEqual([
    '<View> has the style whiteSpace: nowrap',
    '<View> has the style width: 10px',
    '<View> has the style position: fixed',
    '<View> has the style color: var(--a)',
    '<View> has the role slider',
    '"0" is in a <View>, not a <Text>',
  ]);
});
