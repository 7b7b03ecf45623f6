import { lazyModule } from './lazyModule';

const calendar = lazyModule(() => import('./MonthCalendar'));

export const loadCalendar = calendar.load;

export default calendar.component('default');
