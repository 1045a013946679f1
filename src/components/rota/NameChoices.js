import { turnDates } from '../../calendar/rota/rotaText.js';
import { useToday } from '../../hooks/useApp.js';
import { useT } from '../../hooks/useT.js';
import { optionsOf } from '../../utils/collections.js';
import { ChipGroup } from '../common/controls/ChipGroup.js';
import { Section } from '../common/rows/Section.js';

// Asks whose turn is next and which name is the user's. `turn` is that next one, once it is known.
export function NameChoices({ choices: { order, next, ownName }, turn, onNext, onOwnName }) {
  const t = useT();
  const today = useToday();
  // The user may have turns left under a name that is no longer in the list.
  const ownNames = [...new Set([...order.names, ownName])].filter(Boolean);
  const question = turn?.days[0].date <= today ? t('rota.whoIsOn') : t('rota.whoIsNext');
  return (
    <>
      <Section label={question} hint={turn && turnDates(turn, today, t)}>
        <ChipGroup
          label={question}
          options={optionsOf(order.names)}
          value={next ?? turn?.name ?? order.names[0]}
          onChange={onNext}
        />
      </Section>
      <Section label={t('rota.whoAreYou')}>
        <ChipGroup
          label={t('rota.whoAreYou')}
          options={[...optionsOf(ownNames), { value: '', label: t('rota.nobody') }]}
          value={ownName}
          onChange={onOwnName}
        />
      </Section>
    </>
  );
}
