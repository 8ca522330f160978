import { useNavigationState, usePreventRemoveContext } from '@react-navigation/native';

/**
 * Whether a screen beneath holds unsaved input or an open app list. The shield's link can open the
 * Unlock sheet over any screen, and the sheet must then not navigate past it.
 */
export function useHasDraft() {
  const { preventedRoutes } = usePreventRemoveContext();
  const routes = useNavigationState((state) => state.routes);
  return routes.some(
    ({ key, name }) => name === 'SelectionPicker' || preventedRoutes[key]?.preventRemove,
  );
}
