import { useTranslation } from 'react-i18next';

import { ErrorBanner } from '../components/Banner';
import { Button } from '../components/Button';
import { Divider } from '../components/Card';
import { Footnote } from '../components/Footnote';
import { InsetCard } from '../components/InsetCard';
import { SheetIntro } from '../components/limits/SheetIntro';
import { Row } from '../components/Row';
import { Sheet } from '../components/Sheet';
import { useAction } from '../context/useAction';
import { CHANGE_WINDOW, STRICT_MODE_UNDO_MINUTES } from '../domain/strictMode';
import { formatDuration, formatMinuteOfDay } from '../locales/format';
import { setStrictModeOn } from '../services/unlock/strictModeService';

/** Explains strict mode before it is turned on. */
export function StrictModeSheet({ navigation }) {
  const { t } = useTranslation();
  const { runAction, isPending, error } = useAction({ isErrorInline: true });
  const closeSheet = () => navigation.goBack();

  const footer = (
    <>
      <ErrorBanner error={error} />
      <Button
        label={t('strictMode.intro.confirm')}
        isBusy={isPending}
        onPress={() => runAction((context) => setStrictModeOn(context, true), closeSheet)}
      />
      <Footnote>
        {t('strictMode.intro.undoNote', { duration: formatDuration(STRICT_MODE_UNDO_MINUTES) })}
      </Footnote>
    </>
  );

  return (
    <Sheet footer={footer}>
      <SheetIntro
        icon="shield-checkmark"
        title={t('strictMode.intro.title')}
        message={t('strictMode.intro.message')}
      />
      <InsetCard>
        <Row
          accessible
          icon="sunny"
          title={t('strictMode.intro.heldTitle')}
          subtitle={t('strictMode.intro.heldSubtitle', {
            start: formatMinuteOfDay(CHANGE_WINDOW.startMinute),
            end: formatMinuteOfDay(CHANGE_WINDOW.endMinute),
            delay: formatDuration(CHANGE_WINDOW.minDelayHours * 60),
          })}
        />
        <Divider />
        <Row
          accessible
          icon="lock-closed"
          title={t('strictMode.intro.strictTitle')}
          subtitle={t('strictMode.intro.strictSubtitle')}
        />
        <Divider />
        <Row
          accessible
          icon="phone-portrait"
          title={t('strictMode.intro.systemTitle')}
          subtitle={t('strictMode.intro.systemSubtitle')}
        />
      </InsetCard>
    </Sheet>
  );
}
