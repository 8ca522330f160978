import { registerApp } from './registerApp';
import { createDeviceAdapters } from './src/adapters/deviceAdapters';
import { unavailableBilling } from './src/adapters/unavailableBilling';

registerApp({ ...createDeviceAdapters(), billing: unavailableBilling });
