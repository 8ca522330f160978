import { useTranslation } from 'react-i18next';

import { useSnapshot } from '../../../context/SnapshotContext';
import { getLocalDate } from '../../../domain/dates';
import { formatDate, formatTime } from '../../../locales/format';
import { Banner } from '../../Banner';

export const CLOCK_NOTICES = [
  { isDue: ({ earningResumesAt }) => earningResumesAt !== null, Notice: ClosedDateNotice },
];

function ClosedDateNotice() {
  const { t } = useTranslation();
  const { earningResumesAt } = useSnapshot();
  const message = t('clock.closedMessage', {
    date: formatDate(getLocalDate(earningResumesAt), 'dayMonth'),
    time: formatTime(earningResumesAt),
  });
  return <Banner icon="time" title={t('clock.closedTitle')} message={message} />;
}
