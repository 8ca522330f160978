import {
  MindfulnessSessionType,
  RecordingMethod,
  SdkAvailabilityStatus,
  SleepStageType,
} from 'react-native-health-connect';

import { getDayBounds, SECOND_MS } from '../../src/domain/dates';
import { RECORD_TYPE_BY_KIND } from './healthConnectRecords';
import { createHealthConnectDevice } from './healthDevices';
import { createInterval, parseTime, TODAY, YESTERDAY } from './healthSamples';

// The library's `SleepStageType` omits this value of the Android SDK.
const STAGE_AWAKE_IN_BED = 7;

let device;
let healthSource;

beforeEach(() => {
  device = createHealthConnectDevice();
  healthSource = device.healthSource;
});

function recordSample(kind, interval, fields) {
  device.recordSample({ kind, ...interval, ...fields });
}

async function readValue(kind, date = TODAY) {
  return (await healthSource.readDaily(kind, date)).value;
}

function writeMindfulSession() {
  return healthSource.writeMindful(parseTime('12:00'), parseTime('12:05'));
}

describe.each([
  ['SDK_UNAVAILABLE', 'unavailable'],
  ['SDK_UNAVAILABLE_PROVIDER_UPDATE_REQUIRED', 'updateRequired'],
])('with %s', (sdkStatusName, status) => {
  beforeEach(() => {
    device.state.sdkStatus = SdkAvailabilityStatus[sdkStatusName];
  });

  test(`reports ${status}`, async () => {
    expect(await healthSource.getAccessStatus()).toEqual({ status, grantedKinds: [] });
  });

  test(`resolves a request to ${status}`, async () => {
    expect(await healthSource.requestAccess()).toBe(status);
  });

  test('resolves a read to denied', async () => {
    expect(await healthSource.readDaily('steps', TODAY)).toBe('denied');
  });

  test('declines to write a mindful session', async () => {
    expect(await writeMindfulSession()).toBe(false);
  });

  test('does not open the Health Connect settings', async () => {
    await healthSource.openSettings();
    expect(device.state.settingsOpenCount).toBe(0);
  });
});

describe('access', () => {
  async function requestAccessWithout(...deniedTypes) {
    device.state.deniedTypes = deniedTypes;
    return healthSource.requestAccess();
  }

  test('does not support stand hours', () => {
    expect(healthSource.getSupportedKinds()).not.toContain('standHours');
  });

  test('notices that Health Connect was installed', async () => {
    device.state.sdkStatus = SdkAvailabilityStatus.SDK_UNAVAILABLE_PROVIDER_UPDATE_REQUIRED;
    await healthSource.getAccessStatus();
    device.state.sdkStatus = SdkAvailabilityStatus.SDK_AVAILABLE;
    expect(await healthSource.requestAccess()).toBe('granted');
  });

  test('lists the kinds of a partial grant', async () => {
    await requestAccessWithout('SleepSession', 'ExerciseSession');
    expect(await healthSource.getAccessStatus()).toEqual({
      status: 'granted',
      grantedKinds: ['steps', 'activeCalories'],
    });
  });

  test('resolves the read of a denied kind to denied', async () => {
    await requestAccessWithout('SleepSession');
    expect(await healthSource.readDaily('sleep', TODAY)).toBe('denied');
  });

  test('reports denied when no kind is granted', async () => {
    expect(await requestAccessWithout(...Object.values(RECORD_TYPE_BY_KIND))).toBe('denied');
  });

  test('reports the earlier grant when the system no longer shows the prompt', async () => {
    await requestAccessWithout('SleepSession');
    device.state.showsPrompt = false;
    expect(await healthSource.requestAccess()).toBe('granted');
  });

  test('requests background reads', async () => {
    await healthSource.requestAccess();
    expect(device.state.grantedPermissions).toContainEqual({
      accessType: 'read',
      recordType: 'BackgroundAccessPermission',
    });
  });

  test('reads without the background permission', async () => {
    await requestAccessWithout('BackgroundAccessPermission');
    device.addSample({ kind: 'steps', date: TODAY, value: 500 });
    expect(await readValue('steps')).toBe(500);
  });

  test('declines to write when only mindfulness is denied', async () => {
    await requestAccessWithout('MindfulnessSession');
    expect(await writeMindfulSession()).toBe(false);
  });

  test('opens the Health Connect settings', async () => {
    await healthSource.openSettings();
    expect(device.state.settingsOpenCount).toBe(1);
  });

  test('opens the store listing when Health Connect is missing or outdated', async () => {
    device.state.sdkStatus = SdkAvailabilityStatus.SDK_UNAVAILABLE_PROVIDER_UPDATE_REQUIRED;
    await healthSource.openSettings();
    expect(device.openedUrls).toEqual([
      expect.stringContaining('market://details?id=com.google.android.apps.healthdata'),
    ]);
  });
});

describe('records', () => {
  beforeEach(() => healthSource.requestAccess());

  test.each([null, ''])('reads every page until the token %p', async (lastPageToken) => {
    device.state.lastPageToken = lastPageToken;
    for (let index = 0; index < 12_000; index += 1) {
      const startMs = parseTime('08:00') + index * SECOND_MS;
      recordSample('steps', { startMs, endMs: startMs + SECOND_MS }, { quantity: 2 });
    }
    expect(await readValue('steps')).toBe(24_000);
  });

  test('counts a record with an unknown recording method', async () => {
    const recordingMethod = RecordingMethod.RECORDING_METHOD_UNKNOWN;
    recordSample('steps', createInterval('09:00', '09:30'), { quantity: 700, recordingMethod });
    expect(await readValue('steps')).toBe(700);
  });

  test('takes the larger of two apps that name no device', async () => {
    const interval = createInterval('09:00', '09:30');
    recordSample('steps', interval, { quantity: 700, recorder: 'appWithoutDevice' });
    recordSample('steps', interval, { quantity: 650, recorder: 'otherAppWithoutDevice' });
    expect(await readValue('steps')).toBe(700);
  });

  test('counts a whole-day record in full, without adding the phone', async () => {
    recordSample('steps', getDayBounds(TODAY), { quantity: 6000, recorder: 'tracker' });
    recordSample('steps', createInterval('09:00', '09:30'), { quantity: 3000, recorder: 'phone' });
    expect(await readValue('steps')).toBe(6000);
  });

  test('excludes the whole-day record of the previous date when it matches by overlap', async () => {
    device.state.matchesByOverlap = true;
    recordSample('steps', getDayBounds(YESTERDAY), { quantity: 9000 });
    expect(await readValue('steps')).toBeNull();
  });

  test('counts a workout that names no device', async () => {
    recordSample('workout', createInterval('07:00', '07:30'), { recorder: 'appWithoutDevice' });
    expect(await readValue('workout')).toBe(30);
  });

  test.each([
    [SleepStageType.AWAKE, 7],
    [SleepStageType.OUT_OF_BED, 7],
    [STAGE_AWAKE_IN_BED, 7],
    [SleepStageType.UNKNOWN, 8],
    [SleepStageType.SLEEPING, 8],
    [SleepStageType.LIGHT, 8],
    [SleepStageType.DEEP, 8],
    [SleepStageType.REM, 8],
  ])('reads 8 hours with an hour of sleep stage %i as %i', async (stage, expectedHours) => {
    const stages = [{ ...createInterval('03:00', '04:00'), stage }];
    recordSample('sleep', createInterval('00:00', '08:00'), { stages });
    expect(await readValue('sleep')).toBe(expectedHours);
  });

  test('keeps a night whole across a long awake stage', async () => {
    const awakeInterval = createInterval('23:00', '01:00', YESTERDAY, TODAY);
    const stages = [{ ...awakeInterval, stage: SleepStageType.AWAKE }];
    recordSample('sleep', createInterval('22:00', '06:00', YESTERDAY, TODAY), { stages });
    expect(await readValue('sleep')).toBe(6);
  });

  test('writes breathwork as an actively recorded breathing session', async () => {
    await writeMindfulSession();
    expect(device.state.insertedRecords).toMatchObject([
      {
        recordType: 'MindfulnessSession',
        mindfulnessSessionType: MindfulnessSessionType.BREATHING,
        metadata: { recordingMethod: RecordingMethod.RECORDING_METHOD_ACTIVELY_RECORDED },
      },
    ]);
  });
});
