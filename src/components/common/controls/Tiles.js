import { Fragment, useId } from 'react';
import { StyleSheet, View } from 'react-native';
import { useT } from '../../../hooks/useT.js';
import { useTextScale } from '../../../hooks/useTextScale.js';
import { useTheme } from '../../../hooks/useTheme.js';
import { FOCUS_RING, GAP, RADIUS } from '../../../theme/tokens.js';
import { AppText } from '../display/AppText.js';
import { IconTile } from '../display/IconTile.js';
import { Touchable } from './Touchable.js';

const LEAST_WIDTH = { lying: 140, upright: 90 };

// A way into a screen, with a live caption. `caption` lists its parts, each a string or
// `{ text, colour }`. An `upright` tile has its icon above the words.
function Tile({ look, title, caption, upright, onPress }) {
  const t = useT();
  const theme = useTheme();
  const captionId = useId();
  const flexBasis = LEAST_WIDTH[upright ? 'upright' : 'lying'] * useTextScale();
  const parts = caption.filter(Boolean).map((part) => (part.text ? part : { text: part }));
  return (
    <Touchable
      aria-label={title}
      aria-describedby={captionId}
      accessibilityHint={parts.map(({ text }) => text).join(t('common.comma'))}
      onPress={onPress}
      style={[
        styles.tile,
        !upright && styles.lying,
        theme.fill.card,
        theme.edge.line,
        { flexBasis },
      ]}
    >
      <IconTile {...look} />
      <View style={upright ? styles.wordsBelow : styles.wordsBeside}>
        <AppText phrased size="small" weight="semibold">
          {title}
        </AppText>
        <AppText phrased id={captionId} size="caption" colour="secondary" numberOfLines={2}>
          {parts.map(({ text, colour = 'secondary' }, index) => (
            <Fragment key={index}>
              {index > 0 && t('common.dot')}
              <AppText size="caption" colour={colour}>
                {text}
              </AppText>
            </Fragment>
          ))}
        </AppText>
      </View>
    </Touchable>
  );
}

// As many to a row as the width and the text size allow. `tiles` lists each one's props.
export function Tiles({ tiles, upright }) {
  return (
    <View style={styles.tiles}>
      {tiles.map((tile) => (
        <Tile key={tile.title} upright={upright} {...tile} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: GAP.small },
  tile: {
    ...FOCUS_RING.inside,
    flexGrow: 1,
    maxWidth: '100%',
    gap: GAP.small,
    padding: GAP.medium,
    paddingRight: GAP.hair,
    borderWidth: 1,
    borderRadius: RADIUS.card,
  },
  lying: { minWidth: '40%', flexDirection: 'row', alignItems: 'center' },
  wordsBeside: { flex: 1 },
  wordsBelow: { flexGrow: 1, justifyContent: 'space-between' },
});
