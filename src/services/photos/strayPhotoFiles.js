// Checking years of records and listing their photos must not hold up the first screen.
export const SWEEP_AFTER_MS = 5000;

function straysAmong(names, { photos, setAside, settings }) {
  const replaced = settings.beforeRestore?.records.photos ?? [];
  const used = new Set([...photos.all(), ...replaced].map((photo) => photo.fileName));
  return names.filter(
    (name) => !used.has(name) && !setAside.all().some(({ text }) => text.includes(name)),
  );
}

// Removes those of the files that no stored record needs. What it cannot, the next start sweeps.
export const removeStrayPhotoFiles = ({ store, device, report }, names) =>
  store
    .exclusively(async () => {
      const strays = straysAmong(names, store.data());
      // Until a deletion is stored, a restart would bring its record back.
      if (strays.length === 0 || !(await store.flush())) return;
      for (const name of strays) await device.photoFiles.remove(name);
    })
    .catch(report);

// Clears what a crash or a failed write left behind.
export async function sweepPhotoFiles(app) {
  await app.store.checkAll();
  // A damaged photo record may have lost its file's name, so any file could be its own.
  const { setAside } = app.store.data();
  if (setAside.all().some(({ kind }) => kind === 'photos')) return;
  const names = await app.device.photoFiles.list();
  // Another tab may hold a photo whose record it has not managed to store.
  if (await app.device.storage.isOpenElsewhere()) return;
  await removeStrayPhotoFiles(app, names);
}

export function sweepAfterStart(app) {
  const timer = setTimeout(() => sweepPhotoFiles(app).catch(app.report), SWEEP_AFTER_MS);
  return () => clearTimeout(timer);
}
