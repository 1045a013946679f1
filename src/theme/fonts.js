import { Platform } from 'react-native';

// Phone builds embed the family through app.config.js. A browser loads a file for each weight.
export const FONT_FILES = Platform.select({
  web: {
    WorkSans400: require('@expo-google-fonts/work-sans/400Regular/WorkSans_400Regular.ttf'),
    WorkSans600: require('@expo-google-fonts/work-sans/600SemiBold/WorkSans_600SemiBold.ttf'),
    WorkSans700: require('@expo-google-fonts/work-sans/700Bold/WorkSans_700Bold.ttf'),
  },
  default: {},
});

const JAPANESE_FACES = '"Hiragino Sans", "Noto Sans CJK JP", "Yu Gothic UI", sans-serif';

// The weight is stated as well, so that the system's Japanese face follows it.
const face = (fontWeight) =>
  Platform.select({
    web: {
      fontFamily: `WorkSans${fontWeight}, ${JAPANESE_FACES}`,
      fontWeight,
      fontSynthesis: 'none',
    },
    default: { fontFamily: 'Work Sans', fontWeight },
  });

export const WEIGHTS = { regular: face('400'), semibold: face('600'), bold: face('700') };
