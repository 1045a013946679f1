import { useEffect, useState } from 'react';
import { useApp, useAppState, useData } from '../../hooks/useApp.js';
import { NOT_SAVED } from '../../services/photos/photoSaving.js';

// `add(service)` runs `takePhoto` or `choosePhoto` for the date, and `running` is that service
// meanwhile. `problem` is what went wrong the last time, for as long as it holds.
export function useAddPhoto(date, onAdded) {
  const app = useApp();
  const [running, setRunning] = useState(null);
  const [lastResult, setResult] = useState(null);
  const recovered = useAppState((state) => state.recoveredPhoto);
  const { photo, warning, errors } = lastResult ?? (recovered?.date === date ? recovered : {});
  const isPhotoKept = useData(({ photos }) => photos.get(photo?.id) !== undefined);
  const isCameraOff = errors?.general.key === 'photo.problems.cameraDenied';

  useEffect(() => {
    if (!isCameraOff) return undefined;
    const { lifecycle, camera } = app.device;
    return lifecycle.onForeground(async () => {
      if (await camera.isAllowed().catch(app.report)) setResult({});
    });
  }, [app, isCameraOff]);

  async function add(service) {
    if (running) return;
    if (recovered) app.store.setState({ recoveredPhoto: null });
    setResult({});
    setRunning(() => service);
    const result = (await service(app, date).catch(app.report)) ?? NOT_SAVED;
    setRunning(null);
    setResult(result);
    if (result.photo && !result.warning) onAdded?.(result.photo);
  }

  return { add, running, problem: isPhotoKept ? warning : errors?.general };
}
