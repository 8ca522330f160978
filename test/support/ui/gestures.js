// Each gesture resolves once its writes and its screen transitions have finished.

import { act, fireEvent, screen } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';

import { getButton } from './queries';
import { finishTransitions } from './systemEvents';

export async function sendEvent(element, eventName, event) {
  // `fireEventAsync` would wait for the handler's promise, which an open picker keeps pending.
  await act(async () => void fireEvent(element, eventName, event));
  await finishTransitions();
}

export function pressControl(name, role = 'button') {
  return sendEvent(screen.getByRole(role, { name }), 'press');
}

/** Delivers both taps before the screen renders again. */
export async function doubleTap(name) {
  const button = getButton(name);
  await act(async () => {
    fireEvent.press(button);
    fireEvent.press(button);
  });
  await finishTransitions();
}

export function typeText(label, text) {
  return sendEvent(screen.getByLabelText(label), 'changeText', text);
}

export async function dragSlider(label, value) {
  const slider = screen.getByLabelText(label);
  await sendEvent(slider, 'slidingStart');
  await sendEvent(slider, 'valueChange', value);
  await sendEvent(slider, 'slidingComplete', value);
}

export function pullToRefresh() {
  return sendEvent(screen.UNSAFE_getByType(RefreshControl), 'refresh');
}
