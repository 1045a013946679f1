import { useData } from '../../hooks/useApp.js';
import { useT } from '../../hooks/useT.js';
import { sortedBy } from '../../utils/collections.js';
import { RowGroup } from '../common/rows/RowGroup.js';
import { Section } from '../common/rows/Section.js';
import { RuleRow } from './RuleRow.js';

export function RuleSection({ kind }) {
  const t = useT();
  const rules = useData((data) => data.rules.all()).filter((rule) => rule.kind === kind);
  if (rules.length === 0) return null;
  return (
    <Section label={t(`rule.kinds.${kind}`)}>
      <RowGroup>
        {sortedBy(rules, ({ createdAt, id }) => createdAt + id).map((rule) => (
          <RuleRow key={rule.id} rule={rule} />
        ))}
      </RowGroup>
    </Section>
  );
}
