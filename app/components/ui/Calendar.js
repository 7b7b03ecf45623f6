import { lazy } from './lazy';

export default lazy('MonthCalendar');
