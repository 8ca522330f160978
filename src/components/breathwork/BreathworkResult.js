import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useSnapshot } from '../../context/SnapshotContext';
import { describeError } from '../../locales/describeError';
import { formatCredits, formatDuration } from '../../locales/format';
import { brandColors } from '../../styles/theme';
import { Button } from '../Button';
import { Icon } from '../Icon';
import { BreathOrb } from './BreathOrb';
import { BreathworkLayout } from './BreathworkLayout';
import { SessionGuard } from './SessionGuard';

export function CompletedResult({ lengthMin, credits }) {
  const { t } = useTranslation();
  const { balance } = useSnapshot();
  const title =
    credits > 0
      ? t('breathwork.earned', { credits: formatCredits(credits) })
      : t('breathwork.complete');
  const message = t('breathwork.summary', {
    duration: formatDuration(lengthMin),
    balance: formatCredits(balance),
  });
  return <Result icon="checkmark" title={title} message={message} />;
}

export function AbandonedResult({ onRestart }) {
  const { t } = useTranslation();
  return (
    <Result icon="pause" title={t('breathwork.leftTitle')} message={t('breathwork.leftMessage')}>
      <Button variant="glass" label={t('breathwork.restart')} onPress={onRestart} />
    </Result>
  );
}

export function UnsavedResult({ error, isPending, onRetry }) {
  const { t } = useTranslation();
  return (
    <BreathworkLayout
      orb={<ResultOrb icon="alert" />}
      title={t('breathwork.unsavedTitle')}
      message={error && describeError(error)}
    >
      <Button variant="mint" label={t('common.retry')} isBusy={isPending} onPress={onRetry} />
      <SessionGuard isActive />
    </BreathworkLayout>
  );
}

function Result({ icon, title, message, children }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <BreathworkLayout orb={<ResultOrb icon={icon} />} title={title} message={message}>
      {children}
      <Button variant="mint" label={t('common.done')} onPress={() => navigation.goBack()} />
    </BreathworkLayout>
  );
}

function ResultOrb({ icon }) {
  return (
    <BreathOrb>
      <Icon name={icon} size={56} color={brandColors.navy} />
    </BreathOrb>
  );
}
