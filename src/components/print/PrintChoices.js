import { useT } from '../../hooks/useT.js';
import { formatDate } from '../../i18n/formatDate.js';
import { sumOf } from '../../utils/collections.js';
import { Segmented } from '../common/controls/Segmented.js';
import { Notice } from '../common/display/Notice.js';
import { RowGroup } from '../common/rows/RowGroup.js';
import { Section } from '../common/rows/Section.js';
import { SwitchRow } from '../common/rows/SwitchRow.js';
import { MonthsStepper } from './MonthsStepper.js';
import { Preview } from './Preview.js';
import { TopicChips } from './TopicChips.js';

function CrowdedNotice({ pages }) {
  const t = useT();
  const crowded = pages.filter(({ leftOut }) => leftOut > 0);
  if (crowded.length === 0) return null;
  const months = crowded.map(({ month }) => formatDate(month, 'month', t)).join(t('common.comma'));
  const count = sumOf(crowded, 'leftOut');
  return <Notice tone="warning" message={t('print.crowded', { count, months })} />;
}

// `onChange` takes those of the `choices` that changed. The rest comes from usePages.
export function PrintChoices({ choices, onChange, pages, onOffer, hasNotes }) {
  const t = useT();
  const { first, count, topics, withNotes } = choices;
  const setter = (name) => (value) => onChange({ [name]: value });
  return (
    <>
      <Segmented
        even
        label={t('print.length.label')}
        options={[
          { value: 1, label: t('print.length.month') },
          { value: 12, label: t('print.length.year') },
        ]}
        value={count}
        onChange={setter('count')}
      />
      <MonthsStepper first={first} count={count} onChange={setter('first')} />
      <Preview key={`${first} ${count}`} pages={pages} />
      <CrowdedNotice pages={pages} />
      <TopicChips onOffer={onOffer} chosen={topics} onChange={setter('topics')} />
      <Section hint={t('print.hint')}>
        {hasNotes && (
          <RowGroup>
            <SwitchRow
              title={t('print.notes')}
              detail={t('print.notesDetail')}
              value={withNotes}
              onChange={setter('withNotes')}
            />
          </RowGroup>
        )}
      </Section>
    </>
  );
}
