import { useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useColumnWidth } from '../../hooks/useScreenWidth.js';
import { useT } from '../../hooks/useT.js';
import { formatDate } from '../../i18n/formatDate.js';
import { GAP, TARGET } from '../../theme/tokens.js';
import { IconButton } from '../common/controls/IconButton.js';
import { AppText } from '../common/display/AppText.js';
import { PagePicture } from './PagePicture.js';

// Leaves the choices below it in view.
const SHARE_OF_HEIGHT = 0.46;

export function Preview({ pages }) {
  const t = useT();
  const window = useWindowDimensions();
  const [at, setAt] = useState(0);
  const page = pages[at];
  const hasSeveral = pages.length > 1;
  const width = Math.min(
    useColumnWidth() - 2 * (GAP.large + TARGET),
    (SHARE_OF_HEIGHT * window.height * page.width) / page.height,
  );
  const arrow = (icon, label, to) =>
    hasSeveral && (
      <IconButton icon={icon} label={label} disabled={!pages[to]} onPress={() => setAt(to)} />
    );

  return (
    <View style={styles.preview}>
      <View style={styles.row}>
        {arrow('caret-back', t('print.previousPage'), at - 1)}
        <PagePicture
          page={page}
          width={width}
          label={t('print.preview', { month: formatDate(page.month, 'monthWithYear', t) })}
        />
        {arrow('caret-forward', t('print.nextPage'), at + 1)}
      </View>
      {hasSeveral && (
        <AppText aria-live="polite" size="caption" colour="secondary" centred>
          {t('print.pageOf', { page: at + 1, pages: pages.length })}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  preview: { gap: GAP.small },
  row: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center' },
});
