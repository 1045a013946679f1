import { useSettingControl } from '../../hooks/useApp.js';
import { useT } from '../../hooks/useT.js';
import { SheetRow } from '../common/rows/SheetRow.js';
import { YearEndBreakSheet } from '../rule/YearEndBreakSheet.js';

export function YearEndHint() {
  const t = useT();
  const { value, onChange } = useSettingControl('yearEndBreak');
  return (
    <SheetRow
      look={{ icon: 'snow' }}
      title={t('panel.yearEnd.title')}
      titleColour="accent"
      detail={t('panel.yearEnd.detail')}
      sheet={(close) => <YearEndBreakSheet value={value} onPick={onChange} onClose={close} />}
    />
  );
}
