import { StyleSheet } from 'react-native';
import { COLOURS, tintOf } from './colours.js';

const WASH_SHARE = 0.07;

const mapValues = (values, change) =>
  Object.fromEntries(Object.entries(values).map(([name, value]) => [name, change(value)]));

const stylesOf = (values, property) =>
  StyleSheet.create(mapValues(values, (value) => ({ [property]: value })));

function createTheme(scheme) {
  const colours = COLOURS[scheme];
  const tints = mapValues(colours, (value) => tintOf(value, colours.card));
  return {
    scheme,
    colours,
    tints,
    // For a whole day, and pale enough for a tint to show on it.
    washes: mapValues(colours, (value) => tintOf(value, colours.card, WASH_SHARE)),
    // Ready styles by colour name, such as `theme.fill.card`.
    text: stylesOf(colours, 'color'),
    fill: stylesOf(colours, 'backgroundColor'),
    tint: stylesOf(tints, 'backgroundColor'),
    edge: stylesOf(colours, 'borderColor'),
  };
}

export const THEMES = { light: createTheme('light'), dark: createTheme('dark') };
