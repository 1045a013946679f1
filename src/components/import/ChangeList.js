import { useMemo } from 'react';
import { describeDates } from '../../calendar/schedule/scheduleText.js';
import { useT } from '../../hooks/useT.js';
import { joinDetails } from '../../i18n/sentences.js';
import { groupInto } from '../../utils/collections.js';
import { Row } from '../common/rows/Row.js';
import { counted, dateText, grouped, quoted } from './importText.js';
import { PagedRows } from './PagedRows.js';

const DATES_SHOWN = 12;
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

// The days that one title gains or loses are one line.
const linesOf = (listed) =>
  [
    ...groupInto(listed, (line) => ('was' in line ? line : `${line.type} ${line.title}`)).values(),
  ].map((alike) =>
    alike.length === 1
      ? alike[0]
      : { ...alike[0], dates: alike.flatMap(({ dates }) => dates).sort() },
  );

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
  return dates ? t('importing.changes.withDates', { words, dates }) : words;
}

export function ChangeList({ listed, today }) {
  const t = useT();
  const lines = useMemo(() => linesOf(listed), [listed]);
  const rowOf = (line, index) => (
    <Row
      key={index}
      look={LOOKS[line.type]}
      title={quoted(line.title) || t(`importing.roles.${line.role}`)}
      detail={detailOf(line, today, t)}
    />
  );
  return <PagedRows label={t('importing.changes.label')} items={lines} rowOf={rowOf} />;
}
