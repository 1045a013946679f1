import { useShallow } from 'zustand/react/shallow';
import { useData } from '../../hooks/useApp.js';

// All that totals and balances are worked out from. Other records do not renew it.
export const useLeaveData = () =>
  useData(useShallow(({ leave, leaveGrants, settings }) => ({ leave, leaveGrants, settings })));
