import { createContext, useContext } from 'react';

/** Provides the platform's `{ PickerView, SelectionIcons }`; see src/adapters/README.md. */
export const PickerViewsContext = createContext(null);

export function usePickerViews() {
  return useContext(PickerViewsContext);
}
