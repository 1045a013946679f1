import { StyleSheet, View } from 'react-native';
import { KINDS } from '../../calendar/kinds/index.js';
import { useTheme } from '../../hooks/useTheme.js';
import { RADIUS } from '../../theme/tokens.js';
import { Bar } from '../common/display/Bar.js';

const { colour } = KINDS.leave.look;

// Taken leave is solid and planned leave is hollow. `scale` days fill the width.
export function LeaveBar({ taken, planned, scale, label }) {
  const theme = useTheme();
  const width = `${100 * Math.min(1, (taken + planned) / scale)}%`;
  return (
    <View>
      <Bar fraction={taken / scale} colour={colour} label={label} />
      {planned > 0 && <View style={[styles.outline, theme.edge[colour], { width }]} />}
    </View>
  );
}

const styles = StyleSheet.create({
  outline: { position: 'absolute', top: 0, bottom: 0, borderWidth: 2, borderRadius: RADIUS.pill },
});
