import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useSnapshot } from '../../context/SnapshotContext';
import { DAILY_CREDITS } from '../../domain/credits';
import { suggestSourceGoal } from '../../domain/goalSuggestion';
import { isReadableSource, STEPS_SOURCE_ID } from '../../domain/sources';
import { describeUsualDay } from '../../locales/describeSource';
import { formatCredits, formatNumber } from '../../locales/format';
import { Banner, ErrorBanner } from '../Banner';
import { Button } from '../Button';
import { Card } from '../Card';
import { OfferCard } from '../earn/OfferCard';
import { useReadWhileShown } from '../earn/useReadWhileShown';
import { GoalFields, useGoalsForm } from '../GoalFields';
import { Page } from '../Page';
import { PageTitle } from '../PageTitle';
import { NotificationsCard } from '../settings/NotificationsCard';

export function GoalsStep({ toolbar, onNext }) {
  const { t } = useTranslation();
  const form = useGoalsForm();
  const footer = (
    <>
      <ErrorBanner error={form.error} />
      <Button
        label={t('common.continue')}
        isBusy={form.isPending}
        onPress={() => form.submitForm(onNext)}
      />
    </>
  );
  return (
    <Page toolbar={toolbar} footer={footer}>
      <PageTitle
        title={t('onboarding.goals.title')}
        description={t('onboarding.goals.description')}
      />
      <Card style={styles.card}>
        <GoalFields form={form} stepGoalOffer={<StepGoalOffer field={form.stepGoal} />} />
      </Card>
      <NotificationsCard />
      <Banner
        tone="info"
        icon="sunny"
        message={t('onboarding.goals.dailyCredits', { credits: formatCredits(DAILY_CREDITS) })}
      />
    </Page>
  );
}

/** Offers the suggested step goal while `field` still holds the stored one. */
function StepGoalOffer({ field }) {
  const { t } = useTranslation();
  const { sources, profile } = useSnapshot();
  const source = sources.find(({ id }) => id === STEPS_SOURCE_ID);
  useReadWhileShown(source && isReadableSource(source) ? [source.id] : []);
  const suggestion = source && suggestSourceGoal(source, profile);
  if (!suggestion || field.isDirty) return null;

  const goal = formatNumber(suggestion.goal);
  const usualDay = describeUsualDay(source, suggestion.median);
  return (
    <OfferCard
      title={t('earn.suggestion.first')}
      message={t('earn.suggestion.firstMessage', { usualDay, goal })}
      accept={{ label: t('earn.suggestion.use', { goal }), onPress: () => field.setText(goal) }}
    />
  );
}

const styles = StyleSheet.create({
  card: { gap: 20 },
});
