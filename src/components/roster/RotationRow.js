import { rotationOf } from '../../calendar/roster/rotation.js';
import { ruleLabel } from '../../calendar/rules/rules.js';
import { useData } from '../../hooks/useApp.js';
import { useT } from '../../hooks/useT.js';
import { formatDate } from '../../i18n/formatDate.js';
import { joinDetails } from '../../i18n/sentences.js';
import { LinkRow } from '../common/rows/LinkRow.js';

function rotationText({ start, sequence }, rules, t) {
  const names = sequence.map((id) => (id ? ruleLabel(rules.get(id), t) : '–'));
  const since = t('roster.rotation.since', { date: formatDate(start, 'shortWithYear', t) });
  return `${since}\n${joinDetails(names, t)}`;
}

export function RotationRow() {
  const t = useT();
  const rules = useData((data) => data.rules);
  const rotation = rotationOf({ rules });
  return (
    <LinkRow
      href="/rule/rotation"
      icon="repeat"
      title={t('roster.rotation.title')}
      detail={rotation ? rotationText(rotation, rules, t) : t('roster.rotation.invitation')}
      detailLines={rotation ? 3 : undefined}
    />
  );
}
