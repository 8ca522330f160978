import { useTranslation } from 'react-i18next';

import { Banner } from '../components/Banner';
import { ListCard } from '../components/Card';
import { CheckRow } from '../components/diagnostics/CheckRow';
import { LogCard } from '../components/diagnostics/LogCard';
import { ErrorView } from '../components/ErrorView';
import { Footnote } from '../components/Footnote';
import { IconButton } from '../components/IconButton';
import { LoadingView } from '../components/LoadingView';
import { Page } from '../components/Page';
import { PageTitle } from '../components/PageTitle';
import { SectionHeader } from '../components/SectionHeader';
import { Toolbar } from '../components/Toolbar';
import { useSnapshot } from '../context/SnapshotContext';
import { showEarnedToast, showToast } from '../context/toasts';
import { useAction } from '../context/useAction';
import { useServiceQuery } from '../context/useServiceQuery';
import { diagnoseLock } from '../domain/lockDiagnosis';
import { listEarningChecks, listLockChecks } from '../locales/describeDiagnostics';
import { loadDiagnostics } from '../services/system/diagnosticsService';
import { handleAppOpen } from '../services/system/lifecycleService';

const WORKING_DIAGNOSES = ['locked', 'unlocked'];

export function DiagnosticsPage() {
  const { t } = useTranslation();
  const { runAction, isPending } = useAction();
  const { data, error, refetch } = useServiceQuery(['diagnostics'], loadDiagnostics, {
    topics: ['appOpen', 'status', 'unlockSession'],
    gcTime: 0,
  });
  const repeatChecks = () =>
    runAction(handleAppOpen, (credits) =>
      credits > 0 ? showEarnedToast(credits) : showToast(t('diagnostics.checked')),
    );

  const toolbar = (
    <Toolbar>
      <IconButton
        icon="refresh"
        label={t('diagnostics.checkAgain')}
        isDisabled={isPending}
        onPress={repeatChecks}
      />
    </Toolbar>
  );
  return (
    <Page toolbar={toolbar}>
      <PageTitle title={t('diagnostics.title')} />
      {error && <ErrorView title={t('diagnostics.failed')} error={error} onRetry={refetch} />}
      {!error && (data ? <Report diagnostics={data} /> : <LoadingView />)}
    </Page>
  );
}

function Report({ diagnostics }) {
  const { t } = useTranslation();
  const snapshot = useSnapshot();
  const diagnosis = diagnoseLock(diagnostics, snapshot);
  const isWorking = WORKING_DIAGNOSES.includes(diagnosis);
  const renderCheck = (check) => <CheckRow key={check.title} {...check} />;

  function describeVerdict() {
    if (diagnosis === 'unknown') return t('diagnostics.verdict.unknown');
    return t(isWorking ? 'diagnostics.verdict.working' : 'diagnostics.verdict.notWorking');
  }

  return (
    <>
      <Banner
        tone={isWorking ? 'success' : 'warning'}
        title={describeVerdict()}
        message={t(`diagnostics.diagnosis.${diagnosis}`)}
      />
      <SectionHeader title={t('diagnostics.locking')} />
      <ListCard>{listLockChecks(diagnostics, snapshot).map(renderCheck)}</ListCard>
      <SectionHeader title={t('diagnostics.earning')} />
      <ListCard>{listEarningChecks(diagnostics, snapshot).map(renderCheck)}</ListCard>
      <SectionHeader title={t('diagnostics.log')} />
      <LogCard entries={diagnostics.logEntries} />
      <Footnote>{t('diagnostics.privacy')}</Footnote>
    </>
  );
}
