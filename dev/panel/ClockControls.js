import { useState } from 'react';

import { HOUR_MS, MINUTE_MS } from '../../src/domain/dates';
import { passTimeUntil } from '../scenarios/passTime';
import { Section } from './inputs';

const CLOCK_STEPS = {
  '+1 min': MINUTE_MS,
  '+5 min': 5 * MINUTE_MS,
  '+30 min': 30 * MINUTE_MS,
  '+1 day': 24 * HOUR_MS,
};

export function ClockControls({ device, applyChange }) {
  const { clock } = device.adapters;
  const [time, setTime] = useState('23:30');
  const [hour, minute] = time.split(':').map(Number);

  function restartPhone() {
    clock.reboot();
    window.location.reload();
  }

  return (
    <Section title="Clock" isInitiallyOpen>
      <output>{new Date(clock.getNowMs()).toLocaleString()}</output>
      {Object.entries(CLOCK_STEPS).map(([label, durationMs]) => (
        <button key={label} onClick={() => applyChange(() => clock.advance(durationMs))}>
          {label}
        </button>
      ))}
      <div className="field">
        <button
          disabled={time === ''}
          onClick={() => applyChange(() => passTimeUntil(clock, hour, minute))}
        >
          Let time pass until
        </button>
        <input
          type="time"
          aria-label="Time of day"
          value={time}
          onChange={(event) => setTime(event.target.value)}
        />
      </div>
      <button onClick={() => applyChange(() => clock.setWallTime(clock.getNowMs() - HOUR_MS))}>
        Set back 1 h
      </button>
      <button onClick={restartPhone}>Restart phone</button>
    </Section>
  );
}
