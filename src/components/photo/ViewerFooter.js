import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useT } from '../../hooks/useT.js';
import { useTheme } from '../../hooks/useTheme.js';
import { COLUMN, GAP } from '../../theme/tokens.js';
import { IconButton } from '../common/controls/IconButton.js';
import { AppText } from '../common/display/AppText.js';
import { KeyboardStickyView } from '../common/screens/keyboard';
import { CaptionField } from './CaptionField.js';

export function ViewerFooter({ photo, number, total, onTurn }) {
  const t = useT();
  const theme = useTheme();
  const { bottom } = useSafeAreaInsets();
  return (
    <KeyboardStickyView offset={{ opened: bottom }} style={theme.fill.page}>
      <View style={[styles.footer, { marginBottom: bottom }]}>
        {total > 1 && (
          <View style={styles.paging}>
            <IconButton
              icon="chevron-back"
              label={t('photo.previous')}
              fill="card"
              disabled={number === 1}
              onPress={() => onTurn(-1)}
            />
            <View aria-live="polite">
              <AppText size="small" weight="semibold">
                {t('photo.position', { number, total })}
              </AppText>
            </View>
            <IconButton
              icon="chevron-forward"
              label={t('photo.next')}
              fill="card"
              disabled={number === total}
              onPress={() => onTurn(1)}
            />
          </View>
        )}
        <CaptionField key={photo.id} photo={photo} />
      </View>
    </KeyboardStickyView>
  );
}

const styles = StyleSheet.create({
  footer: { ...COLUMN, gap: GAP.small, padding: GAP.large, paddingTop: GAP.small },
  paging: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
});
