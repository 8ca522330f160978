import { useTranslation } from 'react-i18next';

import { describeError } from '../locales/describeError';
import { Button } from './Button';
import { EmptyState } from './EmptyState';

export function ErrorView({ title, error, onRetry }) {
  const { t } = useTranslation();
  return (
    <EmptyState illustration="error" title={title} message={describeError(error)}>
      <Button label={t('common.retry')} onPress={onRetry} />
    </EmptyState>
  );
}
