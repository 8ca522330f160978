import { useEffect, useReducer, useState } from 'react';

import { HOUR_MS, MINUTE_MS } from '../../src/domain/dates';
import { SCENARIOS } from '../scenarios/scenarios';
import { AppControls, BackgroundControls, HealthControls } from './ActivityControls';
import { PassTimeControl } from './PassTimeControl';
import { SystemControls } from './SystemControls';

const CLOCK_STEPS = {
  '+1 min': MINUTE_MS,
  '+5 min': 5 * MINUTE_MS,
  '+30 min': 30 * MINUTE_MS,
  '+1 day': 24 * HOUR_MS,
};

/** Does what the system does when the user returns to the app, which makes it read the fakes. */
function simulateReturnToApp() {
  document.dispatchEvent(new Event('visibilitychange'));
}

export function DevPanel({ device }) {
  const { clock } = device.adapters;
  const [isOpen, setIsOpen] = useState(false);
  const [, renderAgain] = useReducer((renderCount) => renderCount + 1, 0);

  useEffect(() => {
    const timer = setInterval(renderAgain, 500);
    return () => clearInterval(timer);
  }, []);

  function applyChange(change) {
    change();
    renderAgain();
    simulateReturnToApp();
  }

  return (
    <>
      <div className={isOpen ? 'controls open' : 'controls'}>
        <h2>Simulated phone</h2>
        <fieldset>
          <legend>Reset to a scenario</legend>
          {Object.keys(SCENARIOS).map((name) => (
            <a key={name} href={`/?scenario=${name}`}>
              {name}
            </a>
          ))}
        </fieldset>
        <fieldset>
          <legend>Clock</legend>
          {Object.entries(CLOCK_STEPS).map(([label, durationMs]) => (
            <button key={label} onClick={() => applyChange(() => clock.advance(durationMs))}>
              {label}
            </button>
          ))}
          <button onClick={() => applyChange(() => clock.setWallTime(clock.getNowMs() - HOUR_MS))}>
            Set back 1 h
          </button>
          <PassTimeControl clock={clock} applyChange={applyChange} />
          <output>{new Date(clock.getNowMs()).toLocaleString()}</output>
        </fieldset>
        <AppControls device={device} />
        <HealthControls device={device} />
        <BackgroundControls device={device} applyChange={applyChange} />
        <fieldset>
          <legend>Fairtime</legend>
          <button onClick={simulateReturnToApp}>Return to app</button>
          <output>Added usage and samples are read on return, or by refreshing Home.</output>
        </fieldset>
        <SystemControls device={device} applyChange={applyChange} />
      </div>
      <button className="toggle" aria-expanded={isOpen} onClick={() => setIsOpen(!isOpen)}>
        Dev
      </button>
    </>
  );
}
