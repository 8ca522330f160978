import { useNavigation } from '@react-navigation/native';

import { useSnapshot } from './SnapshotContext';

/**
 * Returns `runUnlessHeld(change, action)`, which opens the Commitment sheet instead of running
 * `action` while strict mode holds changes. It saves the user from filling in a form that the service
 * would refuse. `change` is a key of `strictMode.changes` in the locale files.
 */
export function useStrictModeGate() {
  const navigation = useNavigation();
  const { isHoldingChanges } = useSnapshot().strictMode;
  return function runUnlessHeld(change, action) {
    return isHoldingChanges ? navigation.navigate('HeldChange', { change }) : action();
  };
}
