import * as fc from 'fast-check';

import { calculateRatePoints, calculateSourceCredits } from '../../src/domain/credits';
import { describeRate, formatFormulaValue } from '../../src/locales/describeRate';

const parseNumber = (text) => Number(text.replaceAll(',', ''));

test.each([
  ['steps', 7000, 3500, 30, '175 steps earn 1 Credit'],
  ['steps', 7000, 3500, 60, '175 steps earn 2 Credits'],
  ['steps', 7000, 6000, 30, '133 steps earn 1 Credit'],
  ['min', 5, 2.5, 60, '1 min earns 16 Credits'],
  ['min', 20, 10, 15, '1 min earns 1 Credit'],
  ['min', 60, 30, 15, '3 min earn 1 Credit'],
  ['min', 15, 7.5, 30, '3 min earn 8 Credits'],
  ['min', 60, 30, 30, '3 min earn 2 Credits'],
  ['min', 20, 14, 20, '1 min earns 1.54 Credits'],
  ['h', 7, 7, 30, '1 hour earns 8.6 Credits'],
])(
  'a goal in %s of %d, baseline %d and target %d read "%s"',
  (unit, goal, baseline, targetCredits, expected) => {
    const rate = calculateRatePoints({ goal, baseline, targetCredits });
    expect(describeRate({ ...rate, unit })).toBe(expected);
  },
);

test('the displayed start and rate give the Credits at the goal', () => {
  const inputs = fc.record({
    goal: fc.integer({ min: 3, max: 120 }),
    baselinePercent: fc.constantFrom(40, 50, 100, 150),
    targetCredits: fc.integer({ min: 3, max: 360 }),
  });
  fc.assert(
    fc.property(inputs, ({ goal, baselinePercent, targetCredits }) => {
      const source = { goal, baseline: (goal * baselinePercent) / 100, targetCredits };
      const rate = calculateRatePoints(source);
      const startValue = parseNumber(formatFormulaValue(rate.startValue, 'min'));
      const [minutes, credits] = describeRate({ ...rate, unit: 'min' })
        .match(/[\d,.]+/g)
        .map(parseNumber);
      const displayedCredits = Math.round(((goal - startValue) * credits) / minutes);
      expect(displayedCredits).toBe(calculateSourceCredits({ ...source, value: goal }));
    }),
  );
});
