// Whatever a user does, its service gives an object with any of these fields. None of them means
// that there was nothing to do.
//
//   errors     A problem for each field at fault, or under `general`. Nothing has changed
//   cancelled  True when the user backed out. Nothing has changed
//   warning    A problem that did not stop it
//   undo       Takes it back
//
// What it made goes under its own name, such as `rule`.

import { graphemeSegments } from 'unicode-segmenter/grapheme';

// A translation key with its values. The screen puts it into words.
export const problem = (key, values) => ({ key, values });

export const failure = (key, values) => ({ errors: { general: problem(key, values) } });

// Counts what a person sees as characters, and stops early on a huge paste.
function isLongerThan(text, max) {
  const characters = graphemeSegments(text);
  for (let count = 0; count <= max; count += 1) if (characters.next().done) return false;
  return true;
}

export function textProblem(text, { required = false, max }) {
  if (required && text === '') return problem('common.errors.required');
  return isLongerThan(text, max) ? problem('common.errors.tooLong', { max }) : null;
}

// Keeps the fields that have a problem, or gives null when none has.
export function errorsOf(problemsByField) {
  const found = Object.entries(problemsByField).filter(([, each]) => each);
  return found.length > 0 ? Object.fromEntries(found) : null;
}
