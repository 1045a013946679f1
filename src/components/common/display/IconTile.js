import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../../hooks/useTheme.js';
import { RADIUS } from '../../../theme/tokens.js';
import { AppText } from './AppText.js';
import { Icon } from './Icon.js';

export function IconTile({ icon, mark, colour = 'accent' }) {
  return (
    <View aria-hidden style={[styles.tile, useTheme().tint[colour]]}>
      {icon ? (
        <Icon name={icon} size={18} colour={colour} />
      ) : (
        <AppText
          size="small"
          weight="bold"
          colour={colour}
          numberOfLines={1}
          allowFontScaling={false}
        >
          {mark}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: 36,
    height: 36,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.tile,
  },
});
