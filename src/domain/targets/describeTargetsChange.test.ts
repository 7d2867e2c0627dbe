import {
  describeMacroChanges,
  describeTargetsChange,
  summarizeTargetsChange,
} from './describeTargetsChange';

const PREVIOUS = { kcal: 2870, proteinG: 130, carbsG: 444, fatG: 64 };

function describeChange(kcalChange, reasons) {
  return describeTargetsChange({ ...PREVIOUS, kcal: 2870 + kcalChange, reasons }, PREVIOUS);
}

function buildAdjustment(phaseType, trendPct, kcal) {
  return { kind: 'adjustment', phaseType, trendPct, kcal, weekCount: 2 };
}

describe('describeTargetsChange', () => {
  test.each([
    ['bulk', 0, 150, 'Your weight was flat for 2 weeks: +150\u00A0kcal'],
    ['bulk', -0.3, 150, 'Your weight went down for 2 weeks: +150\u00A0kcal'],
    ['bulk', 0.8, -100, 'You gained weight faster than planned for 2 weeks: −100\u00A0kcal'],
    ['cut', 0.3, -150, 'Your weight went up for 2 weeks: −150\u00A0kcal'],
    ['cut', -1.2, 100, 'You lost weight faster than planned for 2 weeks: +100\u00A0kcal'],
  ])('explains a %s at %d%% a week', (phaseType, trendPct, kcal, expectedLine) => {
    expect(describeChange(kcal, [buildAdjustment(phaseType, trendPct, kcal)])).toEqual([
      expectedLine,
    ]);
  });

  test('splits the kcal between an adjustment and the formula', () => {
    const reasons = [buildAdjustment('bulk', 0, 150), { kind: 'weight', weightKg: 64.6 }];
    expect(describeChange(140, reasons)[1]).toBe(
      'Your 7-day average moved to 64.6 kg: −10\u00A0kcal',
    );
  });

  test('omits the kcal when only a macro changed', () => {
    expect(describeChange(0, [{ kind: 'profile' }])).toEqual(['You changed your profile']);
  });
});

describe('describeMacroChanges', () => {
  test('lists only the macros that changed', () => {
    const targets = { ...PREVIOUS, carbsG: 474, fatG: 62 };
    expect(describeMacroChanges(targets, PREVIOUS)).toBe('Carbs +30 g · Fat −2 g');
  });
});

describe('summarizeTargetsChange', () => {
  const buildRow = (kcal, reason, adherence = null) => ({
    ...PREVIOUS,
    kcal,
    reasons: [reason],
    adherence,
  });
  const firstRow = buildRow(2870, { kind: 'onboarding' });
  const buildIncreaseRow = adherence => buildRow(3020, buildAdjustment('bulk', 0, 150), adherence);

  test('keeps the reason of an earlier unseen change', () => {
    const rows = [firstRow, buildIncreaseRow(), buildRow(3030, { kind: 'profile' })];
    expect(summarizeTargetsChange(rows, 1)).toMatchObject({
      previousKcal: 2870,
      kcal: 3030,
      reasonLines: [
        'Your weight was flat for 2 weeks: +150\u00A0kcal',
        'You changed your profile: +10\u00A0kcal',
      ],
    });
  });

  test('returns null when every row has been seen', () => {
    expect(summarizeTargetsChange([firstRow, buildIncreaseRow()], 2)).toBeNull();
  });

  test('returns null when a correction cancels the change', () => {
    const rows = [firstRow, buildIncreaseRow(), buildRow(2870, { kind: 'correction' })];
    expect(summarizeTargetsChange(rows, 1)).toBeNull();
  });

  test('gives advice at an adherence under 80%', () => {
    expect(summarizeTargetsChange([firstRow, buildIncreaseRow(0.799)], 1).advice).toMatch(
      /You ticked 79%/,
    );
  });

  test.each([0.8, null])('gives no advice at an adherence of %s', adherence => {
    expect(summarizeTargetsChange([firstRow, buildIncreaseRow(adherence)], 1).advice).toBeNull();
  });
});
