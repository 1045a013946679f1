import { useFocusEffect, useRouter } from 'expo-router';
import { useCallback, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { useT } from '../../hooks/useT.js';
import { GAP } from '../../theme/tokens.js';
import { Button } from '../common/controls/Button.js';
import { AppText } from '../common/display/AppText.js';
import { Section } from '../common/rows/Section.js';
import { TypeChips } from './TypeChips.js';
import { useEventTypes } from './useEventTypes.js';

// Chooses a type. One that is made from here is chosen on the way back.
export function EventTypeField({ form }) {
  const t = useT();
  const router = useRouter();
  const types = useEventTypes();
  const idsOnLeaving = useRef(null);

  useFocusEffect(
    useCallback(() => {
      const known = idsOnLeaving.current;
      const made = known && types.findLast(({ id }) => !known.includes(id));
      if (!made) return;
      idsOnLeaving.current = null;
      form.change({ typeId: made.id, title: form.draft.title });
    }, [form, types]),
  );

  function addType() {
    idsOnLeaving.current = types.map(({ id }) => id);
    router.navigate('/event-type/form');
  }

  return (
    <Section label={t('event.type')}>
      <View style={styles.line}>
        {types.length === 0 ? (
          <AppText size="small" colour="secondary" style={styles.empty}>
            {t('event.types.empty')}
          </AppText>
        ) : (
          <View role="radiogroup" aria-label={t('event.type')} style={styles.line}>
            <TypeChips form={form} />
          </View>
        )}
        <Button
          variant="quiet"
          icon="add"
          label={t('event.types.add')}
          onPress={addType}
          style={styles.add}
        />
      </View>
    </Section>
  );
}

const styles = StyleSheet.create({
  line: {
    maxWidth: '100%',
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: GAP.small,
  },
  empty: { flexGrow: 1 },
  add: { paddingHorizontal: GAP.hair },
});
