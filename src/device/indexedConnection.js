// A browser may close a connection at any time: when the page has slept, or its data was cleared.
// Gives a function that runs a task on the database, over a new connection if the old one fails it.
export function keepConnected(open) {
  let connection = null;

  async function attempt(task) {
    const opening = (connection ??= open());
    let database;
    try {
      database = await opening;
      return await task(database);
    } catch (error) {
      if (connection === opening) connection = null;
      database?.close();
      throw error;
    }
  }

  return (task) =>
    attempt(task).catch((error) => {
      if (error.name !== 'InvalidStateError') throw error;
      return attempt(task);
    });
}
