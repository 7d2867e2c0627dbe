import fc from 'fast-check';
import { buildProfile } from '../../../test/buildProfile';
import {
  createProfileForm,
  INITIAL_PROFILE_FORM,
  parseProfileForm,
  suggestGoal,
} from './profileForm';

const TODAY = '2027-01-11';
const VALID_FORM = createProfileForm(buildProfile(), 65, TODAY);

function parseForm(overrides, savedProfile) {
  return parseProfileForm({ ...VALID_FORM, ...overrides }, TODAY, savedProfile);
}

test('a form created from a profile parses back to that profile', () => {
  const { answers } = parseForm({});

  expect(buildProfile()).toEqual({
    ...answers.profile,
    id: expect.any(String),
    createdAt: expect.any(String),
  });
  expect(answers.weightKg).toBe(65);
});

test('the initial form reports every unanswered field and has no answers', () => {
  const { errors, answers } = parseProfileForm(INITIAL_PROFILE_FORM, TODAY);

  expect(Object.keys(errors)).toEqual([
    'sex',
    'age',
    'goalWeightKg',
    'activity',
    'trainingDays',
    'storeName',
  ]);
  expect(answers).toBeNull();
});

test.each([
  ['age', '15', 'Enter 16 to 100 years.'],
  ['age', '101', 'Enter 16 to 100 years.'],
  ['age', '25.5', 'Enter a whole number.'],
  ['heightCm', '1.80', 'Enter 120 to 230 cm.'],
  ['weightKg', '29', 'Enter 30 to 300 kg.'],
  ['goalWeightKg', '301', 'Enter 30 to 300 kg.'],
  ['goalWeightKg', '6,5,5', 'Use digits and at most one decimal point or comma.'],
  ['goalWeightKg', '59', expect.stringContaining('BMI under 18.5')],
  ['goalWeightKg', '130', expect.stringContaining('BMI over 40')],
  ['trainingWeekdays', [1, 3], 'Pick 4 days. You have 2.'],
  ['storeName', '   ', 'Enter the store where you usually shop.'],
  ['storeName', 'a'.repeat(61), 'Use 60 characters or fewer.'],
])('%s %j is the only error', (field, value, expectedMessage) => {
  expect(parseForm({ [field]: value })).toEqual({
    errors: { [field]: expectedMessage },
    answers: null,
  });
});

test('a decimal comma gives the same answers as a decimal point', () => {
  expect(parseForm({ weightKg: '65,5' }).answers).toEqual(parseForm({ weightKg: '65.5' }).answers);
});

test('whitespace in the store name is collapsed', () => {
  expect(parseForm({ storeName: ' Trader\n Joe’s ' }).answers.profile.storeName).toBe(
    'Trader Joe’s',
  );
});

test('a three-decimal average weight is not read as thousands', () => {
  const form = createProfileForm(buildProfile(), 65.125, TODAY);

  expect(parseProfileForm(form, TODAY).errors).toEqual({});
});

test('a saved goal stays valid after the weight has moved past it', () => {
  const savedProfile = buildProfile({ goalWeightKg: 55 });

  expect(parseForm({ goalWeightKg: '55', weightKg: '57' }, savedProfile).errors).toEqual({});
});

test('a saved goal is checked again when the height changes', () => {
  const { errors } = parseForm({ heightCm: '130' }, buildProfile());

  expect(errors.goalWeightKg).toContain('BMI over 40');
});

test('suggestGoal suggests a gain of about 5 kg', () => {
  expect(suggestGoal({ ...VALID_FORM, weightKg: '65,4' })).toBe('70');
});

test('the suggested goal is valid for every accepted height and weight', () => {
  const heights = fc.integer({ min: 120, max: 230 });
  const weights = fc.integer({ min: 300, max: 3000 }).map(tenths => tenths / 10);
  fc.assert(
    fc.property(heights, weights, (heightCm, weightKg) => {
      const body = { heightCm: String(heightCm), weightKg: String(weightKg) };
      const goalWeightKg = suggestGoal({ ...VALID_FORM, ...body });

      expect(parseForm({ ...body, goalWeightKg }).errors).toEqual({});
    }),
  );
});
