import { StyleSheet, View } from 'react-native';
import { GAP } from '../../../theme/tokens.js';
import { Touchable } from '../controls/Touchable.js';
import { AppText } from '../display/AppText.js';
import { Icon } from '../display/Icon.js';
import { IconTile } from '../display/IconTile.js';

export const CHEVRON = <Icon name="chevron-forward" size={18} colour="secondary" />;

// `look` is an IconTile's props. `indicator` replaces the chevron inside the pressable part,
// while `action` is a control of its own beside it.
export function Row({
  look,
  title,
  titleColour,
  detail,
  detailLines,
  value,
  onPress,
  action,
  indicator = onPress && !action && CHEVRON,
  ...props
}) {
  const Body = onPress ? Touchable : View;
  const heading = (
    <View style={value ? styles.heading : styles.filling}>
      <AppText phrased={!detailLines} weight="semibold" colour={titleColour}>
        {title}
      </AppText>
      {Boolean(detail) && (
        <AppText
          phrased={!detailLines}
          size="caption"
          colour="secondary"
          numberOfLines={detailLines}
        >
          {detail}
        </AppText>
      )}
    </View>
  );
  return (
    <View style={styles.row}>
      <Body onPress={onPress} style={styles.body} {...props}>
        {look && <IconTile {...look} />}
        {value ? (
          <View style={styles.words}>
            {heading}
            <AppText size="small" style={styles.value}>
              {value}
            </AppText>
          </View>
        ) : (
          heading
        )}
        {indicator}
      </Body>
      {action}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  body: {
    flex: 1,
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: GAP.medium,
    paddingVertical: GAP.small,
  },
  // A value that does not fit beside the title drops below it.
  words: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: GAP.small,
  },
  heading: { flexGrow: 1, maxWidth: '100%' },
  filling: { flex: 1 },
  value: { maxWidth: '100%' },
});
