import { StyleSheet, View } from 'react-native';
import { defaultMemoTitle, memoPage } from '../../calendar/memos.js';
import { useApp, useData } from '../../hooks/useApp.js';
import { useAnnounce } from '../../hooks/useFeedback.js';
import { useTheme } from '../../hooks/useTheme.js';
import { useStoredText } from '../../hooks/useStoredText.js';
import { useT } from '../../hooks/useT.js';
import { formatInstant } from '../../i18n/formatDate.js';
import { clearMemo, renameMemo, writeMemo } from '../../services/memos.js';
import { WEIGHTS } from '../../theme/fonts.js';
import { GAP, MAIN_TARGET, TYPE } from '../../theme/tokens.js';
import { AppText } from '../common/display/AppText.js';
import { Button } from '../common/controls/Button.js';
import { Card } from '../common/display/Card.js';
import { Input } from '../common/controls/Input.js';

export function MemoPage({ index }) {
  const t = useT();
  const app = useApp();
  const theme = useTheme();
  const announce = useAnnounce();
  const page = useData((data) => memoPage(data, index));
  const title = useStoredText(page.title, (text) => renameMemo(app, index, text));
  const body = useStoredText(page.body, (text) => writeMemo(app, index, text));

  function clear() {
    body.flush();
    const { undo } = clearMemo(app, index);
    if (!undo) return;
    announce(t('memo.cleared'), {
      undo() {
        body.flush();
        undo();
      },
    });
  }

  return (
    <Card role="tabpanel" style={styles.fill}>
      <Input
        key={`title-${title.version}`}
        bare
        label={t('memo.titleField')}
        placeholder={defaultMemoTitle(index, t)}
        autoComplete="off"
        enterKeyHint="done"
        style={[styles.field, styles.title, theme.edge.line]}
        {...title.field}
      />
      <Input
        key={`body-${body.version}`}
        bare
        multiline
        // Left to guess the direction, Chromium takes a minute to lay out a 3 MB paragraph.
        dir="ltr"
        label={t('memo.bodyField')}
        placeholder={t('memo.placeholder')}
        style={[styles.field, styles.fill, styles.body]}
        {...body.field}
      />
      <View style={[styles.footer, theme.edge.line]}>
        <AppText size="caption" colour="secondary" style={styles.fill}>
          {page.updatedAt
            ? t('memo.edited', { date: formatInstant(page.updatedAt, t) })
            : t('memo.savesItself')}
        </AppText>
        <Button variant="quiet" label={t('common.clear')} onPress={clear} />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  // The caret shows the focus, as on a sheet of paper.
  field: { paddingHorizontal: GAP.large, outlineStyle: 'solid', outlineWidth: 0 },
  title: {
    ...WEIGHTS.semibold,
    fontSize: TYPE.title.fontSize,
    minHeight: MAIN_TARGET,
    borderBottomWidth: 1,
  },
  body: { paddingVertical: GAP.medium, lineHeight: TYPE.body.lineHeight, textAlignVertical: 'top' },
  footer: { flexDirection: 'row', alignItems: 'center', paddingLeft: GAP.large, borderTopWidth: 1 },
});
