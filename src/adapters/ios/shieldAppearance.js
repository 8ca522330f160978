import { i18n } from '../../locales/i18n';
import { darkColors } from '../../styles/theme';

const UNLOCK_URL = 'fairtime://unlock';
// The shield extension replaces this with the name of the app or website.
const APP_NAME_PLACEHOLDER = '{applicationOrDomainDisplayName}';

/**
 * Stores the text, colours and button actions that the shield extensions read. A shield button
 * cannot open an app, so "Spend Credits" posts a notification, and is omitted unless `canNotify`.
 */
export function updateShieldAppearance(deviceActivity, { message, canNotify }) {
  deviceActivity.updateShield(
    {
      backgroundBlurStyle: deviceActivity.UIBlurEffectStyle.systemThickMaterialDark,
      backgroundColor: parseHexColor(darkColors.surface),
      iconSystemName: 'lock.fill',
      iconTint: parseHexColor(darkColors.accentFill),
      title: i18n.t('ios.shield.title', { appName: APP_NAME_PLACEHOLDER }),
      titleColor: parseHexColor(darkColors.text),
      subtitle: canNotify ? message : i18n.t('ios.shield.messageWithOpenHint', { message }),
      subtitleColor: parseHexColor(darkColors.textMuted),
      primaryButtonLabel: i18n.t('ios.shield.leave'),
      primaryButtonLabelColor: parseHexColor(darkColors.buttonLabel),
      primaryButtonBackgroundColor: parseHexColor(darkColors.button),
      secondaryButtonLabel: canNotify ? i18n.t('ios.shield.spend') : undefined,
      secondaryButtonLabelColor: parseHexColor(darkColors.text),
    },
    {
      primary: { behavior: 'close' },
      secondary: { behavior: 'close', actions: [buildNotificationAction()] },
    },
  );
}

function buildNotificationAction() {
  return {
    type: 'sendNotification',
    payload: {
      // A fixed identifier makes a second tap replace the first notification.
      identifier: 'shieldUnlock',
      title: i18n.t('ios.shield.notificationTitle'),
      body: i18n.t('ios.shield.notificationBody'),
      userInfo: { url: UNLOCK_URL },
    },
  };
}

/** Converts `#rrggbb` to channels from 0 to 255. */
function parseHexColor(hexColor) {
  const [red, green, blue] = hexColor.match(/\w\w/g).map((channel) => parseInt(channel, 16));
  return { red, green, blue };
}
