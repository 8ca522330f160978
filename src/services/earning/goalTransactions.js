import { GOAL_LIMITS_BY_KIND } from '../../domain/inputLimits';
import { assertWithinLimits } from '../../domain/numberInput';
import { STEPS_SOURCE_ID } from '../../domain/sources';
import { updateSource } from '../../models/earnSourceModel';
import { updateProfile } from '../../models/profileModel';

export async function writeSourceGoal(connection, { id, kind }, goal) {
  assertWithinLimits('goal', goal, GOAL_LIMITS_BY_KIND[kind]);
  // `commitWithEarnings` recomputes the baseline, whose limits depend on the goal.
  await updateSource(connection, id, { goal, baselineDate: null });
  if (id === STEPS_SOURCE_ID) await updateProfile(connection, { dailyStepGoal: goal });
}
