import { readBalance } from '../support/ui/queries';
import { launchApp } from '../support/ui/renderApp';
import { seedFreeUser } from '../support/ui/seeds';

const mockFontError = new Error('Font file is unreadable');

jest.mock('expo-font', () => ({
  ...jest.requireActual('expo-font'),
  isLoaded: () => true,
  useFonts: () => [false, mockFontError],
}));

test('the app opens when its fonts fail to load', async () => {
  await launchApp(seedFreeUser);
  expect(readBalance()).toBe('10');
});

test('a failure to load the fonts is logged', async () => {
  const { adapters } = await launchApp(seedFreeUser, ({ logger }) =>
    jest.spyOn(logger, 'logError'),
  );
  expect(adapters.logger.logError).toHaveBeenCalledWith('fonts', mockFontError);
});
