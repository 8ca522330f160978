import { createClockState, createFakeClock } from '../../dev/fakes/fakeClock';
import {
  createFakeScreenTime,
  createScreenTimeState,
  createToken,
} from '../../dev/fakes/fakeScreenTime';
import { getLocalDate, MINUTE_MS } from '../../src/domain/dates';
import { describeScreenTimeContract } from './screenTimeContract';

describeScreenTimeContract('fake', (nowMs) => {
  const clock = createFakeClock(createClockState(nowMs));
  const screenTime = createFakeScreenTime(createScreenTimeState(), clock);
  screenTime.setAccess(true);
  return {
    screenTime,
    createToken,
    isShielded: screenTime.isShielded,
    advanceMinutes: (minutes) => clock.advance(minutes * MINUTE_MS),
    runApp(appLabel, minutes) {
      screenTime.addUsage(appLabel, getLocalDate(clock.getNowMs()), minutes);
      clock.advance(minutes * MINUTE_MS);
    },
    revokeAccess: () => screenTime.setAccess(false),
  };
});
