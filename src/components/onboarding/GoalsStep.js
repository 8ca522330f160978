import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useSnapshot } from '../../context/SnapshotContext';
import { DAILY_CREDITS } from '../../domain/credits';
import { suggestSourceGoal } from '../../domain/goalSuggestion';
import { isReadableSource, STEPS_SOURCE_ID } from '../../domain/sources';
import { formatCredits, formatNumber } from '../../locales/format';
import { Banner, ErrorBanner } from '../Banner';
import { Button } from '../Button';
import { Card } from '../Card';
import { GoalSuggestionCard } from '../earn/GoalSuggestionCard';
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
  const fillField = () => field.setText(formatNumber(suggestion.goal));
  return (
    <GoalSuggestionCard
      title={t('earn.suggestion.first')}
      source={source}
      suggestion={suggestion}
      onAccept={fillField}
    />
  );
}

const styles = StyleSheet.create({
  card: { gap: 20 },
});
