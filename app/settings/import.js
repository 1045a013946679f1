export { ImportFlow as default } from '../../src/components/import/ImportFlow.js';
