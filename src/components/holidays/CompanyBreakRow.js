import { useRouter } from 'expo-router';
import { useApp } from '../../hooks/useApp.js';
import { useAnnounce } from '../../hooks/useFeedback.js';
import { useT } from '../../hooks/useT.js';
import { formatDate } from '../../i18n/formatDate.js';
import { joinDetails } from '../../i18n/sentences.js';
import { deleteCompanyHolidays } from '../../services/companyHolidays.js';
import { yearOf } from '../../utils/dates.js';
import { IconButton } from '../common/controls/IconButton.js';
import { Row } from '../common/rows/Row.js';

function spanText({ from, to }, t) {
  if (from === to) return formatDate(from, 'shortWithWeekday', t);
  const style = yearOf(from) === yearOf(to) ? 'short' : 'shortWithYear';
  const [first, last] = [from, to].map((date) => formatDate(date, style, t));
  return t('holidays.span', { first, last });
}

export function CompanyBreakRow({ companyBreak }) {
  const t = useT();
  const app = useApp();
  const router = useRouter();
  const announce = useAnnounce();
  const { from, name, dates } = companyBreak;
  const span = spanText(companyBreak, t);
  const length = dates.length > 1 && t('holidays.days', { count: dates.length });

  return (
    <Row
      look={{ mark: formatDate(from, 'monthShort', t), colour: 'red' }}
      title={name || span}
      detail={joinDetails([name && span, length], t)}
      onPress={() => router.navigate(`/settings/company-holidays/form?id=${from}`)}
      action={
        <IconButton
          icon="trash-outline"
          size={20}
          colour="secondary"
          label={t('holidays.delete', { span })}
          onPress={() => announce(t('holidays.deleted'), deleteCompanyHolidays(app, dates))}
        />
      }
    />
  );
}
