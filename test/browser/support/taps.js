// Runs in the page. Filling in a field counts as one tap, however many keys it takes.
function startCounting() {
  const tally = { clicks: 0, fields: new Set() };
  addEventListener('pointerdown', () => (tally.clicks += 1), { capture: true });
  addEventListener('input', ({ target }) => tally.fields.add(target), { capture: true });
  return tally;
}

// How many taps the page receives during `act`.
export async function countTaps(page, act) {
  const tally = await page.evaluateHandle(startCounting);
  await act();
  return tally.evaluate(({ clicks, fields }) => clicks + fields.size);
}
