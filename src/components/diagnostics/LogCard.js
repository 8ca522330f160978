import { useTranslation } from 'react-i18next';

import { describeLogEntry } from '../../locales/describeDiagnostics';
import { Card } from '../Card';
import { Text } from '../Text';

/** Shows the log as one text, so that one selection copies all of it. */
export function LogCard({ entries }) {
  const { t } = useTranslation();
  return (
    <Card>
      {entries.length === 0 ? (
        <Text variant="secondary" color="textMuted">
          {t('diagnostics.emptyLog')}
        </Text>
      ) : (
        <Text selectable variant="caption" color="textMuted">
          {entries.map((entry, index) => (
            <Text key={index} variant="caption" color="textMuted">
              {index > 0 && '\n\n'}
              <Text variant="captionLabel">{describeLogEntry(entry)}</Text>
              {'\n'}
              {entry.message}
            </Text>
          ))}
        </Text>
      )}
    </Card>
  );
}
