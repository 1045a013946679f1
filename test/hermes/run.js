import { ENGINE, ENGINE_NOTE, prepare } from './engine.js';

console.log(ENGINE_NOTE);
const results = prepare('test/hermes/checks.js')();
for (const { name, failure } of results)
  console.log(failure ? `✗ ${name}\n${failure}` : `✓ ${name}`);

const passed = results.filter(({ failure }) => !failure).length;
console.log(`${passed} of ${results.length} checks passed on ${ENGINE}.`);
if (passed < results.length) process.exitCode = 1;
