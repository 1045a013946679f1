export { datesListedIn, hasDateList, withDateList } from './dateLists.js';
