import { StyleSheet, View } from 'react-native';
import { useData } from '../../hooks/useApp.js';
import { useT } from '../../hooks/useT.js';
import { TABLES } from '../../store/schemas/index.js';
import { GAP } from '../../theme/tokens.js';
import { AppText } from '../common/display/AppText.js';
import { RowGroup } from '../common/rows/RowGroup.js';

const COUNTED = Object.keys(TABLES).filter((name) => TABLES[name].label);
// Any larger, and the two headings meet on the narrowest phone.
const HEADING_SCALE = 1.25;

// How many records of each kind are here now, beside how many the backup holds. A kind that
// neither has is left out.
export function RecordComparison({ contents: { records, withPhotos } }) {
  const t = useT();
  const data = useData((all) => all);
  const lines = COUNTED.filter((table) => withPhotos || table !== 'photos')
    .map((table) => ({
      kind: t(TABLES[table].label),
      now: data[table].size,
      restored: records[table].length,
    }))
    .filter(({ now, restored }) => now + restored > 0);
  if (lines.length === 0) return null;

  return (
    <RowGroup>
      <View aria-hidden style={styles.line}>
        <View style={styles.kind} />
        {[t('backup.preview.now'), t('backup.preview.inBackup')].map((heading) => (
          <AppText
            key={heading}
            size="caption"
            weight="bold"
            colour="secondary"
            maxFontSizeMultiplier={HEADING_SCALE}
            style={styles.count}
          >
            {heading}
          </AppText>
        ))}
      </View>
      {lines.map(({ kind, now, restored }) => (
        <View
          key={kind}
          accessible
          role="group"
          aria-label={t('backup.preview.comparison', { kind, now, restored })}
          style={styles.line}
        >
          <AppText size="small" style={styles.kind}>
            {kind}
          </AppText>
          <AppText size="small" colour="secondary" style={styles.count}>
            {now}
          </AppText>
          <AppText
            size="small"
            weight="bold"
            colour={restored < now ? 'orange' : 'ink'}
            style={styles.count}
          >
            {restored}
          </AppText>
        </View>
      ))}
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', paddingVertical: GAP.small },
  kind: { flex: 2 },
  count: { flex: 1, textAlign: 'right', fontVariant: ['tabular-nums'] },
});
