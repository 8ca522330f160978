import { createSimulatedIphone } from './support/simulatedIphone';
import { createToken, encodeSelection } from './support/simulatedSelections';

const differentlyEncodedToken = btoa('{"webDomains":[],"categories":[],"apps":["Books"]}');

const subtractSelection = (...tokens) =>
  createSimulatedIphone(0).screenTime.subtractSelection(...tokens);

test('subtractSelection removes the shared apps', async () => {
  const token = await subtractSelection(createToken('Books', 'News'), createToken('News', 'Clips'));
  expect(token).toBe(createToken('Books'));
});

test('subtractSelection removes a shared website', async () => {
  const websiteToken = encodeSelection({ webDomains: ['a'] });
  expect(await subtractSelection(websiteToken, websiteToken)).toBe(encodeSelection({}));
});

test.each([
  ['null', null],
  ['other apps', createToken('Clips')],
])('subtracting %s returns the identical token', async (_, secondToken) => {
  expect(await subtractSelection(differentlyEncodedToken, secondToken)).toBe(
    differentlyEncodedToken,
  );
});

test.each([
  ['the saved token for the same apps', createToken('Books'), differentlyEncodedToken],
  ['the new token for more apps', createToken('Books', 'News'), createToken('Books', 'News')],
  ['the new token for fewer apps', createToken(), createToken()],
  ['null on Cancel', null, null],
])('pickApps resolves to %s', async (_, pickedToken, expectedToken) => {
  const { screenTime } = createSimulatedIphone(0);
  const isShown = new Promise(screenTime.pickerRequests.subscribe);
  const result = screenTime.pickApps({ token: differentlyEncodedToken, purpose: 'earn' });
  await isShown;
  screenTime.pickerRequests.finishRequest(pickedToken);
  expect(await result).toBe(expectedToken);
});
