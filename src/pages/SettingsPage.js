import Constants from 'expo-constants';
import { useTranslation } from 'react-i18next';

import { ListCard } from '../components/Card';
import { Footnote } from '../components/Footnote';
import { Page } from '../components/Page';
import { PageTitle } from '../components/PageTitle';
import { Row } from '../components/Row';
import { SectionHeader } from '../components/SectionHeader';
import { ConversionRateRow } from '../components/settings/ConversionRateRow';
import { DeleteDataRow } from '../components/settings/DeleteDataRow';
import { PermissionsSection } from '../components/settings/PermissionsSection';
import { SubscriptionSection } from '../components/settings/SubscriptionSection';
import { Toolbar } from '../components/Toolbar';
import { useSnapshot } from '../context/SnapshotContext';
import { describeLimitsSummary } from '../locales/describeLimits';
import { describeLockedApps } from '../locales/describeLock';
import { formatDuration, formatQuantity } from '../locales/format';

export function SettingsPage({ navigation }) {
  const { t } = useTranslation();
  const snapshot = useSnapshot();
  const { profile, lockState } = snapshot;
  return (
    <Page toolbar={<Toolbar />}>
      <PageTitle title={t('settings.title')} />
      <ListCard>
        <Row
          icon="lock-closed"
          title={t('settings.lockedApps')}
          subtitle={describeLockedApps(lockState)}
          onPress={() => navigation.navigate('AppPicker')}
        />
        <Row
          icon="hourglass"
          title={t('limits.title')}
          subtitle={describeLimitsSummary(snapshot)}
          onPress={() => navigation.navigate('Limits')}
        />
        <Row
          icon="flag"
          title={t('settings.goals.title')}
          subtitle={t('settings.goals.summary', {
            steps: formatQuantity(profile.dailyStepGoal, 'steps'),
            duration: formatDuration(profile.dailyUnlockTargetMin),
          })}
          onPress={() => navigation.navigate('Goals')}
        />
        <ConversionRateRow />
      </ListCard>
      <PermissionsSection />
      <SubscriptionSection />
      <SectionHeader title={t('settings.yourData')} />
      <ListCard>
        <Row
          icon="shield-checkmark"
          title={t('privacy.title')}
          subtitle={t('privacy.summary')}
          onPress={() => navigation.navigate('Privacy')}
        />
        <Row
          icon="pulse"
          title={t('diagnostics.title')}
          subtitle={t('diagnostics.summary')}
          onPress={() => navigation.navigate('Diagnostics')}
        />
        <DeleteDataRow />
      </ListCard>
      <Footnote>{t('settings.version', { version: Constants.expoConfig.version })}</Footnote>
    </Page>
  );
}
