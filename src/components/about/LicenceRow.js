import { useT } from '../../hooks/useT.js';
import { AppText } from '../common/AppText.js';
import { Button } from '../common/Button.js';
import { Sheet } from '../common/Sheet.js';
import { SheetRow } from '../common/SheetRow.js';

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
          <Button kind="outline" label={t('common.done')} onPress={close} />
        </Sheet>
      )}
    />
  );
}
