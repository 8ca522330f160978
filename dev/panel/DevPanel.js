import { useEffect, useReducer, useState } from 'react';

import { SCENARIOS } from '../scenarios/scenarios';
import { AppControls, BackgroundControls, HealthControls } from './ActivityControls';
import { ClockControls } from './ClockControls';
import { Section } from './inputs';
import { LockControls } from './LockControls';
import { NotificationControls } from './NotificationControls';
import { PermissionControls, StoreControls } from './SystemControls';

const RENDER_INTERVAL_MS = 500;

/** Does what the system does when the user returns to the app, which makes it read the fakes. */
function simulateReturnToApp() {
  document.dispatchEvent(new Event('visibilitychange'));
}

export function DevPanel({ device }) {
  const [isOpen, setIsOpen] = useState(false);
  const [, renderAgain] = useReducer((renderCount) => renderCount + 1, 0);

  useEffect(() => {
    const timer = setInterval(renderAgain, RENDER_INTERVAL_MS);
    return () => clearInterval(timer);
  }, []);

  function applyChange(change) {
    change();
    renderAgain();
    simulateReturnToApp();
  }

  const controlProps = { device, applyChange };
  return (
    <>
      <div className={isOpen ? 'controls open' : 'controls'}>
        <header className="field">
          <h2>Simulated phone</h2>
          <button onClick={simulateReturnToApp}>Return to app</button>
        </header>
        <Section title="Reset to a scenario" isInitiallyOpen>
          {Object.keys(SCENARIOS).map((name) => (
            <a key={name} href={`/?scenario=${name}`}>
              {name}
            </a>
          ))}
        </Section>
        <ClockControls {...controlProps} />
        <AppControls {...controlProps} />
        <HealthControls {...controlProps} />
        <BackgroundControls {...controlProps} />
        <NotificationControls {...controlProps} />
        <PermissionControls {...controlProps} />
        <LockControls {...controlProps} />
        <StoreControls {...controlProps} />
      </div>
      <button className="toggle" aria-expanded={isOpen} onClick={() => setIsOpen(!isOpen)}>
        Dev
      </button>
    </>
  );
}
