import { lazyModule } from './lazyModule';

const calendar = lazyModule(() => import('../../deferred'));

export const loadCalendar = calendar.load;

export default calendar.component('MonthCalendar');
