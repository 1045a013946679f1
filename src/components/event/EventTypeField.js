import { useFocusEffect, useRouter } from 'expo-router';
import { useCallback, useRef } from 'react';
import { StyleSheet } from 'react-native';
import { useEventTypes } from './useEventTypes.js';
import { useT } from '../../hooks/useT.js';
import { GAP } from '../../theme/tokens.js';
import { Button } from '../common/controls/Button.js';
import { ChipGroup } from '../common/controls/ChipGroup.js';
import { Notice } from '../common/display/Notice.js';
import { Section } from '../common/rows/Section.js';

// Chooses a type. One that is made from here is chosen on the way back.
export function EventTypeField({ value, error, onChange }) {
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
      onChange(made.id);
    }, [onChange, types]),
  );

  const add = {
    icon: 'add',
    label: t('event.types.add'),
    onPress() {
      idsOnLeaving.current = types.map(({ id }) => id);
      router.navigate('/event-type/form');
    },
  };

  return (
    <Section label={t('event.type')} error={error}>
      {types.length === 0 ? (
        <Notice
          title={t('event.types.empty')}
          message={t('event.types.explanation')}
          action={add}
        />
      ) : (
        <>
          <ChipGroup
            label={t('event.type')}
            options={types.map(({ id, name }) => ({ value: id, label: name }))}
            value={value}
            onChange={onChange}
          />
          <Button variant="quiet" style={styles.add} {...add} />
        </>
      )}
    </Section>
  );
}

const styles = StyleSheet.create({ add: { alignSelf: 'flex-start', paddingHorizontal: GAP.hair } });
