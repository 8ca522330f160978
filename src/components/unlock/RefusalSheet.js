import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useServiceContext } from '../../context/ServiceContext';
import { SECOND_MS } from '../../domain/dates';
import { EMERGENCY_UNLOCK, evaluateUnlockPolicy } from '../../domain/unlockPolicy';
import { describeRefusal } from '../../locales/describeUnlockPolicy';
import { formatCredits, formatDuration, formatNumber } from '../../locales/format';
import { readClocks } from '../../services/system/clock';
import { Button } from '../Button';
import { Footnote } from '../Footnote';
import { Icon } from '../Icon';
import { EmergencyWait } from './EmergencyWait';
import { LIMIT_ICONS } from './lockPresentation';
import { RefusalLayout } from './RefusalLayout';

/** Names the limit that allows no purchase. `purchase` is the result of `usePurchase`. */
export function RefusalSheet({ purchase }) {
  const { t } = useTranslation();
  const { clock } = useServiceContext();
  const [waitStartClocks, setWaitStartClocks] = useState(null);
  const { unlockInputs } = purchase.snapshot;
  const { minutes, waitMs } = EMERGENCY_UNLOCK;
  const quote = evaluateUnlockPolicy(unlockInputs, minutes, { waitedMs: waitMs });
  const price = { duration: formatDuration(minutes), cost: formatCredits(quote.cost) };
  const isOffered = quote.refusal === null;

  if (isOffered && waitStartClocks) {
    return (
      <EmergencyWait
        price={price}
        isPending={purchase.isPending}
        error={purchase.error}
        onConfirm={() => purchase.confirmPurchase({ minutes, emergency: waitStartClocks })}
      />
    );
  }

  function describeTerms() {
    if (quote.isEmergencyUsed) return t('unlock.emergency.used');
    return t(isOffered ? 'unlock.emergency.terms' : 'unlock.emergency.unaffordable', {
      ...price,
      seconds: formatNumber(waitMs / SECOND_MS),
      missing: formatNumber(quote.missingCredits),
    });
  }

  return (
    <RefusalLayout
      {...describeRefusal(quote, unlockInputs)}
      emblem={<Icon name={LIMIT_ICONS[quote.limitCode]} size={56} color="accentFill" />}
      error={purchase.error}
    >
      {isOffered && (
        <Button
          variant="plain"
          label={t('unlock.emergency.open')}
          onPress={() => setWaitStartClocks(readClocks(clock))}
        />
      )}
      <Footnote>{describeTerms()}</Footnote>
    </RefusalLayout>
  );
}
