import { statutoryGrant } from '../../../calendar/leave/leaveGrants.js';

const withRules = ({ payslip, ...tracking }) => ({
  isOn: true,
  ...tracking,
  payslip: payslip && { isOn: true, ...payslip, hours: 0 },
  firstGrantOn: null,
  commonDate: null,
  spendsNewest: false,
});

// Format 1 stored the date and the days of a grant even when they were saved as proposed.
function withChangesOnly(grant, tracking) {
  const proposed = tracking && grant.replaces && statutoryGrant(tracking, grant);
  return {
    ...grant,
    date: grant.date === proposed?.date ? null : grant.date,
    days: grant.days === proposed?.days ? null : grant.days,
    hiredOn: tracking?.hiredOn ?? null,
  };
}

export function leave(records) {
  const tracked = records.preferences.find(({ name, value }) => name === 'leaveTracking' && value);
  return {
    leave: records.leave.map((day) => ({ ...day, hours: 0, other: null })),
    leaveGrants: records.leaveGrants.map((grant) => withChangesOnly(grant, tracked?.value)),
    preferences: records.preferences.map((each) =>
      each === tracked ? { ...each, value: withRules(each.value) } : each,
    ),
  };
}
