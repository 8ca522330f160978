/**
 * Implements `links`. The iOS shield cannot open the app, so it posts a notification that carries
 * the deep link. `linking` is React Native's Linking and `notifications` is expo-notifications.
 */
export function createLinks({ linking, notifications, subscriptionsUrl }) {
  // After a background launch on iOS, the link that opens the app is an event before React mounts.
  let earlyUrl = null;
  const earlySubscription = linking.addEventListener('url', ({ url }) => (earlyUrl = url));

  function consumeNotificationUrl(response) {
    notifications.clearLastNotificationResponse();
    return response?.notification.request.content.data?.url ?? null;
  }

  return {
    async getInitialURL() {
      const url = earlyUrl ?? (await linking.getInitialURL());
      return url ?? consumeNotificationUrl(notifications.getLastNotificationResponse());
    },
    subscribe(listener) {
      earlySubscription.remove();
      const subscriptions = [
        linking.addEventListener('url', ({ url }) => listener(url)),
        notifications.addNotificationResponseReceivedListener((response) => {
          const url = consumeNotificationUrl(response);
          if (url) listener(url);
        }),
      ];
      return () => subscriptions.forEach((subscription) => subscription.remove());
    },
    openSubscriptionSettings: () => linking.openURL(subscriptionsUrl),
  };
}
