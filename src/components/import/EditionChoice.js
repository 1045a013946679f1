import { useT } from '../../hooks/useT.js';
import { sumOf } from '../../utils/collections.js';
import { Segmented } from '../common/controls/Segmented.js';
import { DateRow } from '../common/rows/DateRow.js';
import { RowGroup } from '../common/rows/RowGroup.js';
import { Section } from '../common/rows/Section.js';
import { SwitchRow } from '../common/rows/SwitchRow.js';
import { counted, editionText } from './importText.js';

// Replace or Add, where the file meets an earlier import or a repeat of the user's own.
export function EditionChoice({ flow: { preview, choices, plan, choose } }) {
  const t = useT();
  const { replaces, span, restores } = choices;
  if (!preview.earlier && !plan.items.some(({ canTakeOver }) => canTakeOver)) return null;

  const label = t('importing.edition.label');
  const deleted = sumOf(plan.items, 'deleted');
  const isUndated = plan.items.some(({ group }) => group.entries[0].isWhole);
  const hasSpan =
    replaces && preview.source.kind !== 'contacts' && (Boolean(preview.earlier) || isUndated);
  const limitRow = (end) => (
    <DateRow
      optional
      title={t(`importing.edition.${end}`)}
      detail={span[end] === null && t('importing.edition.allDates')}
      value={span[end]}
      onChange={(date) => choose({ span: { ...span, [end]: date } })}
    />
  );

  return (
    <Section>
      <Section label={label} hint={editionText(preview, choices, t)}>
        <Segmented
          label={label}
          options={[
            { value: true, label: t('importing.edition.replace') },
            { value: false, label: t('importing.edition.add') },
          ]}
          value={replaces}
          onChange={(value) => choose({ replaces: value })}
        />
      </Section>
      {(hasSpan || restores || deleted > 0) && (
        <RowGroup>
          {hasSpan && limitRow('from')}
          {hasSpan && span.to !== null && limitRow('to')}
          {(restores || deleted > 0) && (
            <SwitchRow
              title={t('importing.edition.restore')}
              detail={deleted > 0 && counted('importing.edition.deleted', deleted, t)}
              value={restores}
              onChange={(value) => choose({ restores: value })}
            />
          )}
        </RowGroup>
      )}
    </Section>
  );
}
