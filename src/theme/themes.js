import { StyleSheet } from 'react-native';
import { remembering } from '../utils/remembering.js';
import { COLOURS, tintOf, washOf } from './colours.js';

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
    washes: mapValues(colours, (value) => washOf(value, colours.card)),
    // Ready styles by colour name, such as `theme.fill.card`.
    text: stylesOf(colours, 'color'),
    fill: stylesOf(colours, 'backgroundColor'),
    tint: stylesOf(tints, 'backgroundColor'),
    edge: stylesOf(colours, 'borderColor'),
  };
}

const themeOf = remembering(createTheme, Infinity, (scheme) => scheme);

// A browser compiles every style of a theme, so each is made when it is first needed.
export const THEMES = {
  get light() {
    return themeOf('light');
  },
  get dark() {
    return themeOf('dark');
  },
};
