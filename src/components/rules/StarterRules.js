import { useTranslation } from 'react-i18next';

import { useSnapshot } from '../../context/SnapshotContext';
import { ALL_WEEKDAYS, WORKING_WEEKDAYS } from '../../domain/rules';
import { describeRuleGoal, describeSchedule } from '../../locales/describeRule';
import { formatCredits } from '../../locales/format';
import { ListCard } from '../Card';
import { ORIGIN_ICONS } from '../originIcons';
import { Pill } from '../Pill';
import { Row } from '../Row';
import { SectionHeader } from '../SectionHeader';

const STARTER_RULES = [
  { sourceId: 'breathwork', threshold: 10, rewardCredits: 10, weekdays: ALL_WEEKDAYS },
  { sourceId: 'reading', threshold: 30, rewardCredits: 15, weekdays: WORKING_WEEKDAYS },
  { sourceId: 'steps', threshold: 10_000, rewardCredits: 20, weekdays: ALL_WEEKDAYS },
];

export function StarterRules({ onChoose }) {
  const { t } = useTranslation();
  const { sources } = useSnapshot();
  return (
    <>
      <SectionHeader title={t('rules.starters')} />
      <ListCard>
        {STARTER_RULES.map((template) => {
          const { id, unit, needsPro } = sources.find((source) => source.id === template.sourceId);
          return (
            <Row
              key={id}
              icon={ORIGIN_ICONS[id]}
              title={describeRuleGoal({ ...template, unit })}
              subtitle={t('rules.starterReward', {
                reward: formatCredits(template.rewardCredits),
                schedule: describeSchedule(template.weekdays),
              })}
              trailing={needsPro && <Pill icon="lock-closed" label={t('common.pro')} />}
              onPress={() => onChoose(template)}
            />
          );
        })}
      </ListCard>
    </>
  );
}
