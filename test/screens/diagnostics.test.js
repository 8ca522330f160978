import { screen } from '@testing-library/react-native';

import { runBackgroundRefresh } from '../../src/services/system/lifecycleService';
import { pressControl } from '../support/ui/gestures';
import { readGroup } from '../support/ui/queries';
import { launchApp } from '../support/ui/renderApp';
import {
  enableSteps,
  revokeScreenTimeAccess,
  seedFreeUser,
  seedProUser,
  startUnlock,
} from '../support/ui/seeds';

async function openDiagnostics(seeds, changeDevice) {
  const device = await launchApp(...seeds);
  changeDevice?.(device);
  await pressControl('Settings');
  await pressControl(/^Diagnostics/);
  return device;
}

const removeShield = ({ state }) => (state.screenTime.shieldedToken = null);

test('says that locking works', async () => {
  await openDiagnostics([seedFreeUser]);
  expect(screen.getByText('Locking works')).toBeVisible();
});

test('names missing access as the cause', async () => {
  await openDiagnostics([seedFreeUser, revokeScreenTimeAccess]);
  expect(screen.getByText(/^Screen-time access is off\. Allow it in Settings/)).toBeVisible();
});

test('reports a shield that the system has dropped', async () => {
  await openDiagnostics([seedFreeUser], removeShield);
  expect(screen.getByText('Locking isn’t working')).toBeVisible();
});

test('has a row that explains a refused shield', async () => {
  await openDiagnostics([
    seedFreeUser,
    (context, { state }) => (state.screenTime.failsShield = true),
  ]);
  expect(readGroup('Locked apps')).toContain('Lock not confirmed');
});

test('restores a dropped shield on Check again', async () => {
  await openDiagnostics([seedFreeUser], removeShield);
  await pressControl('Check again');
  expect(screen.getByText('Locking works')).toBeVisible();
});

test('shows the end that the system has scheduled', async () => {
  await openDiagnostics([seedFreeUser, startUnlock(10)]);
  expect(readGroup('End of the unlock')).toContain('Scheduled for Jan 10, 9:10 AM');
});

test('shows the last read of an enabled source', async () => {
  await openDiagnostics([seedProUser, enableSteps]);
  expect(readGroup('Steps')).toContain('Last read Jan 10, 9:00 AM');
});

test('shows the last background run', async () => {
  await openDiagnostics([
    seedProUser,
    enableSteps,
    ({ adapters }) => runBackgroundRefresh(adapters),
  ]);
  expect(readGroup('Background refresh')).toContain('Last ran Jan 10, 9:00 AM');
});

test('shows the cause of a failed check in the log', async () => {
  await openDiagnostics([seedFreeUser], ({ adapters }) =>
    jest
      .spyOn(adapters.screenTime, 'getEnforcementStatus')
      .mockRejectedValue(new Error('Service is not bound')),
  );
  expect(screen.getAllByText(/Service is not bound/)[0]).toBeVisible();
});
