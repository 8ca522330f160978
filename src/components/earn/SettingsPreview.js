import { useTranslation } from 'react-i18next';

import { useSnapshot } from '../../context/SnapshotContext';
import { previewSettings } from '../../domain/earningPreview';
import { describeTargetCap } from '../../locales/describePayment';
import { formatCredits } from '../../locales/format';
import { InlineNote } from './InlineNote';

/** Says what saving would do today. `profile` and `goal` are the changes of `previewSettings`. */
export function SettingsPreview({ profile, goal }) {
  const { t } = useTranslation();
  const { day, credits } = previewSettings(useSnapshot().earningInputs, { profile, goal });
  return (
    <>
      {profile && day.isTargetCapped && <InlineNote icon="time" text={describeTargetCap(day)} />}
      {credits > 0 && (
        <InlineNote
          icon="add-circle"
          text={t('earn.settings.paysNow', { credits: formatCredits(credits) })}
        />
      )}
    </>
  );
}
