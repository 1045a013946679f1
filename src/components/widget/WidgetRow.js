import { Platform } from 'react-native';
import { useT } from '../../hooks/useT.js';
import { AppText } from '../common/display/AppText.js';
import { Sheet } from '../common/overlays/Sheet.js';
import { Section } from '../common/rows/Section.js';
import { SheetRow } from '../common/rows/SheetRow.js';

// A browser has no widget, so it tells how either phone adds one.
const SYSTEMS = Platform.OS === 'web' ? ['ios', 'android'] : [Platform.OS];

export function WidgetRow() {
  const t = useT();
  return (
    <SheetRow
      look={{ icon: 'apps' }}
      title={t('widget.title')}
      sheet={(close) => (
        <Sheet title={t('widget.title')} onClose={close}>
          <AppText phrased>
            {t(Platform.OS === 'web' ? 'widget.aboutInBrowser' : 'widget.about')}
          </AppText>
          {SYSTEMS.map((system) => (
            <Section key={system} label={t(`widget.adding.${system}.phone`)}>
              <AppText phrased size="small">
                {t(`widget.adding.${system}.steps`)}
              </AppText>
            </Section>
          ))}
        </Sheet>
      )}
    />
  );
}
