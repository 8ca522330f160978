import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useSnapshot } from '../../context/SnapshotContext';
import { useStrictModeGate } from '../../context/useStrictModeGate';
import { formatCredits } from '../../locales/format';
import { Row } from '../Row';

/** Opens the rate form, unless strict mode would refuse every change to it. */
export function ConversionRateRow() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const runUnlessHeld = useStrictModeGate();
  const { creditsPerMinute } = useSnapshot().profile;
  return (
    <Row
      icon="swap-horizontal"
      title={t('settings.rate.title')}
      subtitle={t('settings.rate.value', { credits: formatCredits(creditsPerMinute) })}
      onPress={() => runUnlessHeld('conversionRate', () => navigation.navigate('ConversionRate'))}
    />
  );
}
