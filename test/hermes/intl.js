// The command-line program may be built without Intl, which the plural polyfill adds itself to.
globalThis.Intl ??= {
  NumberFormat: class {
    format = String;
    resolvedOptions = () => ({});
  },
};
