import en from './en';
import ja from './ja';
import ko from './ko';

export default { en, ko, ja };
