import { useSnapshot } from '../../../context/SnapshotContext';
import { useAction } from '../../../context/useAction';
import {
  findGoalSuggestion,
  findSourceToDisable,
  getMissingDataNoticeId,
  isSharedTargetOfferDue,
} from '../../../domain/sourceOffers';
import { dismissNotice } from '../../../services/system/noticeService';
import { GoalSuggestionOffer } from '../../earn/GoalSuggestionOffer';
import { MissingDataBanner } from '../../earn/MissingDataBanner';
import { SharedTargetOffer } from '../../earn/SharedTargetOffer';

export const GOAL_NOTICES = [
  { isDue: (snapshot) => Boolean(findSourceToDisable(snapshot)), Notice: MissingDataNotice },
  { isDue: isSharedTargetOfferDue, Notice: SharedTargetOffer },
  { isDue: (snapshot) => Boolean(findSourceWithSuggestion(snapshot)), Notice: SuggestionNotice },
];

function MissingDataNotice() {
  const source = findSourceToDisable(useSnapshot());
  const { runAction } = useAction();
  const saveDismissal = (context) => dismissNotice(context, getMissingDataNoticeId(source));
  return <MissingDataBanner source={source} onDismiss={() => runAction(saveDismissal)} />;
}

function findSourceWithSuggestion(snapshot) {
  return snapshot.sources.find((source) => source.enabled && findGoalSuggestion(source, snapshot));
}

function SuggestionNotice() {
  const snapshot = useSnapshot();
  const source = findSourceWithSuggestion(snapshot);
  return <GoalSuggestionOffer source={source} suggestion={findGoalSuggestion(source, snapshot)} />;
}
