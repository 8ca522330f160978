import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable';

import { useAction } from '../../context/useAction';
import { isThresholdMet, PRO_PAUSE_REASONS } from '../../domain/rules';
import { describeFirstDay, describeProRemedy, describeRule } from '../../locales/describeRule';
import { describeProgress } from '../../locales/describeSource';
import { setRuleEnabled } from '../../services/earning/ruleService';
import { layout } from '../../styles/theme';
import { createThemedStyles } from '../../styles/useTheme';
import { Icon } from '../Icon';
import { IconTile } from '../IconTile';
import { ORIGIN_ICONS } from '../originIcons';
import { ProgressBar } from '../ProgressBar';
import { Text } from '../Text';
import { Toggle } from '../Toggle';
import { Touchable } from '../Touchable';

const DELETE_PANEL_WIDTH = 120;
const COLOR_BY_STATE = { paid: 'accentText', paused: 'warning' };

export function RuleCard({ rule, today, onEdit, onDelete }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { runAction } = useAction();
  const swipeableRef = useRef(null);
  // The card moves with the pointer, so the end of a swipe can also register as a press on it.
  const [isSwiping, setIsSwiping] = useState(false);
  const { id, source, state, threshold, unit, pauseReason } = rule;
  const sentence = describeRule(rule);
  const isEffective = state === 'active' || state === 'paid';
  const needsPro = state === 'paused' && PRO_PAUSE_REASONS.includes(pauseReason);
  // An edit after the payment leaves a goal that today's value has nothing to do with.
  const hasProgress = state === 'active' || (state === 'paid' && isThresholdMet(rule, source));

  function describeState() {
    if (state === 'deferred') return describeFirstDay('rules.state.deferred', rule, today);
    return t(state === 'paused' ? `rules.paused.${pauseReason}` : `rules.state.${state}`);
  }

  async function handleSwipe() {
    if (!(await onDelete())) swipeableRef.current?.close();
  }

  const renderDeletePanel = () => (
    <View aria-hidden style={styles.deletePanel}>
      <Icon name="trash" color="danger" />
      <Text variant="captionLabel" color="danger">
        {t('common.delete')}
      </Text>
    </View>
  );

  return (
    <Swipeable
      ref={swipeableRef}
      renderRightActions={renderDeletePanel}
      rightThreshold={DELETE_PANEL_WIDTH * 0.75}
      onSwipeableOpenStartDrag={() => setIsSwiping(true)}
      onSwipeableClose={() => setIsSwiping(false)}
      onSwipeableOpen={handleSwipe}
      containerStyle={styles.swipeable}
    >
      <View style={styles.card}>
        <View style={styles.header}>
          <Touchable
            aria-label={sentence}
            accessibilityHint={t('rules.editHint')}
            accessibilityActions={[{ name: 'delete', label: t('rules.delete') }]}
            onAccessibilityAction={onDelete}
            onPress={() => !isSwiping && onEdit()}
            style={styles.summary}
          >
            <IconTile icon={ORIGIN_ICONS[source.id]} tone={isEffective ? 'accent' : 'neutral'} />
            <Text variant="label" style={styles.sentence}>
              {sentence}
            </Text>
          </Touchable>
          <Toggle
            label={t('rules.toggle', { rule: sentence })}
            isOn={rule.enabled}
            onChange={(enabled) =>
              !isSwiping && runAction((context) => setRuleEnabled(context, id, enabled))
            }
          />
        </View>
        {hasProgress && <ProgressBar progress={(source.value ?? 0) / threshold} />}
        <View accessible style={styles.status}>
          <Text
            variant="captionLabel"
            color={COLOR_BY_STATE[state] ?? 'textMuted'}
            style={styles.statusText}
          >
            {describeState()}
          </Text>
          {hasProgress && (
            <Text variant="caption" color="textMuted" isTabular>
              {describeProgress({ value: source.value, goal: threshold, unit })}
            </Text>
          )}
        </View>
        {needsPro && (
          <Text variant="caption" color="textMuted">
            {describeProRemedy({ isOverFreeLimit: pauseReason === 'freeLimit', source })}
          </Text>
        )}
      </View>
    </Swipeable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  swipeable: { borderRadius: layout.cardRadius },
  card: {
    gap: 8,
    padding: layout.cardPadding,
    borderRadius: layout.cardRadius,
    backgroundColor: colors.surface,
  },
  header: { flexDirection: 'row', alignItems: 'center', gap: 12, marginBottom: 2 },
  summary: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    minHeight: layout.touchTarget,
  },
  sentence: { flex: 1 },
  status: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: 12,
  },
  statusText: { flexShrink: 1 },
  deletePanel: {
    width: DELETE_PANEL_WIDTH - 8,
    marginLeft: 8,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    borderRadius: layout.cardRadius,
    backgroundColor: colors.dangerSurface,
  },
}));
