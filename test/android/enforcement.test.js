import { createToken } from '../../dev/fakes/fakeScreenTime';
import { HOUR_MS, MINUTE_MS } from '../../src/domain/dates';
import { createSimulatedPhone } from './simulatedPhone';

const START_MS = new Date('2027-01-10T12:00').getTime();
const END_MS = START_MS + 30 * MINUTE_MS;
const CLIPS_TOKEN = createToken('Clips');
const NOTICES = {
  warningTitle: 'One minute left',
  warningBody: 'Tap to add time.',
  endedTitle: 'Locked again',
  endedBody: 'Tap to unlock.',
};

let phone;
let screenTime;

async function startUnlock() {
  await screenTime.scheduleEnd(END_MS, CLIPS_TOKEN);
  await screenTime.unshield();
}

const listNotificationTitles = () => phone.system.notifications.map(({ title }) => title);

beforeEach(async () => {
  phone = createSimulatedPhone(START_MS);
  screenTime = phone.screenTime;
  await screenTime.shield(CLIPS_TOKEN);
});

describe('getEnforcementStatus', () => {
  test('describes a running unlock', async () => {
    await startUnlock();
    await phone.advanceMinutes(10);
    expect(await screenTime.getEnforcementStatus()).toEqual({
      isRunning: true,
      isShieldUp: false,
      scheduledEndAt: END_MS,
      remainingMs: 20 * MINUTE_MS,
      lastLiftedEndAt: END_MS,
      lastEndedAt: null,
      coverFailure: null,
      isBatteryOptimized: true,
    });
  });

  test('keeps the last end after a clock change and a reboot', async () => {
    await startUnlock();
    await phone.advanceMinutes(30);
    phone.setWallTime(START_MS);
    phone.reboot();
    expect(await screenTime.getEnforcementStatus()).toMatchObject({ lastEndedAt: END_MS });
  });

  test.each([-HOUR_MS, HOUR_MS])(
    'keeps the remaining time after a clock change of %i ms and a reboot',
    async (shiftMs) => {
      await startUnlock();
      await phone.advanceMinutes(20);
      phone.setWallTime(phone.clock.getNowMs() + shiftMs);
      phone.reboot();
      const { remainingMs } = await screenTime.getEnforcementStatus();
      expect(remainingMs).toBe(10 * MINUTE_MS);
    },
  );

  test('forgets a cover failure when its settings page opens', async () => {
    phone.system.coverFailure = 'backgroundStart';
    await screenTime.openSettings('backgroundStart');
    expect(await screenTime.getEnforcementStatus()).toMatchObject({ coverFailure: null });
  });
});

describe('unlock notices', () => {
  test.each([
    [28, []],
    [29, [NOTICES.warningTitle]],
    [30, [NOTICES.endedTitle]],
  ])('after %i of 30 minutes are %j', async (minutes, expectedTitles) => {
    await screenTime.setUnlockNotices(NOTICES);
    await startUnlock();
    await phone.advanceMinutes(minutes);
    expect(listNotificationTitles()).toEqual(expectedTitles);
  });

  test('are not posted after they are turned off', async () => {
    await screenTime.setUnlockNotices(NOTICES);
    await startUnlock();
    await screenTime.setUnlockNotices(null);
    await phone.advanceMinutes(30);
    expect(listNotificationTitles()).toEqual([]);
  });
});

describe('a stopped service', () => {
  beforeEach(() => phone.stopService());

  test('is reported', async () => {
    expect(await screenTime.getEnforcementStatus()).toMatchObject({ isRunning: false });
  });

  test('is restarted by the job when battery use is unrestricted', async () => {
    phone.system.isBatteryOptimized = false;
    await phone.advanceMinutes(15);
    expect(phone.isShielded('Clips')).toBe(true);
  });

  test('is announced when Android refuses the restart', async () => {
    await phone.advanceMinutes(15);
    expect(listNotificationTitles()).toEqual(['Locking stopped']);
  });

  test('is restarted when Fairtime opens', () => {
    phone.openFairtime();
    expect(phone.isShielded('Clips')).toBe(true);
  });

  test('makes shield reject in the background', async () => {
    await expect(screenTime.shield(CLIPS_TOKEN)).rejects.toThrow('did not start');
  });

  test('makes scheduleEnd reject in the background', async () => {
    await expect(screenTime.scheduleEnd(END_MS, CLIPS_TOKEN)).rejects.toThrow('did not start');
  });
});
