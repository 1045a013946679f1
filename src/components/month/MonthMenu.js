import { useRouter } from 'expo-router';
import { View } from 'react-native';
import { KINDS, kindsWith } from '../../calendar/kinds/index.js';
import { useApp, useSetting } from '../../hooks/useApp.js';
import { useT } from '../../hooks/useT.js';
import { changeSetting } from '../../services/settings.js';
import { Row } from '../common/rows/Row.js';
import { Rows } from '../common/rows/RowGroup.js';
import { Segmented } from '../common/controls/Segmented.js';
import { Sheet } from '../common/overlays/Sheet.js';

const PLACES = [
  { label: 'search.title', href: '/search', look: { icon: 'search', colour: 'teal' } },
  ...kindsWith('home').map((kind) => ({ ...KINDS[kind].home, look: KINDS[kind].look })),
  { label: 'settings.title', href: '/settings', look: { icon: 'settings', colour: 'grey' } },
];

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
          {PLACES.map(({ label, href, look }) => (
            <Row
              key={href}
              look={look}
              title={t(label)}
              onPress={() => {
                onClose();
                router.navigate(href);
              }}
            />
          ))}
        </Rows>
      </View>
    </Sheet>
  );
}
