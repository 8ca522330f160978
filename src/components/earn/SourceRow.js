import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import {
  describeUnreadableReason,
  describeProgress,
  describeRate,
  describeStaleData,
  getSourceName,
} from '../../locales/describeSource';
import { formatNumber } from '../../locales/format';
import { ORIGIN_ICONS } from '../originIcons';
import { Pill } from '../Pill';
import { ProgressBar } from '../ProgressBar';
import { Row } from '../Row';
import { Text } from '../Text';

export function SourceRow({ source }) {
  const navigation = useNavigation();
  const { id, value, goal, startValue, enabled, accessError, isStale } = source;
  const problem = describeUnreadableReason(source) ?? (isStale ? describeStaleData(source) : null);
  return (
    <Row
      icon={ORIGIN_ICONS[id]}
      title={getSourceName(id)}
      subtitle={problem ?? `${describeProgress(source)} · ${describeRate(source)}`}
      subtitleColor={accessError || isStale ? 'warning' : 'textMuted'}
      trailing={<SourceBadge source={source} />}
      onPress={() => navigation.navigate('SourceDetail', { sourceId: id })}
    >
      {enabled && <ProgressBar progress={(value ?? 0) / goal} markPosition={startValue / goal} />}
    </Row>
  );
}

function SourceBadge({ source }) {
  const { t } = useTranslation();
  if (source.needsPro) return <Pill icon="lock-closed" label={t('common.pro')} />;
  const credits = t('common.shortCredits', { amount: formatNumber(source.paidCredits) });
  return (
    <Text variant="secondaryLabel" color={source.enabled ? 'accentText' : 'textMuted'} isTabular>
      {source.enabled ? credits : t('common.off')}
    </Text>
  );
}
