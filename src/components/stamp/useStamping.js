import { useCallback, useMemo, useState } from 'react';
import { stampDay, stampsOf } from '../../services/stamps.js';
import { useApp, useData } from '../../hooks/useApp.js';
import { useAnnounce } from '../../hooks/useFeedback.js';
import { useT } from '../../hooks/useT.js';

export function useStamping() {
  const t = useT();
  const app = useApp();
  const announce = useAnnounce();
  const rules = useData((data) => data.rules);
  const eventTypes = useData((data) => data.eventTypes);
  const stamps = useMemo(() => stampsOf({ rules, eventTypes }, t), [rules, eventTypes, t]);
  const [isOn, setOn] = useState(false);
  const [chosenId, choose] = useState(null);
  const chosen = stamps.find((stamp) => stamp.id === chosenId) ?? stamps[0];

  const stamp = useCallback(
    (date) => {
      const { undo, removedWords, dayOff } = stampDay(app, chosen, date);
      if (removedWords) announce(t('month.stamp.removed', { words: removedWords }), { undo });
      if (dayOff) announce(t(`leave.field.dayOff.${dayOff}`), { undo });
    },
    [announce, app, chosen, t],
  );

  const start = useCallback(() => setOn(true), []);
  const stop = useCallback(() => setOn(false), []);
  return { isOn, start, stop, stamps, chosen, choose, stamp };
}
