// Sequences of gestures that several tests share.

import { MINUTE_MS } from '../../../src/domain/dates';
import { pressControl, typeText } from './gestures';
import { advanceClock } from './systemEvents';

export async function skipIntroPanels() {
  await pressControl('Continue');
  await pressControl('Continue');
  await pressControl('Continue');
}

/** Toggles each app in the open app list, and confirms the selection. */
export async function toggleApps(...appLabels) {
  for (const appLabel of appLabels) {
    await typeText('Search apps', appLabel);
    await pressControl(appLabel, 'checkbox');
  }
  await pressControl('Done');
}

/** Buys a preset duration on the open Unlock sheet. */
export async function confirmUnlock(presetLabel) {
  await pressControl(presetLabel, 'radio');
  await pressControl('Confirm');
}

export async function openSource(sourceName) {
  await pressControl('Earn');
  await pressControl(sourceName);
}

export async function openBreathwork() {
  await pressControl('Earn');
  await pressControl('Start breathwork');
}

/** Starts a session from the breathwork set-up, and lets `elapsedMin` of it pass. */
export async function runBreathwork(device, { lengthMin, elapsedMin = lengthMin }) {
  await pressControl(`${lengthMin} min`, 'radio');
  await pressControl('Start');
  await advanceClock(device, elapsedMin * MINUTE_MS);
}

export function pressSubscribe() {
  return pressControl(/^Subscribe for/);
}
