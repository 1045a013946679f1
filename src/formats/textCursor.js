export const sticky = (source) => new RegExp(source, 'y');

// Reads a text from left to right with sticky patterns.
export function createCursor(text) {
  const cursor = {
    position: 0,
    // Gives the pattern's groups and moves past them, or gives null.
    take(pattern) {
      pattern.lastIndex = cursor.position;
      const match = pattern.exec(text);
      if (match) cursor.position = pattern.lastIndex;
      return match?.slice(1) ?? null;
    },
    textSince: (start) => text.slice(start, cursor.position),
    // Goes back to where it was when `read` finds nothing.
    attempt(read) {
      const start = cursor.position;
      const found = read();
      if (!found) cursor.position = start;
      return found;
    },
  };
  return cursor;
}
