import common from './common.json';
import photo from './photo.json';
import reminders from './reminders.json';
import review from './review.json';
import share from './share.json';
import widgets from './widgets.json';

export default { translation: { ...common, photo, reminders, review, share, widgets } };
