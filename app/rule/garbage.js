export { GarbageWeek as default } from '../../src/components/rule/GarbageWeek.js';
