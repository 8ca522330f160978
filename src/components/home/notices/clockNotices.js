import { useTranslation } from 'react-i18next';

import { Banner } from '../../Banner';

export const CLOCK_NOTICES = [
  { isDue: ({ isTodayOpen }) => !isTodayOpen, Notice: ClosedDateNotice },
];

function ClosedDateNotice() {
  const { t } = useTranslation();
  return <Banner title={t('clock.closedTitle')} message={t('clock.closedMessage')} />;
}
