import { useState } from 'react';
import { useData } from '../../hooks/useApp.js';
import { useT } from '../../hooks/useT.js';
import { DateRow } from '../common/rows/DateRow.js';
import { LeaveField } from '../leave/LeaveField.js';

const FIXED = { onPress: undefined };

// Leave is stored at each tap. From then on its date is fixed, or correcting it would leave a day
// off behind unseen.
export function LeaveTab({ form }) {
  const t = useT();
  const { date } = form.draft;
  const leave = useData((data) => data.leave);
  const [asOpened] = useState(leave);
  const isEntered = leave.get(date) && !asOpened.get(date);
  return (
    <>
      <DateRow title={t('event.date')} {...form.control('date')} {...(isEntered && FIXED)} />
      <LeaveField key={date} date={date} />
    </>
  );
}
