import { useTranslation } from 'react-i18next';

import { formatCredits, formatNumber } from '../../locales/format';
import { Footnote } from '../Footnote';
import { CreditsCard } from './CreditsCard';
import { MinutesCard } from './MinutesCard';
import { TotalTiles } from './TotalTiles';
import { usePeriodSelection } from './usePeriodSelection';

/** The two charts, which share one selected period, with the range's totals between them. */
export function PeriodCards({ stats }) {
  const { t } = useTranslation();
  const selection = usePeriodSelection(stats);
  const { totals, balance, carriedBalance } = stats;
  return (
    <>
      <MinutesCard selection={selection} />
      <TotalTiles totals={totals} />
      <Footnote>
        {t(carriedBalance === 0 ? 'stats.balance' : 'stats.balanceWithCarry', {
          balance: formatCredits(balance),
          carried: formatNumber(carriedBalance),
        })}
      </Footnote>
      <CreditsCard selection={selection} />
    </>
  );
}
