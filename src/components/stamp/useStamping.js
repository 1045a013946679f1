import { useCallback, useEffect, useMemo, useState } from 'react';
import { shiftsOf } from '../../calendar/roster/shiftDays.js';
import { useApp, useAppState, useData, useSetting, useToday } from '../../hooks/useApp.js';
import { useAnnounce } from '../../hooks/useFeedback.js';
import { useT } from '../../hooks/useT.js';
import {
  remarkOn,
  stampDay,
  stampsOf,
  startStamping,
  stopStamping,
} from '../../services/stamps.js';

function useChosenStamp(stamps, isOn) {
  const [{ known, id }, setChoice] = useState({ known: stamps, id: null });
  if (known !== stamps) {
    // What the user made in the middle of stamping is what they want to stamp next.
    const made = isOn && stamps.find((stamp) => !known.some((each) => each.id === stamp.id));
    setChoice({ known: stamps, id: made ? made.id : id });
  }
  const choose = useCallback((next) => setChoice((choice) => ({ ...choice, id: next })), []);
  const chosen = stamps.find((stamp) => stamp.id === id) ?? stamps.find((stamp) => stamp.mayStart);
  return [chosen ?? null, choose];
}

export function useStamping({ showDate }) {
  const t = useT();
  const app = useApp();
  const today = useToday();
  const announce = useAnnounce();
  const session = useAppState((state) => state.stamping);
  const prefersOrder = useSetting('stampsInOrder');
  const rules = useData((data) => data.rules);
  const eventTypes = useData((data) => data.eventTypes);
  const stamps = useMemo(
    () => stampsOf({ rules, eventTypes }, today, t),
    [rules, eventTypes, today, t],
  );
  const isOn = session !== null;
  const [chosen, choose] = useChosenStamp(stamps, isOn);
  const shifts = shiftsOf({ rules });
  const inOrder = shifts.length > 0 && prefersOrder;

  useEffect(() => {
    if (session?.from) showDate(session.from);
  }, [session, showDate]);

  // In date order, a tap on a day only says where to go on.
  const stamp = useCallback(
    (date) => {
      if (!chosen || inOrder) return;
      const result = stampDay(app, chosen, date);
      const remark = remarkOn(result, t);
      if (remark) announce(remark, result);
    },
    [announce, app, chosen, inOrder, t],
  );
  const start = useCallback(() => startStamping(app), [app]);
  const stop = useCallback(() => {
    stopStamping(app);
    if (!chosen?.mayStart) choose(null);
  }, [app, choose, chosen]);

  return { isOn, start, stop, stamps, chosen, choose, stamp, shifts, inOrder };
}
