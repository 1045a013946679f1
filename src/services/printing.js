import { runJob } from './jobs.js';
import { translatorOf } from './settings.js';

export const loadPageLayout = () => import('../formats/print/index.js');

// The page reads well enough in the system's own face.
async function fontsFor(app) {
  try {
    return await app.device.printer.readFonts();
  } catch (error) {
    app.report(error);
    return [];
  }
}

// Opens the system's print dialog on pages from layPage. Only an iPhone tells of a cancel.
export const printPages = (app, pages) =>
  runJob(app, {}, 'print.failed', async () => {
    const [{ pagesHtml }, fonts] = await Promise.all([loadPageLayout(), fontsFor(app)]);
    const html = pagesHtml(pages, fonts, translatorOf(app.store.getState()));
    const [{ width, height }] = pages;
    return (await app.device.printer.print({ html, width, height })) ? {} : { cancelled: true };
  });
