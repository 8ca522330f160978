import { createHealthConnectDevice, createHealthKitDevice } from '../health/healthDevices';
import { createFakeHealthSource, createHealthState } from '../support/fakeHealthSource';
import { describeHealthSourceContract } from './healthSourceContract';

function createFakeDevice() {
  const state = createHealthState();
  const healthSource = createFakeHealthSource(state);
  return {
    healthSource,
    addSample: healthSource.addSample,
    denyAccess() {
      state.status = 'denied';
      state.grantsRequests = false;
    },
    failReads() {
      state.failsReads = true;
    },
    getMindfulSessions: () => state.mindfulSessions,
  };
}

describeHealthSourceContract('fake', createFakeDevice);
describeHealthSourceContract('HealthKit', createHealthKitDevice);
describeHealthSourceContract('Health Connect', createHealthConnectDevice);
