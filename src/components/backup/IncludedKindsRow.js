import { View } from 'react-native';
import { FIXED_LOOKS } from '../../calendar/itemLook.js';
import { useT } from '../../hooks/useT.js';
import { Button } from '../common/Button.js';
import { Rows } from '../common/Rows.js';
import { Sheet } from '../common/Sheet.js';
import { SheetRow } from '../common/SheetRow.js';
import { SwitchRow } from '../common/SwitchRow.js';

const LOOKS = {
  ...FIXED_LOOKS,
  garbage: { icon: 'trash-bin', colour: 'orange' },
  duty: { icon: 'briefcase', colour: 'ink' },
  event: { icon: 'pricetag', colour: 'blue' },
};

export function IncludedKindsRow({ kinds, included, onToggle }) {
  const t = useT();
  const title = t('exporting.calendar.include');
  return (
    <SheetRow
      title={title}
      value={
        included.length === kinds.length
          ? t('exporting.calendar.everything')
          : t('exporting.calendar.some', { chosen: included.length, all: kinds.length })
      }
      sheet={(close) => (
        <Sheet title={title} onClose={close}>
          <View>
            <Rows>
              {kinds.map((kind) => (
                <SwitchRow
                  key={kind}
                  look={LOOKS[kind]}
                  title={t(`exporting.kinds.${kind}`)}
                  value={included.includes(kind)}
                  onChange={() => onToggle(kind)}
                />
              ))}
            </Rows>
          </View>
          <Button large label={t('common.done')} onPress={close} />
        </Sheet>
      )}
    />
  );
}
