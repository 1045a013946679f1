// Steps are `{ from, … }` in order. The first has a null `from`, and each lasts until the next.

export const stepAt = (steps, point) =>
  steps.findLast(({ from }) => from === null || from <= point);

export const stepsBefore = (steps, point) =>
  steps.filter(({ from }) => from === null || from < point);

export const stepsAfter = (steps, point) =>
  steps.filter(({ from }) => from !== null && from > point);

// Steps that begin later stay as they are.
export const withStep = (steps, step) => [
  ...stepsBefore(steps, step.from),
  step,
  ...stepsAfter(steps, step.from),
];
