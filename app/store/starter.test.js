import { openTestStore } from '../testing/openTestStore';
import { settingsChanged } from './settings';
import { commitEdit } from './timetables';

test('the starter’s name follows the language until it is renamed', async () => {
  const { dispatch, getState } = await openTestStore();
  const nameIn = (language) => {
    dispatch(settingsChanged({ language }));
    return getState().timetables[0].name;
  };
  expect(['ko', 'ja', 'en'].map(nameIn)).toEqual(['내 시간표', 'マイ時間割', 'My timetable']);
  dispatch(commitEdit({ changes: { [getState().timetables[0].id]: { fields: { name: 'Jun' } } } }));
  expect(nameIn('ko')).toBe('Jun');
});
