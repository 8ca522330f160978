import { i18n } from '../../locales/i18n';
import { darkColors } from '../../styles/theme';

const UNLOCK_URL = 'fairtime://unlock';
// The shield extension replaces this with the name of the app or website.
const APP_NAME_PLACEHOLDER = '{applicationOrDomainDisplayName}';
const OWN_SHIELD_KEY = 'ownShieldConfiguration';

/**
 * Stores the text, colours and button actions that the shield extensions read. A shield button
 * cannot open an app, so "Spend Credits" posts a notification, and is omitted unless `canNotify`.
 */
export function updateShieldAppearance(deviceActivity, { message, canNotify }) {
  deviceActivity.updateShield(
    {
      ...buildShieldStyle(deviceActivity),
      title: i18n.t('ios.shield.title', { appName: APP_NAME_PLACEHOLDER }),
      subtitle: canNotify ? message : i18n.t('ios.shield.messageWithOpenHint', { message }),
      primaryButtonLabel: i18n.t('ios.shield.leave'),
      secondaryButtonLabel: canNotify ? i18n.t('ios.shield.spend') : undefined,
    },
    {
      primary: { behavior: 'close' },
      secondary: { behavior: 'close', actions: [buildNotificationAction()] },
    },
  );
}

/** Stores the shield that FairtimeShieldExtension.swift shows if a selection covers Fairtime itself. */
export function updateOwnShieldAppearance(deviceActivity) {
  deviceActivity.userDefaultsSet(OWN_SHIELD_KEY, {
    ...buildShieldStyle(deviceActivity),
    title: i18n.t('ios.ownShield.title'),
    subtitle: i18n.t('ios.ownShield.message'),
    primaryButtonLabel: i18n.t('ios.ownShield.close'),
  });
}

/** Returns the shield that Fairtime shows while the trial shield covers it. */
export function buildTrialShieldAppearance(deviceActivity) {
  return {
    ...buildShieldStyle(deviceActivity),
    title: i18n.t('ios.trialShield.title'),
    subtitle: i18n.t('ios.trialShield.message'),
    primaryButtonLabel: i18n.t('ios.trialShield.undo'),
  };
}

function buildShieldStyle(deviceActivity) {
  return {
    backgroundBlurStyle: deviceActivity.UIBlurEffectStyle.systemThickMaterialDark,
    backgroundColor: parseHexColor(darkColors.surface),
    iconSystemName: 'lock.fill',
    iconTint: parseHexColor(darkColors.accentFill),
    titleColor: parseHexColor(darkColors.text),
    subtitleColor: parseHexColor(darkColors.textMuted),
    primaryButtonLabelColor: parseHexColor(darkColors.buttonLabel),
    primaryButtonBackgroundColor: parseHexColor(darkColors.button),
    secondaryButtonLabelColor: parseHexColor(darkColors.text),
  };
}

function buildNotificationAction() {
  return {
    type: 'sendNotification',
    payload: {
      // A fixed identifier makes a second tap replace the first notification.
      identifier: 'shieldUnlock',
      title: i18n.t('ios.shield.notificationTitle'),
      body: i18n.t('ios.shield.notificationBody'),
      // A Focus would otherwise hide the only way from the shield to the Unlock sheet.
      interruptionLevel: 'timeSensitive',
      userInfo: { url: UNLOCK_URL },
    },
  };
}

/** Converts `#rrggbb` to channels from 0 to 255. */
function parseHexColor(hexColor) {
  const [red, green, blue] = hexColor.match(/\w\w/g).map((channel) => parseInt(channel, 16));
  return { red, green, blue };
}
