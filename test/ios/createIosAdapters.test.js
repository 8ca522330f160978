import { waitFor } from '@testing-library/react-native';

// This import replaces the library's native module, so it precedes the adapter's.
import { createSimulatedIphone } from './support/simulatedIphone';
import { clearTrialShield, excludeFromBackup } from '../../modules/fairtime-ios';
import { createIosAdapters } from '../../src/adapters/ios/createIosAdapters';

jest.mock('expo-sqlite', () => ({ defaultDatabaseDirectory: '/Documents/SQLite' }));
jest.mock('../../modules/fairtime-ios', () => ({
  clearTrialShield: jest.fn(),
  excludeFromBackup: jest.fn(),
  getUptimeMs: () => 4200,
  getBootSessionId: () => 'boot1',
}));

const logger = { logError: jest.fn() };

beforeEach(() => {
  excludeFromBackup.mockReset();
  createSimulatedIphone(Date.now());
});

test('excludes the database and the app group from backups', async () => {
  createIosAdapters({ logger });
  await waitFor(() =>
    expect(excludeFromBackup.mock.calls.flat()).toEqual([
      '/Documents/SQLite',
      'file:///AppGroup/Library/Preferences',
    ]),
  );
});

test('logs a failed exclusion without stopping the launch', async () => {
  const error = new Error('No space left on device');
  excludeFromBackup.mockRejectedValue(error);
  createIosAdapters({ logger });
  await waitFor(() => expect(logger.logError).toHaveBeenCalledWith('backupExclusion', error));
});

test('reads the uptime from the native module', () => {
  expect(createIosAdapters({ logger }).clock.getUptimeMs()).toBe(4200);
});

test('clears a trial shield that the previous process left', () => {
  const { screenTime, createToken } = createSimulatedIphone(Date.now());
  screenTime.trialShield.start(createToken('Clips'));
  createIosAdapters({ logger });
  expect(clearTrialShield).toHaveBeenCalled();
});
