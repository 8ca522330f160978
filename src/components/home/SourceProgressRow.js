import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { BREATHWORK_SOURCE_ID } from '../../domain/sources';
import {
  describeProgress,
  describeSourceWarning,
  describeSourceStatus,
  getSourceName,
} from '../../locales/describeSource';
import { formatNumber } from '../../locales/format';
import { ORIGIN_ICONS } from '../originIcons';
import { ProgressBar } from '../ProgressBar';
import { Row } from '../Row';
import { Text } from '../Text';

export function SourceProgressRow({ source, snapshot }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { id, value, goal, startValue, paidCredits } = source;
  const warning = describeSourceWarning(source, snapshot);

  function openSource() {
    if (id === BREATHWORK_SOURCE_ID) navigation.navigate('Breathwork');
    else navigation.navigate('SourceDetail', { sourceId: id });
  }

  return (
    <Row
      icon={ORIGIN_ICONS[id]}
      title={
        <>
          {getSourceName(id)}{' '}
          <Text variant="secondary" color="textMuted">
            {describeProgress(source)}
          </Text>
        </>
      }
      trailing={
        <Text variant="label" color={paidCredits > 0 ? 'accentText' : 'textMuted'} isTabular>
          {t('common.shortCredits', { amount: formatNumber(paidCredits) })}
        </Text>
      }
      hasChevron={false}
      onPress={openSource}
    >
      <ProgressBar progress={(value ?? 0) / goal} markPosition={startValue / goal} />
      <Text variant="caption" color={warning ? 'warning' : 'textMuted'}>
        {warning ?? describeSourceStatus(source, snapshot)}
      </Text>
    </Row>
  );
}
