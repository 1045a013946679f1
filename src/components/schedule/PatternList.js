import { use, useEffect, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useT } from '../../hooks/useT.js';
import { GAP } from '../../theme/tokens.js';
import { RevealContext } from '../common/screens/ScreenScroll.js';
import { PatternEditor } from './PatternEditor.js';

// The patterns of one period. `editing` comes from usePeriodEditing.
export function PatternList({ editing, error, ...shared }) {
  const t = useT();
  const reveal = use(RevealContext);
  const lastPattern = useRef(null);
  const { patterns, changesFromBelow } = editing;
  const several = patterns.length > 1;
  // A pattern that moves up must not inherit the button, or a double tap would remove it too.
  const [removals, setRemovals] = useState(0);

  function remove(index) {
    setRemovals(removals + 1);
    editing.remove(index);
  }

  useEffect(() => {
    if (changesFromBelow > 0) reveal?.(lastPattern.current);
  }, [changesFromBelow, reveal]);

  return (
    <View style={styles.list}>
      {patterns.map((pattern, index) => {
        const label = several
          ? t('schedule.numberedPattern', { number: index + 1 })
          : t('schedule.repeats');
        return (
          <View
            key={`${removals} ${index}`}
            ref={index === patterns.length - 1 ? lastPattern : null}
            role="group"
            aria-label={label}
          >
            <PatternEditor
              label={label}
              simple={editing.isSimple}
              around={editing.around}
              traits={editing.traits}
              pattern={pattern}
              error={error?.at === index ? error : null}
              onChange={(changed) => editing.replace(index, changed)}
              onChangeType={(type) => editing.changeType(index, type)}
              onRemove={several ? () => remove(index) : undefined}
              {...shared}
            />
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({ list: { gap: GAP.large } });
