import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../../hooks/useTheme.js';
import { GAP, RADIUS } from '../../../theme/tokens.js';
import { AppText } from './AppText.js';
import { Icon } from './Icon.js';

// A round icon over a centred title and sentence.
export function Headline({ icon, colour = 'accent', title, message }) {
  const theme = useTheme();
  return (
    <View style={styles.headline}>
      {icon && (
        <View style={[styles.badge, theme.tint[colour]]}>
          <Icon name={icon} size={28} colour={colour} />
        </View>
      )}
      <AppText role="heading" aria-level={2} size="title" weight="semibold" centred>
        {title}
      </AppText>
      {Boolean(message) && (
        <AppText size="small" colour="secondary" centred>
          {message}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  headline: { gap: GAP.small, maxWidth: '100%' },
  badge: {
    width: 64,
    height: 64,
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: GAP.hair,
    borderRadius: RADIUS.pill,
  },
});
