import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useSnapshot } from '../../context/SnapshotContext';
import { describeRate, describeRateWithStart } from '../../locales/describeRate';
import {
  describeProgress,
  describeSourceWarning,
  getSourceName,
} from '../../locales/describeSource';
import { formatNumber } from '../../locales/format';
import { Icon } from '../Icon';
import { ORIGIN_ICONS } from '../originIcons';
import { Pill } from '../Pill';
import { ProgressBar } from '../ProgressBar';
import { Row } from '../Row';
import { Text } from '../Text';

export function SourceRow({ source }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const snapshot = useSnapshot();
  const { id, value, goal, startValue, enabled, needsApps, needsPro } = source;
  const warning = describeSourceWarning(source, snapshot);

  function describeToday() {
    if (!needsApps) return t('earn.progressToday', { progress: describeProgress(source) });
    return t(needsPro ? `sources.${id}.examples` : 'earn.status.needsApps');
  }

  return (
    <Row
      icon={ORIGIN_ICONS[id]}
      title={getSourceName(id)}
      subtitle={warning ?? describeToday()}
      subtitleColor={warning && enabled ? 'warning' : 'textMuted'}
      trailing={
        <View style={styles.trailing}>
          <SourceBadge source={source} />
          <Icon name="chevron-forward" size={18} color="textMuted" />
        </View>
      }
      hasChevron={false}
      onPress={() => navigation.navigate('SourceDetail', { sourceId: id })}
    >
      {enabled && <ProgressBar progress={(value ?? 0) / goal} markPosition={startValue / goal} />}
      <Text
        variant="captionLabel"
        color={enabled || needsPro ? 'accentText' : 'textMuted'}
        style={!enabled && styles.rateWithoutBar}
      >
        {enabled ? describeRateWithStart(source) : describeRate(source)}
      </Text>
    </Row>
  );
}

function SourceBadge({ source }) {
  const { t } = useTranslation();
  if (source.needsPro) return <Pill icon="lock-closed" label={t('common.pro')} />;
  const credits = t('common.shortCredits', { amount: formatNumber(source.paidCredits) });
  const offLabel =
    source.paidCredits > 0 ? t('earn.offAfterPayment', { credits }) : t('common.off');
  return (
    <Text variant="secondaryLabel" color={source.enabled ? 'accentText' : 'textMuted'} isTabular>
      {source.enabled ? credits : offLabel}
    </Text>
  );
}

const styles = StyleSheet.create({
  trailing: { flexDirection: 'row', alignItems: 'center', gap: 6, marginLeft: 'auto' },
  rateWithoutBar: { marginTop: -5 },
});
