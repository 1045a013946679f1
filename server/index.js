import { serve } from '@hono/node-server';
import { readFile } from 'node:fs/promises';
import { argv, env, exit } from 'node:process';
import { createFeed } from './feed.js';
import { readOfficialHolidays } from './officialHolidays.js';

const DEFAULT_PORT = 8787;
const { PORT, HOST, HOLIDAYS_CSV } = env;

function fail(message) {
  console.error(message);
  exit(1);
}

const port = PORT ? Number(PORT) : DEFAULT_PORT;
if (!Number.isInteger(port) || port < 0 || port > 65_535) {
  fail(`PORT must be a number from 0 to 65535, not "${PORT}".`);
}

const csvPath = argv[2] ?? HOLIDAYS_CSV;
const official = csvPath
  ? await readFile(csvPath)
      .then(readOfficialHolidays)
      .catch((error) => fail(`Cannot serve ${csvPath}. ${error.message}`))
  : new Map();

const server = serve({ fetch: createFeed(official).fetch, port, hostname: HOST }, (address) => {
  console.log(`Holiday feed on http://${HOST || 'localhost'}:${address.port}`);
  const years = [...official.keys()];
  if (csvPath) console.log(`${csvPath} covers ${years[0]} to ${years.at(-1)}`);
});
server.on('error', (error) => fail(`Cannot start the feed. ${error.message}`));
for (const signal of ['SIGINT', 'SIGTERM']) process.once(signal, () => server.close());
