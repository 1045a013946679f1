import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useGoBack } from '../../../hooks/useGoBack.js';
import { useT } from '../../../hooks/useT.js';
import { useTheme } from '../../../hooks/useTheme.js';
import { COLUMN, GAP, MAIN_TARGET, TARGET } from '../../../theme/tokens.js';
import { Button } from '../controls/Button.js';
import { IconButton } from '../controls/IconButton.js';
import { FittedText } from '../display/FittedText.js';
import { KeyboardStickyView } from './keyboard';
import { ScreenScroll } from './ScreenScroll.js';

// `headerAction` is an IconButton's props. `mainAction` (the pill that stays above the keyboard)
// and `addAction` (the round button) are `{ label, onPress }`.
export function Screen({ title, headerAction, mainAction, addAction, scrolls = true, children }) {
  const t = useT();
  const theme = useTheme();
  const goBack = useGoBack();
  const insets = useSafeAreaInsets();
  const titleRoom = useWindowDimensions().width - 2 * (TARGET + GAP.small);
  const roomBelow = GAP.section + (mainAction ? 0 : insets.bottom) + (addAction ? MAIN_TARGET : 0);

  return (
    <View role="main" style={[styles.fill, theme.fill.page, { paddingTop: insets.top }]}>
      <View style={styles.header}>
        <IconButton icon="chevron-back" label={t('common.back')} colour="accent" onPress={goBack} />
        <FittedText
          role="heading"
          size="title"
          weight="semibold"
          centred
          numberOfLines={2}
          room={titleRoom}
          style={styles.fill}
        >
          {title}
        </FittedText>
        <View style={styles.corner}>{headerAction && <IconButton {...headerAction} />}</View>
      </View>

      {scrolls ? (
        <ScreenScroll roomBelow={roomBelow}>{children}</ScreenScroll>
      ) : (
        <View style={styles.fill}>{children}</View>
      )}

      {mainAction && (
        <KeyboardStickyView offset={{ opened: insets.bottom }}>
          <View
            style={[styles.footer, theme.fill.page, { paddingBottom: insets.bottom + GAP.large }]}
          >
            <Button large {...mainAction} />
          </View>
        </KeyboardStickyView>
      )}
      {addAction && (
        <View style={[styles.addDock, { bottom: insets.bottom + GAP.large }]}>
          <IconButton
            icon="add"
            size={28}
            colour="onInk"
            fill="ink"
            style={styles.add}
            {...addAction}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  header: {
    ...COLUMN,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: GAP.small,
    paddingVertical: 6,
  },
  corner: { width: TARGET },
  footer: { ...COLUMN, paddingHorizontal: GAP.large, paddingTop: GAP.small },
  addDock: {
    ...COLUMN,
    position: 'absolute',
    alignItems: 'flex-end',
    paddingRight: GAP.large,
    pointerEvents: 'box-none',
  },
  add: { width: MAIN_TARGET, height: MAIN_TARGET },
});
