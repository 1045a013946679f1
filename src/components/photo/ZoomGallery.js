import { memo, useEffect, useRef, useState } from 'react';
import { View } from 'react-native';
import { fitContainer, Gallery } from 'react-native-zoom-toolkit';
import { GAP } from '../../theme/tokens.js';
import { PhotoImage } from './PhotoImage.js';

// On a phone this shows all the pixels of a kept photo. A double tap goes straight to it.
const MAX_SCALE = 4;

// As large as its picture and no larger, so that panning stops at the picture's edge.
function Page({ photo, room }) {
  const [shape, setShape] = useState(room);
  return (
    <View style={fitContainer(shape.width / shape.height, room)}>
      <PhotoImage photo={photo} whole onLoad={({ source }) => setShape(source)} />
    </View>
  );
}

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
      renderItem={(photo) => <Page photo={photo} room={room} />}
      maxScale={MAX_SCALE}
      gap={GAP.large}
      tapOnEdgeToItem={false}
      onIndexChange={noteIndex}
    />
  );
}, isSameView);
