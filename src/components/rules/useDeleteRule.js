import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useServiceContext } from '../../context/ServiceContext';
import { useSnapshot } from '../../context/SnapshotContext';
import { showToast, TOAST_ACTION_DURATION_MS } from '../../context/toasts';
import { useAction } from '../../context/useAction';
import { useErrorReporter } from '../../context/useErrorReporter';
import { deleteRule, restoreRule } from '../../services/earning/ruleService';
import { ConfirmDialog } from '../ConfirmDialog';

// The rules that the Undo on screen restores, by service context. A new toast replaces the last one.
const undoStatesByContext = new WeakMap();

/**
 * Returns `requestDeletion(rule)`, which resolves to whether the rule was deleted, and the `dialog` to
 * render. Strict mode would refuse an Undo, so the deletion then asks first instead.
 */
export function useDeleteRule() {
  const { t } = useTranslation();
  const context = useServiceContext();
  const reportError = useErrorReporter('rules');
  const { runAction } = useAction();
  const { isHoldingChanges } = useSnapshot().strictMode;
  const [confirmation, setConfirmation] = useState(null);

  function offerUndo(rule) {
    const uptimeMs = context.clock.getUptimeMs();
    const undoState = undoStatesByContext.get(context);
    const rules = undoState?.expiresAtUptimeMs > uptimeMs ? [...undoState.rules, rule] : [rule];
    undoStatesByContext.set(context, {
      rules,
      expiresAtUptimeMs: uptimeMs + TOAST_ACTION_DURATION_MS,
    });
    showToast(t('rules.deleted', { count: rules.length }), {
      icon: 'trash',
      action: { label: t('common.undo'), onPress: () => restoreRules(rules) },
    });
  }

  function restoreRules(rules) {
    undoStatesByContext.delete(context);
    runAction(() => Promise.all(rules.map((rule) => restoreRule(context, rule))));
  }

  async function confirmDeletion() {
    const isConfirmed = await new Promise((resolve) => setConfirmation({ resolve }));
    setConfirmation(null);
    return isConfirmed;
  }

  async function requestDeletion(rule) {
    if (isHoldingChanges && !(await confirmDeletion())) return false;
    try {
      await deleteRule(context, rule.id);
    } catch (error) {
      reportError(error);
      return false;
    }
    if (!isHoldingChanges) offerUndo(rule);
    return true;
  }

  const dialog = confirmation && (
    <ConfirmDialog
      isDestructive
      title={t('rules.heldDeletion.title')}
      message={t('rules.heldDeletion.message')}
      confirmLabel={t('common.delete')}
      cancelLabel={t('common.cancel')}
      onConfirm={() => confirmation.resolve(true)}
      onCancel={() => confirmation.resolve(false)}
    />
  );
  return { requestDeletion, dialog };
}
