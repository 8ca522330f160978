import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { ErrorBanner } from '../components/Banner';
import { Button } from '../components/Button';
import { Card } from '../components/Card';
import { FormGuard } from '../components/LeaveGuard';
import { NumberField } from '../components/NumberField';
import { Page } from '../components/Page';
import { PageTitle } from '../components/PageTitle';
import { DeferralNotice } from '../components/rules/DeferralNotice';
import { RuleFormNotice } from '../components/rules/RuleFormNotice';
import { SourcePicker } from '../components/rules/SourcePicker';
import { useDeleteRule } from '../components/rules/useDeleteRule';
import { useRuleForm } from '../components/rules/useRuleForm';
import { WeekdayPicker } from '../components/rules/WeekdayPicker';
import { TextButton } from '../components/TextButton';
import { showToast } from '../context/toasts';
import { Toolbar } from '../components/Toolbar';
import { useOpenPaywall } from '../context/ProGateContext';
import { useSnapshot } from '../context/SnapshotContext';
import { useAction } from '../context/useAction';
import { ALL_WEEKDAYS, findProRequirement } from '../domain/rules';
import { BREATHWORK_SOURCE_ID } from '../domain/sources';
import { describeFirstDay, describeRule } from '../locales/describeRule';
import { saveRule } from '../services/earning/ruleService';
import { createId } from '../utils/createId';

const NEW_RULE = {
  sourceId: BREATHWORK_SOURCE_ID,
  threshold: 10,
  rewardCredits: 10,
  weekdays: ALL_WEEKDAYS,
};

export function RuleFormPage({ route }) {
  const { t } = useTranslation();
  const snapshot = useSnapshot();
  const { ruleId, template } = route.params;
  const [storedRule] = useState(() => snapshot.rules.find(({ id }) => id === ruleId));
  const [initialRule] = useState(() => storedRule ?? { ...NEW_RULE, ...template, id: createId() });
  const form = useRuleForm(initialRule);
  const { runAction, isPending, error } = useAction({ isErrorInline: true });
  const openPaywall = useOpenPaywall();
  const { requestDeletion, dialog } = useDeleteRule();
  const [isFinished, setIsFinished] = useState(false);
  const scrollRef = useRef(null);
  const { draft, source } = form;
  const proRequirement = findProRequirement({ id: initialRule.id, source }, snapshot);

  function storeDraft() {
    runAction(
      (context) => saveRule(context, draft),
      (rule) => {
        showToast(
          rule.state === 'deferred'
            ? describeFirstDay('rules.savedDeferred', rule, snapshot.today)
            : t('rules.saved'),
        );
        setIsFinished(true);
      },
    );
  }

  function revealErrors() {
    form.revealErrors();
    // The fields are last, and a small screen hides them. The errors are laid out in the next frame.
    requestAnimationFrame(() => scrollRef.current?.scrollToEnd());
  }

  function submitForm() {
    if (!draft) revealErrors();
    else if (proRequirement) openPaywall(proRequirement, storeDraft);
    else storeDraft();
  }

  const toolbar = (
    <Toolbar isModal>
      {storedRule && (
        <TextButton
          label={t('rules.delete')}
          color="danger"
          onPress={async () => setIsFinished(await requestDeletion(storedRule))}
        />
      )}
    </Toolbar>
  );
  const footer = (
    <>
      <ErrorBanner error={error} />
      <Button label={t('rules.form.save')} isBusy={isPending} onPress={submitForm} />
    </>
  );

  return (
    <Page toolbar={toolbar} footer={footer} scrollRef={scrollRef}>
      <PageTitle
        title={t(storedRule ? 'rules.form.editTitle' : 'rules.form.newTitle')}
        description={draft ? describeRule(draft) : t('rules.form.incomplete')}
      />
      <RuleFormNotice ruleId={initialRule.id} source={source} proRequirement={proRequirement} />
      <SourcePicker
        sources={snapshot.sources}
        selectedId={source.id}
        onChange={form.selectSource}
      />
      <Card style={styles.card}>
        <NumberField
          label={t('rules.form.threshold')}
          unit={t(`common.unit.${source.unit}`)}
          field={form.threshold}
        />
        <NumberField
          label={t('rules.form.reward')}
          unit={t('common.unit.credits')}
          field={form.reward}
        />
      </Card>
      {/* Below the fields, so that typing an amount does not move them. */}
      {draft && <DeferralNotice draft={draft} source={source} />}
      <WeekdayPicker weekdays={form.weekdays} onChange={form.setWeekdays} />
      {dialog}
      <FormGuard isDirty={form.isDirty} isSaved={isFinished} />
    </Page>
  );
}

const styles = StyleSheet.create({
  card: { marginVertical: 4 },
});
