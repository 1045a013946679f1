// Each page is one SVG picture with real text in it. So it scales to the paper as a whole, no
// engine can break it in two, and its fills print without "background graphics".

import { formatDate } from '../../i18n/formatDate.js';
import { DRAWING_HEIGHT, DRAWINGS } from '../../theme/drawings.js';
import { BASELINE, MARGIN } from './pieces.js';

// The two signs that screens take from Ionicons.
const SHAPES = {
  ...DRAWINGS,
  star: {
    width: 22,
    path: 'M11 1.2 14.2 8.3 22 9.2 16.2 14.4 17.8 22 11 18.2 4.2 22 5.8 14.4 0 9.2 7.8 8.3Z',
  },
  heart: {
    width: 20,
    path: 'M10 21.5C4 17.3 0 13.5 0 8.7A5.5 5.5 0 0 1 10 5.5A5.5 5.5 0 0 1 20 8.7C20 13.5 16 17.3 10 21.5Z',
  },
};
const DOT = { width: 12, path: 'M6 6A6 6 0 0 1 6 18A6 6 0 0 1 6 6Z' };

const POLICY = "default-src 'none'; style-src 'unsafe-inline'; font-src data:";

// With no margin of its own, a browser adds no address or page number.
const STYLE = `
@page { size: A4 portrait; margin: 0 }
body { margin: 0; background: #fff }
section { break-inside: avoid; page-break-inside: avoid }
section + section { break-before: page; page-break-before: always }
svg { display: block; width: 100%; height: auto; max-height: 99vh }
text {
  font-family: Calendar, "Hiragino Sans", "Noto Sans CJK JP", "Yu Gothic", sans-serif;
  text-rendering: geometricPrecision;
}
.semibold { font-weight: 600 }
rect { stroke-width: 0.8 }`;

const escaped = (text) => text.replace(/[&<>"']/g, (sign) => `&#${sign.charCodeAt(0)};`);

const rounded = (number) => Math.round(number * 100) / 100;

const TAGS = {
  text: ({ text, x, y, size, weight, colour, align }) =>
    `<text x="${rounded(x)}" y="${rounded(y + BASELINE * size)}" font-size="${rounded(size)}" ` +
    `class="${weight}" fill="${colour}" text-anchor="${align}">${escaped(text)}</text>`,

  box: ({ x, y, width, height, radius, fill = 'none', stroke = 'none' }) =>
    `<rect x="${rounded(x)}" y="${rounded(y)}" width="${rounded(width)}" ` +
    `height="${rounded(height)}" rx="${rounded(radius)}" fill="${fill}" stroke="${stroke}"/>`,

  icon({ icon, x, y, size, colour }) {
    const { width, path } = SHAPES[icon] ?? DOT;
    const scale = size / DRAWING_HEIGHT;
    const corner = [x - (width * scale) / 2, y - size / 2].map(rounded);
    return `<path transform="translate(${corner}) scale(${rounded(scale)})" fill="${colour}" d="${path}"/>`;
  },
};

// The bottom margin is left to the paper, which gives way to a printer that adds one of its own.
const section = ({ width, height, pieces }) =>
  `<section><svg viewBox="0 0 ${width} ${height - MARGIN}" width="${width}" height="${height - MARGIN}">
${pieces.map((piece) => TAGS[piece.type](piece)).join('\n')}
</svg></section>`;

const fontFace = ({ weight, base64 }) =>
  `@font-face { font-family: Calendar; font-weight: ${weight}; font-display: swap; ` +
  `src: url(data:font/ttf;base64,${base64}) }`;

// One document that needs nothing from outside itself. Each of `fonts` is `{ weight, base64 }`.
export const pagesHtml = (pages, fonts, t) => `<!doctype html>
<html lang="${t.lng}">
<head>
<meta charset="utf-8">
<meta http-equiv="Content-Security-Policy" content="${POLICY}">
<title>${t('common.appName')} ${formatDate(pages[0].month, 'monthWithYear', t)}</title>
<style>${fonts.map(fontFace).join('\n')}${STYLE}</style>
</head>
<body>${pages.map(section).join('')}</body>
</html>`;
