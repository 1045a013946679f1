import { View } from 'react-native';
import { turnDates } from '../../calendar/rota/rotaText.js';
import { nextTurns, turnKey } from '../../calendar/rota/turns.js';
import { useCalendarData } from '../../hooks/useAgenda.js';
import { useApp, useToday } from '../../hooks/useApp.js';
import { useT } from '../../hooks/useT.js';
import { swapTurns } from '../../services/rota/handovers.js';
import { notAfter } from '../../utils/dates.js';
import { Row } from '../common/rows/Row.js';
import { Rows } from '../common/rows/RowGroup.js';
import { Section } from '../common/rows/Section.js';

const FEWEST_OFFERED = 4;

// Other people's turns for a round either side of this one, less those that are over.
function turnsAround({ record, date, turn }, data, today) {
  const count = Math.max(turn.lineup.names.length - 1, FEWEST_OFFERED);
  const isOthers = ({ name }) => name !== turn.name;
  const isEarlier = (other) => isOthers(other) && other.days.at(-1).date < date;
  return [
    ...nextTurns(record, data, notAfter(today, date), Infinity, isEarlier).slice(-count),
    ...nextTurns(record, data, date, count, isOthers),
  ];
}

export function SwapPicker({ item, onDone }) {
  const t = useT();
  const app = useApp();
  const today = useToday();
  const turns = turnsAround(item, useCalendarData(), today);
  const { name } = item.turn;

  const swapWith = (other) =>
    onDone(
      t('rota.swap.done', { name, other: other.name }),
      swapTurns(app, item.record.id, item.date, other.days[0].date),
    );

  return (
    <Section
      label={t('rota.swap.question', { name })}
      hint={turns.length === 0 && t('rota.noTurns')}
    >
      <View>
        <Rows>
          {turns.map((other) => (
            <Row
              key={turnKey(other)}
              title={other.name}
              value={turnDates(other, today, t)}
              indicator={null}
              onPress={() => swapWith(other)}
            />
          ))}
        </Rows>
      </View>
    </Section>
  );
}
