import initSqlJs from 'sql.js';

// A real SQLite behind the methods of expo-sqlite that the adapter calls.
export async function openSqlJsDatabase(fileBytes) {
  const { Database } = await initSqlJs();
  const database = new Database(fileBytes);
  // iOS cuts bound text at the first NUL.
  const bound = (values) => values.map((value) => value.split('\0')[0]);

  return {
    fileBytes: () => database.export(),
    closeAsync: async () => database.close(),
    execAsync: async (sql) => void database.exec(sql),
    runAsync: async (sql, ...values) => void database.run(sql, bound(values)),

    async getAllAsync(sql) {
      const [{ columns, values } = { values: [] }] = database.exec(sql);
      return values.map((row) => Object.fromEntries(columns.map((name, at) => [name, row[at]])));
    },

    async withTransactionAsync(task) {
      try {
        await this.execAsync('BEGIN');
        await task();
        await this.execAsync('COMMIT');
      } catch (error) {
        await this.execAsync('ROLLBACK');
        throw error;
      }
    },
  };
}
