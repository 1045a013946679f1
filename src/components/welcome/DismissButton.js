import { useApp } from '../../hooks/useApp.js';
import { useT } from '../../hooks/useT.js';
import { changeSetting } from '../../services/settings.js';
import { IconButton } from '../common/controls/IconButton.js';

export function DismissButton(props) {
  const t = useT();
  const app = useApp();
  return (
    <IconButton
      icon="close"
      label={t('welcome.dismiss')}
      onPress={() => changeSetting(app, 'welcomeDismissed', true)}
      {...props}
    />
  );
}
