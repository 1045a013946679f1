import { StyleSheet } from 'react-native';
import { COLOURS, tintOf } from './colours.js';

function createTheme(scheme) {
  const colours = COLOURS[scheme];
  const styleForEach = (styleOf) =>
    StyleSheet.create(
      Object.fromEntries(Object.entries(colours).map(([name, value]) => [name, styleOf(value)])),
    );
  return {
    scheme,
    colours,
    // Ready styles by colour name, such as `theme.fill.card`.
    text: styleForEach((color) => ({ color })),
    fill: styleForEach((backgroundColor) => ({ backgroundColor })),
    tint: styleForEach((value) => ({ backgroundColor: tintOf(value, colours.card) })),
    edge: styleForEach((borderColor) => ({ borderColor })),
  };
}

export const THEMES = { light: createTheme('light'), dark: createTheme('dark') };
