import { useMemo } from 'react';
import { useApp, useData } from '../../hooks/useApp.js';
import { useAnnounce, useConfirm } from '../../hooks/useFeedback.js';
import { useT } from '../../hooks/useT.js';
import { formatInstant } from '../../i18n/formatDate.js';
import { joinDetails } from '../../i18n/sentences.js';
import { countsOfImport, importsByAge, removeImport } from '../../services/import/imports.js';
import { IconButton } from '../common/controls/IconButton.js';
import { Row } from '../common/rows/Row.js';
import { countsText, quoted } from './importText.js';
import { PagedRows } from './PagedRows.js';
import { SOURCE_LOOKS } from './SourceRows.js';

export function ImportList({ run }) {
  const t = useT();
  const app = useApp();
  const confirm = useConfirm();
  const announce = useAnnounce();
  const data = useData((all) => all);
  const imports = useMemo(() => importsByAge(data, t), [data, t]);

  async function remove(id, name, contents) {
    const question = {
      title: t('importing.list.removeTitle', { name }),
      message: t('importing.list.removeMessage', { contents }),
      action: t('importing.list.removeAction'),
    };
    if (!(await confirm(question))) return;
    const { undo, errors } = await run('removing', (watcher) => removeImport(app, id, watcher));
    if (errors) announce(t(errors.general.key));
    else if (undo) announce(t('importing.list.removed'), { undo });
  }

  function rowOf(record) {
    const name = quoted(record.name) || t('importing.paste.name');
    const contents = countsText(countsOfImport(record), t).join(t('common.comma'));
    return (
      <Row
        key={record.id}
        look={SOURCE_LOOKS[record.kind]}
        title={name}
        detail={`${joinDetails([quoted(record.area), contents], t)}\n${formatInstant(record.importedAt, t)}`}
        action={
          <IconButton
            icon="trash-outline"
            colour="secondary"
            label={t('importing.list.remove', { name })}
            onPress={() => remove(record.id, name, contents)}
          />
        }
      />
    );
  }

  return <PagedRows label={t('importing.list.label')} items={imports} rowOf={rowOf} />;
}
