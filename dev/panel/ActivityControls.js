import { useState } from 'react';

import { getToday } from '../../src/services/system/clock';
import { runBackgroundRefresh } from '../../src/services/system/lifecycleService';
import { Checkbox, NumberInput, Section, Select } from './inputs';

export function AppControls({ device: { state, adapters } }) {
  const { screenTime, clock, links } = adapters;
  const appLabels = state.screenTime.installedApps.map((app) => app.label);
  const [chosenLabel, setChosenLabel] = useState('Clips');
  // The chosen app can be uninstalled under "Lock faults".
  const appLabel = appLabels.includes(chosenLabel) ? chosenLabel : appLabels[0];
  const [minutes, setMinutes] = useState(15);
  const isShielded = screenTime.isShielded(appLabel);
  return (
    <Section title="Open an app" isInitiallyOpen>
      <Select label="App" value={appLabel} options={appLabels} onChange={setChosenLabel} />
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
          : `${appLabel} is open. Fairtime reads added usage on the next return.`}
      </output>
    </Section>
  );
}

export function HealthControls({ device: { state, adapters }, applyChange }) {
  const { healthSource, clock } = adapters;
  const [kind, setKind] = useState('steps');
  const [value, setValue] = useState(2000);
  const [isManual, setIsManual] = useState(false);
  return (
    <Section title="Health data">
      <Select
        label="Health kind"
        value={kind}
        options={healthSource.getSupportedKinds()}
        onChange={setKind}
      />
      <NumberInput label="Sample value" value={value} onChange={setValue} />
      <Checkbox label="Entered by hand" isChecked={isManual} onChange={setIsManual} />
      <button
        onClick={() => healthSource.addSample({ kind, date: getToday(clock), value, isManual })}
      >
        Add sample
      </button>
      <output>Fairtime reads it on the next return.</output>
      <Checkbox
        label="Reads fail"
        isChecked={state.health.failsReads}
        onChange={(failsReads) => applyChange(() => Object.assign(state.health, { failsReads }))}
      />
    </Section>
  );
}

export function BackgroundControls({ device: { state, adapters }, applyChange }) {
  return (
    <Section title="Background">
      <button onClick={() => runBackgroundRefresh(adapters)}>Run background refresh</button>
      <Select
        label="Background access"
        value={state.health.backgroundStatus}
        options={['available', 'permissionOff', 'refreshDisabled', 'unsupported']}
        onChange={(status) => applyChange(() => (state.health.backgroundStatus = status))}
      />
      <output>Reads added usage and samples as if Fairtime were closed.</output>
    </Section>
  );
}
