import { useState } from 'react';
import { useT } from '../../hooks/useT.js';
import { formatDate } from '../../i18n/formatDate.js';
import { Button } from '../common/controls/Button.js';
import { MiniCalendar } from '../common/controls/MiniCalendar.js';
import { Section } from '../common/rows/Section.js';

// `move(to)` is the service to call, and `onMoved(message, result)` follows when it went through.
export function MovePicker({ from, move, onMoved }) {
  const t = useT();
  const [{ to, error }, setChoice] = useState({});
  const on = (date) => ({ date: formatDate(date, 'shortWithWeekday', t) });

  function confirm() {
    const result = move(to);
    if (result.errors) setChoice({ to, error: result.errors.to });
    else onMoved(t('schedule.occurrence.moved', on(to)), result);
  }

  return (
    <>
      <Section label={t('schedule.occurrence.moveFrom', on(from))} error={error}>
        <MiniCalendar
          single
          around={from}
          chosen={[to]}
          onPress={(day) => setChoice({ to: day })}
        />
      </Section>
      <Button
        large
        disabled={!to}
        label={to ? t('schedule.occurrence.moveTo', on(to)) : t('schedule.occurrence.chooseDate')}
        onPress={confirm}
      />
    </>
  );
}
