import { useEffect, useState } from 'react';
import { useApp } from '../../hooks/useApp.js';

// The address of a photo's file: undefined while it is looked up, and null when it is missing.
export function usePhotoUri(fileName) {
  const { device, report } = useApp();
  const [found, setFound] = useState(null);

  useEffect(() => {
    let wanted = true;
    const borrowing = device.photoFiles.borrow(fileName).catch(report);
    borrowing.then((file) => wanted && setFound({ fileName, uri: file?.uri ?? null }));
    return () => {
      wanted = false;
      borrowing.then((file) => file?.release());
    };
  }, [fileName, device, report]);

  return found?.fileName === fileName ? found.uri : undefined;
}
