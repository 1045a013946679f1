import { useT } from '../../hooks/useT.js';
import { IconButton } from '../common/controls/IconButton.js';
import { Row } from '../common/rows/Row.js';
import { RowGroup } from '../common/rows/RowGroup.js';
import { areaName } from './importText.js';
import { SOURCE_LOOKS } from './sourceLooks.js';

export function SourceRows({ source, area, onClose, onChangeArea }) {
  const t = useT();
  const change = source.name
    ? { icon: 'close', label: t('importing.chooseAnother') }
    : { icon: 'create-outline', label: t('importing.paste.edit') };
  return (
    <RowGroup>
      <Row
        look={SOURCE_LOOKS[source.kind]}
        title={t(`importing.kinds.${source.kind}`)}
        detail={source.name ?? t('importing.paste.name')}
        detailLines={2}
        action={<IconButton {...change} colour="secondary" onPress={onClose} />}
      />
      {area && (
        <Row
          look={{ icon: 'location' }}
          title={areaName(area, t)}
          detail={t('importing.area.label')}
          onPress={source.areas.length > 1 ? onChangeArea : undefined}
        />
      )}
    </RowGroup>
  );
}
