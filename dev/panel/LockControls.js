import { HOUR_MS } from '../../src/domain/dates';
import { INSTALLED_APPS } from '../fakes/installedApps';
import { filterSelectedApps } from '../../src/domain/selectionToken';
import { Checkbox, Select } from './inputs';

const ACCESS_ERROR_CODES = [
  'PASSCODE_REQUIRED',
  'NETWORK_REQUIRED',
  'ICLOUD_REQUIRED',
  'SCREEN_TIME_RESTRICTED',
  'SCREEN_TIME_UNAVAILABLE',
];

/** The ways in which a phone's lock can fail. */
export function LockControls({ device: { state, adapters }, applyChange }) {
  const { screenTime, clock } = adapters;
  const system = state.screenTime;
  const changeSystem = (changes) => applyChange(() => Object.assign(system, changes));

  function renderOptionalSelect(key, noneLabel, options) {
    return (
      <Select
        label={key}
        value={system[key] ?? noneLabel}
        options={[noneLabel, ...options]}
        onChange={(value) => changeSystem({ [key]: value === noneLabel ? null : value })}
      />
    );
  }

  function uninstallLockedApps() {
    const token = system.shieldedToken ?? system.schedule?.token;
    for (const app of filterSelectedApps(system.installedApps, token)) {
      screenTime.uninstallApp(app.label);
    }
  }

  return (
    <fieldset>
      <legend>Lock faults</legend>
      <Checkbox
        label="Shield fails"
        isChecked={system.failsShield}
        onChange={(failsShield) => changeSystem({ failsShield })}
      />
      <Checkbox
        label="Battery is optimised"
        isChecked={system.isBatteryOptimized === true}
        onChange={(isBatteryOptimized) => changeSystem({ isBatteryOptimized })}
      />
      {renderOptionalSelect('hungMethodName', 'no hung call', [
        'shield',
        'scheduleEnd',
        'unshield',
      ])}
      {renderOptionalSelect('coverFailure', 'no cover failure', [
        'backgroundStart',
        'overlay',
        'floatingWindow',
      ])}
      {renderOptionalSelect('accessErrorCode', 'no access error', ACCESS_ERROR_CODES)}
      <button onClick={() => changeSystem({ interruptedAt: clock.getNowMs() - HOUR_MS })}>
        Interrupt locking
      </button>
      <button onClick={() => applyChange(screenTime.voidSelections)}>Void selections</button>
      <button onClick={() => applyChange(uninstallLockedApps)}>Uninstall locked apps</button>
      <button onClick={() => changeSystem({ installedApps: INSTALLED_APPS })}>
        Reinstall apps
      </button>
    </fieldset>
  );
}
