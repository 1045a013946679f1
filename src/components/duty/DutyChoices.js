import { shiftsOfSet } from '../../calendar/roster/shiftSets.js';
import { readNames } from '../../calendar/rota/names.js';
import { useCalendarData } from '../../hooks/useAgenda.js';
import { useT } from '../../hooks/useT.js';
import { weekdayName } from '../../i18n/formatDate.js';
import { ChoiceCard, samplesOfShifts } from './ChoiceCard.js';

export const DUTY_WAYS = {
  roster: { href: '/rule/roster', look: { icon: 'grid', colour: 'violet' } },
  rota: { href: '/rule/rota', look: { icon: 'people', colour: 'teal' } },
  plain: { href: '/rule/form?kind=duty', look: { icon: 'briefcase', colour: 'gold' } },
};

const SAMPLE_WEEKDAYS = [1, 3, 5];

export function DutyChoices({ onChoose }) {
  const t = useT();
  const data = useCalendarData();
  const inColourOf = (way, labels) =>
    labels.map((label) => ({ label, colour: DUTY_WAYS[way].look.colour }));
  const samples = {
    roster: samplesOfShifts(shiftsOfSet('nights', data, t)),
    rota: inColourOf('rota', readNames(t('rota.names.example'))),
    plain: inColourOf(
      'plain',
      SAMPLE_WEEKDAYS.map((weekday) => weekdayName(weekday, t)),
    ),
  };

  return Object.entries(DUTY_WAYS).map(([way, { href, look }]) => (
    <ChoiceCard
      key={way}
      look={look}
      title={t(`duty.choices.${way}.title`)}
      detail={t(`duty.choices.${way}.detail`)}
      samples={samples[way]}
      onPress={() => onChoose(href)}
    />
  ));
}
