import { useTranslation } from 'react-i18next';

import { describeRuleGoal } from '../locales/describeRule';
import { formatDate, formatDuration, formatSignedNumber, formatTime } from '../locales/format';
import { ORIGIN_ICONS } from './originIcons';
import { Row } from './Row';
import { Text } from './Text';

function getOrigin({ type, ruleId, sourceId }) {
  if (type !== 'earn') return type;
  return ruleId ? 'rules' : (sourceId ?? 'dailyCredits');
}

/** A version 1 entry has no threshold, and holds its goal as English text in `note`. */
function describeRewardedGoal({ sourceId, ruleThreshold, ruleUnit, note }) {
  if (ruleThreshold === null) return note;
  return describeRuleGoal({ sourceId, threshold: ruleThreshold, unit: ruleUnit });
}

export function LedgerRow({ entry, showsDate }) {
  const { t } = useTranslation();
  const origin = getOrigin(entry);
  const isSpend = entry.amount < 0;
  const time = formatTime(entry.at);
  return (
    <Row
      accessible
      icon={ORIGIN_ICONS[origin]}
      tone={isSpend ? 'neutral' : 'accent'}
      title={t([`activity.entry.${origin}`, `sources.${origin}.name`], {
        duration: formatDuration(Math.abs(entry.minutes)),
        goal: origin === 'rules' && describeRewardedGoal(entry),
      })}
      subtitle={showsDate ? `${formatDate(entry.date, 'dayMonth')}, ${time}` : time}
      trailing={
        <Text variant="label" color={isSpend ? 'text' : 'accentText'} isTabular>
          {formatSignedNumber(entry.amount)}
        </Text>
      }
    />
  );
}
