import { createSimulatedIphone } from './support/simulatedIphone';
import { createToken, encodeSelection } from './support/simulatedSelections';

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
  const differentlyEncodedToken = btoa('{"webDomains":[],"categories":[],"apps":["Books"]}');
  expect(await subtractSelection(differentlyEncodedToken, secondToken)).toBe(
    differentlyEncodedToken,
  );
});
