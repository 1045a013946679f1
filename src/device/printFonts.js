import { Asset } from 'expo-asset';

const FILES = [
  [400, require('../../assets/fonts/WorkSans_400Regular.ttf')],
  [600, require('../../assets/fonts/WorkSans_600SemiBold.ttf')],
];

// A page that is being printed cannot reach the app's fonts, so it carries its own.
export const readFontsWith = (base64Of) =>
  Promise.all(
    FILES.map(async ([weight, file]) => ({
      weight,
      base64: await base64Of(Asset.fromModule(file)),
    })),
  );
