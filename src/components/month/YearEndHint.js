import { useApp } from '../../hooks/useApp.js';
import { useT } from '../../hooks/useT.js';
import { changeSetting } from '../../services/settings.js';
import { SheetRow } from '../common/SheetRow.js';
import { YearEndBreakSheet } from '../rule/YearEndBreakSheet.js';

export function YearEndHint() {
  const t = useT();
  const app = useApp();
  return (
    <SheetRow
      look={{ icon: 'snow' }}
      title={t('month.yearEnd.title')}
      titleColour="accent"
      detail={t('month.yearEnd.detail')}
      sheet={(close) => (
        <YearEndBreakSheet
          value={null}
          onPick={(value) => changeSetting(app, 'yearEndBreak', value)}
          onClose={close}
        />
      )}
    />
  );
}
