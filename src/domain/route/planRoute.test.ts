import fc from 'fast-check';
import { countDaysBetween } from '../common/dates';
import { getGoalError } from './limits';
import { planRoute } from './planRoute';

const startDate = '2027-01-11';

function planRouteAt180Cm(weightKg, goalWeightKg) {
  return planRoute({ heightCm: 180, weightKg, goalWeightKg, startDate });
}

function summarizeRoute(weightKg, goalWeightKg) {
  return planRouteAt180Cm(weightKg, goalWeightKg)
    .map(phase => `${phase.type} ${phase.targetWeightKg.toFixed(1)}`)
    .join(', ');
}

describe('planRoute', () => {
  test('alternates 24-week bulks and 4-week cuts up to the goal', () => {
    expect(summarizeRoute(65, 75)).toBe(
      'bulk 70.5, cut 68.3, bulk 74.1, cut 71.9, bulk 75.0, maintain 75.0',
    );
  });

  test('estimates each end date from the weekly rate', () => {
    expect(planRouteAt180Cm(65, 75).map(phase => phase.estEndDate)).toEqual([
      '2027-06-28',
      '2027-07-26',
      '2028-01-10',
      '2028-02-07',
      '2028-05-04',
      null,
    ]);
  });

  test('activates only the first phase', () => {
    expect(planRouteAt180Cm(65, 68).map(phase => phase.status)).toEqual(['active', 'planned']);
  });

  test.each([
    ['bulks first between BMI 24 and 25 if the goal is higher', 80, 83, 'bulk 83.0, maintain 83.0'],
    ['cuts to BMI 24 first from BMI 25', 81, 83, 'cut 77.8, bulk 83.0, maintain 83.0'],
    [
      'cuts to BMI 24 first if the goal is not higher',
      80,
      80,
      'cut 77.8, bulk 80.0, maintain 80.0',
    ],
    ['continues the opening cut to a goal under BMI 24', 90, 72, 'cut 72.0, maintain 72.0'],
    ['cuts straight to a goal over BMI 40', 150, 140, 'cut 140.0, maintain 140.0'],
    ['cuts straight to a lower goal under BMI 24', 75, 70, 'cut 70.0, maintain 70.0'],
    ['maintains an equal goal under BMI 24', 70, 70, 'maintain 70.0'],
    ['omits the cut under BMI 20', 55, 62, 'bulk 59.6, bulk 62.0, maintain 62.0'],
    ['stops a cut at BMI 18.5 if the goal is lower', 65, 50, 'cut 59.9, maintain 59.9'],
  ])('%s', (_, weightKg, goalWeightKg, expectedRoute) => {
    expect(summarizeRoute(weightKg, goalWeightKg)).toBe(expectedRoute);
  });
});

describe('every accepted route', () => {
  const weight = fc.integer({ min: 300, max: 3000 }).map(tenths => tenths / 10);
  const acceptedInput = fc
    .record({
      heightCm: fc.integer({ min: 120, max: 230 }),
      weightKg: weight,
      goalWeightKg: weight,
    })
    .filter(input => getGoalError(input) === null);

  function assertForAllRoutes(predicate) {
    const property = fc.property(acceptedInput, input =>
      predicate(planRoute({ ...input, startDate }), input),
    );
    fc.assert(property, { numRuns: 500 });
  }

  const filterByType = (phases, type) => phases.filter(phase => phase.type === type);

  test('has fewer than 80 phases', () => {
    assertForAllRoutes(phases => phases.length < 80);
  });

  test('ends in maintain at the goal', () => {
    assertForAllRoutes((phases, { goalWeightKg }) => {
      expect(phases.at(-1)).toMatchObject({
        type: 'maintain',
        startWeightKg: goalWeightKg,
        targetWeightKg: goalWeightKg,
        weeklyRatePct: 0,
        estEndDate: null,
      });
    });
  });

  test('starts each phase where the previous one ends', () => {
    assertForAllRoutes(phases =>
      phases.slice(1).every((phase, previousIndex) => {
        const { estEndDate, targetWeightKg } = phases[previousIndex];
        return phase.startDate === estEndDate && phase.startWeightKg === targetWeightKg;
      }),
    );
  });

  test('has unique phase ids', () => {
    assertForAllRoutes(phases => new Set(phases.map(phase => phase.id)).size === phases.length);
  });

  test('has no upward cut', () => {
    assertForAllRoutes(phases =>
      filterByType(phases, 'cut').every(cut => cut.targetWeightKg < cut.startWeightKg),
    );
  });

  test('has no downward bulk', () => {
    assertForAllRoutes(phases =>
      filterByType(phases, 'bulk').every(bulk => bulk.targetWeightKg > bulk.startWeightKg),
    );
  });

  test('has no bulk over 24 weeks', () => {
    assertForAllRoutes(phases =>
      filterByType(phases, 'bulk').every(
        bulk => countDaysBetween(bulk.startDate, bulk.estEndDate) <= 24 * 7,
      ),
    );
  });

  test('never cuts to under BMI 18.5', () => {
    assertForAllRoutes((phases, { heightCm }) =>
      filterByType(phases, 'cut').every(
        cut => cut.targetWeightKg / (heightCm / 100) ** 2 >= 18.5 - 1e-9,
      ),
    );
  });
});
