import { useState } from 'react';
import { View } from 'react-native';
import { PhotoImage } from './PhotoImage.js';

// As large as its picture is when it fills `room`, so that panning stops at the picture's edge.
export function FittedPhoto({ photo, room, zoom = 1 }) {
  const [{ width, height }, setShape] = useState(room);
  const scale = zoom * Math.min(room.width / width, room.height / height);
  return (
    <View style={{ width: scale * width, height: scale * height }}>
      <PhotoImage photo={photo} whole onLoad={({ source }) => setShape(source)} />
    </View>
  );
}
