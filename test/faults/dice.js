// Every choice within a step follows from the step's seed, so a failing run can be replayed.
export function createDice(seed) {
  let state = seed;
  function fraction() {
    state = (Math.imul(state, 1_664_525) + 1_013_904_223) >>> 0;
    return state / 2 ** 32;
  }
  const between = (min, max) => min + Math.floor(fraction() * (max - min + 1));
  return {
    between,
    chance: (probability) => fraction() < probability,
    // Undefined when there is nothing to pick from.
    pick: (values) => values[between(0, values.length - 1)],
  };
}
