import { KINDS } from '../../calendar/kinds/index.js';
import { accountOf, leaveBalance } from '../../calendar/leave/leaveBalance.js';
import { lengthText } from '../../calendar/leave/leaveText.js';
import { isOwed, sizeOf } from '../../calendar/leave/lengths.js';
import { useToday } from '../../hooks/useApp.js';
import { useT } from '../../hooks/useT.js';
import { Row } from '../common/rows/Row.js';

// The gist of the Balance tab, as a way to it.
export function BalanceRow({ data, onPress }) {
  const t = useT();
  const today = useToday();
  const { balance, afterPlans } = leaveBalance(accountOf(data, today), today);
  const isShort = isOwed(afterPlans ?? balance);
  const length = afterPlans && lengthText(sizeOf(afterPlans), t);
  return (
    <Row
      look={KINDS.leave.look}
      title={t('leave.balance.inBrief', { length: lengthText(balance, t) })}
      titleColour={isShort ? 'red' : 'ink'}
      detail={length && t(isShort ? 'leave.shortOfPlans' : 'leave.afterPlans', { length })}
      onPress={onPress}
    />
  );
}
