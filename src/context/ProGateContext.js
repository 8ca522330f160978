import { useNavigation } from '@react-navigation/native';
import { createContext, useContext, useRef } from 'react';

const ProGateContext = createContext(null);

/** Holds the callback of the action that the Paywall interrupted. */
export function ProGateProvider({ children }) {
  const onPurchasedRef = useRef(null);
  return <ProGateContext value={onPurchasedRef}>{children}</ProGateContext>;
}

/**
 * Returns `openPaywall(reason, onPurchased, { sourceId })`. `onPurchased` completes the interrupted
 * action, and runs once the Paywall has closed with Pro active.
 */
export function useOpenPaywall() {
  const onPurchasedRef = useContext(ProGateContext);
  const navigation = useNavigation();
  return function openPaywall(reason, onPurchased, { sourceId } = {}) {
    onPurchasedRef.current = onPurchased;
    navigation.navigate('Paywall', { reason, sourceId });
  };
}

export function useInterruptedActionRef() {
  return useContext(ProGateContext);
}
