import { lineupInUse } from '../../calendar/rota/turns.js';
import { useToday } from '../../hooks/useApp.js';
import { useT } from '../../hooks/useT.js';
import { formatDate } from '../../i18n/formatDate.js';
import { stepsAfter } from '../../utils/steps.js';
import { IconButton } from '../common/controls/IconButton.js';
import { Row } from '../common/rows/Row.js';
import { RowGroup } from '../common/rows/RowGroup.js';
import { Section } from '../common/rows/Section.js';

// Lists of names that have yet to begin. Each can be withdrawn.
export function LaterLineups({ rota, onChange }) {
  const t = useT();
  const later = stepsAfter(rota.lineups, lineupInUse(rota, useToday()).from);
  if (later.length === 0) return null;
  return (
    <Section label={t('rota.laterLists')}>
      <RowGroup>
        {later.map((lineup) => {
          const date = formatDate(lineup.from, 'shortWithYear', t);
          return (
            <Row
              key={lineup.from}
              title={t('rota.listFrom', { date })}
              detail={lineup.names.join(t('common.comma'))}
              action={
                <IconButton
                  icon="trash-outline"
                  colour="red"
                  label={t('rota.withdraw', { date })}
                  onPress={() => onChange(rota.lineups.filter((each) => each !== lineup))}
                />
              }
            />
          );
        })}
      </RowGroup>
    </Section>
  );
}
