export function createLinking(links) {
  return {
    prefixes: ['fairtime://'],
    config: { initialRouteName: 'Main', screens: { Unlock: 'unlock', Privacy: 'privacy' } },
    getInitialURL: links.getInitialURL,
    subscribe: links.subscribe,
  };
}
