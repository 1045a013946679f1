import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';

// Dependencies that run only on the feed's host, while building or while debugging.
// What they depend on in turn is left out with them.
const NOT_SHIPPED = [
  /^(hono|@hono\/.*)$/,
  /^(@babel\/(?!runtime$).*|babel-.*|@types\/.*|@sentry\/(cli|types|babel-.*))$/,
  /^@expo\/(cli|config.*|env|fingerprint|image-utils|local-build-.*|metro|metro-config|plist)$/,
  /^(@expo\/(devtools|schema-utils|.*-macros-plugin)|expo-modules-autolinking|expo-server)$/,
  /^@react-native\/(codegen|community-cli-plugin|gradle-plugin)$/,
  /^(commander|convert-source-map|hermes-compiler|metro-source-map|tinyglobby|ws|yargs)$/,
  /^(cross-fetch|react-devtools-core|sf-symbols-typescript|type-fest|xml2js|@jest\/schemas)$/,
];

const manifestIn = (folder) => JSON.parse(readFileSync(path.join(folder, 'package.json'), 'utf8'));

function folderOf(name, from) {
  const folder = path.join(from, 'node_modules', name);
  if (existsSync(folder)) return folder;
  if (from === '.') throw new Error(`${name} is not installed. Run npm ci.`);
  return folderOf(name, path.dirname(from));
}

// A map from the folder to the package.json of each package that the app is built from.
export function shippedPackages() {
  const found = new Map();
  function visit(from, { dependencies = {} }) {
    for (const name of Object.keys(dependencies)) {
      if (NOT_SHIPPED.some((pattern) => pattern.test(name))) continue;
      const folder = folderOf(name, from);
      if (found.has(folder)) continue;
      found.set(folder, manifestIn(folder));
      visit(folder, found.get(folder));
    }
  }
  visit('.', manifestIn('.'));
  return found;
}
