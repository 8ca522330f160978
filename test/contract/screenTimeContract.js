import { getLocalDate, MINUTE_MS } from '../../src/domain/dates';

/**
 * The behaviour that every `ScreenTime` shares. `createDevice(nowMs)` returns a simulated phone
 * with access granted and the apps Clips, Feed and Books installed:
 *
 *   screenTime                   the adapter under test
 *   createToken(...appLabels)    a token for those apps
 *   isShielded(appLabel)         whether the system blocks the app now
 *   advanceMinutes(minutes)      passes time without calling the adapter
 *   runApp(appLabel, minutes)    passes time with the app in the foreground
 *   revokeAccess()
 */
export function describeScreenTimeContract(name, createDevice) {
  describe(`ScreenTime contract: ${name}`, () => {
    let startMs;
    let device;
    let screenTime;
    let token;

    beforeEach(async () => {
      startMs = new Date(2027, 0, 10, 12).getTime();
      device = await createDevice(startMs);
      screenTime = device.screenTime;
      token = device.createToken('Clips', 'Feed');
    });

    async function startUnlock(minutes) {
      await screenTime.shield(token);
      await screenTime.scheduleEnd(startMs + minutes * MINUTE_MS, token);
      await screenTime.unshield();
    }

    test('reports granted access', async () => {
      expect(await screenTime.getAccessStatus()).toMatchObject({ isGranted: true });
    });

    test('reports revoked access', async () => {
      device.revokeAccess();
      expect(await screenTime.getAccessStatus()).toMatchObject({ isGranted: false });
    });

    test('counts the apps of a selection', async () => {
      const summary = await screenTime.getSelectionSummary(token);
      expect(summary).toMatchObject({ appCount: 2, categoryCount: 0, webDomainCount: 0 });
    });

    test.each([
      ['Feed', true],
      ['Books', false],
    ])('hasOverlap with %s is %s', async (appLabel, expected) => {
      expect(await screenTime.hasOverlap(token, device.createToken(appLabel))).toBe(expected);
    });

    test('shields only the selected apps', async () => {
      await screenTime.shield(token);
      expect(['Clips', 'Feed', 'Books'].filter(device.isShielded)).toEqual(['Clips', 'Feed']);
    });

    test('replaces the shielded selection', async () => {
      await screenTime.shield(token);
      await screenTime.shield(device.createToken('Books'));
      expect(['Clips', 'Feed', 'Books'].filter(device.isShielded)).toEqual(['Books']);
    });

    test('refuses to shield without access', async () => {
      device.revokeAccess();
      await expect(screenTime.shield(token)).rejects.toMatchObject({ code: 'SCREEN_TIME_DENIED' });
    });

    test('keeps the shield up after scheduleEnd alone', async () => {
      await screenTime.shield(token);
      await screenTime.scheduleEnd(startMs + 30 * MINUTE_MS, token);
      expect(device.isShielded('Clips')).toBe(true);
    });

    test.each([5, 30, 240, 900])(
      'restores the shield after exactly %i minutes',
      async (minutes) => {
        await startUnlock(minutes);
        await device.advanceMinutes(minutes - 1);
        expect(device.isShielded('Clips')).toBe(false);
        await device.advanceMinutes(1);
        expect(device.isShielded('Clips')).toBe(true);
      },
    );

    test('moves the end on an extension', async () => {
      await startUnlock(30);
      await screenTime.scheduleEnd(startMs + 45 * MINUTE_MS, token);
      await device.advanceMinutes(44);
      expect(device.isShielded('Clips')).toBe(false);
      await device.advanceMinutes(1);
      expect(device.isShielded('Clips')).toBe(true);
    });

    test('keeps the apps open when the same end is scheduled again', async () => {
      await startUnlock(30);
      await screenTime.scheduleEnd(startMs + 30 * MINUTE_MS, token);
      expect(device.isShielded('Clips')).toBe(false);
    });

    test('locks the most recently scheduled selection at the end', async () => {
      await startUnlock(30);
      await screenTime.scheduleEnd(startMs + 30 * MINUTE_MS, device.createToken('Books'));
      await device.advanceMinutes(30);
      expect(['Clips', 'Feed', 'Books'].filter(device.isShielded)).toEqual(['Books']);
    });

    test('does not end an unlock at the end time of a cancelled one', async () => {
      await startUnlock(10);
      await startUnlock(60);
      await device.advanceMinutes(59);
      expect(device.isShielded('Clips')).toBe(false);
    });

    test('lifts the shield on clearAll', async () => {
      await screenTime.shield(token);
      await screenTime.clearAll();
      expect(device.isShielded('Clips')).toBe(false);
    });

    test('cancels the scheduled end on clearAll', async () => {
      await startUnlock(30);
      await screenTime.clearAll();
      await device.advanceMinutes(60);
      expect(device.isShielded('Clips')).toBe(false);
    });

    test('reports a raised shield', async () => {
      await screenTime.shield(token);
      expect(await screenTime.getEnforcementStatus()).toMatchObject({
        isRunning: true,
        isShieldUp: true,
        scheduledEndAt: null,
        coverFailure: null,
      });
    });

    test('reports a running unlock', async () => {
      await startUnlock(30);
      expect(await screenTime.getEnforcementStatus()).toMatchObject({
        isShieldUp: false,
        scheduledEndAt: startMs + 30 * MINUTE_MS,
        lastEndedAt: null,
      });
    });

    test('reports the end that it has run, also after a later shield', async () => {
      await startUnlock(30);
      await device.advanceMinutes(31);
      await screenTime.shield(token);
      expect(await screenTime.getEnforcementStatus()).toMatchObject({
        scheduledEndAt: null,
        lastEndedAt: startMs + 30 * MINUTE_MS,
      });
    });

    test('reports after the end that the shield was lifted until then', async () => {
      await startUnlock(30);
      await device.advanceMinutes(31);
      const { lastLiftedEndAt } = await screenTime.getEnforcementStatus();
      expect(lastLiftedEndAt).toBe(startMs + 30 * MINUTE_MS);
    });

    test('reports no lift after scheduleEnd alone', async () => {
      await screenTime.shield(token);
      await screenTime.scheduleEnd(startMs + 30 * MINUTE_MS, token);
      await device.advanceMinutes(31);
      expect((await screenTime.getEnforcementStatus()).lastLiftedEndAt).toBeNull();
    });

    test('reports no enforcement after clearAll', async () => {
      await startUnlock(30);
      await screenTime.clearAll();
      expect(await screenTime.getEnforcementStatus()).toMatchObject({
        isRunning: false,
        isShieldUp: false,
        scheduledEndAt: null,
        lastLiftedEndAt: null,
      });
    });

    test('accepts a shielded token as valid', async () => {
      await screenTime.shield(token);
      expect(await screenTime.isSelectionValid(token)).toBe(true);
    });

    test('reports no interruption while enforcement runs', async () => {
      await screenTime.shield(token);
      expect(await screenTime.consumeInterruption()).toBeNull();
    });

    test('measures the use of tracked apps only', async () => {
      const readingToken = device.createToken('Books');
      await screenTime.trackUsage([{ sourceId: 'reading', token: readingToken }]);
      await device.runApp('Books', 15);
      await device.runApp('Clips', 10);
      expect(await screenTime.usage(readingToken, getLocalDate(startMs))).toBe(15);
    });

    test('reports no usage data without access', async () => {
      const readingToken = device.createToken('Books');
      await screenTime.trackUsage([{ sourceId: 'reading', token: readingToken }]);
      await device.runApp('Books', 15);
      device.revokeAccess();
      expect(await screenTime.usage(readingToken, getLocalDate(startMs))).toBeNull();
    });
  });
}
