import { useEffect, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { defaultMemoTitle, memoPage, memoTitle } from '../../calendar/memos.js';
import { useApp, useAppState, useData } from '../../hooks/useApp.js';
import { useAnnounce, useConfirm } from '../../hooks/useFeedback.js';
import { useStoredText } from '../../hooks/useStoredText.js';
import { useT } from '../../hooks/useT.js';
import { useTheme } from '../../hooks/useTheme.js';
import { formatInstant } from '../../i18n/formatDate.js';
import { clearMemo, renameMemo, writeMemo } from '../../services/memos.js';
import { hasUnsaved } from '../../store/state.js';
import { WEIGHTS } from '../../theme/fonts.js';
import { GAP, MAIN_TARGET } from '../../theme/tokens.js';
import { Button } from '../common/controls/Button.js';
import { Input } from '../common/controls/Input.js';
import { AppText } from '../common/display/AppText.js';
import { Card } from '../common/display/Card.js';
import { selectText } from './selectText';

// An Undo outlives the page that offered it, and must first store what is being typed by then.
const flushesOfOpenPages = new Set();

// Apart from the page, so that typing redraws no field.
function SavedState({ updatedAt }) {
  const t = useT();
  const whenSaved = updatedAt
    ? t('memo.edited', { date: formatInstant(updatedAt, t) })
    : t('memo.savesItself');
  return (
    <AppText size="caption" colour="secondary" style={styles.fill}>
      {useAppState(hasUnsaved) ? t('common.notSavedYet') : whenSaved}
    </AppText>
  );
}

// `match` is the part of the text that a search led to.
export function MemoPage({ index, match: { start, end } }) {
  const t = useT();
  const app = useApp();
  const theme = useTheme();
  const announce = useAnnounce();
  const confirm = useConfirm();
  const page = useData((data) => memoPage(data, index));
  const title = useStoredText(page.title, (text) => renameMemo(app, index, text));
  const body = useStoredText(page.body, (text) => writeMemo(app, index, text));
  const bodyField = useRef(null);

  useEffect(() => {
    if (start >= 0 && end > start) selectText(bodyField.current, start, end);
  }, [start, end]);

  useEffect(() => {
    flushesOfOpenPages.add(body.flush);
    return () => flushesOfOpenPages.delete(body.flush);
  }, [body.flush]);

  async function clear() {
    body.flush();
    const written = memoPage(app.store.data(), index);
    if (written.body === '') return;
    const confirmed = await confirm({
      title: t('memo.clear.title', { name: memoTitle(written, t) }),
      message: t('memo.clear.message'),
      action: t('memo.clear.action'),
    });
    if (!confirmed) return;
    const { undo } = clearMemo(app, index);
    if (!undo) return;
    announce(t('memo.cleared'), {
      undo() {
        for (const flush of flushesOfOpenPages) flush();
        undo();
      },
    });
  }

  return (
    <Card role="tabpanel" style={styles.fill}>
      <Input
        key={`title-${title.version}`}
        bare
        size="title"
        label={t('memo.titleField')}
        placeholder={defaultMemoTitle(index, t)}
        autoComplete="off"
        enterKeyHint="done"
        style={[styles.field, styles.title, theme.edge.line]}
        {...title.field}
      />
      <Input
        key={`body-${body.version}`}
        ref={bodyField}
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
        <SavedState updatedAt={page.updatedAt} />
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
    minHeight: MAIN_TARGET,
    borderBottomWidth: 1,
  },
  body: { paddingVertical: GAP.medium, textAlignVertical: 'top' },
  footer: { flexDirection: 'row', alignItems: 'center', paddingLeft: GAP.large, borderTopWidth: 1 },
});
