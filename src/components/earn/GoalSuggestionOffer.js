import { useTranslation } from 'react-i18next';

import { showEarnedToast, showToast } from '../../context/toasts';
import { useAction } from '../../context/useAction';
import { getSuggestionNoticeId } from '../../domain/sourceOffers';
import { describeUsualDay, formatAmount } from '../../locales/describeSource';
import { formatCredits, formatNumber, formatQuantity } from '../../locales/format';
import { setSourceGoal } from '../../services/earning/sourceService';
import { dismissNotice } from '../../services/system/noticeService';
import { OfferCard } from './OfferCard';

/** Offers `suggestion`, a result of `suggestGoal`, and saves the goal or the dismissal. */
export function GoalSuggestionOffer({ source, suggestion }) {
  const { t } = useTranslation();
  const { runAction, isPending } = useAction();
  const { id, unit } = source;
  const goal = formatAmount(suggestion.goal, unit);

  const saveGoal = (context) => setSourceGoal(context, id, suggestion.goal);
  const saveDismissal = (context) => dismissNotice(context, getSuggestionNoticeId(source));

  function reportSavedGoal(credits) {
    if (credits > 0) showEarnedToast(credits);
    else showToast(t('earn.suggestion.saved', { goal: formatQuantity(suggestion.goal, unit) }));
  }

  return (
    <OfferCard
      title={t(suggestion.goal > source.goal ? 'earn.suggestion.higher' : 'earn.suggestion.lower')}
      message={t('earn.suggestion.message', {
        usualDay: describeUsualDay(source, suggestion.median),
        goal,
        credits: formatNumber(suggestion.medianCredits),
        goalCredits: formatCredits(suggestion.goalCredits),
      })}
      accept={{
        label: t('earn.suggestion.use', { goal }),
        onPress: () => runAction(saveGoal, reportSavedGoal),
      }}
      decline={{
        label: t('earn.suggestion.keep', { goal: formatAmount(source.goal, unit) }),
        onPress: () => runAction(saveDismissal),
      }}
      isBusy={isPending}
    />
  );
}
