import { useState } from 'react';
import { ActivityIndicator } from 'react-native';
import { useApp, useSetting } from '../../hooks/useApp.js';
import { useAnnounce } from '../../hooks/useFeedback.js';
import { useT } from '../../hooks/useT.js';
import { useTheme } from '../../hooks/useTheme.js';
import { formatInstant } from '../../i18n/formatDate.js';
import { refreshHolidays } from '../../services/holidays/holidayRefresh.js';
import { Icon } from '../common/display/Icon.js';
import { Row } from '../common/rows/Row.js';

const LOOK = { icon: 'sunny' };

export function HolidayDataRow() {
  const t = useT();
  const app = useApp();
  const theme = useTheme();
  const announce = useAnnounce();
  const updatedAt = useSetting('holidaysUpdatedAt');
  const [checking, setChecking] = useState(false);
  const lastUpdated = updatedAt
    ? t('holidays.data.lastUpdated', { when: formatInstant(updatedAt, t) })
    : t('holidays.data.neverUpdated');

  async function refresh() {
    setChecking(true);
    const { updated } = await refreshHolidays(app);
    setChecking(false);
    if (updated) announce(t('holidays.data.upToDate'));
  }

  if (!app.device.holidayFeed.hasAddress) {
    const detail = `${t('holidays.data.builtIn')}\n${lastUpdated}`;
    return <Row look={LOOK} title={t('holidays.data.title')} detail={detail} />;
  }
  return (
    <Row
      look={LOOK}
      title={t('holidays.data.refresh')}
      detail={lastUpdated}
      aria-busy={checking}
      indicator={
        checking ? (
          <ActivityIndicator aria-hidden color={theme.colours.accent} />
        ) : (
          <Icon name="refresh" colour="accent" />
        )
      }
      onPress={refresh}
    />
  );
}
