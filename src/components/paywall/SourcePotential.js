import { useTranslation } from 'react-i18next';

import { useServiceQuery } from '../../context/useServiceQuery';
import { getSourceName } from '../../locales/describeSource';
import { formatCredits } from '../../locales/format';
import { loadSourcePotential } from '../../services/earning/sourceHistoryService';
import { Banner } from '../Banner';
import { ORIGIN_ICONS } from '../originIcons';

/** Shows what the source would have earned in the last 7 days, if anything. */
export function SourcePotential({ sourceId }) {
  const { t } = useTranslation();
  const { data: credits } = useServiceQuery(
    ['sourcePotential', sourceId],
    (context) => loadSourcePotential(context, sourceId),
    { topics: ['dailyMetric', 'earnSource'] },
  );
  if (!credits) return null;
  const values = { source: getSourceName(sourceId), credits: formatCredits(credits) };
  return (
    <Banner tone="info" icon={ORIGIN_ICONS[sourceId]} title={t('paywall.potential', values)} />
  );
}
