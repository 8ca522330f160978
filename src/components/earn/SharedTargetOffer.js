import { useTranslation } from 'react-i18next';

import { useSnapshot } from '../../context/SnapshotContext';
import { showEarnedToast } from '../../context/toasts';
import { useAction } from '../../context/useAction';
import { roundHalfUp } from '../../domain/rounding';
import { SHARED_TARGET_NOTICE_ID } from '../../domain/sourceOffers';
import { BREATHWORK_SOURCE_ID } from '../../domain/sources';
import { getSourceName } from '../../locales/describeSource';
import { formatCredits } from '../../locales/format';
import { setSourceEnabled } from '../../services/earning/sourceService';
import { dismissNotice } from '../../services/system/noticeService';
import { OfferCard } from './OfferCard';

/** Offers to turn breathwork off, which gives its share of the daily target to the other sources. */
export function SharedTargetOffer() {
  const { t } = useTranslation();
  const { sources, dailyTarget } = useSnapshot();
  const { runAction, isPending } = useAction();
  const breathwork = sources.find(({ id }) => id === BREATHWORK_SOURCE_ID);
  const otherSources = sources.filter((source) => source.enabled && source !== breathwork);

  const disableBreathwork = (context) => setSourceEnabled(context, breathwork.id, false);
  const keepSharing = (context) => dismissNotice(context, SHARED_TARGET_NOTICE_ID);
  // What breathwork has paid still counts towards today's daily maximum.
  const messageKey = breathwork.paidCredits > 0 ? 'messageAfterPayment' : 'message';

  return (
    <OfferCard
      title={t('earn.sharedTarget.title')}
      message={t(`earn.sharedTarget.${messageKey}`, {
        count: otherSources.length,
        source: getSourceName(otherSources[0].id),
        shared: formatCredits(breathwork.goalCredits),
        unshared: formatCredits(roundHalfUp(dailyTarget / otherSources.length)),
      })}
      accept={{
        label: t('earn.sharedTarget.turnOff'),
        onPress: () => runAction(disableBreathwork, showEarnedToast),
      }}
      decline={{ label: t('earn.sharedTarget.keep'), onPress: () => runAction(keepSharing) }}
      isBusy={isPending}
    />
  );
}
