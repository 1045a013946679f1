import { PATTERN_TYPES } from '../../calendar/schedule/patterns.js';
import { useT } from '../../hooks/useT.js';
import { ChoiceRow } from '../common/rows/ChoiceRow.js';

export function PatternTypeRow(props) {
  const t = useT();
  const options = PATTERN_TYPES.map((value) => ({
    value,
    label: t(`schedule.types.${value}`),
    detail: t(`schedule.examples.${value}`),
  }));
  return <ChoiceRow title={t('schedule.pattern')} options={options} {...props} />;
}
