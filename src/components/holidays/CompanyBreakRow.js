import { useRouter } from 'expo-router';
import { WORKING_DAY_LOOK } from '../../calendar/holidays/holidays.js';
import { spanText } from '../../calendar/rota/rotaText.js';
import { useApp } from '../../hooks/useApp.js';
import { useAnnounce } from '../../hooks/useFeedback.js';
import { useT } from '../../hooks/useT.js';
import { formatDate } from '../../i18n/formatDate.js';
import { joinDetails } from '../../i18n/sentences.js';
import { deleteCompanyBreak } from '../../services/holidays/companyHolidays.js';
import { daysApart, toDate } from '../../utils/dates.js';
import { IconButton } from '../common/controls/IconButton.js';
import { Row } from '../common/rows/Row.js';
import { useYearlyReach } from './useYearlyReach.js';

// `year` is the one on show, which goes without saying.
export function CompanyBreakRow({ companyBreak, year }) {
  const t = useT();
  const app = useApp();
  const router = useRouter();
  const announce = useAnnounce();
  const askReach = useYearlyReach();
  const { from, to, isWorking, isYearly, days } = companyBreak;
  const name = isWorking ? t('holidays.working.name') : companyBreak.name;
  const span = spanText({ first: from, last: to }, t, toDate(year, 1, 1));
  const length = to > from && t('dates.lasting', { count: daysApart(from, to) + 1 });

  async function remove() {
    const reach = isYearly ? await askReach('delete') : 'onward';
    if (!reach) return;
    const message = t(isWorking ? 'holidays.working.deleted' : 'holidays.holiday.deleted');
    announce(message, deleteCompanyBreak(app, companyBreak, reach));
  }

  return (
    <Row
      look={{
        mark: formatDate(from, 'monthShort', t),
        colour: isWorking ? WORKING_DAY_LOOK.colour : 'red',
      }}
      title={name || span}
      detail={joinDetails([name && span, length, isYearly && t('holidays.everyYear')], t)}
      onPress={() =>
        router.navigate({ pathname: '/settings/company-holidays/form', params: days[0] })
      }
      action={
        <IconButton
          icon="trash-outline"
          size={20}
          colour="secondary"
          label={t('holidays.delete', { span })}
          onPress={remove}
        />
      }
    />
  );
}
