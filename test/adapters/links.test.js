import { EventEmitter } from 'node:events';

import { createLinks } from '../../src/adapters/links';

const UNLOCK_URL = 'fairtime://unlock';
const PRIVACY_URL = 'fairtime://privacy';
const SUBSCRIPTIONS_URL = 'https://store.example/subscriptions';

let emitter;
let lastResponse;
let linking;
let links;

function addListener(eventName, listener) {
  emitter.on(eventName, listener);
  return { remove: () => emitter.off(eventName, listener) };
}

function tapNotification(data) {
  lastResponse = { notification: { request: { content: { data } } } };
  emitter.emit('response', lastResponse);
}

beforeEach(() => {
  emitter = new EventEmitter();
  lastResponse = null;
  linking = { getInitialURL: async () => null, addEventListener: addListener, openURL: jest.fn() };
  const notifications = {
    getLastNotificationResponse: () => lastResponse,
    clearLastNotificationResponse: () => (lastResponse = null),
    addNotificationResponseReceivedListener: (listener) => addListener('response', listener),
  };
  links = createLinks({ linking, notifications, subscriptionsUrl: SUBSCRIPTIONS_URL });
});

describe('getInitialURL', () => {
  test('resolves to null after an ordinary launch', async () => {
    expect(await links.getInitialURL()).toBeNull();
  });

  test('resolves to the link that launched the app', async () => {
    linking.getInitialURL = async () => PRIVACY_URL;
    expect(await links.getInitialURL()).toBe(PRIVACY_URL);
  });

  test('resolves to the link of the notification that launched the app', async () => {
    tapNotification({ url: UNLOCK_URL });
    expect(await links.getInitialURL()).toBe(UNLOCK_URL);
  });

  test('resolves to a link that arrived before the screens mounted', async () => {
    emitter.emit('url', { url: UNLOCK_URL });
    expect(await links.getInitialURL()).toBe(UNLOCK_URL);
  });

  test('reports a notification once', async () => {
    tapNotification({ url: UNLOCK_URL });
    await links.getInitialURL();
    expect(await links.getInitialURL()).toBeNull();
  });

  test('does not repeat a notification that a subscriber received', async () => {
    links.subscribe(() => {});
    tapNotification({ url: UNLOCK_URL });
    expect(await links.getInitialURL()).toBeNull();
  });
});

describe('subscribe', () => {
  let urls;
  let unsubscribe;

  beforeEach(() => {
    urls = [];
    unsubscribe = links.subscribe((url) => urls.push(url));
  });

  test('reports a deep link', () => {
    emitter.emit('url', { url: PRIVACY_URL });
    expect(urls).toEqual([PRIVACY_URL]);
  });

  test('reports the link of a tapped notification', () => {
    tapNotification({ url: UNLOCK_URL });
    expect(urls).toEqual([UNLOCK_URL]);
  });

  test.each([{}, null])('ignores a notification whose data is %j', (data) => {
    tapNotification(data);
    expect(urls).toEqual([]);
  });

  test('reports nothing after unsubscribing', () => {
    unsubscribe();
    emitter.emit('url', { url: PRIVACY_URL });
    tapNotification({ url: UNLOCK_URL });
    expect(urls).toEqual([]);
  });
});

test("openSubscriptionSettings opens the store's page", async () => {
  await links.openSubscriptionSettings();
  expect(linking.openURL).toHaveBeenCalledWith(SUBSCRIPTIONS_URL);
});
