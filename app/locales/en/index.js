import common from './common.json';
import editor from './editor.json';
import family from './family.json';
import files from './files.json';
import paywall from './paywall.json';
import photo from './photo.json';
import reminders from './reminders.json';
import draft from './draft.json';
import settings from './settings.json';
import share from './share.json';
import timetables from './timetables.json';
import today from './today.json';
import week from './week.json';
import widgets from './widgets.json';

export default {
  translation: {
    ...common,
    editor,
    family,
    files,
    paywall,
    photo,
    reminders,
    draft,
    settings,
    share,
    timetables,
    today,
    week,
    widgets,
  },
};
