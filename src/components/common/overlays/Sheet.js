import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useT } from '../../../hooks/useT.js';
import { useTheme } from '../../../hooks/useTheme.js';
import { COLUMN, GAP, RADIUS } from '../../../theme/tokens.js';
import { IconButton } from '../controls/IconButton.js';
import { AppText } from '../display/AppText.js';
import { RevealContext } from '../screens/ScreenScroll.js';
import { Overlay } from './Overlay.js';

// Open while it is mounted. iOS shows a second modal only inside the first, so a further
// sheet belongs among its children, and a sheet closes before a dialog is asked for.
// `header` takes the place of the written title, and `footer` stays in view below what scrolls.
export function Sheet({ title, header, footer, fill = 'card', onClose, children }) {
  const t = useT();
  const theme = useTheme();
  const insets = useSafeAreaInsets();
  const bottom = { paddingBottom: insets.bottom + GAP.large };
  return (
    <Overlay
      label={title}
      onClose={onClose}
      placement={styles.placement}
      style={[styles.sheet, theme.fill[fill]]}
    >
      <View style={[styles.header, header && styles.roomAbove]}>
        <View style={styles.title}>
          {header ?? (
            <AppText role="heading" aria-level={2} size="title" weight="semibold" numberOfLines={2}>
              {title}
            </AppText>
          )}
        </View>
        <IconButton icon="close" label={t('common.close')} colour="secondary" onPress={onClose} />
      </View>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        alwaysBounceVertical={false}
        contentContainerStyle={[styles.content, !footer && bottom]}
      >
        <RevealContext value={null}>{children}</RevealContext>
      </ScrollView>
      {footer && <View style={[styles.footer, bottom]}>{footer}</View>}
    </Overlay>
  );
}

const styles = StyleSheet.create({
  placement: { justifyContent: 'flex-end' },
  sheet: { ...COLUMN, borderTopLeftRadius: RADIUS.card, borderTopRightRadius: RADIUS.card },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    padding: GAP.small,
    paddingLeft: GAP.large,
  },
  roomAbove: { paddingTop: GAP.large },
  title: { flex: 1 },
  content: { paddingHorizontal: GAP.large, paddingTop: GAP.hair, gap: GAP.medium },
  footer: { paddingHorizontal: GAP.large, paddingTop: GAP.small },
});
