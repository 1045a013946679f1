import { useGoBack } from '../../hooks/useGoBack.js';
import { useT } from '../../hooks/useT.js';
import { formatDate } from '../../i18n/formatDate.js';
import { EmptyState } from '../common/display/EmptyState.js';
import { Screen } from '../common/screens/Screen.js';
import { Magnifier } from './Magnifier.js';
import { PhotoStage } from './PhotoStage.js';
import { useDeletePhoto } from './useDeletePhoto.js';
import { usePhotosOn } from './usePhotosOn.js';
import { ViewerFooter } from './ViewerFooter.js';

// Pages through the photos of one day. `onShow(id)` asks for another to be `shown`.
export function PhotoViewer({ shown, onShow }) {
  const t = useT();
  const goBack = useGoBack();
  const photos = usePhotosOn(shown.date);
  const photo = photos.find(({ id }) => id === shown.id) ?? photos[0];
  const index = photos.indexOf(photo);
  const title = formatDate(shown.date, 'shortWithYear', t);

  const turn = (step) => onShow(photos[index + step].id);

  const confirmDelete = useDeletePhoto(() =>
    photos.length === 1 ? goBack() : turn(photos[index + 1] ? 1 : -1),
  );

  if (!photo) {
    return (
      <Screen title={title}>
        <EmptyState icon="image-outline" title={t('photo.delete.done')} />
      </Screen>
    );
  }

  return (
    <Screen
      title={title}
      scrolls={false}
      headerAction={{
        icon: 'trash-outline',
        label: t('common.delete'),
        onPress: () => confirmDelete(photo),
      }}
    >
      <Magnifier photo={photo}>
        <PhotoStage photos={photos} index={index} onShow={onShow} />
      </Magnifier>
      <ViewerFooter photo={photo} number={index + 1} total={photos.length} onTurn={turn} />
    </Screen>
  );
}
