import { fireEvent, screen } from '@testing-library/react-native';
import { buildFullState } from '../test/buildFullState';
import { createFakeServices } from '../test/fakeServices';
import { createStoredServices } from '../test/openTestStore';
import { pressControl, renderApp } from '../test/renderApp';
import { COMPACT_JSON } from '../test/replyFixtures';
import { CATALOGUE_MEALS } from './domain/meals/catalogue';

jest.useFakeTimers();

const STATE = buildFullState(8);

let consoleMessages = [];

beforeEach(() => {
  consoleMessages = [];
  for (const method of ['error', 'warn']) {
    jest.spyOn(console, method).mockImplementation((...parts) => consoleMessages.push(parts));
  }
});

function expectHeading(name) {
  expect(screen.getAllByRole('heading', { name })).not.toEqual([]);
}

describe('renders without a console message', () => {
  afterEach(() => expect(consoleMessages).toEqual([]));

  test.each(['Today', 'Plan', 'Meals', 'Train', 'Progress'])('the %s tab', async name => {
    await renderApp(await createStoredServices(STATE));

    await pressControl('tab', name);

    expectHeading(name);
  });

  test.each(['Shopping', 'Prep'])('the %s section of Plan', async name => {
    await renderApp(await createStoredServices(STATE));
    await pressControl('tab', 'Plan');

    await pressControl('tab', name);

    expect(screen.getByRole('tab', { name })).toBeSelected();
  });

  test.each([
    ['PlannedMealDetail', 'Today', [/^Lunch/], 'Ingredients'],
    ['MealDetail', 'Meals', [/^Weeknight beef/], 'Ingredients'],
    ['MealForm', 'Meals', ['Add meal'], 'New meal'],
    ['SessionHistory', 'Train', [/^Past sessions/], 'Past sessions'],
    ['SessionDetail', 'Train', [/^Past sessions/, /^Upper A · week/], 'Upper A'],
    ['WeighInHistory', 'Progress', ['All weigh-ins'], 'Weigh-ins'],
    ['TargetHistory', 'Progress', ['All target changes'], 'Target changes'],
    ['Settings', 'Progress', ['Settings'], 'Settings'],
    ['EditProfile', 'Progress', ['Settings', 'Edit profile'], 'Edit profile'],
    ['Licences', 'Progress', ['Settings', 'Licences and credits'], 'Licences and credits'],
  ])('the %s screen', async (_, tabName, buttonNames, heading) => {
    await renderApp(await createStoredServices(STATE));
    await pressControl('tab', tabName);

    for (const name of buttonNames) {
      await pressControl('button', name);
    }

    expectHeading(heading);
  });

  test.each([
    ['pick', 'Pick your meals'],
    ['prompt', 'Ask your assistant'],
    ['paste', 'Paste the reply'],
    ['preview', 'Your week'],
  ])('the wizard’s %s step', async (step, heading) => {
    const selectedMealIds = CATALOGUE_MEALS.slice(0, 10).map(meal => meal.id);
    const wizard = {
      ...STATE.wizard,
      isOpen: true,
      step,
      selectedMealIds,
      replyText: COMPACT_JSON,
    };

    await renderApp(await createStoredServices({ ...STATE, wizard }));

    expectHeading(heading);
  });

  test('every onboarding step', async () => {
    await renderApp(createFakeServices());

    await pressControl('button', 'Get started');
    await pressControl('radio', /^Male/);
    fireEvent.changeText(screen.getByLabelText('Age'), '25');
    await pressControl('button', 'Continue');
    // The height, weight and goal keep their initial values.
    await pressControl('button', 'Continue');
    await pressControl('button', 'Continue');
    await pressControl('radio', /^Active/);
    await pressControl('button', 'Continue');
    await pressControl('radio', /^4 days/);
    await pressControl('button', 'Continue');
    fireEvent.changeText(screen.getByLabelText('Store'), 'Aldi');
    await pressControl('button', 'Continue');
    await pressControl('button', 'Start my bulk');

    expectHeading('Today');
  });
});

describe('when a screen throws', () => {
  async function openThrowingScreen() {
    const services = await createStoredServices(STATE);
    // Settings renders this input for each enabled reminder.
    services.DateTimeInput = () => {
      throw new Error('DateTimeInput failed to render');
    };
    await renderApp(services);
    await pressControl('tab', 'Progress');
    await pressControl('button', 'Settings');
  }

  test('the error screen shows', async () => {
    await openThrowingScreen();

    expectHeading('Something went wrong');
  });

  test('Try again returns to Today with the data', async () => {
    await openThrowingScreen();

    await pressControl('button', 'Try again');

    expect(screen.getByRole('button', { name: /^Lunch/ })).toBeOnTheScreen();
  });
});
