// Keeps a pure function's results by `keyOf` its arguments, and starts afresh when it has too many.
export function remembering(compute, limit, keyOf) {
  const results = new Map();
  return (...values) => {
    const key = keyOf(...values);
    let result = results.get(key);
    if (result === undefined) {
      result = compute(...values);
      if (results.size >= limit) results.clear();
      results.set(key, result);
    }
    return result;
  };
}
