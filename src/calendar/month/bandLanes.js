import { sortedBy } from '../../utils/collections.js';

// Each stretch of neighbouring cells that show the same thing, as `{ marker, from, to }`.
function stretchesIn(week) {
  const stretches = [];
  week.forEach(({ markers }, column) => {
    for (const marker of markers.filter(({ band }) => band)) {
      const begun = stretches.find(
        (each) => each.to === column - 1 && each.marker.band.key === marker.band.key,
      );
      if (begun) begun.to = column;
      else stretches.push({ marker, from: column, to: column });
    }
  });
  return stretches;
}

// Gives each stretch in a week of cells the first `lane` that is free, the longest first.
// One that `fits` refuses is left out.
export function bandsInLanes(week, fits) {
  const bands = [];
  for (const stretch of sortedBy(stretchesIn(week), ({ from, to }) => from - to)) {
    const crossed = bands.filter(({ from, to }) => from <= stretch.to && to >= stretch.from);
    let lane = 0;
    while (crossed.some((band) => band.lane === lane)) lane += 1;
    if (fits({ ...stretch, lane })) bands.push({ ...stretch, lane });
  }
  return bands;
}
