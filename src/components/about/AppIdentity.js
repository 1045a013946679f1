import Constants from 'expo-constants';
import { Image, StyleSheet, View } from 'react-native';
import { useT } from '../../hooks/useT.js';
import { GAP } from '../../theme/tokens.js';
import { AppText } from '../common/display/AppText.js';

const BADGE = require('../../../assets/badge.png');

export function AppIdentity() {
  const t = useT();
  return (
    <View style={styles.identity}>
      <Image aria-hidden source={BADGE} style={styles.badge} />
      <AppText role="heading" aria-level={2} size="display" weight="bold" centred>
        {t('common.appName')}
      </AppText>
      <AppText size="small" centred>
        {t('about.tagline')}
      </AppText>
      <AppText size="caption" colour="secondary" centred selectable>
        {t('about.version', { version: Constants.expoConfig?.version })}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  identity: { gap: GAP.hair, paddingVertical: GAP.small },
  badge: { width: 88, height: 88, alignSelf: 'center', marginBottom: GAP.small },
});
