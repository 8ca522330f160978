import { createToken } from '../../dev/fakes/fakeScreenTime';
import { createSimulatedPhone } from '../android/simulatedPhone';
import { describeScreenTimeContract } from './screenTimeContract';

describeScreenTimeContract('Android', (nowMs) => ({ ...createSimulatedPhone(nowMs), createToken }));
