import { ScrollView, StyleSheet, View } from 'react-native';
import { useT } from '../../../hooks/useT.js';
import { GAP, RADIUS } from '../../../theme/tokens.js';
import { Button } from '../controls/Button.js';
import { Headline } from '../display/Headline.js';
import { useTextRoom } from '../display/useTextRoom.js';
import { Overlay } from './Overlay.js';

// With less, the icon would push Cancel out of sight.
const ICON_FROM_ROOM = 250;

export function Dialog({ icon = 'help', title, message, actions, cancelLabel, onAnswer }) {
  const t = useT();
  const hasIcon = useTextRoom() >= ICON_FROM_ROOM;
  const cancel = () => onAnswer(null);
  const colour = actions.some((action) => action.danger) ? 'red' : 'accent';
  return (
    <Overlay label={title} onClose={cancel} placement={styles.placement} style={styles.dialog}>
      <ScrollView
        alwaysBounceVertical={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      >
        <Headline icon={hasIcon && icon} colour={colour} title={title} message={message} />
        <View style={styles.actions}>
          <Button variant="outline" label={cancelLabel ?? t('common.cancel')} onPress={cancel} />
          {[...actions].reverse().map(({ label, value = true, danger }) => (
            <Button
              key={label}
              variant={danger ? 'danger' : 'main'}
              label={label}
              onPress={() => onAnswer(value)}
            />
          ))}
        </View>
      </ScrollView>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  placement: { justifyContent: 'center', alignItems: 'center', padding: GAP.section },
  dialog: { width: '100%', maxWidth: 360, borderRadius: RADIUS.summary },
  content: { padding: GAP.section, gap: GAP.section },
  // Cancel is drawn last but comes first, so the focus starts on the harmless answer.
  actions: { flexDirection: 'column-reverse', gap: GAP.small },
});
