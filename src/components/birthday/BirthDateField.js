import { StyleSheet, View } from 'react-native';
import { readYear } from '../../calendar/almanac/typedYear.js';
import { useT } from '../../hooks/useT.js';
import { GAP } from '../../theme/tokens.js';
import { Input } from '../common/controls/Input.js';
import { Section } from '../common/rows/Section.js';

const ORDER = { en: ['month', 'day', 'year'], ja: ['year', 'month', 'day'] };

// Typed, because a birth year lies too far back for a wheel and may not be known.
export function BirthDateField({ occasion, value, error, onChange }) {
  const t = useT();
  const typed = value.year.trim();
  const year = /^[^\d０-９]/.test(typed) && readYear(typed);
  const hint = year
    ? t('birthday.form.yearRead', { year })
    : t(`birthday.form.yearHint.${occasion}`);
  return (
    <Section hint={hint} error={error}>
      <View role="group" aria-label={t(`birthday.occasions.${occasion}`)} style={styles.parts}>
        {ORDER[t.lng].map((part) => {
          const label = t(`birthday.form.parts.${part}`);
          return (
            <View key={part} style={part === 'year' ? styles.long : styles.short}>
              <Section label={label}>
                <Input
                  label={label}
                  // A year may begin with the name of its era.
                  inputMode={part === 'year' ? 'text' : 'numeric'}
                  initialText={value[part]}
                  invalid={error?.part === part}
                  onChangeText={(text) => onChange({ ...value, [part]: text })}
                />
              </Section>
            </View>
          );
        })}
      </View>
    </Section>
  );
}

const styles = StyleSheet.create({
  parts: { flexDirection: 'row', alignItems: 'flex-end', gap: GAP.small },
  short: { flex: 2 },
  long: { flex: 3 },
});
