// Runs a script on the Hermes at HERMES_PATH, bundled as it would be for a phone.
import { execFileSync } from 'node:child_process';
import { parse } from 'node:path';

const HERMES_PATH = process.env.HERMES_PATH;
const FOLDER = 'dist/hermes';

export const ENGINE = HERMES_PATH ? 'Hermes' : 'node --jitless';

export const ENGINE_NOTE = HERMES_PATH
  ? `The engine is the Hermes at ${HERMES_PATH}.`
  : 'HERMES_PATH is not set, so the engine is node --jitless and not Hermes.';

const outputOf = (program, ...options) =>
  execFileSync(program, options.flat(), {
    encoding: 'utf8',
    stdio: 'pipe',
    env: { ...process.env, TZ: 'Asia/Tokyo' },
  });

function commandFor(entry) {
  const stem = `${FOLDER}/${parse(entry).name}`;
  const [bundle, bytecode] = [`${stem}.cjs`, `${stem}.hbc`];
  outputOf(
    'npm',
    ['run', '-s', 'expo', '--', 'export:embed', '--platform', 'android', '--dev', 'false'],
    ['--minify', 'false', '--entry-file', entry, '--bundle-output', bundle],
  );
  if (!HERMES_PATH) return [process.execPath, '--jitless', '--expose-gc', bundle];
  outputOf(HERMES_PATH, '-O', '-w', '-emit-binary', '-out', bytecode, bundle);
  return [HERMES_PATH, '-b', bytecode];
}

// Gives a function that runs the entry in a new process, and returns what it passed to `answer`.
export function prepare(entry) {
  const command = commandFor(entry);
  return () => {
    const { result, error } = JSON.parse(
      outputOf(...command)
        .trim()
        .split('\n')
        .at(-1),
    );
    if (error) throw new Error(`${entry} failed on ${ENGINE}: ${error}`);
    return result;
  };
}
