import { useShallow } from 'zustand/react/shallow';
import { leaveWarnings } from '../../calendar/leave/leaveWarnings.js';
import { useData } from '../../hooks/useApp.js';
import { useT } from '../../hooks/useT.js';
import { Notice } from '../common/display/Notice.js';

export function LeaveWarnings({ leave }) {
  const t = useT();
  const messages = useData(useShallow((data) => leaveWarnings(data, leave, t)));
  return messages.map((message) => <Notice key={message} tone="warning" message={message} />);
}
