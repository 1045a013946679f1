import { useState } from 'react';
import { useApp } from '../../hooks/useApp.js';
import { useT } from '../../hooks/useT.js';
import { formatDate } from '../../i18n/formatDate.js';
import { moveOccurrence } from '../../services/occurrences.js';
import { Button } from '../common/controls/Button.js';
import { Section } from '../common/rows/Section.js';
import { MiniCalendar } from './MiniCalendar.js';

// `onMoved(message, result)` follows a move that went through.
export function MovePicker({ item, onMoved }) {
  const t = useT();
  const app = useApp();
  const [{ to, error }, setChoice] = useState({});
  const date = to && formatDate(to, 'shortWithWeekday', t);

  function move() {
    const result = moveOccurrence(app, item, to);
    if (result.errors) setChoice({ to, error: result.errors.to });
    else onMoved(t('schedule.occurrence.movedTo', { date }), result);
  }

  return (
    <>
      <Section
        label={t('schedule.occurrence.moveFrom', {
          date: formatDate(item.date, 'shortWithWeekday', t),
        })}
        error={error}
      >
        <MiniCalendar
          single
          around={item.date}
          chosen={[to]}
          onPress={(day) => setChoice({ to: day })}
        />
      </Section>
      <Button
        large
        disabled={!to}
        label={to ? t('schedule.occurrence.moveTo', { date }) : t('schedule.occurrence.chooseDate')}
        onPress={move}
      />
    </>
  );
}
