import { useRouter } from 'expo-router';
import { View } from 'react-native';
import { useApp, useSetting } from '../../hooks/useApp.js';
import { useT } from '../../hooks/useT.js';
import { changeSetting } from '../../services/settings.js';
import { Row } from '../common/rows/Row.js';
import { Rows } from '../common/rows/RowGroup.js';
import { Segmented } from '../common/controls/Segmented.js';
import { Sheet } from '../common/overlays/Sheet.js';

const PLACES = {
  search: { icon: 'search', colour: 'teal' },
  todo: { icon: 'checkbox', colour: 'blue' },
  memo: { icon: 'document-text', colour: 'gold' },
  birthday: { icon: 'gift', colour: 'plum' },
  leave: { icon: 'sunny', colour: 'green' },
  settings: { icon: 'settings', colour: 'grey' },
};

export function MonthMenu({ onClose }) {
  const t = useT();
  const app = useApp();
  const router = useRouter();
  const view = useSetting('monthView');

  return (
    <Sheet title={t('month.menu.title')} onClose={onClose}>
      <Segmented
        label={t('month.view.label')}
        options={['grid', 'journal'].map((value) => ({ value, label: t(`month.view.${value}`) }))}
        value={view}
        onChange={(value) => {
          onClose();
          changeSetting(app, 'monthView', value);
        }}
      />
      <View>
        <Rows>
          {Object.entries(PLACES).map(([place, look]) => (
            <Row
              key={place}
              look={look}
              title={t(`month.menu.${place}`)}
              onPress={() => {
                onClose();
                router.navigate(`/${place}`);
              }}
            />
          ))}
        </Rows>
      </View>
    </Sheet>
  );
}
