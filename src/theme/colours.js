// What a rule or an event type can be. Records hold the name, so it suits both themes.
export const ITEM_COLOURS = [
  'orange',
  'gold',
  'green',
  'teal',
  'blue',
  'violet',
  'plum',
  'red',
  'grey',
  'ink',
];

// Summary cards are dark in both themes.
const onSummary = {
  onSummary: '#FFFFFF',
  onSummarySecondary: '#C4C7C7',
  onSummaryAccent: '#FFC9AD',
  onSummaryRed: '#FF9C9C',
  summaryGlow: '#8F4E72',
};

export const COLOURS = {
  light: {
    ...onSummary,
    page: '#F5F5F5',
    card: '#FFFFFF',
    summary: '#1A1A1A',
    track: '#E4E4E4',
    line: '#EBEBEB',
    border: '#C4C7C7',
    scrim: '#1A1A1A73',
    ink: '#1A1A1A',
    onInk: '#FFFFFF',
    secondary: '#636767',
    accent: '#8F4E72',
    plum: '#8F4E72',
    red: '#B93535',
    blue: '#2563B0',
    green: '#25703F',
    orange: '#A34A14',
    gold: '#7A5F00',
    teal: '#0B6B70',
    violet: '#6547B8',
    grey: '#5C6060',
  },
  dark: {
    ...onSummary,
    page: '#121316',
    card: '#1C1E22',
    summary: '#26292F',
    track: '#2A2D33',
    line: '#2B2E34',
    border: '#3A3D44',
    scrim: '#000000A6',
    ink: '#F0F1F2',
    onInk: '#121316',
    secondary: '#9BA0A6',
    accent: '#CB8BAD',
    plum: '#CB8BAD',
    red: '#EE8080',
    blue: '#78B0EE',
    green: '#5BBB78',
    orange: '#F59A66',
    gold: '#DDBB55',
    teal: '#55C2C4',
    violet: '#AE9BF2',
    grey: '#A9AEB4',
  },
};

const TINT_SHARE = 0.12;
const WASH_SHARE = 0.07;

// Mixed into the card's colour and opaque, so text on it has the same contrast anywhere.
export function tintOf(colour, card, share = TINT_SHARE) {
  const channel = (hex, at) => parseInt(hex.slice(at, at + 2), 16);
  const mixed = (at) => Math.round(share * channel(colour, at) + (1 - share) * channel(card, at));
  return `#${[1, 3, 5].map((at) => mixed(at).toString(16).padStart(2, '0')).join('')}`;
}

// For a whole day, and pale enough for a tint to show on it.
export const washOf = (colour, card) => tintOf(colour, card, WASH_SHARE);
