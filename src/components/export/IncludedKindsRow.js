import { View } from 'react-native';
import { KINDS } from '../../calendar/kinds/index.js';
import { useT } from '../../hooks/useT.js';
import { Button } from '../common/controls/Button.js';
import { Sheet } from '../common/overlays/Sheet.js';
import { Rows } from '../common/rows/RowGroup.js';
import { SheetRow } from '../common/rows/SheetRow.js';
import { SwitchRow } from '../common/rows/SwitchRow.js';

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
                  look={KINDS[kind].look}
                  title={t(KINDS[kind].label)}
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
