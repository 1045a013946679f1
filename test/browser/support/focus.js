const MOST_STOPS = 40;

const isFocused = (target) => target.evaluate((each) => each === document.activeElement);

// Reaches a control by Tab alone, and presses keys on it.
export async function tabTo(target, ...keys) {
  const { keyboard } = target.page();
  for (let stops = 0; !(await isFocused(target)); stops += 1) {
    if (stops === MOST_STOPS) throw new Error(`Tab never reaches ${target}`);
    await keyboard.press('Tab');
  }
  for (const key of keys) await keyboard.press(key);
}

// Runs in the page. Gives null once the focus has left the screen or sheet.
function describeRing() {
  const control = document.activeElement;
  if (!control.closest('main, [role=dialog]') || control.dataset.visited) return null;
  control.dataset.visited = true;
  control.scrollIntoView({ block: 'center', inline: 'center' });

  const { outlineStyle, outlineWidth, outlineOffset } = getComputedStyle(control);
  const reach = parseFloat(outlineWidth) + parseFloat(outlineOffset);
  const box = control.getBoundingClientRect();
  let isClipped = false;
  for (let parent = control.parentElement; parent; parent = parent.parentElement) {
    if (getComputedStyle(parent).overflow === 'visible') continue;
    const { top, left, bottom, right } = parent.getBoundingClientRect();
    const room = Math.min(box.top - top, box.left - left, bottom - box.bottom, right - box.right);
    isClipped ||= Math.round(room) < reach;
  }
  const hasRing = outlineStyle !== 'none' && parseFloat(outlineWidth) > 0;
  // A text field may show its focus by the caret alone.
  const isShown = hasRing ? !isClipped : control.matches('input, textarea');
  return { name: control.ariaLabel ?? control.textContent, isShown };
}

// Tabs through a screen or sheet, and says for each stop whether its focus can be seen.
export async function focusStops(container) {
  const page = container.page();
  const stops = [];
  // The ring shows only once the keyboard is in use.
  await page.keyboard.press('Tab');
  await container.getByRole('button').first().focus();
  while (stops.length < MOST_STOPS) {
    const stop = await page.evaluate(describeRing);
    if (!stop) break;
    stops.push(stop);
    await page.keyboard.press('Tab');
  }
  return stops;
}
