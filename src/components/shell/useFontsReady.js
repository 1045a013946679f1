import { useFonts } from 'expo-font';
import { ICON_FONTS } from '../common/display/Icon.js';

// True once the fonts have loaded or failed to. A phone build embeds the text's own.
export function useFontsReady() {
  const [loaded, error] = useFonts(ICON_FONTS);
  return loaded || error !== null;
}
