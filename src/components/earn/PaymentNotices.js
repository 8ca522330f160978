import { useTranslation } from 'react-i18next';

import { useSnapshot } from '../../context/SnapshotContext';
import { findGoalSuggestion, isSharedTargetOfferDue } from '../../domain/sourceOffers';
import { describeEnablingPreview, describePaymentDifference } from '../../locales/describePayment';
import { formatCredits } from '../../locales/format';
import { Banner } from '../Banner';
import { Text } from '../Text';
import { GoalSuggestionOffer } from './GoalSuggestionOffer';
import { SharedTargetOffer } from './SharedTargetOffer';

/** The notices of Source Detail about what the source pays or would pay, with at most one offer. */
export function PaymentNotices({ source }) {
  const { t } = useTranslation();
  const snapshot = useSnapshot();
  const difference = describePaymentDifference(source, snapshot);
  const suggestion = findGoalSuggestion(source, snapshot);
  const offersSharing = source.enabled && isSharedTargetOfferDue(snapshot);
  return (
    <>
      {!source.enabled && <EnablingPreview source={source} />}
      {difference && (
        <Banner
          tone="info"
          title={t('source.payment.title', { paid: formatCredits(source.paidCredits) })}
          message={difference}
        />
      )}
      {offersSharing && <SharedTargetOffer />}
      {!offersSharing && suggestion && (
        <GoalSuggestionOffer source={source} suggestion={suggestion} />
      )}
    </>
  );
}

function EnablingPreview({ source }) {
  const { share, today } = describeEnablingPreview(source, useSnapshot());
  return (
    <Banner tone="info" icon="pie-chart" message={share}>
      {today && <Text variant="secondaryLabel">{today}</Text>}
    </Banner>
  );
}
