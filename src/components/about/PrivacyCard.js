import { StyleSheet, View } from 'react-native';
import { useT } from '../../hooks/useT.js';
import { GAP } from '../../theme/tokens.js';
import { AppText } from '../common/display/AppText.js';
import { Row } from '../common/rows/Row.js';
import { RowGroup } from '../common/rows/RowGroup.js';

const TOPIC_ICONS = { device: 'phone-portrait', holidays: 'sunny', reports: 'bug' };

export function PrivacyCard() {
  const t = useT();
  return (
    <RowGroup>
      {Object.entries(TOPIC_ICONS).map(([topic, icon]) => (
        <View key={topic} style={styles.topic}>
          <Row look={{ icon }} title={t(`about.topics.${topic}.title`)} />
          <AppText size="small" colour="secondary">
            {t(`about.topics.${topic}.text`)}
          </AppText>
        </View>
      ))}
    </RowGroup>
  );
}

const styles = StyleSheet.create({ topic: { paddingTop: GAP.hair, paddingBottom: GAP.medium } });
