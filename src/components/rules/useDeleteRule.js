import { useTranslation } from 'react-i18next';

import { useServiceContext } from '../../context/ServiceContext';
import { deleteRule, restoreRule } from '../../services/earning/ruleService';
import { showToast } from '../../context/toasts';
import { useErrorReporter } from '../../context/useErrorReporter';

/** Returns a function that deletes a rule, offers Undo, and resolves to whether it succeeded. */
export function useDeleteRule() {
  const { t } = useTranslation();
  const context = useServiceContext();
  const reportError = useErrorReporter('rules');

  return async function deleteWithUndo(rule) {
    try {
      await deleteRule(context, rule.id);
    } catch (error) {
      reportError(error);
      return false;
    }
    const undoDeletion = () => restoreRule(context, rule).catch(reportError);
    showToast(t('rules.deleted'), {
      icon: 'trash',
      action: { label: t('common.undo'), onPress: undoDeletion },
    });
    return true;
  };
}
