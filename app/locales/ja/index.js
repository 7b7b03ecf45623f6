import common from './common.json';
import family from './family.json';
import photo from './photo.json';
import reminders from './reminders.json';
import review from './review.json';
import share from './share.json';
import widgets from './widgets.json';

export default { translation: { ...common, family, photo, reminders, review, share, widgets } };
