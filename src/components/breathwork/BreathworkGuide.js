import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';
import { useKeepAwake } from 'expo-keep-awake';
import { useCallback, useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AppState } from 'react-native';

import { useServiceContext } from '../../context/ServiceContext';
import { useSnapshot } from '../../context/SnapshotContext';
import { usePolledValue } from '../../context/usePolledValue';
import { getBreathPhase } from '../../domain/breathing';
import { SECOND_MS } from '../../domain/dates';
import { formatCountdown } from '../../locales/format';
import { getBreathworkElapsedMs } from '../../services/earning/breathworkService';
import { brandColors } from '../../styles/theme';
import { ProgressBar } from '../ProgressBar';
import { Text } from '../Text';
import { useAnnouncement } from '../../context/announcements';
import { BreathOrb } from './BreathOrb';
import { BreathworkLayout } from './BreathworkLayout';
import { SessionGuard } from './SessionGuard';

export function BreathworkGuide({ session, onComplete, onLeave }) {
  const { t } = useTranslation();
  const context = useServiceContext();
  const { breathworkOptions } = useSnapshot();
  // Later snapshots price a session that starts later, which can end on another date.
  const [{ credits }] = useState(() =>
    breathworkOptions.find(({ lengthMin }) => lengthMin === session.lengthMin),
  );
  const elapsedSeconds = usePolledValue(
    useCallback(
      () => Math.floor(getBreathworkElapsedMs(context, session) / SECOND_MS),
      [context, session],
    ),
  );
  const totalSeconds = session.lengthMin * 60;
  const isComplete = elapsedSeconds >= totalSeconds;
  const phase = getBreathPhase(Math.min(elapsedSeconds, totalSeconds - 1) * SECOND_MS);
  const instruction = t(`breathwork.${phase.name}.title`);
  useKeepAwake('breathwork', { suppressDeactivateWarnings: true });
  useAnnouncement(instruction);

  useEffect(() => {
    impactAsync(ImpactFeedbackStyle.Soft);
  }, [phase]);

  const completeSession = useEffectEvent(onComplete);
  useEffect(() => {
    if (isComplete) completeSession();
  }, [isComplete]);

  const leaveSession = useEffectEvent(onLeave);
  useEffect(() => {
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'background') leaveSession();
    });
    return () => subscription.remove();
  }, []);

  return (
    <BreathworkLayout
      badge={credits > 0 ? t('breathwork.reward', { credits }) : null}
      orb={<BreathOrb phase={phase} />}
      title={instruction}
      message={t(`breathwork.${phase.name}.hint`)}
    >
      <Text role="timer" variant="label" color={brandColors.onGradient} isCentered isTabular>
        {t('breathwork.timeLeft', {
          time: formatCountdown(Math.max(0, totalSeconds - elapsedSeconds)),
        })}
      </Text>
      <ProgressBar isOnGradient progress={elapsedSeconds / totalSeconds} />
      <SessionGuard isActive={!isComplete} onLeave={onLeave} />
    </BreathworkLayout>
  );
}
