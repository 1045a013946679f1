// An undo is a function with `isPossible()`. It takes a whole action back, or does nothing.
export function undoWhile(condition, takeBack) {
  const isPossible = () => Boolean(condition()) && (takeBack.isPossible?.() ?? true);
  return Object.assign(() => (isPossible() ? takeBack() : undefined), { isPossible });
}
