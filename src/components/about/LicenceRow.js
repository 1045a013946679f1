import { useT } from '../../hooks/useT.js';
import { Button } from '../common/controls/Button.js';
import { AppText } from '../common/display/AppText.js';
import { Sheet } from '../common/overlays/Sheet.js';
import { SheetRow } from '../common/rows/SheetRow.js';

export function LicenceRow({ name, licence, paragraphs }) {
  const t = useT();
  return (
    <SheetRow
      title={name}
      detail={licence}
      sheet={(close) => (
        <Sheet title={name} onClose={close}>
          {paragraphs.map((paragraph, index) => (
            <AppText key={index} size="small" colour="secondary" selectable>
              {paragraph}
            </AppText>
          ))}
          <Button variant="outline" label={t('common.done')} onPress={close} />
        </Sheet>
      )}
    />
  );
}
