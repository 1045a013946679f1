import { memo, useEffect, useRef } from 'react';
import { Gallery } from 'react-native-zoom-toolkit';
import { GAP } from '../../theme/tokens.js';
import { FittedPhoto } from './FittedPhoto.js';

// On a phone this shows all the pixels of a kept photo. A double tap goes straight to it.
const MAX_SCALE = 4;

// The library zooms out whenever it is drawn again, which a saved caption must not cause.
const isSameView = (before, after) => before.index === after.index && before.room === after.room;

// Swipes between the photos and zooms the one on show. Give it a new `key` when their files change.
export const ZoomGallery = memo(function ZoomGallery({ photos, index, room, onShow }) {
  const gallery = useRef(null);
  const onScreen = useRef(index);

  useEffect(() => {
    if (index !== onScreen.current) gallery.current.setIndex(index);
  }, [index]);

  function noteIndex(shown) {
    onScreen.current = shown;
    onShow(photos[shown].id);
  }

  return (
    <Gallery
      ref={gallery}
      data={photos}
      initialIndex={index}
      keyExtractor={({ id }) => id}
      renderItem={(photo) => <FittedPhoto photo={photo} room={room} />}
      maxScale={MAX_SCALE}
      gap={GAP.large}
      tapOnEdgeToItem={false}
      onIndexChange={noteIndex}
    />
  );
}, isSameView);
