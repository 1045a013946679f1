import { useLayoutEffect, useState } from 'react';
import { ICON_FONTS } from '../common/display/Icon.js';

const FONT_FILES = {
  WorkSans400: require('../../../assets/fonts/WorkSans_400Regular.ttf'),
  WorkSans600: require('../../../assets/fonts/WorkSans_600SemiBold.ttf'),
  WorkSans700: require('../../../assets/fonts/WorkSans_700Bold.ttf'),
  ...ICON_FONTS,
};

// expo-font rewrites one style sheet for each font, which makes a browser drop the earlier ones
// and paint the first screen without its words.
function loadFont([family, address]) {
  const face = new FontFace(family, `url("${address}")`);
  document.fonts.add(face);
  return face.load();
}

export function useFontsReady() {
  const [isReady, setReady] = useState(false);
  useLayoutEffect(() => {
    Promise.allSettled(Object.entries(FONT_FILES).map(loadFont)).then(() => setReady(true));
  }, []);
  return isReady;
}
