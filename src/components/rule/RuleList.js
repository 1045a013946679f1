import { useApp, useSetting } from '../../hooks/useApp.js';
import { changeSetting } from '../../services/settings.js';
import { RowGroup } from '../common/RowGroup.js';
import { PermissionBanner } from '../reminders/PermissionBanner.js';
import { RuleSection } from './RuleSection.js';
import { YearEndBreakRow } from './YearEndBreakRow.js';

export function RuleList() {
  const app = useApp();
  const yearEndBreak = useSetting('yearEndBreak');
  return (
    <>
      <PermissionBanner />
      <RuleSection kind="garbage" />
      <RowGroup>
        <YearEndBreakRow
          value={yearEndBreak}
          onChange={(value) => changeSetting(app, 'yearEndBreak', value)}
        />
      </RowGroup>
      <RuleSection kind="duty" />
    </>
  );
}
