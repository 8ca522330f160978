import { Checkbox, Section, Select } from './inputs';

export function PermissionControls({ device: { state, adapters }, applyChange }) {
  function setGrantsRequests(grantsRequests) {
    for (const target of [state.screenTime, state.health, state.notifier]) {
      Object.assign(target, { grantsRequests });
    }
  }

  return (
    <Section title="Permissions">
      <Checkbox
        label="Screen time"
        isChecked={state.screenTime.isGranted}
        onChange={(isGranted) => applyChange(() => adapters.screenTime.setAccess(isGranted))}
      />
      <Checkbox
        label="Notifications"
        isChecked={state.notifier.hasPermission}
        onChange={(hasPermission) =>
          applyChange(() => Object.assign(state.notifier, { hasPermission }))
        }
      />
      <Select
        label="Health access"
        value={state.health.status}
        options={['granted', 'denied', 'updateRequired', 'unavailable']}
        onChange={(status) => applyChange(() => Object.assign(state.health, { status }))}
      />
      <Checkbox
        label="Accept permission prompts"
        isChecked={state.screenTime.grantsRequests}
        onChange={(isChecked) => applyChange(() => setGrantsRequests(isChecked))}
      />
    </Section>
  );
}

export function StoreControls({ device: { state }, applyChange }) {
  return (
    <Section title="Store">
      <Select
        label="Billing outcome"
        value={state.billing.outcome}
        options={['success', 'cancelled', 'unavailable']}
        onChange={(outcome) => applyChange(() => Object.assign(state.billing, { outcome }))}
      />
      <Checkbox
        label="Online"
        isChecked={state.isConnected}
        onChange={(isConnected) => applyChange(() => Object.assign(state, { isConnected }))}
      />
    </Section>
  );
}
