import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useSnapshot } from '../../../context/SnapshotContext';
import { showToast } from '../../../context/toasts';
import { useAction } from '../../../context/useAction';
import { PERIOD_PRESETS } from '../../../domain/blockedPeriods';
import { proposeDailyLimit } from '../../../domain/unlockPolicy';
import { formatDuration, formatMinuteOfDay, formatTime } from '../../../locales/format';
import { dismissNotice } from '../../../services/system/noticeService';
import { saveBlockedPeriod, setDailyLimit } from '../../../services/unlock/limitService';
import { Banner } from '../../Banner';
import { Chip } from '../../Chip';
import { ChipGroup } from '../../ChipGroup';
import { createPresetPeriod } from '../../limits/createPresetPeriod';

const OFFER_ID = 'limitsOffer';
const CHANGE_WINDOW_NOTICE_ID = 'changeWindow';

export const LIMIT_NOTICES = [
  { isDue: isChangeWindowNoticeDue, Notice: ChangeWindowNotice },
  { isDue: isOfferDue, Notice: LimitsOffer },
];

function isChangeWindowNoticeDue({ strictMode, dismissalDates, today }) {
  return strictMode.windowState === 'open' && dismissalDates[CHANGE_WINDOW_NOTICE_ID] !== today;
}

/** Notifications are off by default, and the window would otherwise pass unnoticed. */
function ChangeWindowNotice() {
  const { t } = useTranslation();
  const { changeWindow } = useSnapshot().strictMode;
  const { runAction } = useAction();
  return (
    <Banner
      tone="info"
      icon="sunny"
      title={t('strictMode.notification.title')}
      message={t('strictMode.notification.body', { time: formatTime(changeWindow.endAt) })}
      onDismiss={() => runAction((context) => dismissNotice(context, CHANGE_WINDOW_NOTICE_ID))}
    />
  );
}

function isOfferDue(snapshot) {
  const { hasFinishedUnlock, session, dismissalDates, profile, blockedPeriods } = snapshot;
  // Under strict mode, one stray tap could not be undone.
  if (!hasFinishedUnlock || session || dismissalDates[OFFER_ID] || snapshot.strictMode.isOn) {
    return false;
  }
  return profile.dailyLimitMin === null || blockedPeriods.length === 0;
}

function LimitsOffer() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { profile, blockedPeriods } = useSnapshot();
  const { runAction } = useAction();
  const dismissOffer = (context) => dismissNotice(context, OFFER_ID);
  const dailyLimitMin = proposeDailyLimit(profile);
  const choices = [
    profile.dailyLimitMin === null && {
      key: 'dailyLimit',
      icon: 'hourglass',
      label: t('limits.offer.dailyLimit', { duration: formatDuration(dailyLimitMin) }),
      result: t('limits.daily.saved'),
      saveChoice: (context) => setDailyLimit(context, dailyLimitMin),
    },
    blockedPeriods.length === 0 && {
      key: 'night',
      icon: 'moon',
      label: t('limits.periods.presets.night'),
      result: t('limits.form.saved'),
      saveChoice: (context) => saveBlockedPeriod(context, createPresetPeriod('night')),
    },
  ].filter(Boolean);

  function acceptChoice({ saveChoice, result }) {
    async function saveAndDismiss(context) {
      await saveChoice(context);
      if (choices.length === 1) await dismissOffer(context);
    }
    runAction(saveAndDismiss, () => showToast(result));
  }

  const openLimits = () => runAction(dismissOffer, () => navigation.navigate('Limits'));

  return (
    <Banner
      tone="info"
      icon="shield-checkmark"
      title={t('limits.offer.title')}
      message={t(`limits.offer.message.${choices.length === 1 ? choices[0].key : 'both'}`, {
        start: formatMinuteOfDay(PERIOD_PRESETS.night.startMinute),
        end: formatMinuteOfDay(PERIOD_PRESETS.night.endMinute),
      })}
      actions={[{ label: t('limits.offer.more'), onPress: openLimits }]}
      onDismiss={() => runAction(dismissOffer)}
    >
      <ChipGroup role="group" label={t('limits.title')} style={styles.choices}>
        {choices.map((choice) => (
          <Chip
            key={choice.key}
            role="button"
            icon={choice.icon}
            label={choice.label}
            onPress={() => acceptChoice(choice)}
            style={styles.choice}
          />
        ))}
      </ChipGroup>
    </Banner>
  );
}

const styles = StyleSheet.create({
  choices: { marginTop: 8, marginBottom: 4 },
  choice: { flexShrink: 1 },
});
