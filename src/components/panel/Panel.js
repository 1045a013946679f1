import { useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useIsWide } from '../../hooks/useScreenWidth.js';
import { useTextScale } from '../../hooks/useTextScale.js';
import { GAP } from '../../theme/tokens.js';
import { Card } from '../common/display/Card.js';
import { LowToasts } from '../common/overlays/LowToasts.js';
import { PANEL_EDGE, PanelHeader } from './PanelHeader.js';
import { useBackToTop } from './useBackToTop.js';

// What it takes to keep parts in place: the header above a row, the footer below that row too,
// and both around content that needs more than a row.
const HEIGHTS_TO_PIN = [140, 185, 230];
const LEAST_HEIGHT = 130;

// The card below the grid, or beside it on a wide screen.
//   share    Its part of the height, against the grid's 7
//   bare     Drops the card, for content that is made of cards itself
//   footer   Stays at the bottom where there is room, and else scrolls with the rest
//   yielding For rows, which can do with little room. A footer that scrolls comes before them, and
//            with no room at all the header scrolls too
//   topic    When it changes, the content goes back to its top
//   fold     `{ isFolded, onFold, summary }`. Folded, only the header shows, with any `summary`
//            in place of its words
export function Panel({ footer, share = 4, bare, yielding, fold, topic, children, ...heading }) {
  const wide = useIsWide();
  const scale = useTextScale();
  const scroller = useBackToTop(topic);
  const [height, setHeight] = useState(Infinity);
  const pinned = HEIGHTS_TO_PIN.filter((needed) => height >= needed * scale).length;
  const isFolded = fold?.isFolded;
  const pinsHeader = isFolded || !yielding || pinned >= 1;
  const pinsFooter = pinned >= (yielding ? 2 : 3);
  const isHeaderLow = !isFolded && pinned < 2;
  const header = <PanelHeader bare={bare} fold={fold} draggable={pinsHeader} {...heading} />;
  const foot = footer && <View style={styles.footer}>{footer}</View>;

  function measure({ nativeEvent: { layout } }) {
    // In a browser, a screen beneath another measures as nothing.
    if (layout.height > 0 && !isFolded) setHeight(layout.height);
  }

  return (
    <Card
      testID="panel"
      onLayout={measure}
      style={[
        wide ? styles.beside : !isFolded && { flex: share, minHeight: LEAST_HEIGHT },
        bare && styles.bare,
      ]}
    >
      {pinsHeader && header}
      {!isFolded && (
        <ScrollView {...scroller} persistentScrollbar keyboardShouldPersistTaps="handled">
          {!pinsHeader && header}
          {footer && !pinsFooter && yielding && <View style={styles.lead}>{footer}</View>}
          <View style={!bare && styles.content}>{children}</View>
          {!pinsFooter && !yielding && foot}
        </ScrollView>
      )}
      {!isFolded && pinsFooter && foot}
      {isHeaderLow && <LowToasts />}
    </Card>
  );
}

const styles = StyleSheet.create({
  beside: { width: '30%', minWidth: 300, maxWidth: 400 },
  bare: { backgroundColor: 'transparent', borderWidth: 0, borderRadius: 0 },
  content: { paddingHorizontal: GAP.large, paddingVertical: GAP.hair },
  lead: { paddingHorizontal: PANEL_EDGE, paddingTop: 2 },
  footer: { padding: PANEL_EDGE, paddingTop: GAP.hair },
});
