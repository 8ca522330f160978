import { useTranslation } from 'react-i18next';

import { describeRuleGoal } from '../locales/describeRule';
import { formatDate, formatDuration, formatSignedNumber, formatTime } from '../locales/format';
import { ORIGIN_ICONS } from './originIcons';
import { Row } from './Row';
import { Text } from './Text';

/** Returns the key of the entry's title and icon: its origin, or the kind of a special spend. */
function getEntryKind({ origin, isEmergency, isExtension }) {
  if (isEmergency) return 'emergencyUnlock';
  return isExtension ? 'extension' : origin;
}

/** A version 1 entry has no threshold, and holds its goal as English text in `note`. */
function describeRewardedGoal({ sourceId, ruleThreshold, ruleUnit, note }) {
  if (ruleThreshold === null) return note;
  return describeRuleGoal({ sourceId, threshold: ruleThreshold, unit: ruleUnit });
}

export function LedgerRow({ entry, showsDate }) {
  const { t } = useTranslation();
  const kind = getEntryKind(entry);
  const isSpend = entry.amount < 0;
  const time = formatTime(entry.at);
  return (
    <Row
      accessible
      icon={ORIGIN_ICONS[kind]}
      tone={isSpend ? 'neutral' : 'accent'}
      title={t([`activity.entry.${kind}`, `sources.${kind}.name`], {
        duration: formatDuration(Math.abs(entry.minutes)),
        goal: kind === 'rules' && describeRewardedGoal(entry),
      })}
      subtitle={
        showsDate
          ? t('activity.dateAndTime', { date: formatDate(entry.date, 'dayMonth'), time })
          : time
      }
      trailing={
        <Text variant="label" color={isSpend ? 'text' : 'accentText'} isTabular>
          {formatSignedNumber(entry.amount)}
        </Text>
      }
    />
  );
}
