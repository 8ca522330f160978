import { useTranslation } from 'react-i18next';

import { useSnapshot } from '../../context/SnapshotContext';
import { Banner } from '../Banner';

/** Keeps a subscriber whose renewal is unconfirmed from paying a second time. */
export function RenewalNotice() {
  const { t } = useTranslation();
  const { hasLapsed, entitlement } = useSnapshot();
  if (!hasLapsed || !entitlement.isLapseUnconfirmed) return null;
  return (
    <Banner
      tone="info"
      icon="cloud-offline"
      title={t('paywall.banner.unconfirmedTitle')}
      message={t('paywall.unconfirmedRenewal')}
    />
  );
}
