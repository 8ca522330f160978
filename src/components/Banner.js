import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useSnapshot } from '../context/SnapshotContext';
import { describeError } from '../locales/describeError';
import { layout } from '../styles/theme';
import { useColors } from '../styles/useTheme';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { Text } from './Text';
import { TextButton } from './TextButton';
import { useAnnouncement } from '../context/announcements';

const TOKENS_BY_TONE = {
  warning: { fill: 'warningSurface', accent: 'warning', text: 'warning', icon: 'alert-circle' },
  info: { fill: 'accentSurface', accent: 'accentText', text: 'text', icon: 'information-circle' },
  success: { fill: 'accentSurface', accent: 'accentText', text: 'text', icon: 'checkmark-circle' },
};

/** `actions` is a list of `{ label, onPress }`. `onDismiss` adds a close button. */
export function Banner({
  tone = 'warning',
  icon,
  title,
  message,
  actions = [],
  role,
  onDismiss,
  children,
}) {
  const { t } = useTranslation();
  const colors = useColors();
  const tokens = TOKENS_BY_TONE[tone];
  const firstTextStyle = onDismiss && styles.besideCloseButton;
  useAnnouncement(role === 'alert' && message);
  return (
    <View role={role} style={[styles.banner, { backgroundColor: colors[tokens.fill] }]}>
      <Icon name={icon ?? tokens.icon} color={tokens.accent} />
      <View style={styles.texts}>
        {title && (
          <Text variant="secondaryLabel" color={tokens.text} style={firstTextStyle}>
            {title}
          </Text>
        )}
        {message && (
          <Text variant="secondary" color={tokens.text} style={!title && firstTextStyle}>
            {message}
          </Text>
        )}
        {children}
        {actions.length > 0 && (
          <View style={styles.actions}>
            {actions.map(({ label, onPress }) => (
              <TextButton
                key={label}
                label={label}
                color={tokens.accent}
                onPress={onPress}
                isUnderlined
              />
            ))}
          </View>
        )}
      </View>
      {onDismiss && (
        <View style={styles.closeButton}>
          <IconButton
            icon="close"
            label={t('common.dismiss')}
            fill="transparent"
            color="textMuted"
            onPress={onDismiss}
          />
        </View>
      )}
    </View>
  );
}

export function ErrorBanner({ error, actions }) {
  if (!error) return null;
  const banner = <Banner role="alert" message={describeError(error)} actions={actions} />;
  return error.code === 'SCREEN_TIME_DENIED' ? (
    <WhileAccessIsOff>{banner}</WhileAccessIsOff>
  ) : (
    banner
  );
}

/** Granting access in the system settings outdates the error without any action in the app. */
function WhileAccessIsOff({ children }) {
  return useSnapshot().isScreenTimeOff ? children : null;
}

const styles = StyleSheet.create({
  banner: { flexDirection: 'row', gap: 10, padding: layout.cardPadding, borderRadius: 16 },
  closeButton: { position: 'absolute', top: 4, right: 4 },
  besideCloseButton: { marginRight: 24 },
  texts: { flex: 1, gap: 2 },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: 20,
    marginBottom: -8,
    marginTop: -4,
  },
});
