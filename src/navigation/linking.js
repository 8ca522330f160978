/** The Unlock route exists only after onboarding, so its link is ignored until then. */
export function createLinking(links, isOnboarded) {
  const screens = { Privacy: 'privacy', ...(isOnboarded && { Unlock: 'unlock' }) };
  return {
    prefixes: ['fairtime://'],
    config: { initialRouteName: 'Main', screens },
    getInitialURL: links.getInitialURL,
    subscribe: links.subscribe,
  };
}
