import { LANGUAGES, i18n } from '../util/i18n';
import { commitEdit } from './timetables';

/** Whether this is still the name that a first launch gives, in any language. */
export const isStarterName = (name) =>
  LANGUAGES.some((lng) => name === i18n.t('timetables.first', { lng }));

/** The first timetable's name follows the language, until it is renamed, shared or somebody else's. */
function start(store) {
  function followLanguage() {
    const [first] = store.getState().timetables;
    const name = i18n.t('timetables.first');
    if (!first || first.familyGroupId || first.sources || first.name === name) return;
    if (isStarterName(first.name))
      store.dispatch(commitEdit({ changes: { [first.id]: { fields: { name } } } }));
  }
  followLanguage();
  i18n.on('languageChanged', followLanguage);
  return () => i18n.off('languageChanged', followLanguage);
}

export default { start };
