import { StyleSheet, Text } from 'react-native';
import { excerpt } from '../../calendar/search/excerpt.js';
import { useTheme } from '../../hooks/useTheme.js';
import { WEIGHTS } from '../../theme/fonts.js';
import { AppText } from '../common/display/AppText.js';

export function Excerpt({ passage, words, ...props }) {
  const theme = useTheme();
  const highlight = [styles.match, theme.text.accent, theme.tint.accent];
  return (
    <AppText numberOfLines={2} {...props}>
      {excerpt(passage, words).map(({ text, matched }, index) =>
        matched ? (
          <Text key={index} testID="match" style={highlight}>
            {text}
          </Text>
        ) : (
          text
        ),
      )}
    </AppText>
  );
}

const styles = StyleSheet.create({ match: WEIGHTS.bold });
