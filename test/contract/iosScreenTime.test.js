import { createSimulatedIphone } from '../ios/support/simulatedIphone';
import { describeScreenTimeContract } from './screenTimeContract';

describeScreenTimeContract('iOS', createSimulatedIphone);
