import common from './common.json';
import photo from './photo.json';
import reminders from './reminders.json';
import review from './review.json';
import share from './share.json';

export default { translation: { ...common, photo, reminders, review, share } };
