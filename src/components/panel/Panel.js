import { useState } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useTextScale } from '../../hooks/useTextScale.js';
import { GAP, TARGET, WIDE_FROM } from '../../theme/tokens.js';
import { AppText } from '../common/display/AppText.js';
import { Card } from '../common/display/Card.js';
import { FoldHandle } from './FoldHandle.js';

// What it takes to keep parts in place: the header above a row, the footer below that row too,
// and both around content that needs more than a row.
const HEIGHTS_TO_PIN = [140, 185, 230];

// The card below the grid, or beside it on a wide screen.
//   share    Its part of the height, against the grid's 7
//   bare     Drops the card, for content that is made of cards itself
//   footer   Stays at the bottom where there is room, and else scrolls with the rest
//   yielding For rows, which can do with little room. With none, the header scrolls too
//   topic    When it changes, the content starts afresh from its top
//   fold     `{ isFolded, onFold, summary }`. Folded, only the header shows, with any `summary`
//            in place of its words
export function Panel({ footer, share = 4, bare, yielding, fold, topic, children, ...heading }) {
  const wide = useWindowDimensions().width >= WIDE_FROM;
  const scale = useTextScale();
  const [pinned, setPinned] = useState(HEIGHTS_TO_PIN.length);
  const isFolded = fold?.isFolded;
  const pinsHeader = isFolded || !yielding || pinned >= 1;
  const pinsFooter = pinned >= (yielding ? 2 : 3);
  const header = <Header bare={bare} fold={fold} draggable={pinsHeader} {...heading} />;

  function measure({ nativeEvent: { layout } }) {
    // In a browser, a screen beneath another measures as nothing.
    if (layout.height === 0 || isFolded) return;
    setPinned(HEIGHTS_TO_PIN.filter((height) => layout.height >= height * scale).length);
  }

  return (
    <Card
      testID="panel"
      onLayout={measure}
      style={[wide ? styles.beside : !isFolded && { flex: share }, bare && styles.bare]}
    >
      {pinsHeader && header}
      {!isFolded && (
        <ScrollView key={topic} keyboardShouldPersistTaps="handled">
          {!pinsHeader && header}
          <View style={!bare && styles.content}>{children}</View>
          {footer && !pinsFooter && <View style={styles.footer}>{footer}</View>}
        </ScrollView>
      )}
      {!isFolded && footer && pinsFooter && <View style={styles.footer}>{footer}</View>}
    </Card>
  );
}

function Header({ title, subtitle, actions, bare, fold, draggable }) {
  const isFolded = fold?.isFolded;
  return (
    <View style={[styles.header, isFolded && styles.foldedHeader, bare && styles.bareHeader]}>
      {fold && <FoldHandle isFolded={isFolded} draggable={draggable} onFold={fold.onFold} />}
      <View style={styles.words}>
        {(isFolded && fold.summary) || (
          <>
            <AppText role="heading" aria-level={2} weight="bold" maxFontSizeMultiplier={1.3}>
              {title}
            </AppText>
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

const EDGE = 10;

const styles = StyleSheet.create({
  beside: { width: '30%', minWidth: 300, maxWidth: 400 },
  bare: { backgroundColor: 'transparent', borderWidth: 0, borderRadius: 0 },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingTop: GAP.medium,
    paddingBottom: GAP.hair,
    paddingLeft: GAP.large,
    paddingRight: EDGE,
  },
  foldedHeader: { paddingTop: GAP.large, paddingBottom: EDGE },
  bareHeader: { paddingTop: 0, paddingBottom: GAP.small },
  // A tap on the words goes through to the handle beneath.
  words: { flex: 1, minHeight: TARGET, justifyContent: 'center', pointerEvents: 'none' },
  content: { paddingHorizontal: GAP.large, paddingVertical: GAP.hair },
  footer: { padding: EDGE, paddingTop: GAP.hair },
});
