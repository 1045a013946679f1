const writeLine = globalThis.print ?? console.log;

// Hands what the task resolves to back to the process that started this one.
export async function answer(task) {
  try {
    writeLine(JSON.stringify({ result: await task() }));
  } catch (error) {
    writeLine(JSON.stringify({ error: error.stack }));
  }
  // Timers that are still waiting would keep the process alive.
  globalThis.setImmediate = () => {};
}
