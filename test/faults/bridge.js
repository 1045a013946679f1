const NEVER = () => new Promise(() => {});

// The way from one run of the app to the parts of the phone. A call to a slow part waits twice,
// before it takes effect and before it is answered, so the app can be killed at either point.
// After that, nothing it has asked for happens and nothing answers it.
export function createBridge({ isSlow, fails }) {
  const waiting = [];
  let isAlive = true;

  const firstOf = (part) => waiting.findIndex((call) => call.part === part);

  async function turnOf(part) {
    if (isSlow(part) || firstOf(part) >= 0) {
      await new Promise((proceed) => waiting.push({ part, proceed }));
    }
    if (!isAlive) await NEVER();
  }

  async function call(part, work, { canFail = true } = {}) {
    await turnOf(part);
    try {
      if (canFail && fails(part)) throw new Error(`The ${part} call failed`);
      return await work();
    } finally {
      await turnOf(part);
    }
  }

  return {
    call,
    waitingParts: () => [...new Set(waiting.map(({ part }) => part))],

    // A copy of `target` whose named methods go over the bridge.
    connect: (part, target, methods) => ({
      ...target,
      ...Object.fromEntries(
        methods.map((name) => [name, (...given) => call(part, () => target[name](...given))]),
      ),
    }),

    letThrough(part) {
      if (firstOf(part) >= 0) waiting.splice(firstOf(part), 1)[0].proceed();
    },

    cut() {
      isAlive = false;
    },
  };
}
