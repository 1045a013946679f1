import { KINDS } from '../../calendar/kinds/index.js';
import { useT } from '../../hooks/useT.js';
import { IconButton } from '../common/controls/IconButton.js';
import { Row } from '../common/rows/Row.js';
import { RowGroup } from '../common/rows/RowGroup.js';
import { answersText, areaName } from './importText.js';

export const SOURCE_LOOKS = {
  garbageTable: KINDS.garbage.look,
  calendar: { icon: 'calendar', colour: 'blue' },
  list: { icon: 'document-text', colour: 'teal' },
  contacts: KINDS.birthday.look,
};

// What is being imported, with a way back to each earlier step.
export function SourceRows({ flow }) {
  const t = useT();
  const { source, area, preview, isAsking } = flow;
  const isTown = source.kind === 'garbageTable';
  const change = source.name
    ? { icon: 'close', label: t('importing.chooseAnother') }
    : { icon: 'create-outline', label: t('importing.paste.edit') };
  return (
    <RowGroup>
      <Row
        look={SOURCE_LOOKS[source.kind]}
        title={t(`importing.kinds.${source.kind}`)}
        detail={source.name || t('importing.paste.name')}
        detailLines={2}
        action={<IconButton {...change} colour="secondary" onPress={flow.close} />}
      />
      {area && (Boolean(area.name) || source.areas.length > 1) && (
        <Row
          look={{ icon: isTown ? 'location' : 'person' }}
          title={areaName(area, t)}
          detail={t(isTown ? 'importing.area.label' : 'importing.person.label')}
          onPress={source.areas.length > 1 ? flow.backToAreas : undefined}
        />
      )}
      {preview?.questions.length > 0 && !isAsking && (
        <Row
          look={{ icon: 'help' }}
          title={t('importing.questions.yours')}
          detail={answersText(preview, t)}
          detailLines={2}
          onPress={flow.askAgain}
        />
      )}
    </RowGroup>
  );
}
