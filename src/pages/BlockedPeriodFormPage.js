import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner, ErrorBanner } from '../components/Banner';
import { Button } from '../components/Button';
import { Card } from '../components/Card';
import { FormGuard } from '../components/LeaveGuard';
import { createPresetPeriod } from '../components/limits/createPresetPeriod';
import { DeletePeriodButton } from '../components/limits/DeletePeriodButton';
import { NameField } from '../components/limits/NameField';
import { PeriodTimeFields } from '../components/limits/PeriodTimeFields';
import { WeekChart } from '../components/limits/WeekChart';
import { Page } from '../components/Page';
import { PageTitle } from '../components/PageTitle';
import { WeekdayPicker } from '../components/rules/WeekdayPicker';
import { Toolbar } from '../components/Toolbar';
import { useSnapshot } from '../context/SnapshotContext';
import { showToast } from '../context/toasts';
import { useAction } from '../context/useAction';
import {
  coversPreviousPeriods,
  listInvalidFields,
  MAX_PERIOD_NAME_LENGTH,
  PERIOD_PRESETS,
} from '../domain/blockedPeriods';
import { saveBlockedPeriod } from '../services/unlock/limitService';

/** Edits the period `route.params.periodId`, or adds one from `route.params.presetKey`. */
export function BlockedPeriodFormPage({ route }) {
  const { t } = useTranslation();
  const { blockedPeriods, strictMode } = useSnapshot();
  const { periodId, presetKey = suggestPresetKey(blockedPeriods) } = route.params;
  const [storedPeriod] = useState(() => blockedPeriods.find(({ id }) => id === periodId));
  const [initialPeriod] = useState(() => storedPeriod ?? createPresetPeriod(presetKey));
  const [draft, setDraft] = useState(initialPeriod);
  const [wasSubmitted, setWasSubmitted] = useState(false);
  const [isFinished, setIsFinished] = useState(false);
  const { runAction, isPending, error } = useAction({ isErrorInline: true });
  const updateDraft = (changes) => setDraft((previousDraft) => ({ ...previousDraft, ...changes }));
  const invalidFields = listInvalidFields(draft);
  const otherPeriods = blockedPeriods.filter(({ id }) => id !== draft.id);
  const isDrawable = invalidFields.every((field) => field === 'name');

  function submitForm() {
    setWasSubmitted(true);
    if (invalidFields.length > 0) return;
    runAction(
      (context) => saveBlockedPeriod(context, draft),
      () => {
        showToast(t('limits.form.saved'));
        setIsFinished(true);
      },
    );
  }

  const toolbar = (
    <Toolbar isModal>
      {storedPeriod && (
        <DeletePeriodButton period={storedPeriod} onDeleted={() => setIsFinished(true)} />
      )}
    </Toolbar>
  );
  // On a small screen the invalid field can be scrolled away, so the button repeats its message.
  const footer = (
    <>
      {wasSubmitted && invalidFields.length > 0 ? (
        <Banner role="alert" message={t(`limits.form.invalid.${invalidFields[0]}`)} />
      ) : (
        <ErrorBanner error={error} />
      )}
      <Button label={t('limits.form.save')} isBusy={isPending} onPress={submitForm} />
    </>
  );

  return (
    <Page toolbar={toolbar} footer={footer}>
      <PageTitle
        title={t(storedPeriod ? 'limits.form.editTitle' : 'limits.form.newTitle')}
        description={t('limits.form.description')}
      />
      {strictMode.isHoldingChanges && (
        <Banner tone="info" icon="shield-checkmark" message={t('limits.form.held')} />
      )}
      <Card>
        <NameField
          label={t('limits.form.name')}
          value={draft.name}
          maxLength={MAX_PERIOD_NAME_LENGTH}
          errorMessage={
            wasSubmitted && invalidFields.includes('name') ? t('limits.form.invalid.name') : null
          }
          onChange={(name) => updateDraft({ name })}
        />
        <PeriodTimeFields
          period={draft}
          isInvalid={invalidFields.includes('times')}
          onChange={updateDraft}
        />
      </Card>
      <WeekdayPicker weekdays={draft.weekdays} onChange={(weekdays) => updateDraft({ weekdays })} />
      <Card>
        <WeekChart periods={isDrawable ? [...otherPeriods, draft] : otherPeriods} />
      </Card>
      <FormGuard
        isDirty={JSON.stringify(draft) !== JSON.stringify(initialPeriod)}
        isSaved={isFinished}
      />
    </Page>
  );
}

/** Returns the first preset that `periods` do not cover yet. */
function suggestPresetKey(periods) {
  const presetKeys = Object.keys(PERIOD_PRESETS);
  const isNew = (key) => !coversPreviousPeriods(periods, [PERIOD_PRESETS[key]]);
  return presetKeys.find(isNew) ?? presetKeys[0];
}
