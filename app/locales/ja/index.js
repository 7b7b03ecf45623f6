import common from './common.json';
import editor from './editor.json';
import family from './family.json';
import paywall from './paywall.json';
import photo from './photo.json';
import reminders from './reminders.json';
import review from './review.json';
import settings from './settings.json';
import share from './share.json';
import timetables from './timetables.json';
import week from './week.json';
import widgets from './widgets.json';

export default {
  translation: {
    ...common,
    editor,
    family,
    paywall,
    photo,
    reminders,
    review,
    settings,
    share,
    timetables,
    week,
    widgets,
  },
};
