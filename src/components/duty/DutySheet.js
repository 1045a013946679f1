import { useState } from 'react';
import { useT } from '../../hooks/useT.js';
import { Row } from '../common/rows/Row.js';
import { ShiftPicker } from '../roster/ShiftPicker.js';
import { GivePicker } from '../rota/GivePicker.js';
import { SwapPicker } from '../rota/SwapPicker.js';
import { OccurrenceSheet } from '../schedule/OccurrenceSheet.js';
import { useDayAction } from '../schedule/useDayAction.js';

const TURN_CHANGES = {
  swap: { icon: 'swap-horizontal', Picker: SwapPicker },
  give: { icon: 'person-add-outline', Picker: GivePicker },
};

// One day of a duty. A turn can also change hands, and a shift can become another.
export function DutySheet(props) {
  const t = useT();
  const { item, onClose } = props;
  const { finish } = useDayAction(onClose);
  const [change, setChange] = useState(null);
  const Picker = TURN_CHANGES[change]?.Picker;

  return (
    <OccurrenceSheet {...props} page={Picker && <Picker item={item} onDone={finish} />}>
      {item.record.shift && <ShiftPicker item={item} onDone={finish} />}
      {item.turn &&
        Object.entries(TURN_CHANGES).map(([name, { icon }]) => (
          <Row
            key={name}
            look={{ icon }}
            title={t(`rota.${name}.action`)}
            onPress={() => setChange(name)}
          />
        ))}
    </OccurrenceSheet>
  );
}
