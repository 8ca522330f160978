import { useTranslation } from 'react-i18next';

import { roundShares } from '../../domain/shares';
import { formatNumber, formatPercent } from '../../locales/format';
import { ListCard } from '../Card';
import { ORIGIN_ICONS } from '../originIcons';
import { ProgressBar } from '../ProgressBar';
import { Row } from '../Row';
import { SectionHeader } from '../SectionHeader';
import { Text } from '../Text';

export function OriginShares({ origins }) {
  const { t } = useTranslation();
  if (origins.length === 0) return null;
  const percents = roundShares(origins.map(({ share }) => share));
  return (
    <>
      <SectionHeader title={t('stats.origins')} />
      <ListCard>
        {origins.map(({ origin, amount, share }, index) => (
          <Row
            key={origin}
            accessible
            icon={ORIGIN_ICONS[origin]}
            title={t([`stats.origin.${origin}`, `sources.${origin}.name`])}
            trailing={
              <Text variant="secondary" color="textMuted">
                {t('stats.originShare', {
                  amount: formatNumber(amount),
                  share: formatPercent(percents[index] / 100),
                })}
              </Text>
            }
          >
            <ProgressBar progress={share} />
          </Row>
        ))}
      </ListCard>
    </>
  );
}
