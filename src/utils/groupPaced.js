// As `groupInto`, for so many items that the work has to pause.
export async function groupPaced(items, keyOf, progress) {
  const groups = new Map();
  await progress.each(items, (item) => {
    const key = keyOf(item);
    if (groups.has(key)) groups.get(key).push(item);
    else groups.set(key, [item]);
  });
  return groups;
}
