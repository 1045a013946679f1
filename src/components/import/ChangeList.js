import { useMemo } from 'react';
import { describeDates } from '../../calendar/schedule/scheduleText.js';
import { useT } from '../../hooks/useT.js';
import { joinDetails } from '../../i18n/sentences.js';
import { groupInto } from '../../utils/collections.js';
import { Row } from '../common/rows/Row.js';
import { counted, dateText, grouped, quoted } from './importText.js';
import { PagedRows } from './PagedRows.js';

const LINES_SHOWN = 31;
const DATES_SHOWN = 31;
const DATES_SHOWN_OF_REPEAT = 3;
const LOOKS = {
  removed: { icon: 'remove', colour: 'red' },
  added: { icon: 'add', colour: 'green' },
  moved: { icon: 'arrow-forward', colour: 'blue' },
  resized: { icon: 'resize', colour: 'blue' },
  renamed: { icon: 'pencil', colour: 'blue' },
  noted: { icon: 'document-text', colour: 'blue' },
  kept: { icon: 'alert', colour: 'orange' },
};

// One row for each title, in which the days that it gains or loses are one line.
const linesOf = (ofTitle) =>
  [...groupInto(ofTitle, (line) => ('was' in line ? line : line.type)).values()].map((alike) => ({
    ...alike[0],
    dates: alike.flatMap(({ dates }) => dates).sort(),
  }));

function datesText({ dates, goesOn, role }, today, t) {
  if (role === 'birthday') return dateText(dates[0], t);
  const shown = describeDates(
    dates.slice(0, goesOn ? DATES_SHOWN_OF_REPEAT : DATES_SHOWN),
    today,
    t,
  );
  if (goesOn) return `${shown}…`;
  const number = grouped(dates.length - DATES_SHOWN);
  return joinDetails([shown, dates.length > DATES_SHOWN && t('common.andMore', { number })], t);
}

function detailOf(line, today, t) {
  const { type, was, now } = line;
  const dates = datesText(line, today, t);
  if (type === 'moved')
    return t('importing.changes.moved', { was: dateText(was, t), now: dateText(now, t) });
  const values = {
    renamed: () => ({ was: quoted(was) }),
    noted: () => ({ now: quoted(now) }),
    resized: () => ({ now: counted('importing.counts.days', now, t) }),
  };
  const words = t(`importing.changes.${type}`, values[type]?.());
  if ('was' in line) return joinDetails([dates, words], t);
  return dates ? t('importing.changes.withDates', { words, dates }) : words;
}

export function ChangeList({ listed, today }) {
  const t = useT();
  const byTitle = useMemo(
    () => [...groupInto(listed, ({ title, role }) => title || role).values()],
    [listed],
  );

  function rowOf(ofTitle, index) {
    const lines = linesOf(ofTitle);
    const [{ type, title, role }] = lines;
    const hidden = lines.length - LINES_SHOWN;
    const details = [
      ...lines.slice(0, LINES_SHOWN).map((line) => detailOf(line, today, t)),
      ...(hidden > 0 ? [t('common.andMore', { number: grouped(hidden) })] : []),
    ];
    return (
      <Row
        key={index}
        look={LOOKS[lines.every((line) => line.type === type) ? type : 'moved']}
        title={quoted(title) || t(`importing.roles.${role}`)}
        detail={details.join('\n')}
      />
    );
  }
  return <PagedRows label={t('importing.changes.label')} items={byTitle} rowOf={rowOf} />;
}
