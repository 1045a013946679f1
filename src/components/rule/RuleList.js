import { useSettingControl } from '../../hooks/useApp.js';
import { RowGroup } from '../common/rows/RowGroup.js';
import { PermissionBanner } from '../reminders/PermissionBanner.js';
import { RuleSection } from './RuleSection.js';
import { YearEndBreakRow } from './YearEndBreakRow.js';

export function RuleList() {
  return (
    <>
      <PermissionBanner />
      <RuleSection kind="garbage" />
      <RowGroup>
        <YearEndBreakRow {...useSettingControl('yearEndBreak')} />
      </RowGroup>
      <RuleSection kind="duty" />
    </>
  );
}
