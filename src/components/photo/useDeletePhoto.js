import { useApp } from '../../hooks/useApp.js';
import { useAnnounce, useConfirm } from '../../hooks/useFeedback.js';
import { useT } from '../../hooks/useT.js';
import { deletePhoto } from '../../services/photos/photos.js';

function whatStays({ source, cameraRollId }, t) {
  if (source === 'backup') return t('photo.delete.fromBackup');
  if (source === 'library') return t('photo.delete.originalStays');
  return cameraRollId ? t('photo.delete.copyStays') : t('photo.delete.onlyCopy');
}

// Gives a function that asks, then deletes a photo. `onConfirmed` runs just before it goes.
export function useDeletePhoto(onConfirmed) {
  const t = useT();
  const app = useApp();
  const confirm = useConfirm();
  const announce = useAnnounce();

  return async (photo) => {
    const confirmed = await confirm({
      title: t('photo.delete.title'),
      message: whatStays(photo, t),
      action: t('photo.delete.action'),
    });
    if (!confirmed) return;
    onConfirmed?.();
    announce(t('photo.delete.done'));
    await deletePhoto(app, photo.id);
  };
}
