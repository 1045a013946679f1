import { useFocusEffect, useRouter } from 'expo-router';
import { useCallback } from 'react';
import { BackHandler, Platform, StyleSheet } from 'react-native';
import { useT } from '../../hooks/useT.js';
import { Button } from '../common/controls/Button.js';
import { ChipGroup } from '../common/controls/ChipGroup.js';
import { Panel } from '../panel/Panel.js';

export function StampPanel({ stamping: { stamps, chosen, choose, stop } }) {
  const t = useT();
  const router = useRouter();

  // Android's back button ends the mode before it leaves the app.
  useFocusEffect(
    useCallback(() => {
      if (Platform.OS !== 'android') return undefined;
      const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
        stop();
        return true;
      });
      return () => subscription.remove();
    }, [stop]),
  );

  return (
    <Panel
      title={t('month.stamp.title')}
      subtitle={t('month.stamp.hint')}
      actions={<Button label={t('common.done')} onPress={stop} />}
    >
      <ChipGroup
        label={t('month.stamp.title')}
        options={stamps.map(({ id, label, look }) => ({
          value: id,
          label,
          icon: look.icon,
          mark: look.mark,
        }))}
        value={chosen.id}
        onChange={choose}
      />
      <Button
        variant="quiet"
        icon="add"
        label={t('month.stamp.newDuty')}
        onPress={() => router.navigate('/rule/form?kind=duty')}
        style={styles.newDuty}
      />
    </Panel>
  );
}

const styles = StyleSheet.create({ newDuty: { alignSelf: 'flex-start', paddingHorizontal: 0 } });
