import { useTranslation } from 'react-i18next';

import { ErrorView } from '../components/ErrorView';
import { Footnote } from '../components/Footnote';
import { Page } from '../components/Page';

export function StartupErrorPage({ error, onRetry }) {
  const { t } = useTranslation();
  return (
    <Page footer={<Footnote>{t('errors.startupHint')}</Footnote>}>
      <ErrorView title={t('errors.startupTitle')} error={error} onRetry={onRetry} />
    </Page>
  );
}
