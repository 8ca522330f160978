// Sequences of gestures that several tests share.

import { MINUTE_MS } from '../../../src/domain/dates';
import { tap, typeText } from './gestures';
import { advanceClock } from './systemEvents';

export async function passIntroPanels() {
  await tap('Continue');
  await tap('Continue');
  await tap('Continue');
}

/** Toggles each app in the open app list, and confirms the selection. */
export async function toggleApps(...appLabels) {
  for (const appLabel of appLabels) {
    await typeText('Search apps', appLabel);
    await tap(appLabel, 'checkbox');
  }
  await tap('Done');
}

/** Buys a preset duration on the open Unlock sheet. */
export async function confirmUnlock(presetLabel) {
  await tap(presetLabel, 'radio');
  await tap('Confirm');
}

export async function openSource(sourceName) {
  await tap('Earn');
  await tap(sourceName);
}

export async function openBreathwork() {
  await tap('Earn');
  await tap('Start breathwork');
}

/** Starts a session from the breathwork set-up, and lets `elapsedMin` of it pass. */
export async function breathe(device, { lengthMin, elapsedMin = lengthMin }) {
  await tap(`${lengthMin} min`, 'radio');
  await tap('Start');
  await advanceClock(device, elapsedMin * MINUTE_MS);
}

export function subscribe() {
  return tap(/^Subscribe for/);
}
