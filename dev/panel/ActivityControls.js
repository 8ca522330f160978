import { useState } from 'react';

import { getToday } from '../../src/services/system/clock';
import { runBackgroundRefresh } from '../../src/services/system/lifecycleService';
import { Checkbox, NumberInput, Select } from './inputs';

export function AppControls({ device: { state, adapters } }) {
  const { screenTime, clock, links } = adapters;
  const [appLabel, setAppLabel] = useState('Clips');
  const [minutes, setMinutes] = useState(15);
  const isShielded = screenTime.isShielded(appLabel);
  return (
    <fieldset>
      <legend>Open an app</legend>
      <Select
        label="App"
        value={appLabel}
        options={state.screenTime.installedApps.map((app) => app.label)}
        onChange={setAppLabel}
      />
      {isShielded ? (
        <button onClick={() => links.emit('fairtime://unlock')}>Spend Credits</button>
      ) : (
        <>
          <NumberInput label="Minutes of use" value={minutes} onChange={setMinutes} />
          <button onClick={() => screenTime.addUsage(appLabel, getToday(clock), minutes)}>
            Add usage
          </button>
        </>
      )}
      <output>
        {isShielded
          ? `${appLabel} is locked. ${state.screenTime.shieldMessage ?? ''}`
          : `${appLabel} is open.`}
      </output>
    </fieldset>
  );
}

export function HealthControls({ device: { adapters } }) {
  const { healthSource, clock } = adapters;
  const [kind, setKind] = useState('steps');
  const [value, setValue] = useState(2000);
  const [isManual, setIsManual] = useState(false);
  return (
    <fieldset>
      <legend>Health data</legend>
      <Select
        label="Health kind"
        value={kind}
        options={healthSource.getSupportedKinds()}
        onChange={setKind}
      />
      <NumberInput label="Sample value" value={value} onChange={setValue} />
      <button
        onClick={() => healthSource.addSample({ kind, date: getToday(clock), value, isManual })}
      >
        Add sample
      </button>
      <Checkbox label="Entered by hand" isChecked={isManual} onChange={setIsManual} />
    </fieldset>
  );
}

export function BackgroundControls({ device: { state, adapters }, applyChange }) {
  return (
    <fieldset>
      <legend>Background</legend>
      <button onClick={() => runBackgroundRefresh(adapters)}>Run background refresh</button>
      <Select
        label="Background health access"
        value={state.health.backgroundStatus}
        options={['available', 'permissionOff', 'refreshDisabled', 'unsupported']}
        onChange={(status) => applyChange(() => (state.health.backgroundStatus = status))}
      />
      <output>Reads added usage and samples as if Fairtime were closed.</output>
    </fieldset>
  );
}
