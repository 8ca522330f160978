import { useTranslation } from 'react-i18next';

import { showEarnedToast, showToast } from '../../context/toasts';
import { useAction } from '../../context/useAction';
import { getSuggestionNoticeId } from '../../domain/sourceOffers';
import { formatAmount } from '../../locales/describeSource';
import { formatCredits, formatNumber, formatQuantity } from '../../locales/format';
import { setSourceGoal } from '../../services/earning/sourceService';
import { dismissNotice } from '../../services/system/noticeService';
import { OfferCard } from './OfferCard';

/** Shows a result of `suggestGoal`. Without `onDecline` it has one button. */
export function GoalSuggestionCard({ title, source, suggestion, isBusy, onAccept, onDecline }) {
  const { t } = useTranslation();
  const { id, unit } = source;
  const goal = formatAmount(suggestion.goal, unit);
  const keepLabel = t('earn.suggestion.keep', { goal: formatAmount(source.goal, unit) });
  return (
    <OfferCard
      title={title}
      message={t('earn.suggestion.message', {
        usualDay: t(`sources.${id}.usualDay`, {
          quantity: formatQuantity(suggestion.median, unit),
        }),
        goal,
        credits: formatNumber(suggestion.medianCredits),
        goalCredits: formatCredits(suggestion.goalCredits),
      })}
      accept={{ label: t('earn.suggestion.use', { goal }), onPress: onAccept }}
      decline={onDecline && { label: keepLabel, onPress: onDecline }}
      isBusy={isBusy}
    />
  );
}

/** A `GoalSuggestionCard` that saves the goal, or the dismissal. */
export function GoalSuggestionOffer({ source, suggestion }) {
  const { t } = useTranslation();
  const { runAction, isPending } = useAction();

  function confirmGoal(credits) {
    const goal = formatQuantity(suggestion.goal, source.unit);
    if (credits > 0) showEarnedToast(credits);
    else showToast(t('earn.suggestion.saved', { goal }));
  }

  return (
    <GoalSuggestionCard
      title={t(suggestion.goal > source.goal ? 'earn.suggestion.higher' : 'earn.suggestion.lower')}
      source={source}
      suggestion={suggestion}
      isBusy={isPending}
      onAccept={() =>
        runAction((context) => setSourceGoal(context, source.id, suggestion.goal), confirmGoal)
      }
      onDecline={() =>
        runAction((context) => dismissNotice(context, getSuggestionNoticeId(source)))
      }
    />
  );
}
