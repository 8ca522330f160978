import { useSyncExternalStore } from 'react';
import { Modal } from 'react-native';

import { i18n } from '../locales/i18n';
import { createStore } from '../utils/store';

/**
 * Connects the promise-based `pickApps` to a picker view, which opens in a modal. `PickerView`
 * receives `{ token, purpose, onDone(token), onCancel() }`.
 */
export function createPickerHost(PickerView) {
  const store = createStore({ request: null });

  function pickApps({ token, purpose }) {
    finishRequest(null);
    return new Promise((resolve) => store.update({ request: { token, purpose, resolve } }));
  }

  function finishRequest(token) {
    store.getState().request?.resolve(token);
    store.update({ request: null });
  }

  function PickerHost() {
    const { request } = useSyncExternalStore(store.subscribe, store.getState);
    if (!request) return null;
    const cancelRequest = () => finishRequest(null);
    return (
      <Modal
        aria-label={i18n.t(`picker.listTitle.${request.purpose}`)}
        animationType="slide"
        presentationStyle="pageSheet"
        onRequestClose={cancelRequest}
      >
        <PickerView
          token={request.token}
          purpose={request.purpose}
          onDone={finishRequest}
          onCancel={cancelRequest}
        />
      </Modal>
    );
  }

  return { pickApps, PickerHost };
}
