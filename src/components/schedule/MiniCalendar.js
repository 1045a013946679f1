export { MiniCalendar } from '../common/controls/MiniCalendar.js';
