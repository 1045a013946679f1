export { NotFound as default } from '../src/components/common/screens/NotFound.js';
