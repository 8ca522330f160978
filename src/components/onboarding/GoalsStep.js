import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { DAILY_CREDITS } from '../../domain/credits';
import { formatCredits } from '../../locales/format';
import { Banner } from '../Banner';
import { Button } from '../Button';
import { Card } from '../Card';
import { GoalFields, useGoalsForm } from '../GoalFields';
import { Page } from '../Page';
import { PageTitle } from '../PageTitle';
import { NotificationsCard } from '../settings/NotificationsCard';

export function GoalsStep({ toolbar, onNext }) {
  const { t } = useTranslation();
  const form = useGoalsForm();
  const footer = (
    <Button
      label={t('common.continue')}
      isBusy={form.isPending}
      onPress={() => form.submitForm(onNext)}
    />
  );
  return (
    <Page toolbar={toolbar} footer={footer}>
      <PageTitle
        title={t('onboarding.goals.title')}
        description={t('onboarding.goals.description')}
      />
      <Card style={styles.card}>
        <GoalFields form={form} />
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

const styles = StyleSheet.create({
  card: { gap: 20 },
});
