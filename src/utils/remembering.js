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

// Keeps a result for as long as its object lives. Records never change in place, so it stays true.
export function oncePerObject(compute) {
  const results = new WeakMap();
  return (object) => {
    if (!results.has(object)) results.set(object, compute(object));
    return results.get(object);
  };
}
