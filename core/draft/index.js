export { isBreakTitle } from './breaks.js';
