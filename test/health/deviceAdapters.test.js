import { listDatesBefore, SECOND_MS } from '../../src/domain/dates';
import { HEALTH_DEVICES } from './healthDevices';
import { createInterval, parseTime, TODAY, TOMORROW, YESTERDAY } from './healthSamples';

describe.each(HEALTH_DEVICES)('%s', (_, createDevice) => {
  let device;

  beforeEach(async () => {
    device = createDevice();
    await device.healthSource.requestAccess();
  });

  function recordSample(kind, interval, fields) {
    device.recordSample({ kind, ...interval, ...fields });
  }

  async function readValue(kind, date = TODAY) {
    return (await device.healthSource.readDaily(kind, date)).value;
  }

  describe('steps and calories', () => {
    test.each(['steps', 'activeCalories'])('counts %s on phone and watch once', async (kind) => {
      recordSample(kind, createInterval('09:00', '09:30'), { quantity: 280, recorder: 'phone' });
      recordSample(kind, createInterval('09:01', '09:31'), { quantity: 300, recorder: 'watch' });
      expect(await readValue(kind)).toBe(300);
    });

    test('rounds calories to a whole number', async () => {
      recordSample('activeCalories', createInterval('09:00', '09:30'), { quantity: 120.4 });
      recordSample('activeCalories', createInterval('11:00', '11:30'), { quantity: 80.3 });
      expect(await readValue('activeCalories')).toBe(201);
    });

    test('counts a sample that crosses midnight once over both dates', async () => {
      recordSample('steps', createInterval('23:50', '00:10', YESTERDAY, TODAY), { quantity: 600 });
      recordSample('steps', createInterval('09:00', '09:30'), { quantity: 100 });
      expect((await readValue('steps', YESTERDAY)) + (await readValue('steps'))).toBe(700);
    });

    test('includes the last hour of a 25-hour day', async () => {
      recordSample('steps', createInterval('23:30', '23:45', '2026-11-01'), { quantity: 500 });
      expect(await readValue('steps', '2026-11-01')).toBe(500);
    });

    test('uses the local date in a time zone with a half-hour offset', async () => {
      setTimeZone('Asia/Kolkata');
      recordSample('steps', createInterval('23:40', '23:55', YESTERDAY), { quantity: 900 });
      recordSample('steps', createInterval('00:05', '00:20'), { quantity: 500 });
      expect(await readValue('steps')).toBe(500);
    });
  });

  describe('workouts', () => {
    test('counts a workout from a tracker', async () => {
      recordSample('workout', createInterval('07:00', '07:30'), { recorder: 'tracker' });
      expect(await readValue('workout')).toBe(30);
    });

    test('drops a workout recorded by the phone', async () => {
      recordSample('workout', createInterval('07:00', '07:30'), { recorder: 'phone' });
      expect(await readValue('workout')).toBeNull();
    });

    test('merges overlapping workouts', async () => {
      recordSample('workout', createInterval('07:00', '07:30'));
      recordSample('workout', createInterval('07:10', '07:45'), { recorder: 'tracker' });
      expect(await readValue('workout')).toBe(45);
    });

    test('excludes a pause', async () => {
      const pause = createInterval('07:20', '08:40');
      recordSample('workout', createInterval('07:00', '09:00'), { pause });
      expect(await readValue('workout')).toBe(40);
    });

    test('splits a workout at midnight', async () => {
      recordSample('workout', createInterval('23:40', '00:30', YESTERDAY, TODAY));
      expect([await readValue('workout', YESTERDAY), await readValue('workout')]).toEqual([20, 30]);
    });

    test('rounds down to whole minutes', async () => {
      const endMs = parseTime('07:30') - SECOND_MS;
      recordSample('workout', { startMs: parseTime('07:00'), endMs });
      expect(await readValue('workout')).toBe(29);
    });
  });

  describe('sleep', () => {
    test('credits a night to the date it ends', async () => {
      recordSample('sleep', createInterval('22:30', '06:30', YESTERDAY, TODAY));
      expect([await readValue('sleep', YESTERDAY), await readValue('sleep')]).toEqual([null, 8]);
    });

    test('keeps a night whole across a waking before midnight', async () => {
      recordSample('sleep', createInterval('22:00', '23:30', YESTERDAY));
      recordSample('sleep', createInterval('00:15', '06:15'));
      expect([await readValue('sleep', YESTERDAY), await readValue('sleep')]).toEqual([null, 7.5]);
    });

    test('credits an evening nap to its own date', async () => {
      recordSample('sleep', createInterval('19:00', '20:00'));
      recordSample('sleep', createInterval('23:00', '07:00', TODAY, TOMORROW));
      expect(await readValue('sleep')).toBe(1);
    });

    test('merges overlapping sleep from two recorders', async () => {
      recordSample('sleep', createInterval('23:00', '06:00', YESTERDAY, TODAY));
      recordSample('sleep', createInterval('00:00', '07:00'), { recorder: 'tracker' });
      expect(await readValue('sleep')).toBe(8);
    });

    test('rounds down to two decimals', async () => {
      recordSample('sleep', createInterval('00:00', '06:40'));
      expect(await readValue('sleep')).toBe(6.66);
    });

    test('counts elapsed time when the clocks go forward', async () => {
      recordSample('sleep', createInterval('23:00', '07:00', '2026-03-07', '2026-03-08'));
      expect(await readValue('sleep', '2026-03-08')).toBe(7);
    });
  });

  describe('independent reads', () => {
    test('reads on a newly created adapter', async () => {
      device.addSample({ kind: 'steps', date: TODAY, value: 500 });
      expect((await device.createSource().readDaily('steps', TODAY)).value).toBe(500);
    });

    test('reads 15 dates concurrently', async () => {
      const dates = listDatesBefore(TOMORROW, 15);
      const expectedValues = dates.map((_date, index) => index + 1);
      dates.forEach((date, index) => device.addSample({ kind: 'workout', date, value: index + 1 }));
      const values = await Promise.all(dates.map((date) => readValue('workout', date)));
      expect(values).toEqual(expectedValues);
    });

    test('reads again after a failure', async () => {
      device.addSample({ kind: 'steps', date: TODAY, value: 500 });
      device.failReads();
      await expect(readValue('steps')).rejects.toThrow();
      device.state.failsReads = false;
      expect(await readValue('steps')).toBe(500);
    });

    describe('while a read never resolves', () => {
      let hangingRead;

      beforeEach(() => {
        device.addSample({ kind: 'sleep', date: TODAY, value: 7 });
        device.hangReads('steps');
        hangingRead = readValue('steps');
      });

      test('reads another kind', async () => {
        expect(await Promise.race([hangingRead, readValue('sleep')])).toBe(7);
      });

      test('reports no data for another kind', async () => {
        expect(await Promise.race([hangingRead, readValue('workout')])).toBeNull();
      });

      test('reports the access status', async () => {
        const accessStatus = device.healthSource.getAccessStatus();
        expect(await Promise.race([hangingRead, accessStatus])).toHaveProperty('status', 'granted');
      });
    });
  });
});
