import { HOUR_MS } from '../../src/domain/dates';
import { filterSelectedApps } from '../../src/domain/selectionToken';
import { INSTALLED_APPS } from '../fakes/installedApps';
import { Checkbox, Section, Select } from './inputs';

const NONE_OPTION = 'none';
const HUNG_METHOD_NAMES = ['shield', 'scheduleEnd', 'unshield'];
const COVER_FAILURES = ['backgroundStart', 'overlay', 'floatingWindow'];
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

  function renderOptionalSelect(label, key, options) {
    return (
      <Select
        label={label}
        value={system[key] ?? NONE_OPTION}
        options={[NONE_OPTION, ...options]}
        onChange={(value) => changeSystem({ [key]: value === NONE_OPTION ? null : value })}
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
    <Section title="Lock faults">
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
      {renderOptionalSelect('Hung call', 'hungMethodName', HUNG_METHOD_NAMES)}
      {renderOptionalSelect('Cover failure', 'coverFailure', COVER_FAILURES)}
      {renderOptionalSelect('Access error', 'accessErrorCode', ACCESS_ERROR_CODES)}
      <button onClick={() => changeSystem({ interruptedAt: clock.getNowMs() - HOUR_MS })}>
        Interrupt locking
      </button>
      <button onClick={() => applyChange(screenTime.voidSelections)}>Void selections</button>
      <button onClick={() => applyChange(uninstallLockedApps)}>Uninstall locked apps</button>
      <button onClick={() => changeSystem({ installedApps: INSTALLED_APPS })}>
        Reinstall apps
      </button>
    </Section>
  );
}
