import fc from 'fast-check';
import {
  buildPlannedRecipe,
  buildWeekPlan,
  listMealNames,
  tickMeals,
} from '../../../test/buildWeekPlan';
import { addDays } from '../common/dates';
import { getMealDate } from './mealEdits';
import { findConflictingPlans, resolveOverlaps } from './overlaps';
import { getRecipe, isEaten, listDayMeals } from './plannedMeals';
import { buildSchedule, DAY_INDEXES, listEffectiveDays } from './schedule';
import { addManualItem } from './shopping';

const SOAP = { name: 'Soap', qty: 1, unit: '', aisle: 'Other', price: 2 };

function buildToastPlan(weekStart, mealCount = 2) {
  const portion = { recipe: buildPlannedRecipe('Toast', 'snack', 400), servings: 1 };
  const days = DAY_INDEXES.map(() => Array(mealCount).fill(portion));
  return buildWeekPlan({ id: 'new', weekStart, days });
}

describe('findConflictingPlans', () => {
  test.each([
    ['2027-01-04', 0],
    ['2027-01-05', 1],
    ['2027-01-17', 1],
    ['2027-01-18', 0],
  ])('a week from %s conflicts with %i plans from 11 January', (weekStart, expectedCount) => {
    expect(findConflictingPlans([buildWeekPlan()], weekStart)).toHaveLength(expectedCount);
  });

  test('ignores a replaced plan', () => {
    expect(findConflictingPlans([buildWeekPlan({ isReplaced: true })], '2027-01-11')).toEqual([]);
  });
});

describe('a plan with the same weekStart', () => {
  test('replaces the stored plan', () => {
    const [, storedPlan] = resolveOverlaps(buildToastPlan('2027-01-11'), [buildWeekPlan()]);
    expect(storedPlan.isReplaced).toBe(true);
  });

  test('keeps a ticked meal in its slot', () => {
    const storedPlan = tickMeals(buildWeekPlan(), [[0, 1]]);
    const [newPlan] = resolveOverlaps(buildToastPlan('2027-01-11'), [storedPlan]);
    expect(listMealNames(newPlan, 0)).toEqual(['Toast', 'Burrito bowl']);
    expect(listDayMeals(newPlan, 0).map(isEaten)).toEqual([false, true]);
  });

  test('appends a ticked meal whose slot the new day lacks', () => {
    const storedPlan = tickMeals(buildWeekPlan(), [[0, 3]]);
    const [newPlan] = resolveOverlaps(buildToastPlan('2027-01-11'), [storedPlan]);
    expect(listMealNames(newPlan, 0)).toEqual(['Toast', 'Toast', 'Salmon and rice']);
  });

  test('carries over only the unchecked manual shopping items', () => {
    const [soap] = addManualItem([], SOAP);
    const shopping = [
      soap,
      { ...soap, id: 'checked', name: 'Foil', checked: true },
      { ...soap, id: 'imported', name: 'Rice', manual: false },
    ];
    const [newPlan] = resolveOverlaps(buildToastPlan('2027-01-11'), [buildWeekPlan({ shopping })]);
    expect(newPlan.shopping.slice(3)).toEqual([{ ...soap, id: 'item-3' }]);
  });

  test('drops the price of a carried item that was in another currency', () => {
    const storedPlan = buildWeekPlan({ currency: 'EUR', shopping: addManualItem([], SOAP) });
    const [newPlan] = resolveOverlaps(buildToastPlan('2027-01-11'), [storedPlan]);
    expect(newPlan.shopping.at(-1)).toMatchObject({ name: 'Soap', price: null });
  });
});

describe('a partly overlapped plan', () => {
  const shopping = addManualItem([], SOAP);
  const [newPlan, storedPlan] = resolveOverlaps(buildToastPlan('2027-01-14'), [
    tickMeals(buildWeekPlan({ shopping }), [[3, 0]]),
  ]);

  test('keeps its other days', () => {
    expect(listEffectiveDays(storedPlan).map(day => day.dayIndex)).toEqual([0, 1, 2]);
  });

  test('keeps its own shopping list', () => {
    expect(storedPlan.shopping).toEqual(shopping);
    expect(newPlan.shopping).toEqual(buildWeekPlan().shopping);
  });

  test('moves a ticked meal to the same date of the new plan', () => {
    expect(listMealNames(newPlan, 0)).toEqual(['Overnight oats', 'Toast']);
  });

  test('is replaced once another plan covers its remaining days', () => {
    const [, coveredPlan] = resolveOverlaps(buildWeekPlan({ weekStart: '2027-01-07' }), [
      storedPlan,
    ]);
    expect(coveredPlan.isReplaced).toBe(true);
  });
});

describe('any sequence of imports and ticks', () => {
  const importsArbitrary = fc.array(
    fc.record({
      dayOffset: fc.nat(14),
      mealCount: fc.integer({ min: 2, max: 8 }),
      tickIndexes: fc.array(fc.nat(55), { maxLength: 10 }),
    }),
    { minLength: 1, maxLength: 6 },
  );

  function listTicks(plans) {
    return plans
      .flatMap(plan =>
        plan.meals
          .filter(isEaten)
          .map(meal => `${getMealDate(plan, meal)} ${getRecipe(plan, meal).name} ${meal.eatenAt}`),
      )
      .sort();
  }

  /** Calls `assertImport` with the stored plans before and after each import. */
  function checkImports(assertImport) {
    fc.assert(
      fc.property(importsArbitrary, imports => {
        let plans = [];
        imports.forEach(({ dayOffset, mealCount, tickIndexes }, importIndex) => {
          const weekStart = addDays('2027-01-11', dayOffset);
          const plan = { ...buildToastPlan(weekStart, mealCount), id: `plan-${importIndex}` };
          const [savedPlan, ...changedPlans] = resolveOverlaps(plan, plans);
          const otherPlans = plans.map(
            other => changedPlans.find(changed => changed.id === other.id) ?? other,
          );
          assertImport({ before: plans, after: [...otherPlans, savedPlan], savedPlan });
          const meals = savedPlan.meals.map((meal, index) =>
            tickIndexes.includes(index) ? { ...meal, eatenAt: `${importIndex}/${index}` } : meal,
          );
          plans = [...otherPlans, { ...savedPlan, meals }];
        });
      }),
      { numRuns: 40 },
    );
  }

  test('stores every tick exactly once, on its date', () => {
    checkImports(({ before, after }) => expect(listTicks(after)).toEqual(listTicks(before)));
  });

  test('schedules each covered date exactly once', () => {
    checkImports(({ after }) => {
      const dates = after.flatMap(plan => DAY_INDEXES.map(index => addDays(plan.weekStart, index)));
      expect(buildSchedule(after).map(day => day.date)).toEqual([...new Set(dates)].sort());
    });
  });

  test('keeps the meal ids of a plan unique', () => {
    checkImports(({ savedPlan }) =>
      expect(new Set(savedPlan.meals.map(meal => meal.id)).size).toBe(savedPlan.meals.length),
    );
  });
});
