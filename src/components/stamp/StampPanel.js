import { StyleSheet } from 'react-native';
import { useSettingControl } from '../../hooks/useApp.js';
import { useT } from '../../hooks/useT.js';
import { formatDate } from '../../i18n/formatDate.js';
import { Button } from '../common/controls/Button.js';
import { Segmented } from '../common/controls/Segmented.js';
import { Panel } from '../panel/Panel.js';
import { OrderedEntry } from './OrderedEntry.js';
import { StampChoices } from './StampChoices.js';
import { useAndroidBack } from './useAndroidBack.js';

function WayOfEntry() {
  const t = useT();
  return (
    <Segmented
      label={t('stamp.way.label')}
      options={[
        { value: false, label: t('stamp.way.tap') },
        { value: true, label: t('stamp.way.inOrder') },
      ]}
      {...useSettingControl('stampsInOrder')}
    />
  );
}

export function StampPanel({ stamping, position }) {
  const t = useT();
  const { shifts, chosen, stop, inOrder } = stamping;
  useAndroidBack(stop);
  const tapHint = chosen ? t('stamp.hints.tap') : t('stamp.hints.choose');

  return (
    <Panel
      title={inOrder ? formatDate(position.selected, 'shortWithWeekday', t) : t('stamp.title')}
      subtitle={inOrder ? t('stamp.hints.inOrder') : tapHint}
      topic={String(inOrder)}
      actions={<Button label={t('common.done')} onPress={stop} style={styles.done} />}
      footer={shifts.length > 0 && <WayOfEntry />}
    >
      {inOrder ? (
        <OrderedEntry shifts={shifts} position={position} />
      ) : (
        <StampChoices stamping={stamping} month={position.month} />
      )}
    </Panel>
  );
}

// A hint of several lines must not take it down to where a toast stands.
const styles = StyleSheet.create({ done: { alignSelf: 'flex-start' } });
