// Seeds and steps that the tests of the source screens share.

import { screen } from '@testing-library/react-native';

import { setSourceEnabled } from '../../../src/services/earning/sourceService';
import { getToday } from '../../../src/services/system/clock';
import { setStrictModeOn } from '../../../src/services/unlock/strictModeService';
import { addSteps, advanceMinutes } from '../userActions';
import { openSource } from './flows';
import { launchApp } from './renderApp';

const STRICT_MODE_UNDO_MINUTES = 15;

export const disableBreathwork = (context) => setSourceEnabled(context, 'breathwork', false);

/** Turns strict mode on, and waits until it can no longer be undone. */
export async function holdChanges(context) {
  await setStrictModeOn(context, true);
  advanceMinutes(context, STRICT_MODE_UNDO_MINUTES + 1);
}

/** Returns a seed of `stepCount` steps on each of the 14 days before today. */
export function recordStepHistory(stepCount) {
  return (context) => {
    for (let dayOffset = -14; dayOffset < 0; dayOffset += 1)
      addSteps(context, stepCount, dayOffset);
  };
}

/** Returns a seed of one sample of today, with the fields of the fake's `addSample`. */
export function recordSample(sample) {
  return ({ healthSource, clock }) =>
    healthSource.addSample({ kind: 'steps', date: getToday(clock), ...sample });
}

export async function launchSourceDetail(sourceName, ...seeds) {
  const device = await launchApp(...seeds);
  await openSource(sourceName);
  return device;
}

export function getSourceSwitch(sourceName) {
  return screen.getByRole('switch', { name: `Earn from ${sourceName}` });
}
