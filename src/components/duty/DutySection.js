import { useRouter } from 'expo-router';
import { hasKey, shiftsOf } from '../../calendar/roster/shiftDays.js';
import { ruleLabel, rulesOfKind } from '../../calendar/rules/rules.js';
import { useData } from '../../hooks/useApp.js';
import { useT } from '../../hooks/useT.js';
import { joinDetails } from '../../i18n/sentences.js';
import { AddRow } from '../common/rows/AddRow.js';
import { LinkRow } from '../common/rows/LinkRow.js';
import { RuleSection } from '../rule/RuleSection.js';
import { DUTY_WAYS } from './DutyChoices.js';

// The roster is one row here, however many shifts it has.
export function DutySection() {
  const t = useT();
  const router = useRouter();
  const rules = useData((data) => data.rules);
  const shiftNames = shiftsOf({ rules }).map((shift) => ruleLabel(shift, t));
  return (
    <RuleSection
      label={t('rule.kinds.duty')}
      rules={rulesOfKind({ rules }, 'duty').filter((rule) => !hasKey(rule))}
    >
      {shiftNames.length > 0 && (
        <LinkRow
          {...DUTY_WAYS.roster}
          title={t('roster.title')}
          detail={joinDetails(shiftNames, t)}
        />
      )}
      <AddRow title={t('duty.add')} onPress={() => router.navigate('/rule/duty')} />
    </RuleSection>
  );
}
