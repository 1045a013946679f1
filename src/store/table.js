// An immutable set of records. It is split into small maps, so a change copies a few
// of them and not ten years of records.

const shardOf = (key) => key.slice(-2);

// Copies each inner map the first time that it is opened.
function draftOf(maps) {
  const draft = new Map(maps);
  return {
    maps: draft,
    open(name) {
      const inner = draft.get(name);
      if (inner !== maps.get(name)) return inner;
      const copy = new Map(inner);
      draft.set(name, copy);
      return copy;
    },
  };
}

export function createTable(groupOf, shards = new Map(), groups = new Map(), size = 0) {
  let all;
  return {
    size,
    get: (key) => shards.get(shardOf(String(key)))?.get(String(key)),
    // In no particular order, like `group`.
    all: () => (all ??= [...shards.values()].flatMap((shard) => [...shard.values()])),
    group: (name) => [...(groups.get(name)?.values() ?? [])],

    changedBy(changes) {
      const nextShards = draftOf(shards);
      const nextGroups = draftOf(groups);
      let nextSize = size;
      for (const { key, record } of changes) {
        const shard = nextShards.open(shardOf(key));
        const previous = shard.get(key);
        if (previous) {
          shard.delete(key);
          if (groupOf) nextGroups.open(groupOf(previous)).delete(key);
          nextSize -= 1;
        }
        if (record) {
          shard.set(key, record);
          if (groupOf) nextGroups.open(groupOf(record)).set(key, record);
          nextSize += 1;
        }
      }
      return createTable(groupOf, nextShards.maps, nextGroups.maps, nextSize);
    },
  };
}
