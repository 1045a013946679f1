const allowsReports = (store) => store.data().settings.reportErrors;

// Starts the reporter the first time that the settings allow it.
export function followErrorReporting({ store, device: { errorReporter } }) {
  let started = false;
  function startIfAllowed() {
    if (started || !errorReporter.hasAddress || !allowsReports(store)) return;
    started = true;
    errorReporter.start(() => allowsReports(store));
  }
  startIfAllowed();
  return store.subscribe(startIfAllowed);
}

export function reportError({ store, device }, error) {
  if (allowsReports(store)) device.errorReporter.report(error);
}
