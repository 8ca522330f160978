import { useEffect, useRef } from 'react';

import { usePickerViews } from '../context/PickerViewsContext';
import { useServiceContext } from '../context/ServiceContext';

/** Shows the request of `screenTime.pickApps`. Leaving the route in any other way cancels it. */
export function SelectionPickerPage({ navigation, route }) {
  const { PickerView } = usePickerViews();
  const { finishRequest } = useServiceContext().screenTime.pickerRequests;
  const pickedTokenRef = useRef(null);

  useEffect(
    () => navigation.addListener('beforeRemove', () => finishRequest(pickedTokenRef.current)),
    [navigation, finishRequest],
  );

  function closePicker(token) {
    pickedTokenRef.current = token;
    if (navigation.isFocused()) navigation.goBack();
  }

  return <PickerView {...route.params} onDone={closePicker} onCancel={() => closePicker(null)} />;
}
