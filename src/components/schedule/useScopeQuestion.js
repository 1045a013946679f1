import { useState } from 'react';
import { likelyStartAfter, SCOPES } from '../../calendar/schedule/draftScope.js';
import { useToday } from '../../hooks/useApp.js';
import { useAsk } from '../../hooks/useFeedback.js';
import { useT } from '../../hooks/useT.js';
import { optionsOf } from '../../utils/collections.js';
import { DateSheet } from '../common/overlays/DateSheet.js';

// `askScope()` asks when a change applies. It resolves to `{ scope, since }`, where `since` is null
// for all dates, or to null on cancel. The form draws the `sheet` in which a date is picked.
export function useScopeQuestion() {
  const t = useT();
  const ask = useAsk();
  const today = useToday();
  const [picking, setPicking] = useState(null);

  async function askScope() {
    const scope = await ask({
      icon: 'calendar-outline',
      title: t('schedule.scope.question'),
      message: t('schedule.scope.explanation'),
      actions: optionsOf(SCOPES, (value) => t(`schedule.scope.${value}`)),
    });
    if (scope === 'fromDate') return new Promise((answer) => setPicking({ answer }));
    return scope && { scope, since: scope === 'fromToday' ? today : null };
  }

  function close() {
    setPicking(null);
    // The sheet closes just before it gives a date, and that answer must come first.
    Promise.resolve(null).then(picking.answer);
  }

  const sheet = picking && (
    <DateSheet
      title={t('schedule.scope.since')}
      suggested={likelyStartAfter(today)}
      onPick={(since) => picking.answer({ scope: 'fromDate', since })}
      onClose={close}
    />
  );
  return { askScope, sheet };
}
