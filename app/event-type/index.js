export { EventTypeList as default } from '../../src/components/event/EventTypeList.js';
