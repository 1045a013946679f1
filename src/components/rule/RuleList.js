import { useRouter } from 'expo-router';
import { rulesOfKind } from '../../calendar/rules/rules.js';
import { useData, useSettingControl } from '../../hooks/useApp.js';
import { useT } from '../../hooks/useT.js';
import { AddRow } from '../common/rows/AddRow.js';
import { RowGroup } from '../common/rows/RowGroup.js';
import { DutySection } from '../duty/DutySection.js';
import { PermissionBanner } from '../reminders/PermissionBanner.js';
import { RuleSection } from './RuleSection.js';
import { YearEndBreakRow } from './YearEndBreakRow.js';

export function RuleList() {
  const t = useT();
  const router = useRouter();
  const rules = useData((data) => data.rules);
  const garbage = rulesOfKind({ rules }, 'garbage');
  return (
    <>
      <PermissionBanner />
      <RuleSection label={t('rule.kinds.garbage')} rules={garbage}>
        <AddRow
          title={t('welcome.steps.garbage.title')}
          onPress={() => router.navigate('/rule/garbage')}
        />
      </RuleSection>
      <RowGroup>
        <YearEndBreakRow {...useSettingControl('yearEndBreak')} />
      </RowGroup>
      <DutySection />
    </>
  );
}
