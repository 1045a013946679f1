import { useRouter } from 'expo-router';
import { useShallow } from 'zustand/react/shallow';
import { KINDS } from '../../calendar/kinds/index.js';
import { isLeaveSetUp } from '../../calendar/leave/leaveLeft.js';
import { rulesOfKind } from '../../calendar/rules/rules.js';
import { useData, useToday } from '../../hooks/useApp.js';
import { useT } from '../../hooks/useT.js';
import { EMPTY_DATA, hasUserChanged } from '../../store/data.js';
import { addDays } from '../../utils/dates.js';

const NEWCOMER_DAYS = 14;

const hasRules = (kind) => (data) => rulesOfKind(data, kind).length > 0;

const STEPS = [
  { kind: 'garbage', href: '/rule/garbage', isDone: hasRules('garbage') },
  { kind: 'duty', href: '/rule/duty', isDone: hasRules('duty') },
  { kind: 'leave', href: '/leave/tracking', isDone: isLeaveSetUp },
];

// Someone who set up weeks ago, on whatever phone or release, has all that they want.
function isSettledIn({ rules, eventTypes }, today) {
  const since = addDays(today, -NEWCOMER_DAYS);
  return [rules, eventTypes].some((table) =>
    table.all().some(({ createdAt }) => createdAt < since),
  );
}

function stepsLeft(data, today) {
  if (data.settings.welcomeDismissed || isSettledIn(data, today)) return [];
  return STEPS.filter(({ isDone }) => !isDone(data));
}

const hasRecords = (data) => hasUserChanged({ ...EMPTY_DATA, settings: data.settings }, data);

// A tile for each step that is still to do, and whether to greet the user with them.
export function useWelcome() {
  const t = useT();
  const router = useRouter();
  const today = useToday();
  const steps = useData(useShallow((data) => stepsLeft(data, today)));
  const isFirstLaunch = useData((data) => steps.length === STEPS.length && !hasRecords(data));
  const tiles = steps.map(({ kind, href }) => ({
    look: KINDS[kind].look,
    title: t(`welcome.steps.${kind}.title`),
    caption: [t(`welcome.steps.${kind}.caption`)],
    onPress: () => router.navigate(href),
  }));
  return { tiles, isFirstLaunch };
}
