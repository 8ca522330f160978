import { useNavigation, usePreventRemoveContext } from '@react-navigation/native';

/**
 * Returns the function that closes the Unlock sheet and shows Home. When the shield's link opened
 * the sheet over a draft or an open app list, it returns to that screen instead.
 */
export function useCloseAfterPurchase() {
  const navigation = useNavigation();
  const { preventedRoutes } = usePreventRemoveContext();
  return function closeSheet() {
    const hasDraft = navigation
      .getState()
      .routes.some(
        ({ key, name }) => name === 'SelectionPicker' || preventedRoutes[key]?.preventRemove,
      );
    if (hasDraft) navigation.goBack();
    else navigation.popTo('Main', { screen: 'Home' });
  };
}
