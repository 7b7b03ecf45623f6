export * from './agenda.js';
export * from './day.js';
export { WIDGET_NUMBER_MARK, datesToName, fitWidget, isOutdated, widgetsAt } from './moment.js';
export * from './timeline.js';
