import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { GAP, TARGET } from '../../theme/tokens.js';
import { AppText } from '../common/display/AppText.js';
import { FittedText } from '../common/display/FittedText.js';
import { FoldHandle } from './FoldHandle.js';

export const PANEL_EDGE = 10;

export function PanelHeader({ title, subtitle, actions, bare, fold, draggable }) {
  const isFolded = fold?.isFolded;
  const [room, setRoom] = useState(Infinity);
  const measure = ({ nativeEvent: { layout } }) => layout.width > 0 && setRoom(layout.width);
  return (
    <View style={[styles.header, isFolded && styles.foldedHeader, bare && styles.bareHeader]}>
      {fold && <FoldHandle isFolded={isFolded} draggable={draggable} onFold={fold.onFold} />}
      <View onLayout={measure} style={styles.words}>
        {(isFolded && fold.summary) || (
          <>
            <FittedText role="heading" aria-level={2} weight="bold" room={room}>
              {title}
            </FittedText>
            <AppText
              size="caption"
              colour="secondary"
              numberOfLines={isFolded ? 1 : 3}
              maxFontSizeMultiplier={1.5}
            >
              {subtitle}
            </AppText>
          </>
        )}
      </View>
      {actions}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingTop: GAP.medium,
    paddingBottom: GAP.hair,
    paddingLeft: GAP.large,
    paddingRight: PANEL_EDGE,
  },
  foldedHeader: { paddingTop: GAP.large, paddingBottom: PANEL_EDGE },
  bareHeader: { paddingTop: 0, paddingBottom: GAP.small },
  // A tap on the words goes through to the handle beneath.
  words: { flex: 1, minHeight: TARGET, justifyContent: 'center', pointerEvents: 'none' },
});
