import { useRouter } from 'expo-router';
import { StyleSheet, View } from 'react-native';
import { useT } from '../../hooks/useT.js';
import { GAP } from '../../theme/tokens.js';
import { Button } from '../common/controls/Button.js';
import { Chip } from '../common/controls/Chip.js';
import { ShiftKeys } from '../roster/ShiftKeys.js';

// A rota's days are shared out, so their number says nothing.
const isCounted = ({ rule }) => Boolean(rule) && !rule.rota;

export function StampChoices({ stamping: { stamps, chosen, choose }, month }) {
  const t = useT();
  const router = useRouter();
  const counted = stamps.filter(isCounted).map(({ rule }) => rule);

  const link = (icon, label, href) => (
    <Button
      variant="quiet"
      icon={icon}
      label={label}
      onPress={() => router.navigate(href)}
      style={styles.link}
    />
  );

  return (
    <View role="radiogroup" aria-label={t('stamp.title')} style={styles.choices}>
      {counted.length > 0 && (
        <ShiftKeys rules={counted} month={month} chosenId={chosen?.id ?? null} onPress={choose} />
      )}
      <View style={styles.chips}>
        {stamps
          .filter((stamp) => !isCounted(stamp))
          .map(({ id, label, look }) => (
            <Chip
              key={id}
              role="radio"
              label={label}
              swatch={{ colour: look.colour }}
              selected={id === chosen?.id}
              onPress={() => choose(id)}
            />
          ))}
        {link('add', t('stamp.newDuty'), '/rule/form?kind=duty')}
        {link('grid-outline', t('roster.title'), '/rule/roster')}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  choices: { gap: GAP.small },
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  link: { paddingHorizontal: GAP.small },
});
