import { Hono } from 'hono';
import { cors } from 'hono/cors';
import { etag, RETAINED_304_HEADERS } from 'hono/etag';
import { bundledHolidays } from '../src/calendar/holidays/bundledHolidays.js';
import { LAST_YEAR } from '../src/utils/dates.js';

// The first whole year under the Act on National Holidays.
const FIRST_YEAR = 1949;
const MAX_YEARS = 10;
const EXAMPLE = 'Try /holidays?years=2025,2026.';

const isYear = (text) => /^\d{4}$/.test(text) && text >= FIRST_YEAR && text <= LAST_YEAR;

function readYears(lists = []) {
  const texts = [...new Set(lists.flatMap((list) => list.split(',')).map((text) => text.trim()))];
  if (!texts.some(Boolean)) return { error: 'The years parameter is required.' };
  if (texts.length > MAX_YEARS) return { error: `Ask for at most ${MAX_YEARS} years at a time.` };
  const bad = texts.find((text) => !isYear(text));
  return bad === undefined
    ? { years: texts.sort().map(Number) }
    : { error: `"${bad}" is not a year from ${FIRST_YEAR} to ${LAST_YEAR}.` };
}

// `official` maps a year to the holidays that replace the computed ones.
export function createFeed(official = new Map()) {
  return new Hono()
    .use(cors({ allowMethods: ['GET', 'HEAD'] }))
    .use(etag({ retainedHeaders: [...RETAINED_304_HEADERS, 'access-control-allow-origin'] }))
    .get('/holidays', (context) => {
      const { years, error } = readYears(context.req.queries('years'));
      if (error) return context.json({ error: `${error} ${EXAMPLE}` }, 400);
      context.header('Cache-Control', 'public, max-age=3600');
      return context.json(years.flatMap((year) => official.get(year) ?? bundledHolidays(year)));
    })
    .notFound((context) => context.json({ error: `There is nothing here. ${EXAMPLE}` }, 404));
}
