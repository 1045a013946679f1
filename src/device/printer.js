import { File } from 'expo-file-system';
import { printAsync } from 'expo-print';
import { readFontsWith } from './printFonts.js';

async function base64Of(asset) {
  const { localUri } = await asset.downloadAsync();
  return new File(localUri).base64();
}

export const createPrinter = () => ({
  readFonts: () => readFontsWith(base64Of),

  // The paper's size is in points, and would be US Letter without it. Resolves to false when the
  // user closed the dialog, which only iOS tells: Android answers as soon as it has opened.
  async print({ html, width, height }) {
    try {
      await printAsync({ html, width, height });
      return true;
    } catch (error) {
      if (error.code === 'ERR_PRINT_INCOMPLETE') return false;
      throw error;
    }
  },
});
