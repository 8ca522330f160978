import { useTranslation } from 'react-i18next';

import { ErrorBanner } from '../components/Banner';
import { Button } from '../components/Button';
import { Divider } from '../components/Card';
import { InsetCard } from '../components/InsetCard';
import { SheetIntro } from '../components/limits/SheetIntro';
import { Row } from '../components/Row';
import { Sheet } from '../components/Sheet';
import { useSnapshot } from '../context/SnapshotContext';
import { showToast } from '../context/toasts';
import { useAction } from '../context/useAction';
import { describeChangeWindow, describeHeldChange } from '../locales/describeLimits';
import { requestChangeWindow } from '../services/unlock/strictModeService';

const CLOSE_LABEL_KEYS = { blockSet: 'strictMode.held.keepLocked', request: 'limits.notNow' };

/**
 * Explains a change that strict mode holds, and offers the change window. `route.params` are the
 * `details` of a `STRICT_MODE` error, or `{ change: 'request' }` when no change was attempted.
 */
export function HeldChangeSheet({ navigation, route }) {
  const { t } = useTranslation();
  const { strictMode, unlockPolicy } = useSnapshot();
  const { runAction, isPending, error } = useAction({ isErrorInline: true });
  const closeSheet = () => navigation.goBack();
  const isWaiting = strictMode.windowState === 'waiting';

  if (!strictMode.isHoldingChanges) {
    return (
      <Sheet footer={<Button label={t('common.done')} onPress={closeSheet} />}>
        <SheetIntro
          icon="sunny"
          title={t('strictMode.held.openTitle')}
          message={t('strictMode.held.openMessage')}
        />
      </Sheet>
    );
  }

  function requestChanges() {
    runAction(requestChangeWindow, () => {
      showToast(t('strictMode.requested'), { icon: 'time' });
      closeSheet();
    });
  }

  const footer = (
    <>
      <ErrorBanner error={error} />
      <Button
        label={t(CLOSE_LABEL_KEYS[route.params.change] ?? 'strictMode.held.keepSetting')}
        onPress={closeSheet}
      />
      {!isWaiting && (
        <Button
          variant="plain"
          label={t('strictMode.request')}
          isBusy={isPending}
          onPress={requestChanges}
        />
      )}
    </>
  );

  return (
    <Sheet footer={footer}>
      <SheetIntro
        icon="shield-checkmark"
        title={t(`strictMode.held.${route.params.change === 'request' ? 'requestTitle' : 'title'}`)}
        message={describeHeldChange(route.params)}
      />
      <InsetCard>
        <Row
          accessible
          icon={isWaiting ? 'checkmark-circle' : 'time'}
          title={t(isWaiting ? 'strictMode.held.askedTitle' : 'strictMode.held.askTitle')}
          subtitle={t('strictMode.held.askSubtitle')}
        />
        <Divider />
        <Row
          accessible
          icon="sunny"
          title={describeChangeWindow(strictMode.changeWindow, unlockPolicy.date)}
          subtitle={t('strictMode.held.windowSubtitle')}
        />
      </InsetCard>
    </Sheet>
  );
}
