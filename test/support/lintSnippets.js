// Reads `[filePath, code]` pairs as JSON, and prints the rules that each one breaks. It runs as
// a process of its own, because ESLint cannot import its configuration inside Jest.
import { ESLint } from 'eslint';
import { json } from 'node:stream/consumers';

const eslint = new ESLint();
const broken = [];
for (const [filePath, code] of await json(process.stdin)) {
  const [{ messages }] = await eslint.lintText(code, { filePath });
  broken.push([...new Set(messages.map(({ ruleId }) => ruleId))]);
}
process.stdout.write(JSON.stringify(broken));
