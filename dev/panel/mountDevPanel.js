import { createRoot } from 'react-dom/client';

import { openServiceContext } from '../../src/services/system/serviceContext';
import { DevPanel } from './DevPanel';
import './panel.css';

/** Mounts the panel beside the page's body, so that it stays outside the app's screens. */
export function mountDevPanel(device) {
  const container = document.createElement('aside');
  container.id = 'dev-panel';
  container.ariaLabel = 'Dev panel';
  document.documentElement.append(container);
  createRoot(container).render(<DevPanel device={device} />);
  // The browser tests, the screenshots and the benchmark script the fakes through this.
  window.fakeDevice = { ...device, openContext: () => openServiceContext(device.adapters) };
}
