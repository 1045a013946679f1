import { useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useDeletePhoto } from './useDeletePhoto.js';
import { useGoBack } from '../../hooks/useGoBack.js';
import { usePhotosOn } from './usePhotosOn.js';
import { useT } from '../../hooks/useT.js';
import { formatDate } from '../../i18n/formatDate.js';
import { EmptyState } from '../common/display/EmptyState.js';
import { Pager } from '../common/screens/Pager.js';
import { Screen } from '../common/screens/Screen.js';
import { PhotoImage } from './PhotoImage.js';
import { ViewerFooter } from './ViewerFooter.js';

// Pages through the photos of one day, starting at `opened`.
export function PhotoViewer({ opened }) {
  const t = useT();
  const goBack = useGoBack();
  const { width } = useWindowDimensions();
  const photos = usePhotosOn(opened.date);
  const [shownId, setShownId] = useState(opened.id);
  const photo = photos.find(({ id }) => id === shownId) ?? photos[0];
  const index = photos.indexOf(photo);
  const title = formatDate(opened.date, 'shortWithYear', t);

  const turn = (step) => setShownId(photos[index + step]?.id);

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

  const renderPage = (step) => {
    const page = photos[index + step];
    return (
      <View accessible role="img" aria-label={page.caption || t('items.photo')} style={styles.page}>
        <PhotoImage photo={page} whole />
      </View>
    );
  };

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
      <Pager
        index={index}
        width={width}
        hasPrevious={index > 0}
        hasNext={index < photos.length - 1}
        renderPage={renderPage}
        onTurn={turn}
      />
      <ViewerFooter photo={photo} number={index + 1} total={photos.length} onTurn={turn} />
    </Screen>
  );
}

const styles = StyleSheet.create({ page: { flex: 1 } });
