import { range } from '../../src/utils/collections.js';
import { aRule, aTitledEvent } from '../support/records.js';
import { expect, test } from './support/fixtures.js';

const MARKUP = '<i>&lt;';

// Runs in every frame, and keeps what the browser was asked to print.
function keepPrinted() {
  window.print = () => (top.printed = `<!doctype html>${document.documentElement.outerHTML}`);
}

test('the month on show, a crowded one and a year of garbage days print a month to a page', async ({
  context,
  page,
  user,
}) => {
  const paper = await context.newPage();
  async function print() {
    await page.evaluate(() => (window.printed = null));
    await user.button('Print').click();
    await paper.setContent(await (await page.waitForFunction(() => window.printed)).jsonValue());
  }
  async function sheetSizes() {
    const pdf = (await paper.pdf({ preferCSSPageSize: true })).toString('latin1');
    return [...pdf.matchAll(/MediaBox \[0 0 (\S+) (\S+)\]/g)].map(([, ...size]) =>
      size.map(Math.round),
    );
  }
  const A4 = [595, 842];
  const onPaper = (text) => paper.getByText(text, { exact: true });

  await page.addInitScript(keepPrinted);
  await user.openWith({
    rules: [aRule()],
    events: [
      aTitledEvent({ title: MARKUP, date: '2027-02-10' }),
      ...range(1, 200).map((at) => aTitledEvent({ title: `Interview ${at}`, date: '2027-03-10' })),
    ],
  });
  await user.button('Next month').click();
  await user.button('Menu').click();
  await expect(user.button('Print')).toContainText('February, A4');
  await user.button('Print').click();

  await expect(page.getByRole('img', { name: 'Preview of February 2027' })).toContainText(MARKUP);
  await print();
  await expect(onPaper(MARKUP)).toBeVisible();
  expect(await paper.evaluate(() => [...document.fonts].map(({ status }) => status))).toEqual([
    'loaded',
    'loaded',
  ]);

  await user.button('Next month').click();
  await expect(page.getByRole('alert')).toContainText(/\d+ items in March do not fit/);
  await print();
  expect(await sheetSizes()).toEqual([A4]);

  await user.radio('Year').click();
  await user.checkbox('Garbage').click();
  await expect(page.getByRole('alert')).toBeHidden();
  await user.button('Next page').click();
  await expect(page.getByRole('img', { name: 'Preview of April 2027' })).toBeVisible();
  await print();
  expect(await sheetSizes()).toEqual(Array(12).fill(A4));
  await expect(onPaper('Burnable').first()).toBeVisible();
  await expect(paper.getByText('Interview')).toHaveCount(0);

  await user.checkbox('Everything').click();
  await expect(user.checkbox('Garbage')).not.toBeChecked();
  await user.goTo('/print?month=2027-13', 'Not found');
});
