import { useRouter } from 'expo-router';
import { SHIFT_SETS, shiftsOfSet } from '../../calendar/roster/shiftSets.js';
import { useCalendarData } from '../../hooks/useAgenda.js';
import { useApp } from '../../hooks/useApp.js';
import { useT } from '../../hooks/useT.js';
import { createRoster } from '../../services/roster/shifts.js';
import { Button } from '../common/controls/Button.js';
import { Headline } from '../common/display/Headline.js';
import { ChoiceCard, samplesOfShifts } from '../duty/ChoiceCard.js';

export function ShiftSets() {
  const t = useT();
  const app = useApp();
  const router = useRouter();
  const data = useCalendarData();
  return (
    <>
      <Headline icon="grid" title={t('roster.choose.title')} message={t('roster.choose.message')} />
      {SHIFT_SETS.map((set) => (
        <ChoiceCard
          key={set}
          title={t(`roster.sets.${set}`)}
          samples={samplesOfShifts(shiftsOfSet(set, data, t))}
          onPress={() => createRoster(app, set, t)}
        />
      ))}
      <Button
        variant="quiet"
        label={t('roster.choose.own')}
        onPress={() => router.navigate('/rule/shift')}
      />
    </>
  );
}
