import { createSimulatedUser, PLATFORMS } from '../support/simulatedPlatforms';

import { DAY_MS, getTimestampMs, HOUR_MS, MINUTE_MS } from '../../src/domain/dates';
import { purchasePlan } from '../../src/services/billing/entitlementService';
import { setSourceApps } from '../../src/services/earning/sourceAppsService';
import { setSourceEnabled } from '../../src/services/earning/sourceService';
import { loadSnapshot } from '../../src/services/system/snapshotService';
import { queryEntries } from '../support/storedData';

// The subscription expires on 10 February at noon, and the store has renewed it. Fairtime was last
// opened on 11 February without a network, which it has had since.

let user;

async function useAppOnEvening(date, appLabel) {
  await user.advanceTo(getTimestampMs(date, 22 * 60));
  await user.restartProcess();
  await user.runApp(appLabel, 20);
  await user.lockPhone();
}

const queryPaidDates = (sourceId) =>
  queryEntries(user.context, `sourceId = '${sourceId}'`).map(({ date }) => date);

describe.each(PLATFORMS)('on %s, after a lapse that the store could not confirm', (platform) => {
  beforeEach(async () => {
    user = await createSimulatedUser(platform, getTimestampMs('2027-01-10', 12 * 60));
    const { context, state } = user;
    state.isConnected = true;
    await purchasePlan(context, 'pro.monthly');
    state.isConnected = false;
    state.billing.expiresAt += 28 * DAY_MS;
    await setSourceApps(context, 'reading', user.createToken('Books'));
    await setSourceEnabled(context, 'reading', true);
    await setSourceEnabled(context, 'steps', true);
    await user.advanceTo(getTimestampMs('2027-02-11', 21 * 60));
    await user.openFairtime();
    await user.lockPhone();
    state.isConnected = true;
  });

  describe('an evening walk without an open', () => {
    beforeEach(async () => {
      const endMs = getTimestampMs('2027-02-11', 23 * 60 + 30);
      user.state.isConnected = false;
      await user.advanceTo(endMs + 20 * MINUTE_MS);
      user.state.isConnected = true;
      user.health.recordSample({ kind: 'steps', startMs: endMs - HOUR_MS, endMs, quantity: 7000 });
      await user.restartProcess();
      await user.runApp('Maps', 2);
      await user.lockPhone();
    });

    test('is paid by the background run that confirms the renewal', () => {
      expect(queryPaidDates('steps')).toEqual(['2027-02-11']);
    });

    test('is reported as earned while away', async () => {
      const { awayEarnings } = await loadSnapshot(user.context);
      expect(awayEarnings).toEqual([{ origin: 'steps', amount: 30 }]);
    });
  });

  test('an evening of reading without an open is paid', async () => {
    await useAppOnEvening('2027-02-12', 'Books');
    await user.advanceTo(getTimestampMs('2027-02-13', 12 * 60));
    await user.openFairtime();
    expect(queryPaidDates('reading')).toEqual(['2027-02-12']);
  });
});
