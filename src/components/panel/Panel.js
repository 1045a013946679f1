import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { GAP, WIDE_FROM } from '../../theme/tokens.js';
import { AppText } from '../common/display/AppText.js';
import { Card } from '../common/display/Card.js';

// The card below the grid, or beside it on a wide screen. All of it scrolls, header too,
// because a small phone leaves it little height.
export function Panel({ title, subtitle, actions, children }) {
  const wide = useWindowDimensions().width >= WIDE_FROM;
  return (
    <Card testID="panel" style={wide ? styles.beside : styles.below}>
      <ScrollView contentContainerStyle={styles.content}>
        <View style={styles.header}>
          <View style={styles.words}>
            <AppText role="heading" aria-level={2} weight="bold">
              {title}
            </AppText>
            <AppText size="caption" colour="secondary">
              {subtitle}
            </AppText>
          </View>
          {actions}
        </View>
        {children}
      </ScrollView>
    </Card>
  );
}

const styles = StyleSheet.create({
  below: { flex: 4 },
  beside: { width: '30%', minWidth: 260, maxWidth: 400 },
  content: { paddingHorizontal: GAP.large, paddingVertical: GAP.medium },
  header: { flexDirection: 'row', alignItems: 'center', gap: GAP.small, marginBottom: GAP.small },
  words: { flex: 1 },
});
