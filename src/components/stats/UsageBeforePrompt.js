import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useSnapshot } from '../../context/SnapshotContext';
import { useAction } from '../../context/useAction';
import { useNumberField, validateFields } from '../../context/useNumberField';
import { USAGE_BEFORE_LIMITS, USAGE_BEFORE_NOTICE_ID } from '../../domain/usageBefore';
import { saveUsageBeforeFairtime } from '../../services/history/usageBeforeService';
import { dismissNotice } from '../../services/system/noticeService';
import { ErrorBanner } from '../Banner';
import { Button } from '../Button';
import { Card } from '../Card';
import { CardHeader } from '../CardHeader';
import { UsageBeforeField } from './UsageBeforeField';

// "Skip" is the way to give no figure, so "Save" requires one.
const REQUIRED_LIMITS = { ...USAGE_BEFORE_LIMITS, isOptional: false };

/** Asks for the usage before Fairtime until it is saved or skipped. */
export function UsageBeforePrompt() {
  const { t } = useTranslation();
  const { dismissalDates } = useSnapshot();
  const field = useNumberField(null, REQUIRED_LIMITS);
  const { runAction, isPending, error } = useAction({ isErrorInline: true });
  if (dismissalDates[USAGE_BEFORE_NOTICE_ID]) return null;

  function saveMinutes() {
    if (!validateFields(field)) return;
    runAction((context) => saveUsageBeforeFairtime(context, field.value));
  }

  return (
    <Card>
      <CardHeader title={t('stats.usageBefore.question')} />
      <UsageBeforeField field={field} />
      <ErrorBanner error={error} />
      <View style={styles.buttons}>
        <Button
          label={t('common.save')}
          isBusy={isPending}
          onPress={saveMinutes}
          style={styles.button}
        />
        <Button
          label={t('stats.usageBefore.skip')}
          variant="plain"
          onPress={() => runAction((context) => dismissNotice(context, USAGE_BEFORE_NOTICE_ID))}
          style={styles.button}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', gap: 8 },
  button: { flex: 1, minHeight: 46 },
});
