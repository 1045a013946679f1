// Long enough to get work done, and short enough for a tap to feel answered.
const WORK_MS = 40;
const WORK_BEFORE_LONG_STEP_MS = 10;
const ITEMS_AT_A_TIME = 50;

// File calls on a phone answer without leaving the JavaScript thread, so long work must pause
// by itself for the screen to paint and take taps. `advance` does that, and throws once aborted.
export function createProgress({ signal, onProgress } = {}) {
  let done = 0;
  let total = 0;
  let resumedAt = Date.now();

  async function pauseAfter(workMs) {
    if (Math.abs(Date.now() - resumedAt) >= workMs) {
      onProgress?.(total === 0 ? 0 : done / total);
      await new Promise((resolve) => setTimeout(resolve));
      resumedAt = Date.now();
    }
    if (signal?.aborted) throw new Error('The work was cancelled');
  }

  const progress = {
    // Sets what the amounts given to `advance` will add up to, in any unit.
    expect(amount) {
      done = 0;
      total = amount;
    },

    advance(amount) {
      done += amount;
      return pauseAfter(WORK_MS);
    },

    // Pauses early, ahead of work that cannot be split.
    beforeLongStep: () => pauseAfter(WORK_BEFORE_LONG_STEP_MS),

    // Visits many small items, which together are `amount` of the work.
    async each(items, visit, amount = 0) {
      for (let start = 0; start < items.length; start += ITEMS_AT_A_TIME) {
        const end = Math.min(start + ITEMS_AT_A_TIME, items.length);
        for (let index = start; index < end; index += 1) visit(items[index], index);
        await progress.advance((amount * (end - start)) / items.length);
      }
    },
  };
  return progress;
}

// These two are `map` and `groupInto`, for so many items that the work has to pause.
export async function mapPaced(items, convert, progress, amount) {
  const results = [];
  await progress.each(items, (item) => results.push(convert(item)), amount);
  return results;
}

export async function groupPaced(items, keyOf, progress) {
  const groups = new Map();
  await progress.each(items, (item) => {
    const key = keyOf(item);
    if (groups.has(key)) groups.get(key).push(item);
    else groups.set(key, [item]);
  });
  return groups;
}
