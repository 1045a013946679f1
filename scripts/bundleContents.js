import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

const PRODUCT = /^(index\.js$|(app|assets|src)[/?])/;
// What the bundler makes up, which has no file.
const GENERATED = /^(\0|__prelude__$|require-)/;
const PACKAGE_FOLDER = /^.*node_modules\/(@[^/]+\/)?[^/]+/;

const readJson = (file) => JSON.parse(readFileSync(file, 'utf8'));

// The modules of every bundle in a folder that was exported with --source-maps.
function modulesIn(folder) {
  const modules = readdirSync(folder, { recursive: true })
    .filter((file) => /^_expo.*\.(js|hbc)$/.test(file))
    .flatMap((bundle) => readJson(path.join(folder, `${bundle}.map`)).sources)
    .map((source) => source.replaceAll('\\', '/').replace(/^\//, ''));
  if (!modules.includes('src/Root.js')) throw new Error(`${folder} holds no bundle of the app.`);
  return [...new Set(modules)];
}

// Those that are neither the product's own nor from a package that it depends on.
export function strayModulesIn(folder) {
  const { packages } = readJson('package-lock.json');
  return modulesIn(folder).filter((module) => {
    const installed = packages[module.match(PACKAGE_FOLDER)?.[0]];
    return installed ? installed.dev : !PRODUCT.test(module) && !GENERATED.test(module);
  });
}
