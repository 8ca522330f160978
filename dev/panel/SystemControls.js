import { Checkbox, Select } from './inputs';
import { LockControls } from './LockControls';

export function SystemControls({ device: { state, adapters }, applyChange }) {
  const createSetter = (target, key) => (value) =>
    applyChange(() => Object.assign(target, { [key]: value }));

  function setGrantsRequests(grantsRequests) {
    for (const target of [state.screenTime, state.health, state.notifier]) {
      Object.assign(target, { grantsRequests });
    }
  }

  const notificationIds = Object.keys(state.notifier.scheduledById);
  return (
    <>
      <fieldset>
        <legend>Permissions</legend>
        <Checkbox
          label="Screen time"
          isChecked={state.screenTime.isGranted}
          onChange={(isGranted) => applyChange(() => adapters.screenTime.setAccess(isGranted))}
        />
        <Checkbox
          label="Notifications"
          isChecked={state.notifier.hasPermission}
          onChange={createSetter(state.notifier, 'hasPermission')}
        />
        <Checkbox
          label="Accept permission prompts"
          isChecked={state.screenTime.grantsRequests}
          onChange={(isChecked) => applyChange(() => setGrantsRequests(isChecked))}
        />
        <output>Scheduled notifications: {notificationIds.join(', ') || 'none'}</output>
      </fieldset>
      <LockControls device={{ state, adapters }} applyChange={applyChange} />
      <fieldset>
        <legend>Health access</legend>
        <Select
          label="Health access"
          value={state.health.status}
          options={['granted', 'denied', 'updateRequired', 'unavailable']}
          onChange={createSetter(state.health, 'status')}
        />
        <Checkbox
          label="Reads fail"
          isChecked={state.health.failsReads}
          onChange={createSetter(state.health, 'failsReads')}
        />
      </fieldset>
      <fieldset>
        <legend>Store</legend>
        <Select
          label="Billing outcome"
          value={state.billing.outcome}
          options={['success', 'cancelled', 'unavailable']}
          onChange={createSetter(state.billing, 'outcome')}
        />
        <Checkbox
          label="Online"
          isChecked={state.isConnected}
          onChange={createSetter(state, 'isConnected')}
        />
      </fieldset>
    </>
  );
}
