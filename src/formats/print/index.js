// Load this with import(), so that it stays out of the start.
export { pagesHtml } from './html.js';
export { layPage } from './page.js';
export { choicesIn, readMonth } from './readMonth.js';
