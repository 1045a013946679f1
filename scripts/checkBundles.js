import { strayModulesIn } from './bundleContents.js';

const [folder] = process.argv.slice(2);
if (!folder) throw new Error('Name the exported folder, such as dist/phones.');

const strays = strayModulesIn(folder);
if (strays.length > 0) throw new Error(`${folder} holds development code:\n${strays.join('\n')}`);
console.log(`${folder} holds no development code.`);
