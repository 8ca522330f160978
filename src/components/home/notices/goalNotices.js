import { useSnapshot } from '../../../context/SnapshotContext';
import { findGoalSuggestion, isSharedTargetOfferDue } from '../../../domain/sourceOffers';
import { GoalSuggestionOffer } from '../../earn/GoalSuggestionCard';
import { SharedTargetOffer } from '../../earn/SharedTargetOffer';

export const GOAL_NOTICES = [
  { isDue: isSharedTargetOfferDue, Notice: SharedTargetOffer },
  { isDue: (snapshot) => Boolean(findSourceWithSuggestion(snapshot)), Notice: SuggestionNotice },
];

function findSourceWithSuggestion(snapshot) {
  return snapshot.sources.find((source) => source.enabled && findGoalSuggestion(source, snapshot));
}

function SuggestionNotice() {
  const snapshot = useSnapshot();
  const source = findSourceWithSuggestion(snapshot);
  return <GoalSuggestionOffer source={source} suggestion={findGoalSuggestion(source, snapshot)} />;
}
