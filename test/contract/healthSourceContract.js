import { createDateRanges, createInterval, TODAY, YESTERDAY } from '../health/healthSamples';

const EARLIER_DATE = '2027-01-07';
const COMMON_KINDS = ['steps', 'activeCalories', 'workout', 'sleep'];
const RECORDED_VALUES = [
  ['steps', 4210],
  ['activeCalories', 320],
  ['workout', 45],
  ['sleep', 7.25],
];

/**
 * The behaviour that every `HealthSource` shares. `createDevice()` returns a simulated phone that
 * was never asked for access and whose user accepts the prompt:
 *
 *   healthSource                                the adapter under test
 *   addSample({ kind, date, value, isManual })  adds `value`, in the kind's unit, to a date
 *   denyAccess()                                turns access off, for later requests too
 *   failReads()
 *   getMindfulSessions()                        the saved `[{ start, end }]`
 */
export function describeHealthSourceContract(name, createDevice) {
  describe(`HealthSource contract: ${name}`, () => {
    let device;
    let healthSource;
    let session;

    beforeEach(() => {
      device = createDevice();
      healthSource = device.healthSource;
      session = createInterval('12:00', '12:05');
    });

    test('supports the kinds common to both platforms', () => {
      expect(healthSource.getSupportedKinds()).toEqual(expect.arrayContaining(COMMON_KINDS));
    });

    test('resolves an accepted request to granted', async () => {
      expect(await healthSource.requestAccess()).toBe('granted');
    });

    test('resolves a refused request to denied', async () => {
      device.denyAccess();
      expect(await healthSource.requestAccess()).toBe('denied');
    });

    describe.each([
      ['before a request', async () => {}],
      [
        'after access is revoked',
        async () => {
          await healthSource.requestAccess();
          device.denyAccess();
        },
      ],
    ])('%s', (_, setUpAccess) => {
      beforeEach(setUpAccess);

      test('reports denied access', async () => {
        const accessStatus = await healthSource.getAccessStatus();
        expect(accessStatus).toEqual({ status: 'denied', grantedKinds: [] });
      });

      test.each(RECORDED_VALUES)('resolves a %s read to denied', async (kind, value) => {
        device.addSample({ kind, date: TODAY, value });
        expect(await healthSource.readDaily(kind, TODAY)).toBe('denied');
      });

      test('resolves a range read to denied after the access check', async () => {
        await healthSource.getAccessStatus();
        expect(await healthSource.readDays('steps', createDateRanges(TODAY))).toBe('denied');
      });

      test('declines to write a mindful session', async () => {
        expect(await healthSource.writeMindful(session.startMs, session.endMs)).toBe(false);
        expect(device.getMindfulSessions()).toEqual([]);
      });
    });

    describe('with access', () => {
      beforeEach(() => healthSource.requestAccess());

      test('reports every supported kind as granted', async () => {
        expect(await healthSource.getAccessStatus()).toEqual({
          status: 'granted',
          grantedKinds: healthSource.getSupportedKinds(),
        });
      });

      describe.each(RECORDED_VALUES)('%s', (kind, value) => {
        test('sums the samples of a date', async () => {
          device.addSample({ kind, date: TODAY, value });
          device.addSample({ kind, date: TODAY, value: 2 });
          const reading = await healthSource.readDaily(kind, TODAY);
          expect(reading).toEqual({ value: value + 2, verified: true });
        });

        test('drops a hand-entered sample', async () => {
          device.addSample({ kind, date: TODAY, value });
          device.addSample({ kind, date: TODAY, value: 2, isManual: true });
          expect(await healthSource.readDaily(kind, TODAY)).toEqual({ value, verified: true });
        });

        test('reports no data for a date with only hand-entered samples', async () => {
          device.addSample({ kind, date: TODAY, value, isManual: true });
          expect((await healthSource.readDaily(kind, TODAY)).value).toBeNull();
        });

        test('reports no data for a date without samples', async () => {
          device.addSample({ kind, date: YESTERDAY, value });
          const reading = await healthSource.readDaily(kind, TODAY);
          expect(reading).toEqual({ value: null, verified: true });
        });

        test('excludes the samples of a later date', async () => {
          device.addSample({ kind, date: YESTERDAY, value });
          device.addSample({ kind, date: TODAY, value: 2 });
          expect((await healthSource.readDaily(kind, YESTERDAY)).value).toBe(value);
        });

        test('reads each date of a range with a gap', async () => {
          device.addSample({ kind, date: EARLIER_DATE, value });
          device.addSample({ kind, date: TODAY, value: 2 });
          const dateRanges = createDateRanges(EARLIER_DATE, YESTERDAY, TODAY);
          expect(await healthSource.readDays(kind, dateRanges)).toMatchObject([
            { date: EARLIER_DATE, value },
            { date: YESTERDAY, value: null },
            { date: TODAY, value: 2 },
          ]);
        });

        test('lists the counted and the hand-entered amounts', async () => {
          device.addSample({ kind, date: TODAY, value });
          device.addSample({ kind, date: TODAY, value: 2, isManual: true });
          const [{ breakdown }] = await healthSource.readDays(kind, createDateRanges(TODAY));
          expect(breakdown).toMatchObject([
            { label: null, recorderType: 'watch', value, exclusion: null },
            { label: null, recorderType: null, value: 2, exclusion: 'manual' },
          ]);
        });

        test('rejects when the range read fails', async () => {
          device.failReads();
          await expect(healthSource.readDays(kind, createDateRanges(TODAY))).rejects.toThrow();
        });

        test('rejects when the read fails', async () => {
          device.failReads();
          await expect(healthSource.readDaily(kind, TODAY)).rejects.toThrow();
        });
      });

      test('gives a breakdown only for today and yesterday', async () => {
        const dates = ['2027-01-08', YESTERDAY, TODAY];
        for (const date of dates) device.addSample({ kind: 'steps', date, value: 100 });
        const days = await healthSource.readDays('steps', createDateRanges(...dates));
        expect(days.map(({ breakdown }) => breakdown.length)).toEqual([0, 1, 1]);
      });

      test('reads no dates as an empty list', async () => {
        expect(await healthSource.readDays('steps', [])).toEqual([]);
      });

      test('reports that background reads are available', async () => {
        expect(await healthSource.getBackgroundStatus()).toBe('available');
      });

      test('reports a measured zero as data', async () => {
        device.addSample({ kind: 'steps', date: TODAY, value: 0 });
        expect((await healthSource.readDaily('steps', TODAY)).value).toBe(0);
      });

      test('keeps reporting granted access while reads fail', async () => {
        device.failReads();
        expect((await healthSource.getAccessStatus()).status).toBe('granted');
      });

      test('writes a mindful session', async () => {
        const { startMs: start, endMs: end } = session;
        expect(await healthSource.writeMindful(start, end)).toBe(true);
        expect(device.getMindfulSessions()).toEqual([{ start, end }]);
      });
    });
  });
}
