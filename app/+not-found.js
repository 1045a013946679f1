export { NotFound as default } from '../src/components/common/NotFound.js';
