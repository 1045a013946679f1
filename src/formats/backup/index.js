// One entry for `import()`, so that fflate stays in a single chunk that loads on first use.
export { openBackup } from './openBackup.js';
export { writeBackup } from './writeBackup.js';
