import { useState } from 'react';

import { passTimeUntil } from '../scenarios/passTime';

export function PassTimeControl({ clock, applyChange }) {
  const [time, setTime] = useState('23:30');
  const [hour, minute] = time.split(':').map(Number);
  return (
    <>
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
    </>
  );
}
