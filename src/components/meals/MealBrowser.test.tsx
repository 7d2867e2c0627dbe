import { render, screen, userEvent } from '@testing-library/react-native';
import { useState } from 'react';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';
import { Provider } from 'react-redux';
import { createFakeServices } from '../../../test/fakeServices';
import * as artwork from '../../domain/meals/artwork';
import { createAppStore } from '../../store/createAppStore';
import { selectAllMeals } from '../../store/meals/selectors';
import { MealBrowser } from './MealBrowser';
import { DEFAULT_BROWSER_FILTERS } from './useMealResults';

jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);

const store = createAppStore(createFakeServices());
const [FIRST_MEAL, SECOND_MEAL] = selectAllMeals(store.getState());

function MealPicker() {
  const [filters, setFilters] = useState(DEFAULT_BROWSER_FILTERS);
  const [selectedIds, setSelectedIds] = useState<string[]>([]);
  return (
    <MealBrowser
      selectedIds={selectedIds}
      filters={filters}
      onFiltersChange={setFilters}
      onPressMeal={meal => setSelectedIds([...selectedIds, meal.id])}
    />
  );
}

const pressCheckbox = (name: string) => userEvent.press(screen.getByRole('checkbox', { name }));

beforeEach(() => {
  jest.useFakeTimers();
  render(
    <Provider store={store}>
      <SafeAreaInsetsContext value={{ top: 0, right: 0, bottom: 0, left: 0 }}>
        <MealPicker />
      </SafeAreaInsetsContext>
    </Provider>,
  );
});

test('a press calls the latest `onPressMeal`', async () => {
  await pressCheckbox(FIRST_MEAL!.name);
  await pressCheckbox(SECOND_MEAL!.name);
  expect(screen.getAllByRole('checkbox', { checked: true })).toHaveLength(2);
});

test('toggling a card re-renders only that card', async () => {
  const getMealArtwork = jest.spyOn(artwork, 'getMealArtwork');
  await pressCheckbox(SECOND_MEAL!.name);
  expect(getMealArtwork.mock.calls).toEqual([[SECOND_MEAL]]);
});

test('“Picked” lists only the selected meals', async () => {
  await pressCheckbox(SECOND_MEAL!.name);
  await pressCheckbox('Picked');
  expect(screen.getByText(SECOND_MEAL!.name)).toBeOnTheScreen();
  expect(screen.queryByText(FIRST_MEAL!.name)).toBeNull();
});

test('“Picked” explains an empty selection', async () => {
  await pressCheckbox('Picked');
  expect(screen.getByText('Nothing picked yet')).toBeOnTheScreen();
});
